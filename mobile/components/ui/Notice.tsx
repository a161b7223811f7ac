import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import type { ButtonAction } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export const STATUS_ICONS = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof STATUS_ICONS;
  icon?: IconName;
  action?: ButtonAction;
  /** Shown after `action`. */
  secondaryAction?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

function NoticeButton({ label, onPress, color }: ButtonAction & { color: string }): ReactNode {
  return (
    <Touchable feedback="fade" onPress={() => onPress()} style={styles.button}>
      <Text variant="label" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** An inline message that stays as long as its cause does. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  secondaryAction,
  style,
}: NoticeProps): ReactNode {
  const { container, content } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: container }, style]}>
      <Icon name={icon ?? STATUS_ICONS[tone]} style={{ color: content }} />
      <View style={styles.body}>
        <View accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="bodySmall">{message}</Text>
        </View>
        {action && (
          <View style={styles.actions}>
            <NoticeButton {...action} color={content} />
            {secondaryAction && <NoticeButton {...secondaryAction} color={content} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    borderCurve: 'continuous',
  },
  body: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.md,
  },
  button: { justifyContent: 'center', minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
});

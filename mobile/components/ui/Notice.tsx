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
  style?: StyleProp<ViewStyle>;
}

/** An inline message that stays as long as its cause does. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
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
          <Touchable feedback="fade" onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" style={{ color: content }}>
              {action.label}
            </Text>
          </Touchable>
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
  action: { justifyContent: 'center', minHeight: SIZES.touchTarget, marginBottom: -SPACING.md },
});

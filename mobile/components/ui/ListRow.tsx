import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { DISABLED_OPACITY } from '#mobile/constants/motion.ts';
import { IS_ANDROID, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const ROLES_BY_ACCESSORY = {
  none: 'button',
  chevron: 'button',
  radio: 'radio',
  checkbox: 'checkbox',
  switch: 'switch',
} as const;

type Accessory = keyof typeof ROLES_BY_ACCESSORY;

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Custom content before the title, such as an `Avatar`. */
  leading?: ReactNode;
  /** Custom content after the value, such as a `StatusPill`. */
  trailing?: ReactNode;
  /** What a pressable row ends with. It also sets the row's role. */
  accessory?: Accessory;
  /** The state of a radio, checkbox or switch accessory. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  hasSeparator?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

interface RowAccessoryProps {
  accessory: Accessory;
  isChecked: boolean;
}

function RowAccessory({ accessory, isChecked }: RowAccessoryProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  switch (accessory) {
    case 'none':
      return null;
    case 'chevron':
      return <Icon name="chevron-forward" size="sm" color="fieldOutline" />;
    case 'radio':
      return isChecked && <Icon name="checkmark" color="primary" />;
    case 'checkbox':
      return isChecked ? (
        <Icon name="checkmark-circle" size="lg" color="primary" />
      ) : (
        <Icon name="ellipse-outline" size="lg" color="fieldOutline" />
      );
    case 'switch': {
      const androidThumbColor = isChecked ? colors.primary : colors.fieldOutline;
      // The whole row is the control, so the switch only displays the state.
      return (
        <View aria-hidden style={styles.inert}>
          <Switch
            value={isChecked}
            trackColor={{
              true: IS_ANDROID ? colors.barIndicator : colors.primary,
              false: colors.outline,
            }}
            thumbColor={IS_ANDROID ? androidThumbColor : undefined}
          />
        </View>
      );
    }
  }
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  accessory = 'chevron',
  isChecked = false,
  isDestructive = false,
  isDisabled = false,
  hasSeparator = true,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <View style={[styles.body, hasSeparator && styles.separator]}>
        <View style={styles.titles}>
          <Text color={isDestructive ? 'error' : 'onSurface'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="bodySmall" color="onSurfaceTertiary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="onSurfaceTertiary" align="right" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
        {onPress && !isDestructive && <RowAccessory accessory={accessory} isChecked={isChecked} />}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  const role = ROLES_BY_ACCESSORY[accessory];
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isChecked}
      disabled={isDisabled}
      feedback="highlight"
      haptic={role === 'button' ? undefined : 'selection'}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.lg },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.listRow,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.lg,
  },
  separator: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.outline },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
  inert: { pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
}));

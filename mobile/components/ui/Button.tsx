import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY } from '#mobile/constants/motion.ts';
import type { Theme } from '#mobile/constants/theme.ts';
import { IS_ANDROID, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'accent' | 'destructive' | 'text';

const SMALL_HEIGHT = 36;

const BUTTON_SIZES = {
  small: { minHeight: SMALL_HEIGHT, textVariant: 'label', iconSize: 'sm' },
  medium: { minHeight: 48, textVariant: 'bodyStrong', iconSize: 'sm' },
  large: { minHeight: 56, textVariant: 'bodyStrong', iconSize: 'md' },
  ride: { minHeight: SIZES.rideControl, textVariant: 'headline', iconSize: 'lg' },
} as const;

/** A labelled action that a component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: keyof typeof BUTTON_SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): { container: string; content: string } {
  return {
    primary: { container: colors.primary, content: colors.onPrimary },
    secondary: tones.primary,
    neutral: { container: tones.neutral.container, content: colors.onSurface },
    accent: tones.accent,
    destructive: tones.error,
    text: { container: 'transparent', content: colors.primary },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { container, content } = getButtonColors(useTheme(), variant);
  const { minHeight, textVariant, iconSize } = BUTTON_SIZES[size];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback={variant === 'text' ? 'fade' : 'scale'}
      haptic="light"
      hitSlop={size === 'small' ? (SIZES.touchTarget - SMALL_HEIGHT) / 2 : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight, backgroundColor: container },
        (IS_ANDROID || size === 'small' || size === 'ride') && styles.capsule,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={content} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} style={{ color: content }} />}
      <Text variant={textVariant} align="center" style={[styles.label, { color: content }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
  },
  capsule: { borderRadius: RADII.full },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY } from '#mobile/constants/motion.ts';
import { RADII, SIZES } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { type ButtonAction, type ButtonVariant, getButtonColors } from './Button.tsx';
import { GlassSurface } from './GlassSurface.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  /** `plain` has no fill. `glass` floats above a map or photo. */
  variant?: ButtonVariant | 'plain' | 'glass';
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round button whose `label` is read by screen readers only. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isDisabled = false,
  isLoading = false,
  style,
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const { container, content } =
    variant === 'plain' || variant === 'glass'
      ? { container: 'transparent', content: theme.colors.onSurface }
      : getButtonColors(theme, variant);

  const button = (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback="fade"
      haptic="light"
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: container },
        isDisabled && styles.disabled,
        variant !== 'glass' && style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        <Icon name={icon} style={{ color: content }} />
      )}
    </Touchable>
  );
  return variant === 'glass' ? <GlassSurface style={style}>{button}</GlassSurface> : button;
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
});

import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_OPACITY, PRESSED_SCALE, SPRINGS } from '#mobile/constants/motion.ts';
import { applyOpacity } from '#mobile/constants/theme.ts';
import { IS_ANDROID } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { type HapticEffect, playHaptic } from './haptics.ts';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const HIGHLIGHT_OPACITY = 0.1;

interface StaticPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface TouchableProps extends StaticPressableProps {
  /** The pressed state on iOS. Android always shows a ripple. */
  feedback?: 'scale' | 'highlight' | 'fade';
  haptic?: HapticEffect;
}

function ScalingPressable({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: StaticPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...pressableProps}
      style={[style, scaleStyle]}
      onPressIn={(event) => {
        scale.set(withSpring(PRESSED_SCALE, SPRINGS.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, SPRINGS.press));
        onPressOut?.(event);
      }}
    />
  );
}

/** The base of everything that can be pressed. Its role defaults to "button". */
export function Touchable({
  feedback = 'scale',
  haptic,
  role = 'button',
  style,
  onPress,
  ...otherProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const highlightColor = applyOpacity(colors.onSurface, HIGHLIGHT_OPACITY);
  const pressableProps: StaticPressableProps = {
    ...otherProps,
    role,
    // Not on touch-down, which also fires when a scroll starts on the control.
    onPress: (event) => {
      if (haptic) {
        playHaptic(haptic);
      }
      onPress?.(event);
    },
  };

  if (IS_ANDROID) {
    return (
      <Pressable
        {...pressableProps}
        android_ripple={{ color: highlightColor, foreground: true }}
        style={[styles.rippleBounds, style]}
      />
    );
  }
  if (feedback === 'scale') {
    return <ScalingPressable {...pressableProps} style={style} />;
  }
  const pressedStyle = feedback === 'fade' ? styles.faded : { backgroundColor: highlightColor };
  return (
    <Pressable {...pressableProps} style={({ pressed }) => [style, pressed && pressedStyle]} />
  );
}

const styles = StyleSheet.create({
  rippleBounds: { overflow: 'hidden' },
  faded: { opacity: PRESSED_OPACITY },
});

import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '#mobile/constants/motion.ts';
import { RADII } from '#mobile/constants/tokens.ts';

interface SelectionIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  style: StyleProp<ViewStyle>;
}

/** A capsule that slides behind the selected one of equally wide items in a row without padding. */
export function SelectionIndicator({
  selectedIndex,
  itemCount,
  style,
}: SelectionIndicatorProps): ReactNode {
  const position = useDerivedValue(() => withSpring(selectedIndex, SPRINGS.movement));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));
  return (
    <Animated.View
      style={[styles.indicator, { width: `${100 / itemCount}%` }, style, positionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: RADII.full },
});

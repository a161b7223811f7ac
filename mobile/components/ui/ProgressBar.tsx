import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '#mobile/constants/theme.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface ProgressBarProps {
  /** Names the progress for screen readers. */
  label: string;
  /** Between 0 and 1. */
  progress: number;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
  style,
}: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const percentage = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: tones.neutral.container }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACING.sm, overflow: 'hidden', borderRadius: RADII.full },
  fill: { height: '100%', borderRadius: RADII.full },
});

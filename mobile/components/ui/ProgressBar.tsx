import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '@bunchline/core/clampNumber.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface ProgressBarProps {
  /** Names the progress for screen readers. */
  label: string;
  /** Between 0 and 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const percentage = clampNumber(progress, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: tones.neutral.container }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACING.sm, overflow: 'hidden', borderRadius: RADII.full },
  fill: { height: '100%', borderRadius: RADII.full },
});

import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Segment } from '@bunchline/core/contract/plans.ts';
import { getTargetZoneIndex } from '@bunchline/core/workouts/targets.ts';
import { getWorkoutDurationS } from '@bunchline/core/workouts/totals.ts';
import { POWER_ZONE_COLORS } from '#mobile/constants/dataColors.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

const VIEW_BOX_SIZE = 1000;
/** The lowest top of the scale, so that an easy workout looks lower than a hard one. */
const MIN_SCALE_PCT_FTP = 125;
/** Keeps a sprint visible in a thumbnail. Its bar then overlaps that of a lower zone. */
const MIN_BAR_WIDTH = 12;
const ELAPSED_OVERLAY_OPACITY = 0.65;

interface WorkoutProfileProps {
  segments: readonly Segment[];
  height?: number;
  /** Fades the part of the workout before this time. */
  progressS?: number;
  style?: StyleProp<ViewStyle>;
}

/** Returns the SVG path data of each zone's bars. */
function createZonePaths(segments: readonly Segment[], unitsPerSecond: number): string[] {
  const scalePctFtp = Math.max(
    MIN_SCALE_PCT_FTP,
    ...segments.map(({ targetPctFtp }) => targetPctFtp),
  );
  const paths = POWER_ZONE_COLORS.map(() => '');
  let left = 0;
  for (const { durationS, targetPctFtp } of segments) {
    const width = Math.max(durationS * unitsPerSecond, MIN_BAR_WIDTH);
    const top = VIEW_BOX_SIZE * (1 - targetPctFtp / scalePctFtp);
    paths[getTargetZoneIndex(targetPctFtp)] += `M${left} ${top}h${width}V${VIEW_BOX_SIZE}H${left}Z`;
    left += durationS * unitsPerSecond;
  }
  return paths;
}

/** A bar for each segment, in its zone's colour. Screen readers skip it, so pair it with text. */
export function WorkoutProfile({
  segments,
  height = 48,
  progressS = 0,
  style,
}: WorkoutProfileProps): ReactNode {
  const { colors } = useTheme();
  const unitsPerSecond = VIEW_BOX_SIZE / getWorkoutDurationS(segments);
  const paths = createZonePaths(segments, unitsPerSecond);
  return (
    <View aria-hidden style={[{ height }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        preserveAspectRatio="none"
      >
        {POWER_ZONE_COLORS.map(({ fill }, zoneIndex) =>
          paths[zoneIndex] ? <Path key={fill} d={paths[zoneIndex]} fill={fill} /> : null,
        )}
        {progressS > 0 && (
          <Rect
            width={progressS * unitsPerSecond}
            height={VIEW_BOX_SIZE}
            fill={colors.surfaceContainer}
            opacity={ELAPSED_OVERLAY_OPACITY}
          />
        )}
      </Svg>
    </View>
  );
}

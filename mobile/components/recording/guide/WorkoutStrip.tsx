import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Segment, Workout } from '@bunchline/core/contract/plans.ts';
import { getTargetZoneIndex } from '@bunchline/core/workouts/targets.ts';
import { WorkoutProfile } from '#mobile/components/plans/WorkoutProfile.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { POWER_ZONE_COLORS } from '#mobile/constants/dataColors.ts';
import { MAX_FONT_SCALE, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import type { SeekDirection } from '#mobile/lib/services/recording/activeRide.ts';

import { StatusBand } from './StatusBand.tsx';
import { useTargetFormatter } from './useTargetFormatter.ts';

const SEEK_ICONS = { back: 'play-skip-back', skip: 'play-skip-forward' } as const;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.compact };
/** A countdown that shows hours does not fit beside the target at full size. */
const MAX_LARGE_COUNTDOWN_S = 3599;
/** Holds "400 W" and "59:59". On a narrow window the buttons shrink instead. */
const MIN_FIGURES_WIDTH = 210;
const PROFILE_HEIGHT = 56;

interface SegmentHeadingProps {
  segment: Segment;
  number: number;
  total: number;
}

function SegmentHeading({ segment, number, total }: SegmentHeadingProps): ReactNode {
  const { t } = useTranslation('guide');
  const { label, targetPctFtp } = segment;
  const zoneIndex = getTargetZoneIndex(targetPctFtp);
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.heading, { backgroundColor: POWER_ZONE_COLORS[zoneIndex]?.fill }]}
    >
      <Text variant="bodyStrong" color="onAccent" {...SINGLE_LINE} style={styles.fill}>
        {t(label ? 'workout.labelledSegment' : 'workout.segment', { number, total, label })}
      </Text>
      <Text variant="bodyStrong" color="onAccent" {...SINGLE_LINE}>
        {t('workout.zone', { zone: zoneIndex + 1 })}
      </Text>
    </View>
  );
}

function Target({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation('guide');
  const formatTarget = useTargetFormatter();
  const { value, unit, text } = formatTarget(segment);
  return (
    <View accessible aria-label={t('workout.spokenTarget', { target: text })}>
      <Text variant="figureLarge" {...SINGLE_LINE}>
        {value}
        <Text variant="bodyStrong" color="onSurfaceVariant">{` ${unit}`}</Text>
      </Text>
    </View>
  );
}

function Countdown(): ReactNode {
  const { t } = useTranslation('guide');
  const { formatClock } = useFormatters();
  const remainingS = useRecording((state) => state.workoutProgress?.remainingS ?? 0);
  const time = formatClock(remainingS);
  return (
    <View accessible aria-label={t('workout.spokenCountdown', { time })} style={styles.countdown}>
      <Text
        variant={remainingS > MAX_LARGE_COUNTDOWN_S ? 'figure' : 'figureLarge'}
        adjustsFontSizeToFit
        {...SINGLE_LINE}
      >
        {time}
      </Text>
    </View>
  );
}

function NextSegment({ segment }: { segment: Segment | undefined }): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDuration } = useFormatters();
  const formatTarget = useTargetFormatter();
  return (
    <Text variant="label" color="onSurfaceVariant" align="center" {...SINGLE_LINE}>
      {segment
        ? t(segment.label ? 'workout.labelledNext' : 'workout.next', {
            duration: formatDuration(segment.durationS),
            target: formatTarget(segment).text,
            label: segment.label,
          })
        : t('workout.lastSegment')}
    </Text>
  );
}

function SeekButton({ direction }: { direction: SeekDirection }): ReactNode {
  const { t } = useTranslation('guide');
  const { recording } = useAccount();
  return (
    <Touchable
      aria-label={t(`workout.${direction}`)}
      feedback="highlight"
      haptic="light"
      onPress={() => void recording.seekWorkout(direction)}
      style={styles.seekButton}
    >
      <Icon name={SEEK_ICONS[direction]} size="lg" color="primary" />
    </Touchable>
  );
}

function LiveWorkoutProfile({ segments }: Pick<Workout, 'segments'>): ReactNode {
  const progressS = useRecording(({ workoutProgress }) =>
    Math.floor((workoutProgress?.elapsedMs ?? 0) / 1000),
  );
  return <WorkoutProfile segments={segments} height={PROFILE_HEIGHT} progressS={progressS} />;
}

interface WorkoutStripProps {
  workout: Workout;
  showsProfile: boolean;
}

/** The active segment with its target and countdown, between Back and Skip. */
export function WorkoutStrip({
  workout: { segments },
  showsProfile,
}: WorkoutStripProps): ReactNode {
  const { t } = useTranslation('guide');
  const segmentIndex = useRecording((state) => state.workoutProgress?.segmentIndex ?? 0);
  const segment = segments[segmentIndex];

  if (!segment) {
    return (
      <Card isPadded={false} style={styles.row}>
        <SeekButton direction="back" />
        <StatusBand label={t('workout.complete')} icon="checkmark-circle" style={styles.complete} />
      </Card>
    );
  }
  return (
    <Card isPadded={false} style={styles.growing}>
      <SegmentHeading segment={segment} number={segmentIndex + 1} total={segments.length} />
      <View style={[styles.row, styles.growing]}>
        <SeekButton direction="back" />
        <View style={styles.body}>
          <View style={styles.figures}>
            <Target segment={segment} />
            <Countdown />
          </View>
          <NextSegment segment={segments[segmentIndex + 1]} />
        </View>
        <SeekButton direction="skip" />
      </View>
      {showsProfile && <LiveWorkoutProfile segments={segments} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
  },
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  body: {
    flexGrow: 1,
    flexShrink: 0,
    justifyContent: 'center',
    width: MIN_FIGURES_WIDTH,
    paddingBottom: SPACING.xs,
  },
  figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-around' },
  countdown: { flexShrink: 1 },
  seekButton: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.rideControl,
    minHeight: SIZES.touchTarget,
  },
  complete: { flex: 1, paddingRight: SPACING.xxl },
});

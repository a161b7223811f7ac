import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduledWorkout, Workout } from '@bunchline/core/contract/plans.ts';
import { getWorkoutDurationS } from '@bunchline/core/workouts/totals.ts';
import { WorkoutProfile } from '#mobile/components/plans/WorkoutProfile.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { Sheet, type SheetProps } from '#mobile/components/ui/Sheet.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useCurrentWeek } from '#mobile/lib/hooks/usePlans.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';
import { useWorkoutLibrary } from '#mobile/lib/hooks/useWorkoutLibrary.ts';
import { joinLabels } from '#mobile/lib/i18n/joinLabels.ts';

interface WorkoutOptionProps {
  /** A library workout has neither a date nor a ride. */
  workout: Workout & Partial<ScheduledWorkout>;
  onPress: () => void;
}

function WorkoutOption({ workout, onPress }: WorkoutOptionProps): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDuration, formatRelativeDay } = useFormatters();
  const todayMs = useTodayMs();
  const details = [
    workout.date && formatRelativeDay(workout.date, todayMs),
    formatDuration(getWorkoutDurationS(workout.segments)),
    workout.ride && t('picker.ridden'),
  ];
  return (
    <ListRow
      title={workout.title}
      subtitle={joinLabels(...details)}
      leading={<WorkoutProfile segments={workout.segments} style={styles.profile} />}
      accessory="none"
      onPress={onPress}
    />
  );
}

interface WorkoutSectionProps {
  title: string;
  workouts: Workout[];
  onSelect: (workout: Workout) => void;
}

function WorkoutSection({ title, workouts, onSelect }: WorkoutSectionProps): ReactNode {
  return (
    workouts.length > 0 && (
      <>
        <Text role="heading" variant="overline" color="onSurfaceTertiary" style={styles.title}>
          {title}
        </Text>
        {workouts.map((workout) => (
          <WorkoutOption key={workout.id} workout={workout} onPress={() => onSelect(workout)} />
        ))}
      </>
    )
  );
}

interface WorkoutPickerSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  onSelect: (workout: Workout) => void;
}

/** Loads its lists while it is closed too, so that they are stored before the rider goes offline. */
export function WorkoutPickerSheet({
  onSelect,
  ...sheetProps
}: WorkoutPickerSheetProps): ReactNode {
  const { t } = useTranslation('guide');
  const todayDate = useTodayDate();
  const plannedWorkouts = useCurrentWeek().data?.workouts ?? [];
  const library = useWorkoutLibrary();
  const sections = [
    {
      title: t('picker.today'),
      workouts: plannedWorkouts.filter(({ date }) => date === todayDate),
    },
    { title: t('picker.week'), workouts: plannedWorkouts.filter(({ date }) => date !== todayDate) },
    { title: t('picker.library'), workouts: library.data ?? [] },
  ];

  return (
    <Sheet {...sheetProps} title={t('picker.title')} isPadded={false}>
      {sections.map((section) => (
        <WorkoutSection key={section.title} {...section} onSelect={onSelect} />
      ))}
      {!library.data && <QueryFallback query={library} />}
      {library.data?.length === 0 && plannedWorkouts.length === 0 && (
        <EmptyState
          icon="barbell-outline"
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  profile: { width: 64, height: 32 },
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});

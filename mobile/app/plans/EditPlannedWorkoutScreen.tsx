import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditablePlan, Workout } from '@bunchline/core/contract/plans.ts';
import { addDaysToDate } from '@bunchline/core/localDate.ts';
import { getLatestWorkouts } from '@bunchline/core/plans/planVersions.ts';
import { WorkoutForm } from '#mobile/components/plans/builder/WorkoutForm.tsx';
import { useSaveDraft } from '#mobile/lib/hooks/useCoaching.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { getMemberName } from '#mobile/lib/i18n/memberName.ts';

type EditPlannedWorkoutScreenProps = StaticScreenProps<{
  /** A snapshot, so that the server refuses the save if another coach changes the plan meanwhile. */
  plan: EditablePlan;
  day: number;
  /** Undefined for a new workout. */
  workoutId?: string;
}>;

export function EditPlannedWorkoutScreen({ route }: EditPlannedWorkoutScreenProps): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const { plan, day, workoutId } = route.params;
  const saveDraft = useSaveDraft(plan);
  const workouts = getLatestWorkouts(plan);
  const editedWorkout = workouts.find(({ id }) => id === workoutId);

  function saveWorkout(workout: Workout): Promise<void> {
    const plannedWorkout = { ...workout, day };
    return saveDraft(
      editedWorkout
        ? workouts.map((other) => (other === editedWorkout ? plannedWorkout : other))
        : [...workouts, plannedWorkout],
    );
  }

  return (
    <WorkoutForm
      subtitle={t('builder.planSubtitle', {
        date: formatDate(addDaysToDate(plan.week.weekStart, day), 'weekdayDayMonth'),
        name: getMemberName(plan),
      })}
      workout={editedWorkout}
      ftpW={plan.ftpW}
      onSave={saveWorkout}
    />
  );
}

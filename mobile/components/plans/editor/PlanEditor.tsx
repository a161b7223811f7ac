import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditablePlan, ScheduledWorkout, Workout } from '@bunchline/core/contract/plans.ts';
import {
  getWorkoutStatus,
  summarizeDays,
  type WeekDay,
  type WorkoutStatus,
} from '@bunchline/core/plans/completion.ts';
import { getLatestWorkouts } from '@bunchline/core/plans/planVersions.ts';
import { replaceWeekWorkouts } from '@bunchline/core/plans/riderWeek.ts';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { useSaveDraft } from '#mobile/lib/hooks/useCoaching.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useAgenda } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { AddWorkoutSheet } from './AddWorkoutSheet.tsx';
import { PlanTotalsCard } from './PlanTotalsCard.tsx';
import { WorkoutActionSheet } from './WorkoutActionSheet.tsx';
import { WeekDayList } from '../week/WeekDayList.tsx';

/** The latest version of a rider's week. Every edit is saved as the draft at once. */
export function PlanEditor({ plan }: { plan: EditablePlan }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const saveDraft = useSaveDraft(plan);
  const showError = useErrorToast();
  const [pickerDay, setPickerDay] = useState<WeekDay>();
  const [selectedWorkoutId, setSelectedWorkoutId] = useState<string>();
  const workouts = getLatestWorkouts(plan);
  const week = replaceWeekWorkouts(plan.week, workouts);
  const agenda = useAgenda(plan.riderId, summarizeDays(week, plan.form.date));

  function getStatus(workout: ScheduledWorkout): WorkoutStatus {
    // The rider cannot have missed a workout that they have not seen.
    const isPublished = plan.week.workouts.some(({ id }) => id === workout.id);
    return isPublished || workout.ride ? getWorkoutStatus(workout, plan.form.date) : 'planned';
  }

  function addWorkout(workout: Workout, day: number): void {
    saveDraft([...workouts, { ...workout, id: randomUUID(), day }]).catch(showError);
  }

  return (
    <>
      <PlanTotalsCard plan={plan} week={week} />
      <WeekDayList
        week={week}
        agenda={agenda}
        showsConflicts
        getStatus={getStatus}
        onPressWorkout={({ id }) => setSelectedWorkoutId(id)}
        renderDayAction={(weekDay) => (
          <IconButton
            icon="add"
            variant="secondary"
            label={t('editor.addWorkout', { day: formatDate(weekDay.date, 'weekday') })}
            onPress={() => setPickerDay(weekDay)}
          />
        )}
      />
      <AddWorkoutSheet
        weekDay={pickerDay}
        onSelect={addWorkout}
        onCreate={(day) => navigation.navigate('EditPlannedWorkout', { plan, day })}
        onClose={() => setPickerDay(undefined)}
      />
      <WorkoutActionSheet
        plan={plan}
        workoutId={selectedWorkoutId}
        onClose={() => setSelectedWorkoutId(undefined)}
      />
    </>
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  weekStartSchema,
  type RiderWeek,
  type ScheduledWorkout,
} from '@bunchline/core/contract/plans.ts';
import { getWeekStart } from '@bunchline/core/localDate.ts';
import { getWorkoutStatus, summarizeDays } from '@bunchline/core/plans/completion.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { WeekDayList } from '#mobile/components/plans/week/WeekDayList.tsx';
import { WeekProgressCard } from '#mobile/components/plans/week/WeekProgressCard.tsx';
import { WeekSwitcher } from '#mobile/components/plans/week/WeekSwitcher.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { WorkoutExportSheet } from '#mobile/components/workoutExport/WorkoutExportSheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useAgenda } from '#mobile/lib/hooks/useEvents.ts';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';
import { useRiderWeek } from '#mobile/lib/hooks/usePlans.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

type PlanScreenProps = StaticScreenProps<{ weekStart?: string } | undefined>;

function WeekContent({ week }: { week: RiderWeek }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const today = useTodayDate();
  const isCoach = useIsCoach();
  const { userId } = useAccount();
  const agenda = useAgenda(userId, summarizeDays(week, today));
  const planAction = {
    label: t('coachNoPlan.action'),
    onPress: () =>
      navigation.navigate('PlanEditor', { riderId: userId, weekStart: week.weekStart }),
  };
  if (!week.isPublished && agenda.every(({ events }) => events.length === 0)) {
    return isCoach ? (
      <EmptyState
        icon="clipboard-outline"
        title={t('coachNoPlan.title')}
        message={t('coachNoPlan.message')}
        action={planAction}
      />
    ) : (
      <EmptyState icon="clipboard-outline" title={t('noPlan')} message={t('home.noPlanMessage')} />
    );
  }
  return (
    <>
      {week.isPublished ? (
        <WeekProgressCard days={agenda} />
      ) : (
        <Notice
          tone="neutral"
          icon="clipboard-outline"
          message={t(isCoach ? 'coachNoPlan.title' : 'noPlan')}
          action={isCoach ? planAction : undefined}
        />
      )}
      <WeekDayList
        week={week}
        agenda={agenda}
        getStatus={(workout) => getWorkoutStatus(workout, today)}
        onPressWorkout={({ id }) =>
          navigation.navigate('Workout', { weekStart: week.weekStart, workoutId: id })
        }
      />
      {week.isPublished && !isCoach && (
        <Notice tone="neutral" icon="lock-closed-outline" message={t('rider.readOnly')} />
      )}
    </>
  );
}

/** The user's own published week. */
export function PlanScreen({ route }: PlanScreenProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isCoach = useIsCoach();
  const today = useTodayDate();
  // The parameter can come from a link.
  const weekStart = weekStartSchema.safeParse(route.params?.weekStart).data ?? getWeekStart(today);
  const query = useRiderWeek(weekStart);
  const workouts = query.data?.workouts ?? [];
  const [exportedWorkouts, setExportedWorkouts] = useState<ScheduledWorkout[]>([]);

  const actions = (
    <>
      {isCoach && (
        <IconButton
          icon="create-outline"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('PlanEditor', { riderId: userId, weekStart })}
        />
      )}
      {workouts.length > 0 && (
        <IconButton
          icon="share-outline"
          label={t('rider.exportWeek')}
          onPress={() => setExportedWorkouts(workouts)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header title={t('rider.title')} actions={actions} />}
      onRefresh={query.refetch}
    >
      <WeekSwitcher
        weekStart={weekStart}
        onChange={(date) => navigation.navigate('Plan', { weekStart: date })}
      />
      {query.data ? <WeekContent week={query.data} /> : <QueryFallback query={query} />}
      <WorkoutExportSheet workouts={exportedWorkouts} onClose={() => setExportedWorkouts([])} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduledWorkout } from '@bunchline/core/contract/plans.ts';
import { getWeekStart } from '@bunchline/core/localDate.ts';
import { listAttendedEvents } from '@bunchline/core/plans/agenda.ts';
import { getWorkoutStatus } from '@bunchline/core/plans/completion.ts';
import { KIND_APPEARANCE } from '#mobile/components/calendar/kindAppearance.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import type { IconName } from '#mobile/components/ui/Icon.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useEventList } from '#mobile/lib/hooks/useEvents.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useIsCoach } from '#mobile/lib/hooks/useIsCoach.ts';
import { useCurrentWeek } from '#mobile/lib/hooks/usePlans.ts';
import { usePrepareRide } from '#mobile/lib/hooks/usePrepareRide.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { usePlanLabels } from '../usePlanLabels.ts';
import { CompletionMark } from '../week/CompletionMark.tsx';
import { WorkoutProfile } from '../WorkoutProfile.tsx';

interface NoWorkoutCardProps {
  icon: IconName;
  title: string;
  message: string;
}

function NoWorkoutCard({ icon, title, message }: NoWorkoutCardProps): ReactNode {
  return (
    <Card style={styles.messageCard}>
      <IconAvatar icon={icon} />
      <View accessible style={styles.messageTexts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
    </Card>
  );
}

function WorkoutCard({ workout }: { workout: ScheduledWorkout }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const prepareRide = usePrepareRide();
  const { formatPlannedLoad } = usePlanLabels();
  const { id: workoutId, title, date, segments, ride } = workout;
  const status = getWorkoutStatus(workout, date);
  return (
    <Card>
      <Touchable
        feedback="fade"
        onPress={() => navigation.navigate('Workout', { weekStart: getWeekStart(date), workoutId })}
        style={styles.summary}
      >
        <Text variant="overline" color="primary">
          {t('home.today')}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatPlannedLoad(segments)}
        </Text>
        <WorkoutProfile segments={segments} height={64} />
      </Touchable>
      <CompletionMark status={status} ride={ride} />
      {/* A short ride, such as a commute, matches the workout until a better one is saved. */}
      {status !== 'completed' && (
        <Button
          icon="play"
          label={t('start')}
          accessibilityLabel={t('startWorkout', { title })}
          onPress={() => prepareRide({ workout })}
        />
      )}
    </Card>
  );
}

/** Home's card for each of today's workouts, or for the lack of one. */
export function TodayWorkoutCard(): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const today = useTodayDate();
  const { userId } = useAccount();
  const { events } = useEventList();
  const isCoach = useIsCoach();
  const query = useCurrentWeek();
  if (!query.data) {
    return (
      <Card isPadded={false}>
        <QueryFallback query={query} />
      </Card>
    );
  }

  const { isPublished, workouts } = query.data;
  if (!isPublished && isCoach) {
    return (
      <NoWorkoutCard
        icon="clipboard-outline"
        title={t('coachNoPlan.title')}
        message={t('coachNoPlan.message')}
      />
    );
  }
  if (!isPublished) {
    return (
      <NoWorkoutCard
        icon="clipboard-outline"
        title={t('noPlan')}
        message={t('home.noPlanMessage')}
      />
    );
  }
  const todaysWorkouts = workouts.filter(({ date }) => date === today);
  if (todaysWorkouts.length > 0) {
    return todaysWorkouts.map((workout) => <WorkoutCard key={workout.id} workout={workout} />);
  }
  const event = listAttendedEvents(events, userId).find(({ date }) => date === today);
  if (event) {
    return (
      <NoWorkoutCard
        icon={KIND_APPEARANCE[event.kind].icon}
        title={t('home.noWorkout')}
        message={t('home.eventMessage', { name: event.name })}
      />
    );
  }
  const nextWorkout = workouts.find(({ date, ride }) => date > today && !ride);
  const message = nextWorkout
    ? t('home.nextWorkout', {
        title: nextWorkout.title,
        day: formatDate(nextWorkout.date, 'weekday'),
      })
    : t('home.restMessage');
  return <NoWorkoutCard icon="cafe-outline" title={t('restDay')} message={message} />;
}

const styles = StyleSheet.create({
  messageCard: { flexDirection: 'row', alignItems: 'center' },
  messageTexts: { flex: 1 },
  summary: { gap: SPACING.xxs },
});

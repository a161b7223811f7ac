import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RiderWeek, ScheduledWorkout } from '@bunchline/core/contract/plans.ts';
import type { AgendaDay } from '@bunchline/core/plans/agenda.ts';
import {
  listWeekDays,
  type WeekDay,
  type WorkoutStatus,
} from '@bunchline/core/plans/completion.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { MAX_FONT_SCALE, RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { CompletionMark } from './CompletionMark.tsx';
import { EventTile } from './EventTile.tsx';
import { RaceConflictWarning } from './RaceConflictWarning.tsx';
import { usePlanLabels } from '../usePlanLabels.ts';
import { WorkoutProfile } from '../WorkoutProfile.tsx';

const DATE_BADGE_SIZE = 48;

interface WorkoutHandlers {
  getStatus: (workout: ScheduledWorkout) => WorkoutStatus;
  onPressWorkout: (workout: ScheduledWorkout) => void;
}

interface WeekDayListProps extends WorkoutHandlers {
  week: RiderWeek;
  agenda: AgendaDay[];
  /** Warns of a hard day before a race. */
  showsConflicts?: boolean;
  /** A button at the end of each day. */
  renderDayAction?: (weekDay: WeekDay) => ReactNode;
}

function DateBadge({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isToday = date === useTodayDate();
  return (
    <View
      accessible
      role="heading"
      aria-label={formatDate(date, 'full')}
      style={[styles.date, isToday && styles.today]}
    >
      <Text
        variant="overline"
        color={isToday ? 'onPrimary' : 'onSurfaceTertiary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="figureSmall" color={isToday ? 'onPrimary' : 'onSurface'}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
    </View>
  );
}

function WorkoutTile({
  workout,
  getStatus,
  onPressWorkout,
}: WorkoutHandlers & { workout: ScheduledWorkout }): ReactNode {
  const styles = useStyles();
  const { formatPlannedLoad } = usePlanLabels();
  return (
    <Touchable feedback="fade" onPress={() => onPressWorkout(workout)} style={styles.workout}>
      <View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {workout.title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceTertiary">
          {formatPlannedLoad(workout.segments)}
        </Text>
        <WorkoutProfile segments={workout.segments} height={32} />
      </View>
      <CompletionMark status={getStatus(workout)} ride={workout.ride} />
    </Touchable>
  );
}

/** The seven days of a week, each with its events, its workouts and its other rides. */
export function WeekDayList({
  week,
  agenda,
  showsConflicts,
  renderDayAction,
  ...handlers
}: WeekDayListProps): ReactNode {
  const { t } = useTranslation('plans');
  const styles = useStyles();

  function renderDay(weekDay: WeekDay): ReactNode {
    const { events = [], conflictingRace } = agenda[weekDay.day] ?? {};
    return (
      <View key={weekDay.date} style={[styles.day, weekDay.day > 0 && styles.separator]}>
        <DateBadge date={weekDay.date} />
        <View style={styles.entries}>
          {weekDay.workouts.length === 0 && events.length === 0 && (
            <Text color="onSurfaceTertiary">
              {t(week.workouts.length > 0 ? 'restDay' : 'emptyDay')}
            </Text>
          )}
          {events.map((event) => (
            <EventTile key={event.id} event={event} />
          ))}
          {weekDay.workouts.map((workout) => (
            <WorkoutTile key={workout.id} workout={workout} {...handlers} />
          ))}
          {showsConflicts && conflictingRace && <RaceConflictWarning race={conflictingRace} />}
          {weekDay.unmatchedRides.map((ride) => (
            <CompletionMark key={ride.id} status="unplanned" ride={ride} />
          ))}
        </View>
        {renderDayAction?.(weekDay)}
      </View>
    );
  }

  return <Card isPadded={false}>{listWeekDays(week).map(renderDay)}</Card>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  date: {
    alignItems: 'center',
    width: DATE_BADGE_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
  },
  today: { backgroundColor: colors.primary },
  entries: { flex: 1, justifyContent: 'center', gap: SPACING.sm, minHeight: DATE_BADGE_SIZE },
  workout: { gap: SPACING.sm },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventKind } from '@bunchline/core/contract/events.ts';
import type { AgendaDay } from '@bunchline/core/plans/agenda.ts';
import { listWeekDates } from '@bunchline/core/plans/completion.ts';
import { KIND_APPEARANCE } from '#mobile/components/calendar/kindAppearance.ts';
import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import type { Tone } from '#mobile/constants/theme.ts';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayDate } from '#mobile/lib/hooks/useTodayDate.ts';

import { STATUS_APPEARANCE } from './statusAppearance.ts';
import { usePlanLabels } from '../usePlanLabels.ts';

const COMPACT_TEXT_PROPS = {
  variant: 'captionStrong',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE.compact,
} as const;

const CONFLICT_APPEARANCE = { tone: 'warning', icon: 'warning' } as const;

/** The column headings of `DayCells`. */
export function WeekdayLabels({ weekStart }: { weekStart: string }): ReactNode {
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const today = useTodayDate();
  return (
    <View aria-hidden style={styles.row}>
      {listWeekDates(weekStart).map((date) => (
        <View
          key={date}
          style={[styles.label, date === today && { backgroundColor: colors.primary }]}
        >
          <Text {...COMPACT_TEXT_PROPS} color={date === today ? 'onPrimary' : 'onSurfaceTertiary'}>
            {formatDate(date, 'weekdayShort')}
          </Text>
        </View>
      ))}
    </View>
  );
}

function FilledCell({ tone, icon, text }: { tone: Tone; icon: IconName; text: string }): ReactNode {
  const { container, content } = useTheme().tones[tone];
  return (
    <View style={[styles.cell, { backgroundColor: container }]}>
      <Icon name={icon} size="xs" style={{ color: content }} />
      <Text {...COMPACT_TEXT_PROPS} style={{ color: content }}>
        {text}
      </Text>
    </View>
  );
}

function EventBadge({ kind }: { kind: EventKind }): ReactNode {
  const { icon, tone } = KIND_APPEARANCE[kind];
  const { content } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: content }]}>
      <Icon name={icon} size="xs" color="onPrimary" />
    </View>
  );
}

function DayCell({ day, hasConflict }: { day: AgendaDay; hasConflict: boolean }): ReactNode {
  const { t } = useTranslation('plans');
  const { formatHours } = usePlanLabels();
  const event = day.events.find(({ kind }) => kind === 'race') ?? day.events[0];
  if (day.status === 'rest') {
    return event ? (
      <FilledCell {...KIND_APPEARANCE[event.kind]} text={t(`eventCells.${event.kind}`)} />
    ) : (
      <View style={styles.cell}>
        <Icon name={STATUS_APPEARANCE.rest.icon} size="xs" color="fieldOutline" />
      </View>
    );
  }
  const isOutstanding = day.status === 'planned' || day.status === 'missed';
  return (
    <>
      <FilledCell
        {...(hasConflict ? CONFLICT_APPEARANCE : STATUS_APPEARANCE[day.status])}
        text={formatHours(isOutstanding ? day.plannedDurationS : day.riddenDurationS)}
      />
      {event && <EventBadge kind={event.kind} />}
    </>
  );
}

/** What `DayCells` shows, as text for screen readers. */
export function useDaysDescription(days: AgendaDay[]): string {
  const { t } = useTranslation('plans');
  const { formatDate, formatDuration } = useFormatters();

  function describeDay({ date, status, events, ...durations }: AgendaDay): string[] {
    const day = formatDate(date, 'weekday');
    const eventDescriptions = events.map(({ name }) => t('dayEvent', { day, name }));
    if (status === 'rest' && events.length > 0) {
      return eventDescriptions;
    }
    const summary = t(status === 'rest' ? 'daySummary' : 'daySummaryWithTimes', {
      day,
      status: t(`statuses.${status}`),
      ridden: formatDuration(durations.riddenDurationS),
      planned: formatDuration(durations.plannedDurationS),
    });
    return [summary, ...eventDescriptions];
  }

  return days.flatMap(describeDay).join('. ');
}

interface DayCellsProps {
  days: AgendaDay[];
  /** Marks a hard day before a race. */
  showsConflicts?: boolean;
}

/** Each day's status and event, with its ridden time or, until then, its planned time. */
export function DayCells({ days, showsConflicts = false }: DayCellsProps): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {days.map((day) => (
        <View key={day.date} style={styles.column}>
          <DayCell day={day} hasConflict={showsConflicts && day.conflictingRace !== undefined} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  label: { flex: 1, paddingVertical: SPACING.xxs, borderRadius: RADII.full },
  column: { flex: 1 },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.xs - SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.full,
  },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.sm,
  },
});

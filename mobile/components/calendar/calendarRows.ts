import { groupBy } from '@bunchline/core/groupBy.ts';
import { getMonth } from '@bunchline/core/localDate.ts';
import type { LocalEvent } from '#mobile/lib/services/events/localEvents.ts';

export const PERIODS = ['upcoming', 'past'] as const;
export type Period = (typeof PERIODS)[number];

export type CalendarRow =
  { type: 'month'; key: string; month: string } | { type: 'event'; key: string; event: LocalEvent };

/**
 * Groups the events of `period` by month, starting with the one nearest to `today`. Today's events
 * are upcoming. `events` must be sorted earliest first.
 */
export function createCalendarRows(
  events: LocalEvent[],
  period: Period,
  today: string,
): CalendarRow[] {
  const periodEvents =
    period === 'upcoming'
      ? events.filter(({ date }) => date >= today)
      : events.filter(({ date }) => date < today).reverse();

  const eventsByMonth = groupBy(periodEvents, (event) => getMonth(event.date));
  return [...eventsByMonth].flatMap(([month, monthEvents]): CalendarRow[] => [
    { type: 'month', key: month, month },
    ...monthEvents.map((event): CalendarRow => ({ type: 'event', key: event.id, event })),
  ]);
}

/** `events` must be sorted earliest first. */
export function findNextRace(events: LocalEvent[], today: string): LocalEvent | undefined {
  return events.find(({ kind, date }) => kind === 'race' && date >= today);
}

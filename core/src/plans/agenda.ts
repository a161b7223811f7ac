import { findRsvpStatus, type TeamEvent } from '#core/contract/events.ts';
import type { DaySummary } from '#core/contract/plans.ts';
import { addDaysToDate } from '#core/localDate.ts';

/** A day of a rider's week, with the events that the rider is going to. */
export interface AgendaDay extends DaySummary {
  events: TeamEvent[];
  /** The next day's race, if this is a hard day that the coach can still change. */
  conflictingRace: TeamEvent | undefined;
}

export function listAttendedEvents(events: TeamEvent[], riderId: string): TeamEvent[] {
  return events.filter((event) => findRsvpStatus(event, riderId) === 'going');
}

function findConflictingRace(
  day: DaySummary,
  events: TeamEvent[],
  today: string,
): TeamEvent | undefined {
  if (!day.isHard || day.date < today || day.status === 'completed') {
    return undefined;
  }
  const nextDate = addDaysToDate(day.date, 1);
  return events.find(({ kind, date }) => kind === 'race' && date === nextDate);
}

/** `attendedEvents` may lie outside the week: a Monday race conflicts with the Sunday before it. */
export function createAgenda(
  days: DaySummary[],
  attendedEvents: TeamEvent[],
  today: string,
): AgendaDay[] {
  return days.map((day) => ({
    ...day,
    events: attendedEvents.filter(({ date }) => date === day.date),
    conflictingRace: findConflictingRace(day, attendedEvents, today),
  }));
}

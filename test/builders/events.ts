import { randomUUID } from 'node:crypto';

import type { EventFields, RsvpStatus, TeamEvent } from '@bunchline/core/contract/events.ts';
import { addDaysToDate, getLocalDate } from '@bunchline/core/localDate.ts';
import { requireSuccess, type HttpClient } from '#test/support/httpClient.ts';

/** The date `dayCount` days after today in UTC. */
export function getDateFromToday(dayCount: number): string {
  return addDaysToDate(getLocalDate(Date.now(), 'UTC'), dayCount);
}

export function buildEventFields(overrides: Partial<EventFields> = {}): EventFields {
  return {
    kind: 'race',
    name: 'Spring Classic',
    date: getDateFromToday(12),
    startTime: null,
    location: '',
    notes: '',
    routeId: null,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<TeamEvent> = {}): TeamEvent {
  const ids = { id: randomUUID(), teamId: randomUUID() };
  return { ...buildEventFields(), ...ids, route: null, rsvps: [], ...overrides };
}

export function createEvent(
  coach: HttpClient,
  overrides: Partial<EventFields> = {},
): Promise<TeamEvent> {
  return requireSuccess(coach.put(`/events/${randomUUID()}`, buildEventFields(overrides)));
}

export function setRsvp(
  member: HttpClient,
  eventId: string,
  status: RsvpStatus = 'going',
): Promise<TeamEvent> {
  return requireSuccess(member.put(`/events/${eventId}/rsvp`, { status }));
}

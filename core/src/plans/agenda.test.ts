import { describe, expect, test } from 'vitest';

import { buildEvent } from '@bunchline/test/builders/events.ts';
import { buildSegment, buildWorkout } from '@bunchline/test/builders/plans.ts';

import { createAgenda, listAttendedEvents } from './agenda.ts';
import { summarizeDays } from './completion.ts';
import { createRiderWeek } from './riderWeek.ts';

const MONDAY = '2027-03-01';
const SATURDAY = '2027-03-06';
const SUNDAY = '2027-03-07';
const NEXT_MONDAY = '2027-03-08';

/** By default, 20 minutes at FTP on Saturday and a race on Sunday. */
function listConflictDates({
  day = 5,
  segments = [buildSegment(1200, 100)],
  event = buildEvent({ date: SUNDAY }),
  today = MONDAY,
} = {}) {
  const week = createRiderWeek(MONDAY, [buildWorkout({ day, segments })]);
  return createAgenda(summarizeDays(week, today), [event], today)
    .filter(({ conflictingRace }) => conflictingRace)
    .map(({ date }) => date);
}

test('a rider attends only the events with their answer "going"', () => {
  const events = [
    { userId: 'rider', status: 'going' },
    { userId: 'rider', status: 'maybe' },
    { userId: 'teammate', status: 'going' },
  ].map((rsvp) => buildEvent({ rsvps: [rsvp] }));

  expect(listAttendedEvents(events, 'rider')).toEqual([events[0]]);
});

describe('the day before a race', () => {
  test.each([
    ['ten minutes of sweet spot', [buildSegment(600, 88)]],
    ['three hours of endurance', [buildSegment(10_800, 65)]],
  ])('conflicts with %s', (_name, segments) => {
    expect(listConflictDates({ segments })).toEqual([SATURDAY]);
  });

  test.each([
    ['openers', [buildSegment(1800, 55), buildSegment(240, 115)]],
    ['an hour of endurance', [buildSegment(3600, 68)]],
  ])('allows %s', (_name, segments) => {
    expect(listConflictDates({ segments })).toEqual([]);
  });

  test('is Sunday for a race on the next Monday', () => {
    expect(listConflictDates({ day: 6, event: buildEvent({ date: NEXT_MONDAY }) })).toEqual([
      SUNDAY,
    ]);
  });

  test('has no conflict once it is past', () => {
    expect(listConflictDates({ today: SUNDAY })).toEqual([]);
  });
});

test('a hard workout two days before a race is no conflict', () => {
  expect(listConflictDates({ day: 4 })).toEqual([]);
});

test('a hard workout before a group ride is no conflict', () => {
  const event = buildEvent({ kind: 'group_ride', date: SUNDAY });

  expect(listConflictDates({ event })).toEqual([]);
});

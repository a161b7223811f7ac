import { expect, test } from 'vitest';

import { buildWeekRide, buildWorkout } from '@bunchline/test/builders/plans.ts';

import { getWorkoutStatus, summarizeDays } from './completion.ts';
import { addRidesToWeek, createRiderWeek } from './riderWeek.ts';

const MONDAY = '2026-03-02';
const TUESDAY = '2026-03-03';

const workout = { ...buildWorkout(), date: MONDAY, ride: null };

test.each([
  [MONDAY, 'planned'],
  [TUESDAY, 'missed'],
])("on %s, Monday's workout without a ride is %s", (today, status) => {
  expect(getWorkoutStatus(workout, today)).toBe(status);
});

test.each([
  [479, 'partial'],
  [480, 'completed'],
])('a ride of %i s makes a workout of 600 s %s', (durationS, status) => {
  const ride = buildWeekRide(MONDAY, { durationS });

  expect(getWorkoutStatus({ ...workout, ride }, TUESDAY)).toBe(status);
});

test('a day is missed when one of its two workouts is', () => {
  const week = createRiderWeek(MONDAY, [buildWorkout(), buildWorkout()]);

  const [monday] = summarizeDays(addRidesToWeek(week, [buildWeekRide(MONDAY)]), TUESDAY);
  expect(monday).toMatchObject({ status: 'missed', plannedDurationS: 1200, riddenDurationS: 600 });
});

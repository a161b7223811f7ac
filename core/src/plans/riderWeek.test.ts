import { expect, test } from 'vitest';

import { buildSegment, buildWeekRide, buildWorkout } from '@bunchline/test/builders/plans.ts';
import type { PlannedWorkout, WeekRide } from '#core/contract/plans.ts';

import { addRidesToWeek, createRiderWeek } from './riderWeek.ts';

const MONDAY = '2026-03-02';
const TUESDAY = '2026-03-03';

const shortWorkout = buildWorkout({ segments: [buildSegment(1800, 60)] });
const longWorkout = buildWorkout({ segments: [buildSegment(7200, 60)] });
const tuesdayWorkout = buildWorkout({ day: 1 });

function listMatches(workouts: PlannedWorkout[], rides: WeekRide[]) {
  return addRidesToWeek(createRiderWeek(MONDAY, workouts), rides).workouts.map(({ ride }) => ride);
}

test('a ride matches the workout of its date that is closest in duration', () => {
  const ride = buildWeekRide(MONDAY, { durationS: 6000 });

  expect(listMatches([shortWorkout, longWorkout], [ride])).toEqual([null, ride]);
});

test('of two rides, the closer one in duration matches the workout', () => {
  const commute = buildWeekRide(MONDAY, { durationS: 900 });
  const training = buildWeekRide(MONDAY, { durationS: 7000 });

  expect(listMatches([longWorkout], [commute, training])).toEqual([training]);
});

test('a ride matches the workout that it followed on another date', () => {
  const ride = buildWeekRide(TUESDAY, { workoutId: longWorkout.id });

  expect(listMatches([longWorkout, tuesdayWorkout], [ride])).toEqual([ride, null]);
});

test('following a workout outranks a closer duration', () => {
  const closerRide = buildWeekRide(MONDAY, { durationS: 7200 });
  const guidedRide = buildWeekRide(MONDAY, { durationS: 3600, workoutId: longWorkout.id });

  expect(listMatches([longWorkout], [closerRide, guidedRide])).toEqual([guidedRide]);
});

test('a ride that followed a workout outside the plan matches by date', () => {
  const ride = buildWeekRide(MONDAY, { workoutId: buildWorkout().id });

  expect(listMatches([longWorkout], [ride])).toEqual([ride]);
});

test("only the week's own rides are listed as unmatched", () => {
  const rides = ['2026-03-01', '2026-03-08', '2026-03-09'].map((date) => buildWeekRide(date));

  expect(addRidesToWeek(createRiderWeek(MONDAY, []), rides).unmatchedRides).toEqual([rides[1]]);
});

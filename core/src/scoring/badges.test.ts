import { describe, expect, test } from 'vitest';

import { addRideToBadgeAggregate, EMPTY_BADGE_AGGREGATE, evaluateBadges } from './badges.ts';

const MONDAY = '2027-03-01';
const DEFAULT_RIDE = { localDate: MONDAY, durationS: 3600, distanceM: 0, ascentM: 0, tss: null };

/** Each ride's id is its index. */
function evaluateBadge(code, rideOverrides, today = MONDAY) {
  const rides = rideOverrides.map((overrides, id) => ({ ...DEFAULT_RIDE, id, ...overrides }));
  const aggregate = rides.reduce(addRideToBadgeAggregate, EMPTY_BADGE_AGGREGATE);
  const { progress, earningRide } = evaluateBadges(aggregate, today).find(
    (badge) => badge.code === code,
  );
  return { progress, earningRideIndex: earningRide?.id ?? null };
}

test.each([
  ['first_ride', 'durationS', 300],
  ['distance_100_km', 'distanceM', 100_000],
  ['ascent_1000_m', 'ascentM', 1000],
  ['tss_200', 'tss', 200],
])('%s goes to the first ride with a %s of %i', (code, field, limit) => {
  const rides = [limit - 1, limit - 1, limit, limit + 1].map((value) => ({ [field]: value }));

  expect(evaluateBadge(code, rides).earningRideIndex).toBe(2);
});

test.each([
  ['rides_50', {}, 49],
  ['total_ascent_8849_m', { ascentM: 1000 }, 8],
  ['total_distance_3500_km', { distanceM: 100_000 }, 34],
])('%s goes to the ride that completes the total', (code, ride, expectedIndex) => {
  expect(evaluateBadge(code, new Array(60).fill(ride)).earningRideIndex).toBe(expectedIndex);
});

test('the progress of a single-ride badge is the best ride', () => {
  expect(evaluateBadge('ascent_1000_m', [{ ascentM: 700 }, { ascentM: 400 }]).progress).toBe(700);
});

describe('the 4-week streak', () => {
  const evaluateStreak = (dates, today) =>
    evaluateBadge(
      'streak_4_weeks',
      dates.map((localDate) => ({ localDate })),
      today,
    );

  test('counts Monday weeks, also across a new year', () => {
    const sundayToMonday = ['2026-12-27', '2026-12-28', '2027-01-10', '2027-01-11'];

    expect(evaluateStreak(sundayToMonday).earningRideIndex).toBe(3);
  });

  test('counts several rides of one week once', () => {
    expect(evaluateStreak(['2027-03-01', '2027-03-02', '2027-03-07'], '2027-03-07').progress).toBe(
      1,
    );
  });

  test('starts again after a week without a ride', () => {
    const dates = ['2027-03-01', '2027-03-08', '2027-03-22', '2027-03-29'];

    expect(evaluateStreak(dates, '2027-03-29')).toEqual({ progress: 2, earningRideIndex: null });
  });

  test.each([
    ['2027-03-21', 2],
    ['2027-03-22', 0],
  ])('with a last ride on 8 March has, on %s, a progress of %i', (today, expected) => {
    expect(evaluateStreak(['2027-03-01', '2027-03-08'], today).progress).toBe(expected);
  });
});

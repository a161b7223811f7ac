import fc from 'fast-check';
import { expect, test } from 'vitest';

import { groupOverlappingRides } from './overlap.ts';

/** `bounds` alternates between the start and the end of a timer interval. */
function buildRide(id, bounds, overrides = {}) {
  const timerIntervals = bounds.flatMap((startS, index) =>
    index % 2 === 0 ? [{ startS, endS: bounds[index + 1] }] : [],
  );
  const durationS = timerIntervals.reduce((sum, { startS, endS }) => sum + endS - startS, 0);
  return { id, timerIntervals, durationS, powerDurationS: 0, source: 'imported', ...overrides };
}

/** The ids of each group, starting with the counted ride's. */
function getGroupIds(...rides) {
  return groupOverlappingRides(rides).map(({ countedRide, duplicates }) =>
    [countedRide, ...duplicates].map(({ id }) => id),
  );
}

const longRide = buildRide('long', [0, 1000]);

test('rides that overlap by 80% of the shorter are one ride', () => {
  expect(getGroupIds(buildRide('short', [920, 1020]), longRide)).toEqual([['long', 'short']]);
});

test('rides that overlap by 79% of the shorter are two rides', () => {
  expect(getGroupIds(buildRide('short', [921, 1021]), longRide)).toEqual([['long'], ['short']]);
});

test('a ride with more power data is counted when it is 10% shorter', () => {
  const powerRide = buildRide('power', [0, 900], { powerDurationS: 900 });

  expect(getGroupIds(longRide, powerRide)).toEqual([['power', 'long']]);
});

test('the longer ride is counted when the durations differ by more than 10%', () => {
  const powerRide = buildRide('power', [0, 899], { powerDurationS: 899 });

  expect(getGroupIds(longRide, powerRide)).toEqual([['long', 'power']]);
});

test('a recorded ride is counted instead of an equal import', () => {
  const recordedRide = buildRide('recorded', [0, 1000], { source: 'recorded' });

  expect(getGroupIds(longRide, recordedRide)).toEqual([['recorded', 'long']]);
});

test('a ride during the pause of another is a separate ride', () => {
  const commute = buildRide('commute', [0, 1000, 9000, 10_000]);

  expect(getGroupIds(commute, buildRide('lunch', [4000, 5000]))).toEqual([['commute'], ['lunch']]);
});

test('one ride replaces several that each cover a part of it', () => {
  const parts = [buildRide('out', [0, 500]), buildRide('back', [600, 1000])];

  expect(getGroupIds(...parts, longRide)).toEqual([['long', 'out', 'back']]);
});

test('the groups do not depend on the order of rides with different durations', () => {
  const arbitraryRide = fc
    .tuple(fc.nat(100), fc.integer({ min: 1, max: 200 }), fc.nat(3))
    .map(([startS, durationS, powerDurationS]) =>
      buildRide(durationS, [startS, startS + durationS], { powerDurationS }),
    );

  fc.assert(
    fc.property(fc.uniqueArray(arbitraryRide, { selector: ({ id }) => id }), (rides) => {
      expect(getGroupIds(...[...rides].reverse())).toEqual(getGroupIds(...rides));
    }),
  );
});

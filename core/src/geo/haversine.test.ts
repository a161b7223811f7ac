import { expect, test } from 'vitest';

import { getDistanceM } from './haversine.ts';

test.each([
  ['along a meridian', { lat: 45, lon: 6 }, { lat: 45.02, lon: 6 }, 2223.9],
  ['along the 60th parallel', { lat: 60, lon: 0 }, { lat: 60, lon: 0.02 }, 1111.95],
  ['across the antimeridian', { lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 }, 2223.9],
  ['between antipodes', { lat: 8, lon: 0 }, { lat: -8, lon: 180 }, 20_015_114.4],
])('measures the distance %s', (_, from, to, expectedM) => {
  expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 0);
});

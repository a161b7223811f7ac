import { expect, test } from 'vitest';

import { getPointParts, getRidePoints } from './points.ts';

test('a kilometre, 10 m of ascent and 10 TSS each earn a point', () => {
  expect(getPointParts({ distanceM: 42_500, ascentM: 510, tss: 95 })).toEqual({
    distance: 42.5,
    ascent: 51,
    tss: 9.5,
  });
});

test('only the total is rounded', () => {
  expect(getRidePoints({ distanceM: 400, ascentM: 4, tss: 4 })).toBe(1);
});

test('a null TSS adds nothing', () => {
  expect(getRidePoints({ distanceM: 10_000, ascentM: 0, tss: null })).toBe(10);
});

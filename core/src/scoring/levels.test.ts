import { expect, test } from 'vitest';

import { getLevel, getLevelProgress } from './levels.ts';

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [5000, 11],
])('%i points are level %i', (points, expected) => {
  expect(getLevel(points)).toBe(expected);
});

test('progress is measured from the start of the current level', () => {
  expect(getLevelProgress(125)).toEqual({ fraction: 0.5, remainingPoints: 75 });
});

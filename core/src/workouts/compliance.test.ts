import { expect, it } from 'vitest';

import { getCompliance } from './compliance.ts';

it.each([
  [284, 300, 'below'],
  [285, 300, 'within'],
  [315, 300, 'within'],
  [316, 300, 'above'],
  [89, 100, 'below'],
  [110, 100, 'within'],
])('rates %i W against a target of %i W as %s', (powerW, targetPowerW, expected) => {
  expect(getCompliance(powerW, targetPowerW)).toBe(expected);
});

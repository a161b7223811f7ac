import { describe, expect, it } from 'vitest';

import { convertFromDisplayUnit, convertToDisplayUnit } from './conversions.ts';

describe.each([
  ['kilometres', 42_195, 42.195],
  ['miles', 160_934.4, 100],
  ['feet', 3048, 10_000],
  ['kilometresPerHour', 10, 36],
  ['milesPerHour', 11.176, 25],
  ['pounds', 68.0389, 150],
] as const)('%s', (unit, storedValue, displayValue) => {
  it('converts from the stored unit', () => {
    expect(convertToDisplayUnit(storedValue, unit)).toBeCloseTo(displayValue, 3);
  });

  it('converts to the stored unit', () => {
    expect(convertFromDisplayUnit(displayValue, unit)).toBeCloseTo(storedValue, 3);
  });
});

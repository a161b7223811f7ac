import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumAscentM } from './ascent.ts';

test.each([
  ['no altitudes give no ascent', [], 0],
  ['a rise below the threshold is ignored', [100, 102, 100, 102], 0],
  ['a rise of the threshold counts in full from the minimum', [101, 100, 101, 103], 3],
  ['a dip below the threshold does not end a climb', [100, 110, 108, 111], 11],
  ['a dip of the threshold ends a climb', [100, 110, 107, 111], 14],
])('%s', (_, altitudesM, expectedM) => {
  expect(sumAscentM(altitudesM, 3)).toBe(expectedM);
});

test('a higher threshold never gives more ascent', () => {
  const altitudes = fc.array(fc.integer({ min: -20, max: 20 }), { size: 'medium' });
  fc.assert(
    fc.property(altitudes, fc.integer({ min: 1, max: 15 }), (altitudesM, thresholdM) => {
      expect(sumAscentM(altitudesM, thresholdM + 1)).toBeLessThanOrEqual(
        sumAscentM(altitudesM, thresholdM),
      );
    }),
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSegment } from '@bunchline/test/builders/plans.ts';
import { getNormalizedPowerW } from '#core/training/normalizedPower.ts';

import { getPlannedIntensityFactor, getPlannedTss } from './totals.ts';

const arbitrarySegment = fc
  .tuple(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 20, max: 400 }))
  .map(([durationS, targetPctFtp]) => buildSegment(durationS, targetPctFtp));

test('an hour at FTP is 100 TSS', () => {
  expect(getPlannedTss([buildSegment(3600, 100)])).toBeCloseTo(100);
});

test('ten minutes at 40% and ten at 120% are 33.97 TSS', () => {
  expect(getPlannedTss([buildSegment(600, 40), buildSegment(600, 120)])).toBeCloseTo(33.97);
});

test('a workout below 30 s has no TSS', () => {
  expect(getPlannedTss([buildSegment(29, 200)])).toBe(0);
});

test('the planned intensity is the NP of one target per second', () => {
  fc.assert(
    fc.property(fc.array(arbitrarySegment), (segments) => {
      const targets = segments.flatMap(({ durationS, targetPctFtp }) =>
        Array(durationS).fill(targetPctFtp),
      );
      const expectedNpPct = getNormalizedPowerW(targets) ?? 0;
      expect(getPlannedIntensityFactor(segments) ?? 0).toBeCloseTo(expectedNpPct / 100, 8);
    }),
  );
});

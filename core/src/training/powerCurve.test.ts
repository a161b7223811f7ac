import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryRawSamples } from '@bunchline/test/builders/arbitrarySamples.ts';
import { buildSamples } from '@bunchline/test/builders/samples.ts';
import { getReadings, sanitizeSample } from '#core/rides/samples.ts';
import { getSum } from '#core/statistics.ts';

import { getPowerBests } from './powerCurve.ts';

test('there is no best for a duration longer than the ride', () => {
  const bests = getPowerBests(buildSamples({ durationS: 60, powerW: 200 }));

  expect(bests.map(({ durationS }) => durationS)).toEqual([5, 15, 30, 60]);
});

test.each([
  ['a pause', { pauseS: 20 }],
  ['a dropout', { durationS: 20 }],
])('%s counts as 0 W', (_, gap) => {
  const effort = { durationS: 20, powerW: 300 };

  expect(getPowerBests(buildSamples(effort, gap, effort))).toContainEqual({
    durationS: 60,
    watts: 200,
  });
});

test('a ride without power has no bests', () => {
  expect(getPowerBests(buildSamples({ durationS: 60, hr: 140 }))).toEqual([]);
});

test('each best equals the result of trying every window', () => {
  fc.assert(
    fc.property(arbitraryRawSamples, (rawSamples) => {
      const samples = rawSamples.map(sanitizeSample);
      for (const { durationS, watts } of getPowerBests(samples)) {
        const windowWorkJ = samples.map((first) => {
          const window = samples.filter(({ t }) => t >= first.t && t < first.t + durationS);
          return getSum(getReadings(window, 'powerW'));
        });
        expect(watts).toBe(Math.round(Math.max(...windowWorkJ) / durationS));
      }
    }),
  );
});

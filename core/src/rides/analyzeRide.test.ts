import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { arbitraryRawSamples } from '@bunchline/test/builders/arbitrarySamples.ts';
import { buildSamples } from '@bunchline/test/builders/samples.ts';

import { analyzeRide } from './analyzeRide.ts';
import { sanitizeSample } from './samples.ts';

const settings = { ftpW: 250, restHr: 50, maxHr: 190 };

function analyzePhases(...phases) {
  return analyzeRide(buildSamples(...phases), settings);
}

describe('NP', () => {
  test('weights the harder half of a ride', () => {
    const { npW, tss } = analyzePhases(
      { durationS: 600, powerW: 100 },
      { durationS: 600, powerW: 300 },
    );

    expect(npW).toBeCloseTo(252.38);
    expect(tss).toBeCloseTo(33.97);
  });

  test('needs 30 readings', () => {
    expect(analyzePhases({ durationS: 29, powerW: 200 }).npW).toBeNull();
    expect(analyzePhases({ durationS: 30, powerW: 200 }).npW).toBe(200);
  });

  test('skips pauses and missing seconds', () => {
    const effort = { durationS: 20, powerW: 200 };

    expect(analyzePhases(effort, { pauseS: 60 }, effort, { durationS: 60 }, effort).npW).toBe(200);
  });

  test('includes coasting', () => {
    expect(analyzePhases({ durationS: 15, powerW: 200 }, { durationS: 15, powerW: 0 }).npW).toBe(
      100,
    );
  });
});

describe('TSS', () => {
  test('is 100 for an hour of timer time at FTP', () => {
    const halfHour = { durationS: 1800, powerW: 250 };

    expect(analyzePhases(halfHour, { pauseS: 3000 }, halfHour)).toMatchObject({
      intensityFactor: 1,
      tss: 100,
    });
  });

  test('uses power for the whole ride when it covers 80% of timer time', () => {
    const analysis = analyzePhases(
      { durationS: 2880, powerW: 250, hr: 150 },
      { durationS: 720, hr: 150 },
    );

    expect(analysis).toMatchObject({ tss: 100, tssMethod: 'power' });
  });

  test('uses heart rate when power covers less', () => {
    const analysis = analyzePhases(
      { durationS: 2879, powerW: 250, hr: 150 },
      { durationS: 721, hr: 150 },
    );

    expect(analysis).toMatchObject({ tss: 70, tssMethod: 'heart_rate' });
  });

  test('uses the seconds with power when there is no heart rate', () => {
    const analysis = analyzePhases({ durationS: 1800, powerW: 250 }, { durationS: 1800 });

    expect(analysis).toMatchObject({ tss: 50, tssMethod: 'partial_power' });
  });

  test('uses heart rate when FTP is missing', () => {
    const samples = buildSamples({ durationS: 3600, powerW: 250, hr: 150 });

    expect(analyzeRide(samples, { ...settings, ftpW: null }).tssMethod).toBe('heart_rate');
  });

  test('is null with neither sensor', () => {
    expect(analyzePhases({ durationS: 3600, speedMs: 8 })).toMatchObject({
      tss: null,
      tssMethod: null,
    });
  });

  test.each([
    [100, 30],
    [134, 55],
    [148, 70],
    [162, 90],
    [176, 120],
  ])('for an hour at %i bpm is %i', (hr, expectedTss) => {
    expect(analyzePhases({ durationS: 3600, hr }).tss).toBe(expectedTss);
  });
});

test('average cadence omits coasting', () => {
  expect(analyzePhases({ durationS: 10, cad: 90 }, { durationS: 10, cad: 0 }).avgCad).toBe(90);
});

test('known totals replace the computed ones and earn the points', () => {
  const samples = buildSamples({ durationS: 60, speedMs: 8 });
  const knownTotals = { distanceM: 40_000, ascentM: 500 };

  expect(analyzeRide(samples, settings, knownTotals)).toMatchObject({ ...knownTotals, points: 90 });
});

describe('for any samples', () => {
  const arbitraryAnalysis = arbitraryRawSamples.map((rawSamples) =>
    analyzeRide(rawSamples.map(sanitizeSample), settings),
  );

  test('every total is finite and not negative', () => {
    fc.assert(
      fc.property(arbitraryAnalysis, (analysis) => {
        const numbers = Object.values(analysis).filter((value) => typeof value === 'number');
        expect(numbers.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
      }),
    );
  });

  test('moving time is within timer time, and timer time within elapsed time', () => {
    fc.assert(
      fc.property(arbitraryAnalysis, ({ movingS, durationS, elapsedS }) => {
        expect(movingS).toBeLessThanOrEqual(durationS);
        expect(durationS).toBeLessThanOrEqual(elapsedS);
      }),
    );
  });
});

import { describe, expect, test } from 'vitest';

import { buildPosition, buildSamples, moveNorth } from '@bunchline/test/builders/samples.ts';

import { addSampleToTotals, createRideTotals } from './rideTotals.ts';

/** 100 m at 10 m/s. */
const riding = { durationS: 11, getReadings: moveNorth(10) };
const outlier = { durationS: 1, ...buildPosition(5000) };

function getTotals(...phases) {
  const totals = createRideTotals();
  buildSamples(...phases).forEach((sample) => addSampleToTotals(totals, sample));
  return totals;
}

test('a pause counts as elapsed time but not as timer time', () => {
  expect(getTotals(riding, { pauseS: 100 }, riding)).toMatchObject({
    durationS: 22,
    elapsedS: 122,
  });
});

describe('distance', () => {
  test.each([
    ['bridges lost positions', [riding, { durationS: 39 }, riding], 600],
    ['does not bridge a pause', [riding, { pauseS: 39 }, riding], 200],
    ['skips a position that implies over 130 km/h', [riding, outlier, riding], 220],
    ['keeps every good position after a bad first one', [outlier, riding], 100],
    ['integrates speed on a ride without positions', [{ durationS: 60, speedMs: 8 }], 480],
    ['ignores speed on a ride with positions', [{ ...riding, speedMs: 20 }], 100],
  ])('%s', (_, phases, expectedM) => {
    expect(getTotals(...phases).distanceM).toBeCloseTo(expectedM);
  });
});

describe('moving time', () => {
  test.each([
    ['counts a speed of 1 km/h', { speedMs: 0.278 }, 10],
    ['omits a speed below 1 km/h', { speedMs: 0.277, powerW: 0, cad: 0 }, 0],
    ['counts power without speed', { speedMs: 0, powerW: 150 }, 10],
    ['counts cadence without speed', { cad: 80 }, 10],
    ['omits an unchanged position', buildPosition(0), 0],
    ['omits seconds with only a heart rate', { hr: 120 }, 0],
  ])('%s', (_, readings, expectedS) => {
    expect(getTotals({ durationS: 10, ...readings }).movingS).toBe(expectedS);
  });

  test('counts the seconds of lost positions that the rider moved through', () => {
    expect(getTotals(riding, { durationS: 39 }, riding).movingS).toBe(60);
  });
});

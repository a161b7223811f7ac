import { expect, test } from 'vitest';

import { buildPosition, buildSamples, moveNorth } from '@bunchline/test/builders/samples.ts';

import { getRideSeries } from './rideSeries.ts';

const riding = { durationS: 10, getReadings: moveNorth(10) };
const outlier = { durationS: 1, lat: 46, lon: 7 };

test('the track has no line across a pause', () => {
  expect(getRideSeries(buildSamples(riding, { pauseS: 10 }, riding)).track).toEqual([
    [buildPosition(0), buildPosition(90)],
    [buildPosition(200), buildPosition(290)],
  ]);
});

test('the track omits outliers', () => {
  expect(getRideSeries(buildSamples(outlier, riding, outlier, riding)).track).toEqual([
    [buildPosition(10), buildPosition(210)],
  ]);
});

test('chart values are the means of equal intervals of timer time', () => {
  const alternating = { durationS: 300, getReadings: (t) => ({ powerW: 100 + (t % 2) * 100 }) };

  expect(getRideSeries(buildSamples(alternating, { pauseS: 1000 }, alternating))).toMatchObject({
    intervalS: 2,
    powerW: new Array(300).fill(150),
  });
});

test('a dropout is a gap in its chart', () => {
  const second = { durationS: 1, hr: 120 };

  expect(getRideSeries(buildSamples(second, { durationS: 1 }, second)).hr).toEqual([
    120,
    null,
    120,
  ]);
});

test('a reading that the ride lacks has no chart', () => {
  expect(getRideSeries(buildSamples(riding)).powerW).toBeNull();
});

import { expect, test } from 'vitest';

import { generateRide } from '@bunchline/dev/simulation/generateRide.ts';
import { buildSamples } from '@bunchline/test/builders/samples.ts';

import { getRideAscentM } from './rideAscent.ts';

test('a flat road whose altitude alternates by 2 m has no ascent', () => {
  const samples = buildSamples({
    durationS: 1000,
    getReadings: (t) => ({ altM: 100 + (t % 2) * 2 }),
  });

  expect(getRideAscentM(samples)).toBe(0);
});

test('GPS noise on a flat road adds less than 100 m an hour', () => {
  const samples = generateRide({ seed: 1, durationS: 3600, hilliness: 0, gpsNoiseM: 2 });

  expect(getRideAscentM(samples)).toBeLessThan(100);
});

test('a steady climb counts in full', () => {
  const samples = buildSamples(
    { durationS: 1000, getReadings: (t) => ({ altM: -20 + t * 0.2 }) },
    { durationS: 60, altM: 180 },
  );

  expect(getRideAscentM(samples)).toBeCloseTo(200);
});

test('rises of 4 m count when the altitude is free of noise', () => {
  const getReadings = (t) => ({ altM: 100 - 2 * Math.cos((2 * Math.PI * t) / 300) });

  expect(getRideAscentM(buildSamples({ durationS: 3000, getReadings }))).toBeCloseTo(40, 0);
});

test('altitude gained during a pause does not count', () => {
  const samples = buildSamples(
    { durationS: 60, altM: 100 },
    { pauseS: 600 },
    { durationS: 60, altM: 900 },
  );

  expect(getRideAscentM(samples)).toBe(0);
});

test('a missing altitude is not zero', () => {
  const flatRoad = { durationS: 60, altM: 500 };

  expect(getRideAscentM(buildSamples(flatRoad, { durationS: 60 }, flatRoad))).toBe(0);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arbitraryRawSamples } from '@bunchline/test/builders/arbitrarySamples.ts';

import { sanitizeSample } from './samples.ts';

test('readings are rounded to their stored precision', () => {
  const sample = {
    t: 0,
    lat: 45.123456789,
    lon: -6.00000004,
    altM: -3.26,
    speedMs: 8.33333,
    cad: 89.6,
  };

  expect(sanitizeSample(sample)).toEqual({
    t: 0,
    lat: 45.1234568,
    lon: -6,
    altM: -3.3,
    speedMs: 8.333,
    cad: 90,
  });
});

test.each([
  { powerW: 2501 },
  { powerW: -1 },
  { hr: 0 },
  { hr: 255 },
  { cad: 255 },
  { speedMs: NaN },
  { altM: 12_607 },
  { altM: null },
  { lat: 45 },
  { lat: 45, lon: 181 },
])('%j is dropped', (readings) => {
  expect(sanitizeSample({ t: 0, ...readings })).toEqual({ t: 0 });
});

test.each([{ powerW: 0, cad: 0, speedMs: 0, altM: 0 }, { powerW: 2500 }])(
  '%j is kept',
  (readings) => {
    expect(sanitizeSample({ t: 0, ...readings })).toEqual({ t: 0, ...readings });
  },
);

test('sanitized samples are unchanged by JSON and a second sanitization', () => {
  fc.assert(
    fc.property(arbitraryRawSamples, (rawSamples) => {
      const samples = rawSamples.map(sanitizeSample);
      expect(JSON.parse(JSON.stringify(samples)).map(sanitizeSample)).toStrictEqual(samples);
    }),
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sanitizeSample } from '@bunchline/core/rides/samples.ts';
import { generateRide } from '@bunchline/dev/simulation/generateRide.ts';
import { arbitraryRawSamples } from '@bunchline/test/builders/arbitrarySamples.ts';

import { decodeSampleStream, encodeSampleStream } from './sampleStream.ts';

test('decoding returns exactly the sanitized samples', () => {
  fc.assert(
    fc.property(arbitraryRawSamples, (rawSamples) => {
      const samples = rawSamples.map(sanitizeSample);
      expect(decodeSampleStream(encodeSampleStream(samples))).toEqual(samples);
    }),
  );
});

test('a six-hour ride with every reading takes at most 400 KB', () => {
  const samples = generateRide({ seed: 1, durationS: 21_600, gpsNoiseM: 3 });

  expect(encodeSampleStream(samples).byteLength).toBeLessThanOrEqual(400_000);
});

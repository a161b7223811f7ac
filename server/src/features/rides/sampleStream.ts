import { gunzipSync, gzipSync } from 'node:zlib';

import type { RideSample } from '@bunchline/core/contract/rides.ts';
import { READING_FORMATS, READINGS, type Reading } from '@bunchline/core/rides/samples.ts';

/** A quarter of the default level's time, for 5% more bytes. */
const GZIP_LEVEL = 4;

/**
 * One array per field. Each element is the integer difference from the field's previous value, in
 * units of its precision, or null for a missing reading. Small differences compress well.
 */
type Columns = { t: number[] } & Partial<Record<Reading, (number | null)[]>>;

function encodeReading(samples: readonly RideSample[], reading: Reading): (number | null)[] {
  const { scale } = READING_FORMATS[reading];
  let previousValue = 0;
  return samples.map((sample) => {
    const value = sample[reading];
    if (value === undefined) {
      return null;
    }
    const difference = Math.round(value * scale) - previousValue;
    previousValue += difference;
    return difference;
  });
}

/** Encodes sanitized samples without loss, as gzipped JSON. */
export function encodeSampleStream(samples: readonly RideSample[]): Uint8Array {
  const columns: Columns = { t: samples.map(({ t }, index) => t - (samples[index - 1]?.t ?? 0)) };
  for (const reading of READINGS) {
    columns[reading] = encodeReading(samples, reading);
  }
  return gzipSync(JSON.stringify(columns), { level: GZIP_LEVEL });
}

export function decodeSampleStream(stream: Uint8Array): RideSample[] {
  const columns = JSON.parse(gunzipSync(stream).toString()) as Columns;
  let t = 0;
  const samples = columns.t.map((difference): RideSample => {
    t += difference;
    return { t };
  });

  for (const reading of READINGS) {
    const { scale } = READING_FORMATS[reading];
    const differences = columns[reading] ?? [];
    let value = 0;
    samples.forEach((sample, index) => {
      const difference = differences[index];
      if (typeof difference === 'number') {
        value += difference;
        sample[reading] = value / scale;
      }
    });
  }
  return samples;
}

import type { RawSample, RideSample } from '#core/contract/rides.ts';
import type { Range } from '#core/contract/users.ts';
import type { Position } from '#core/geo/haversine.ts';

/** 130 km/h: a faster reading or a faster step between two positions is a measurement error. */
export const MAX_SPEED_MS = 130 / 3.6;

export type Reading = Exclude<keyof RideSample, 't'>;

interface ReadingFormat extends Range {
  /** The reading is rounded to a multiple of 1 / scale. */
  scale: number;
}

export const READING_FORMATS: Record<Reading, ReadingFormat> = {
  lat: { min: -90, max: 90, scale: 1e7 },
  lon: { min: -180, max: 180, scale: 1e7 },
  altM: { min: -1000, max: 9000, scale: 10 },
  speedMs: { min: 0, max: MAX_SPEED_MS, scale: 1000 },
  powerW: { min: 0, max: 2500, scale: 1 },
  // A strap without skin contact reports 0.
  hr: { min: 20, max: 250, scale: 1 },
  cad: { min: 0, max: 250, scale: 1 },
};

export const READINGS = Object.keys(READING_FORMATS) as Reading[];

function sanitizeReading(
  value: number | null | undefined,
  { min, max, scale }: ReadingFormat,
): number | undefined {
  if (typeof value === 'number' && value >= min && value <= max) {
    // Adding 0 turns -0, which JSON cannot represent, into 0.
    return Math.round(value * scale) / scale + 0;
  }
  return undefined;
}

/**
 * Rounds the readings to their stored precision. A missing or implausible one is undefined, and
 * keeps its key so that all samples have one object shape. Idempotent.
 */
export function sanitizeSample(rawSample: RawSample): RideSample {
  const lat = sanitizeReading(rawSample.lat, READING_FORMATS.lat);
  const lon = sanitizeReading(rawSample.lon, READING_FORMATS.lon);
  return {
    t: rawSample.t,
    lat: lon === undefined ? undefined : lat,
    lon: lat === undefined ? undefined : lon,
    altM: sanitizeReading(rawSample.altM, READING_FORMATS.altM),
    speedMs: sanitizeReading(rawSample.speedMs, READING_FORMATS.speedMs),
    powerW: sanitizeReading(rawSample.powerW, READING_FORMATS.powerW),
    hr: sanitizeReading(rawSample.hr, READING_FORMATS.hr),
    cad: sanitizeReading(rawSample.cad, READING_FORMATS.cad),
  };
}

export function hasPosition(sample: RideSample): sample is RideSample & Position {
  return sample.lat !== undefined && sample.lon !== undefined;
}

/** Splits the samples at each pause. */
export function splitTimerIntervals(samples: readonly RideSample[]): RideSample[][] {
  const intervals: RideSample[][] = [];
  let interval: RideSample[] = [];
  let expectedT = -1;
  for (const sample of samples) {
    if (sample.t !== expectedT) {
      interval = [];
      intervals.push(interval);
    }
    interval.push(sample);
    expectedT = sample.t + 1;
  }
  return intervals;
}

/** The values of one reading, without the seconds in which it is missing. */
export function getReadings(samples: readonly RideSample[], reading: Reading): number[] {
  const values: number[] = [];
  for (const sample of samples) {
    const value = sample[reading];
    if (value !== undefined) {
      values.push(value);
    }
  }
  return values;
}

import type { RawSample, RideSample } from '#core/contract/rides.ts';

import { READINGS, sanitizeSample } from './samples.ts';
import type { TimerInterval } from './timerIntervals.ts';

/** Readings are filled in between two records that are at most this far apart. */
export const MAX_RECORD_STEP_S = 30;
const POWER_HOLD_S = 3;

/** Some devices write 0° N, 0° E until they have a fix. */
function sanitizeRecord(record: RawSample): RideSample {
  return sanitizeSample(record.lat === 0 && record.lon === 0 ? { ...record, lat: null } : record);
}

/** Returns the records that have a time, ascending. */
export function sortRecords(records: readonly RawSample[]): RawSample[] {
  return records.filter(({ t }) => !Number.isNaN(t)).sort((a, b) => a.t - b.t);
}

/** Sanitizes sorted records, counts `t` from `rideStartS` and joins those of the same second. */
function normalizeRecords(rawRecords: readonly RawSample[], rideStartS: number): RideSample[] {
  const records: RideSample[] = [];
  let previous: RideSample | undefined;
  for (const rawRecord of rawRecords) {
    const record = sanitizeRecord(rawRecord);
    record.t -= rideStartS;
    if (previous?.t === record.t) {
      for (const reading of READINGS) {
        previous[reading] = record[reading] ?? previous[reading];
      }
    } else {
      records.push(record);
      previous = record;
    }
  }
  return records;
}

function interpolateSample(previous: RideSample, next: RideSample, t: number): RideSample {
  const fraction = (t - previous.t) / (next.t - previous.t);
  // A missing reading gives NaN, which sanitizeSample drops.
  const interpolate = (from = NaN, to = NaN): number => from + (to - from) * fraction;
  const crossesAntimeridian = Math.abs((next.lon ?? 0) - (previous.lon ?? 0)) > 180;
  return sanitizeSample({
    t,
    lat: interpolate(previous.lat, next.lat),
    lon: crossesAntimeridian ? null : interpolate(previous.lon, next.lon),
    altM: interpolate(previous.altM, next.altM),
    speedMs: interpolate(previous.speedMs, next.speedMs),
    powerW: t - previous.t <= POWER_HOLD_S ? previous.powerW : null,
    hr: previous.hr,
    cad: previous.cad,
  });
}

/**
 * Creates one sanitized sample for each second of the ascending `timerIntervals`, from sorted
 * records on the same time axis. The first sample has `t` = 0.
 */
export function resampleRecords(
  rawRecords: readonly RawSample[],
  timerIntervals: readonly TimerInterval[],
): RideSample[] {
  const rideStartS = timerIntervals[0]?.startS ?? 0;
  const records = normalizeRecords(rawRecords, rideStartS);
  let nextIndex = 0;

  function createSample(t: number, { startS, endS }: TimerInterval): RideSample {
    while ((records[nextIndex]?.t ?? Infinity) < t) {
      nextIndex += 1;
    }
    const next = records[nextIndex];
    if (next?.t === t) {
      return next;
    }
    const previous = records[nextIndex - 1];
    if (!previous || !next || previous.t < startS || next.t >= endS) {
      return { t };
    }
    return next.t - previous.t <= MAX_RECORD_STEP_S ? interpolateSample(previous, next, t) : { t };
  }

  const samples: RideSample[] = [];
  let t = 0;
  for (const { startS, endS } of timerIntervals) {
    const interval = { startS: startS - rideStartS, endS: endS - rideStartS };
    for (t = Math.max(t, interval.startS); t < interval.endS; t += 1) {
      samples.push(createSample(t, interval));
    }
  }
  return samples;
}

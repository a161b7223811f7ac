import type { RawSample, RideSample } from '#core/contract/rides.ts';

import { sanitizeSample } from './samples.ts';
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

/** Sanitizes and sorts a file's records, and joins those of the same second. */
export function normalizeRecords(rawRecords: readonly RawSample[]): RideSample[] {
  const records: RideSample[] = [];
  for (const record of sortRecords(rawRecords).map(sanitizeRecord)) {
    const previous = records.at(-1);
    if (previous?.t === record.t) {
      Object.assign(previous, record);
    } else {
      records.push(record);
    }
  }
  return records;
}

function interpolateSample(previous: RideSample, next: RideSample, t: number): RideSample {
  const fraction = (t - previous.t) / (next.t - previous.t);
  // A missing reading gives NaN, which sanitizeSample omits.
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
 * Creates one sample for each second of the ascending `timerIntervals`, from normalized `records`
 * on the same time axis. The first sample has `t` = 0.
 */
export function resampleRecords(
  records: readonly RideSample[],
  timerIntervals: readonly TimerInterval[],
): RideSample[] {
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
  const rideStartS = timerIntervals[0]?.startS ?? 0;
  let t = rideStartS;
  for (const interval of timerIntervals) {
    for (t = Math.max(t, interval.startS); t < interval.endS; t += 1) {
      samples.push({ ...createSample(t, interval), t: t - rideStartS });
    }
  }
  return samples;
}

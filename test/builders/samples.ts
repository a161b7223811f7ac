import type { RideSample } from '@bunchline/core/contract/rides.ts';
import { METRES_PER_DEGREE } from '@bunchline/core/geo/haversine.ts';

type Readings = Omit<RideSample, 't'>;

/** Seconds of timer time with constant readings or readings by `t`, or seconds of pause. */
type Phase = { durationS: number; getReadings?: (t: number) => Readings } & Readings;
type Pause = { pauseS: number };

/** One sample per second for consecutive phases, from `t` = 0. */
export function buildSamples(...phases: (Phase | Pause)[]): RideSample[] {
  const samples: RideSample[] = [];
  let t = 0;
  for (const phase of phases) {
    if ('pauseS' in phase) {
      t += phase.pauseS;
      continue;
    }
    const { durationS, getReadings, ...readings } = phase;
    for (const endS = t + durationS; t < endS; t += 1) {
      samples.push({ t, ...readings, ...getReadings?.(t) });
    }
  }
  return samples;
}

/** The position `distanceM` north of 45° N, 6° E. */
export function buildPosition(distanceM: number) {
  return { lat: 45 + distanceM / METRES_PER_DEGREE, lon: 6 };
}

/** A `getReadings` function for riding due north at a constant speed. */
export function moveNorth(speedMs: number) {
  return (t: number) => buildPosition(t * speedMs);
}

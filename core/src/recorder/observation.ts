import { sanitizeSample } from '#core/rides/samples.ts';
import type { SensorReadings } from '#core/sensors/readings.ts';

import type { AccurateFix } from './fix.ts';

/** The input of one second of a ride, whether or not the timer ran in it. */
export interface Observation extends SensorReadings {
  t: number;
  fix?: AccurateFix;
  /** The number of readings of which `powerW` is the mean. */
  powerCount?: number;
}

/** Keeps the later of two fixes, so that the order of delivery does not matter. */
export function mergeFix(observation: Observation, fix: AccurateFix): Observation {
  const isLater = !observation.fix || fix.timeMs > observation.fix.timeMs;
  return isLater ? { ...observation, fix } : observation;
}

/** Averages power, and keeps the last plausible value of the other readings. */
export function mergeReadings(observation: Observation, readings: SensorReadings): Observation {
  const {
    powerW,
    hr = observation.hr,
    cad = observation.cad,
    speedMs = observation.speedMs,
  } = sanitizeSample({ ...readings, t: observation.t });
  const merged = { ...observation, hr, cad, speedMs };
  if (powerW === undefined) {
    return merged;
  }
  const { powerW: meanPowerW = 0, powerCount = 0 } = observation;
  return {
    ...merged,
    powerW: (meanPowerW * powerCount + powerW) / (powerCount + 1),
    powerCount: powerCount + 1,
  };
}

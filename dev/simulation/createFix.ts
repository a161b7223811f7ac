import type { RideSample } from '@bunchline/core/contract/rides.ts';
import type { Position } from '@bunchline/core/geo/haversine.ts';
import type { Fix } from '@bunchline/core/recorder/fix.ts';

const OPEN_SKY_ACCURACY_M = 5;

/** The fix that a phone would report at `sample`. */
export function createFix(sample: RideSample & Position, timeMs: number): Fix {
  const { lat, lon, altM = null, speedMs = null } = sample;
  return { timeMs, lat, lon, altM, speedMs, accuracyM: OPEN_SKY_ACCURACY_M };
}

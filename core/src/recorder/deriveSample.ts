import type { RideSample } from '#core/contract/rides.ts';
import { getDistanceM } from '#core/geo/haversine.ts';
import { sanitizeSample } from '#core/rides/samples.ts';
import { isReadingExpired } from '#core/sensors/readings.ts';

import { RESUME_SPEED_MS } from './autoPause.ts';
import type { AccurateFix } from './fix.ts';
import type { Observation } from './observation.ts';

/** The ages, in seconds, of the fixes against which a displacement is measured. */
const DISPLACEMENT_AGES_S = [1, 2, 3, 4, 5];

type Observations = ReadonlyMap<number, Observation>;

/** The latest observation up to second `t` whose `field` has not expired. */
function findCurrent(
  observations: Observations,
  t: number,
  field: keyof Observation,
): Observation | undefined {
  for (let sourceT = t; !isReadingExpired(sourceT * 1000, t * 1000); sourceT -= 1) {
    const observation = observations.get(sourceT);
    if (observation?.[field] !== undefined) {
      return observation;
    }
  }
  return undefined;
}

/** The speed of the last step, if the positions show more movement than their error explains. */
function getDisplacementSpeedMs(
  observations: Observations,
  t: number,
  fix: AccurateFix,
): number | null {
  const earlierFixes = DISPLACEMENT_AGES_S.flatMap((ageS) => observations.get(t - ageS)?.fix ?? []);
  const previous = earlierFixes[0];
  const oldest = earlierFixes.at(-1);
  if (!previous || !oldest || getDistanceM(oldest, fix) <= fix.accuracyM) {
    return null;
  }
  return (1000 * getDistanceM(previous, fix)) / (fix.timeMs - previous.timeMs);
}

function getGpsSpeedMs(observations: Observations, t: number): number | null {
  const observation = findCurrent(observations, t, 'fix');
  if (!observation?.fix) {
    return null;
  }
  const { speedMs } = observation.fix;
  if (speedMs !== null && speedMs > 0) {
    return speedMs;
  }
  return getDisplacementSpeedMs(observations, observation.t, observation.fix) ?? speedMs;
}

function getSpeedMs(observations: Observations, t: number): number | null {
  const sensorSpeedMs = findCurrent(observations, t, 'speedMs')?.speedMs;
  const gpsSpeedMs = getGpsSpeedMs(observations, t);
  // A wheel sensor whose magnet has slipped reads 0, and would pause every descent.
  const isSensorStuck = sensorSpeedMs === 0 && (gpsSpeedMs ?? 0) >= RESUME_SPEED_MS;
  return sensorSpeedMs === undefined || isSensorStuck ? gpsSpeedMs : sensorSpeedMs;
}

/** The readings that hold in second `t`. */
export function deriveSample(observations: Observations, t: number): RideSample {
  const fix = observations.get(t)?.fix;
  return sanitizeSample({
    t,
    lat: fix?.lat,
    lon: fix?.lon,
    // Android reports an unknown altitude as exactly 0.
    altM: fix?.altM === 0 ? null : fix?.altM,
    speedMs: getSpeedMs(observations, t),
    powerW: findCurrent(observations, t, 'powerW')?.powerW,
    hr: findCurrent(observations, t, 'hr')?.hr,
    cad: findCurrent(observations, t, 'cad')?.cad,
  });
}

import type { RideSample } from '#core/contract/rides.ts';
import { sumAscentM } from '#core/geo/ascent.ts';
import { getSum, getTrailingMeans } from '#core/statistics.ts';

import { getReadings, splitTimerIntervals } from './samples.ts';

const SMOOTHING_WINDOW_S = 15;
const NOISE_LAG_S = 3;
const THRESHOLD_TO_NOISE_RATIO = 10;
const MIN_THRESHOLD_M = 1.5;
const MAX_THRESHOLD_M = 15;

/** The mean absolute second difference, which is 0 on any constant gradient. */
function measureNoiseM(altitudeSeries: readonly (readonly number[])[]): number {
  let sumM = 0;
  let count = 0;
  for (const altitudesM of altitudeSeries) {
    for (let index = 2 * NOISE_LAG_S; index < altitudesM.length; index += 1) {
      const firstM = altitudesM[index - 2 * NOISE_LAG_S] ?? 0;
      const middleM = altitudesM[index - NOISE_LAG_S] ?? 0;
      const lastM = altitudesM[index] ?? 0;
      sumM += Math.abs(lastM - 2 * middleM + firstM);
      count += 1;
    }
  }
  return count > 0 ? sumM / count : 0;
}

/**
 * The hysteresis threshold follows the ride's own noise, so a barometer keeps its small climbs and
 * GPS noise on a flat road adds none. An altitude change during a pause is not counted.
 */
export function getRideAscentM(samples: readonly RideSample[]): number {
  const altitudeSeries = splitTimerIntervals(samples).map((interval) =>
    getReadings(interval, 'altM'),
  );
  const thresholdM = Math.min(
    MAX_THRESHOLD_M,
    Math.max(MIN_THRESHOLD_M, THRESHOLD_TO_NOISE_RATIO * measureNoiseM(altitudeSeries)),
  );
  return getSum(
    altitudeSeries.map((altitudesM) =>
      sumAscentM(getTrailingMeans(altitudesM, SMOOTHING_WINDOW_S), thresholdM),
    ),
  );
}

import { findMaximumBy } from '#core/statistics.ts';

import { getPositionAt } from './course.ts';
import { getDistanceM } from './haversine.ts';
import type { RouteIndex } from './routeIndex.ts';

/** Two passes of a route are laps if they stay this close for `LAP_COMPARISON_M`. */
const MAX_LAP_OFFSET_M = 20;
const LAP_COMPARISON_M = 100;
const MAX_COMPANION_GAP_M = 100;

/** The distances at which the route passes the point at `distanceM` in the same direction. */
function listLapDistancesM(index: RouteIndex, distanceM: number): number[] {
  const { points } = index.course;
  const positionAhead = getPositionAt(points, distanceM + LAP_COMPARISON_M);
  return index
    .findPasses(getPositionAt(points, distanceM), MAX_LAP_OFFSET_M)
    .map((pass) => pass.distanceM)
    .filter(
      (lapM) =>
        getDistanceM(getPositionAt(points, lapM + LAP_COMPARISON_M), positionAhead) <=
        MAX_LAP_OFFSET_M,
    );
}

/**
 * Moves `distanceM` from the first lap of a circuit to the lap on which most of `groupDistancesM`
 * are next to it. A distance on a later lap is unchanged, because that rider has been lapped.
 */
export function getGroupLapDistanceM(
  index: RouteIndex,
  distanceM: number,
  groupDistancesM: readonly number[],
): number {
  const otherLapsM = listLapDistancesM(index, distanceM).filter(
    (lapM) => Math.abs(lapM - distanceM) > MAX_COMPANION_GAP_M,
  );
  if (otherLapsM.some((lapM) => lapM < distanceM)) {
    return distanceM;
  }
  const countCompanions = (lapM: number): number =>
    groupDistancesM.filter((otherM) => Math.abs(otherM - lapM) <= MAX_COMPANION_GAP_M).length;
  return findMaximumBy([distanceM, ...otherLapsM], countCompanions) ?? distanceM;
}

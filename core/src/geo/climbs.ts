import type { Climb } from '#core/contract/routes.ts';
import { getMaximum } from '#core/statistics.ts';

import type { ElevationSeries } from './elevationSeries.ts';

const MIN_AVERAGE_GRADE = 0.03;
const MIN_LENGTH_M = 300;
const MIN_GAIN_M = 30;
/** A climb ends once the road is this far below the minimum grade: after 1 km of level road. */
const MAX_DEFICIT_M = 30;

type IndexRange = [bottomIndex: number, topIndex: number];

/** A rise ends at its maximum once the values fall `MAX_DEFICIT_M`, or back to where it began. */
function findRises(valuesM: Float64Array): IndexRange[] {
  const rises: IndexRange[] = [];
  let bottomIndex = 0;
  let topIndex = 0;

  function closeRise(nextIndex: number): void {
    if (topIndex > bottomIndex) {
      rises.push([bottomIndex, topIndex]);
    }
    bottomIndex = nextIndex;
    topIndex = nextIndex;
  }

  valuesM.forEach((valueM, index) => {
    const topM = valuesM[topIndex] ?? 0;
    if (valueM > topM) {
      topIndex = index;
    } else if (valueM <= Math.max(valuesM[bottomIndex] ?? 0, topM - MAX_DEFICIT_M)) {
      closeRise(index);
    }
  });
  closeRise(valuesM.length);
  return rises;
}

export function findClimbs({ distancesM, netGainsM, gradesPct }: ElevationSeries): Climb[] {
  // This rises exactly where the road averages more than the minimum grade.
  const excessGainsM = netGainsM.map(
    (gainM, index) => gainM - MIN_AVERAGE_GRADE * (distancesM[index] ?? 0),
  );
  return findRises(excessGainsM)
    .map(([bottomIndex, topIndex]) => {
      const startM = distancesM[bottomIndex] ?? 0;
      const lengthM = (distancesM[topIndex] ?? 0) - startM;
      const gainM = (netGainsM[topIndex] ?? 0) - (netGainsM[bottomIndex] ?? 0);
      const maxGradePct = getMaximum(gradesPct.slice(bottomIndex, topIndex + 1)) ?? 0;
      // The maximum is clamped, and the average must not exceed it.
      const avgGradePct = Math.min((100 * gainM) / lengthM, maxGradePct);
      return { startM, lengthM, gainM, avgGradePct, maxGradePct };
    })
    .filter(({ lengthM, gainM }) => lengthM >= MIN_LENGTH_M && gainM >= MIN_GAIN_M);
}

import type { RidePowerBest, RideSample } from '#core/contract/rides.ts';

export const POWER_CURVE_DURATIONS_S = [5, 15, 30, 60, 300, 600, 1200, 3600];

/** Element `t` is the work done before second `t`; the last element is the ride's total. */
function getCumulativeWorkJ(samples: readonly RideSample[]): number[] {
  const cumulativeWorkJ = [0];
  let workJ = 0;
  for (const sample of samples) {
    while (cumulativeWorkJ.length <= sample.t) {
      cumulativeWorkJ.push(workJ);
    }
    workJ += sample.powerW ?? 0;
    cumulativeWorkJ.push(workJ);
  }
  return cumulativeWorkJ;
}

function findBestWorkJ(cumulativeWorkJ: readonly number[], durationS: number): number {
  let bestWorkJ = 0;
  for (let endS = durationS; endS < cumulativeWorkJ.length; endS += 1) {
    const workJ = (cumulativeWorkJ[endS] ?? 0) - (cumulativeWorkJ[endS - durationS] ?? 0);
    if (workJ > bestWorkJ) {
      bestWorkJ = workJ;
    }
  }
  return bestWorkJ;
}

/**
 * The best mean power for each duration that fits in the ride. Paused and missing seconds count as
 * 0 W, so two efforts never join into one. A ride without power has no bests.
 */
export function getPowerBests(samples: readonly RideSample[]): RidePowerBest[] {
  const cumulativeWorkJ = getCumulativeWorkJ(samples);
  const elapsedS = cumulativeWorkJ.length - 1;
  if (cumulativeWorkJ[elapsedS] === 0) {
    return [];
  }
  return POWER_CURVE_DURATIONS_S.filter((durationS) => durationS <= elapsedS).map((durationS) => ({
    durationS,
    watts: Math.round(findBestWorkJ(cumulativeWorkJ, durationS) / durationS),
  }));
}

export function findPowerBest<Best extends RidePowerBest>(
  bests: readonly Best[],
  durationS: number,
): Best | undefined {
  return bests.find((best) => best.durationS === durationS);
}

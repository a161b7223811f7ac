import type { Segment } from '#core/contract/plans.ts';
import { getSum } from '#core/statistics.ts';
import { getNormalizedPowerW, NP_WINDOW_S } from '#core/training/normalizedPower.ts';
import { getPowerTss } from '#core/training/trainingStress.ts';

export function getWorkoutDurationS(segments: readonly Segment[]): number {
  return getSum(segments.map(({ durationS }) => durationS));
}

/** The IF of a ride that holds every target exactly; null below 30 s, as for a ride. */
export function getPlannedIntensityFactor(segments: readonly Segment[]): number | null {
  // The rolling mean equals the target after a segment's first window, so only that window is
  // expanded into seconds. The remaining, steady seconds are added as a product.
  const leadingTargets: number[] = [];
  for (const { durationS, targetPctFtp } of segments) {
    leadingTargets.push(...new Array<number>(Math.min(durationS, NP_WINDOW_S)).fill(targetPctFtp));
  }
  const leadingNpPct = getNormalizedPowerW(leadingTargets);
  if (leadingNpPct === null) {
    return null;
  }
  const leadingSum = leadingNpPct ** 4 * (leadingTargets.length - NP_WINDOW_S + 1);
  const steadySum = getSum(
    segments.map(
      ({ durationS, targetPctFtp }) => targetPctFtp ** 4 * Math.max(durationS - NP_WINDOW_S, 0),
    ),
  );
  const windowCount = getWorkoutDurationS(segments) - NP_WINDOW_S + 1;
  return ((leadingSum + steadySum) / windowCount) ** 0.25 / 100;
}

/** The TSS of a ride that holds every target exactly, unrounded. */
export function getPlannedTss(segments: readonly Segment[]): number {
  return getPowerTss(getWorkoutDurationS(segments), getPlannedIntensityFactor(segments) ?? 0);
}

import type { RideAnalysis } from '#core/contract/rides.ts';

const DISTANCE_PER_POINT_M = 1000;
const ASCENT_PER_POINT_M = 10;
const TSS_PER_POINT = 10;

type ScoredTotals = Pick<RideAnalysis, 'distanceM' | 'ascentM' | 'tss'>;

interface PointParts {
  distance: number;
  ascent: number;
  tss: number;
}

/** The unrounded points that each total earns. */
export function getPointParts({ distanceM, ascentM, tss }: ScoredTotals): PointParts {
  return {
    distance: distanceM / DISTANCE_PER_POINT_M,
    ascent: ascentM / ASCENT_PER_POINT_M,
    tss: (tss ?? 0) / TSS_PER_POINT,
  };
}

export function getRidePoints(totals: ScoredTotals): number {
  const { distance, ascent, tss } = getPointParts(totals);
  return Math.round(distance + ascent + tss);
}

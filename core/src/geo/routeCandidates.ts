import type { Projection } from './routeIndex.ts';

/** Less movement than this can be GPS noise, and gives no direction. */
const MIN_FORWARD_M = 30;
const MIN_BACKWARD_M = 100;
const MAX_CONFIRMATION_M = 200;
const CONFIRMATION_PER_JUMP = 0.25;
/** Riders skip a part of a route more often than they repeat one. */
const BACKWARD_JUMP_WEIGHT = 3;
const MAX_CANDIDATE_COUNT = 8;

/** A pass of the route that a rider may be following after losing the one they were on. */
export interface Candidate {
  distanceM: number;
  /** The extremes of `distanceM` since the rider came near this pass. */
  minDistanceM: number;
  maxDistanceM: number;
}

function getWeightedJumpM({ minDistanceM }: Candidate, heldDistanceM: number): number {
  const jumpM = minDistanceM - heldDistanceM;
  return jumpM >= 0 ? jumpM : -jumpM * BACKWARD_JUMP_WEIGHT;
}

/**
 * Returns a candidate for each of `passes`, the smallest jump from `heldDistanceM` first. A pass
 * within `maxStepM` of one of `previousCandidates` continues it.
 */
export function updateCandidates(
  previousCandidates: readonly Candidate[],
  passes: readonly Projection[],
  heldDistanceM: number,
  maxStepM: number,
): Candidate[] {
  return passes
    .map(({ distanceM }) => {
      const previous = previousCandidates.find(
        (candidate) => Math.abs(candidate.distanceM - distanceM) <= maxStepM,
      );
      return {
        distanceM,
        minDistanceM: Math.min(distanceM, previous?.minDistanceM ?? distanceM),
        maxDistanceM: Math.max(distanceM, previous?.maxDistanceM ?? distanceM),
      };
    })
    .sort((a, b) => getWeightedJumpM(a, heldDistanceM) - getWeightedJumpM(b, heldDistanceM))
    .slice(0, MAX_CANDIDATE_COUNT);
}

export function isMovingForward({ distanceM, minDistanceM }: Candidate): boolean {
  return distanceM - minDistanceM >= MIN_FORWARD_M;
}

export function isMovingBackward({ distanceM, maxDistanceM }: Candidate): boolean {
  return maxDistanceM - distanceM >= MIN_BACKWARD_M;
}

/** The larger the jump from `heldDistanceM`, the further the rider must have followed the pass. */
export function isConfirmed(candidate: Candidate, heldDistanceM: number): boolean {
  const requiredM = Math.min(
    getWeightedJumpM(candidate, heldDistanceM) * CONFIRMATION_PER_JUMP,
    MAX_CONFIRMATION_M,
  );
  return candidate.distanceM - candidate.minDistanceM >= requiredM;
}

import { MAX_SPEED_MS } from '#core/rides/samples.ts';

import { getPositionAt } from './course.ts';
import { getDistanceM, type Position } from './haversine.ts';
import {
  type Candidate,
  isConfirmed,
  isMovingBackward,
  isMovingForward,
  updateCandidates,
} from './routeCandidates.ts';
import type { Projection, RouteIndex } from './routeIndex.ts';

const OFF_ROUTE_OFFSET_M = 50;
/** Below `OFF_ROUTE_OFFSET_M`, so that noise at that limit does not toggle the status. */
const REJOIN_OFFSET_M = 30;
const OFF_ROUTE_DELAY_MS = 8000;
const FINISH_MARGIN_M = 30;
/** A route whose finish is at most this far from its start is a loop. */
const MAX_LOOP_GAP_M = 500;
const MIN_FOLLOWED_LOOP_FRACTION = 0.25;
/** The road between two fixes is searched up to this multiple of the straight line, plus a margin. */
const MAX_WINDING_RATIO = 2;
const STEP_MARGIN_M = 50;
const MAX_CANDIDATE_STEP_M = 150;
/** Below 1, so that a position that has fallen behind the rider catches up. */
const STEP_ERROR_WEIGHT = 0.5;

/** A rider is `approaching` until they first join the route. */
type RouteStatus = 'approaching' | 'onRoute' | 'offRoute' | 'wrongWay' | 'finished';

interface TimedPosition extends Position {
  timeMs: number;
}

/** A rider's position along a route. Plain data, which can be stored and continued. */
export interface RouteProgress {
  status: RouteStatus;
  /** From the start of the route. It is held while the rider is not following the route. */
  distanceM: number;
  /** The length of the stretches that the rider has followed. */
  followedM: number;
  lastPosition: TimedPosition | null;
  /** Since when no part of the route has been near. */
  leftAtMs: number | null;
  candidates: readonly Candidate[];
}

export const INITIAL_ROUTE_PROGRESS: RouteProgress = {
  status: 'approaching',
  distanceM: 0,
  followedM: 0,
  lastPosition: null,
  leftAtMs: null,
  candidates: [],
};

function getMaxOffsetM({ status }: RouteProgress): number {
  return status === 'offRoute' ? REJOIN_OFFSET_M : OFF_ROUTE_OFFSET_M;
}

function getMaxStepM(stepM: number): number {
  return stepM * MAX_WINDING_RATIO + STEP_MARGIN_M;
}

/** Searches only as far ahead as the rider can have come, which hides other laps and legs. */
function findProjectionAhead(
  index: RouteIndex,
  progress: RouteProgress,
  position: Position,
  stepM: number,
): Projection | undefined {
  const range = { minM: progress.distanceM, maxM: progress.distanceM + getMaxStepM(stepM) };
  const getCost = ({ distanceM, offsetM }: Projection): number =>
    offsetM + STEP_ERROR_WEIGHT * Math.abs(distanceM - progress.distanceM - stepM);
  return index
    .findProjections(position, getMaxOffsetM(progress), range)
    .sort((a, b) => getCost(a) - getCost(b))[0];
}

/** Whether a rider at the finish has only used the last stretch of a loop to reach its start. */
function isArrivingAtStart({ course }: RouteIndex, followedM: number): boolean {
  const { points, distanceM } = course;
  return (
    followedM < distanceM * MIN_FOLLOWED_LOOP_FRACTION &&
    getDistanceM(getPositionAt(points, 0), getPositionAt(points, distanceM)) <= MAX_LOOP_GAP_M
  );
}

function createMatchedProgress(
  index: RouteIndex,
  { distanceM, followedM }: Pick<RouteProgress, 'distanceM' | 'followedM'>,
  lastPosition: TimedPosition,
): RouteProgress {
  const status = distanceM >= index.course.distanceM - FINISH_MARGIN_M ? 'finished' : 'onRoute';
  if (status === 'finished' && isArrivingAtStart(index, followedM)) {
    return { ...INITIAL_ROUTE_PROGRESS, lastPosition };
  }
  return { status, distanceM, followedM, lastPosition, leftAtMs: null, candidates: [] };
}

function getUnmatchedStatus(
  { status, leftAtMs, candidates }: RouteProgress,
  timeMs: number,
): RouteStatus {
  if (status === 'approaching' || status === 'finished') {
    return status;
  }
  if (leftAtMs !== null) {
    return timeMs - leftAtMs >= OFF_ROUTE_DELAY_MS ? 'offRoute' : status;
  }
  if (candidates.some(isMovingForward)) {
    return 'onRoute';
  }
  return candidates.some(isMovingBackward) ? 'wrongWay' : status;
}

/** Holds `distanceM` until the rider has followed another pass of the route far enough. */
function searchWholeRoute(
  index: RouteIndex,
  progress: RouteProgress,
  position: TimedPosition,
  stepM: number,
): RouteProgress {
  const passes = index.findPasses(position, getMaxOffsetM(progress));
  // Across a longer step, nothing shows that the rider stayed on a pass.
  const previousCandidates = stepM <= MAX_CANDIDATE_STEP_M ? progress.candidates : [];
  const candidates = updateCandidates(
    previousCandidates,
    passes,
    progress.distanceM,
    getMaxStepM(stepM),
  );
  const bestCandidate = candidates.find(isMovingForward);
  if (bestCandidate && isConfirmed(bestCandidate, progress.distanceM)) {
    const { distanceM } = bestCandidate;
    return createMatchedProgress(index, { distanceM, followedM: progress.followedM }, position);
  }
  const leftAtMs = passes.length > 0 ? null : (progress.leftAtMs ?? position.timeMs);
  const unmatched = { ...progress, lastPosition: position, leftAtMs, candidates };
  return { ...unmatched, status: getUnmatchedStatus(unmatched, position.timeMs) };
}

/**
 * Returns the progress after the rider's next position. A position that is not later than the last
 * is ignored. The cost does not depend on how many came before.
 */
export function advanceRouteProgress(
  index: RouteIndex,
  progress: RouteProgress,
  { lat, lon, timeMs }: TimedPosition,
): RouteProgress {
  const position = { lat, lon, timeMs };
  const { lastPosition } = progress;
  if (lastPosition && timeMs <= lastPosition.timeMs) {
    return progress;
  }
  const stepM = lastPosition ? getDistanceM(lastPosition, position) : 0;
  if (lastPosition && stepM > (MAX_SPEED_MS * (timeMs - lastPosition.timeMs)) / 1000) {
    // One of the two positions is an outlier. Matching continues once two in a row agree.
    return { ...progress, lastPosition: position };
  }
  const projection = findProjectionAhead(index, progress, position, stepM);
  if (!projection) {
    return searchWholeRoute(index, progress, position, stepM);
  }
  const { distanceM } = projection;
  const followedM = progress.followedM + distanceM - progress.distanceM;
  return createMatchedProgress(index, { distanceM, followedM }, position);
}

/** Null off the route, and while `distanceM` is still held after the rider has rejoined it. */
export function getConfirmedDistanceM({
  status,
  distanceM,
  candidates,
}: RouteProgress): number | null {
  return status === 'onRoute' && !candidates.some(isMovingForward) ? distanceM : null;
}

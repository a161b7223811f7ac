import { getDistanceM, type Position } from '#core/geo/haversine.ts';

import { MAX_SPEED_MS } from './samples.ts';

interface TimedPosition extends Position {
  t: number;
}

export interface Step {
  from: TimedPosition;
  to: TimedPosition;
  distanceM: number;
}

/** Turns the positions of one timer interval into steps of plausible speed. */
export interface PositionFilter {
  lastAccepted: TimedPosition | null;
  lastRejected: TimedPosition | null;
}

export function createPositionFilter(): PositionFilter {
  return { lastAccepted: null, lastRejected: null };
}

function getPlausibleStep(from: TimedPosition | null, to: TimedPosition): Step | null {
  if (!from) {
    return null;
  }
  const distanceM = getDistanceM(from, to);
  return distanceM <= MAX_SPEED_MS * (to.t - from.t) ? { from, to, distanceM } : null;
}

/**
 * Returns the step that ends at `position`, or null for the first position and for an outlier.
 * When two consecutive positions agree with each other but not with the last accepted one, that one
 * was the outlier: the track continues from the two, and the jump is no step.
 */
export function addPosition(filter: PositionFilter, position: TimedPosition): Step | null {
  const step =
    getPlausibleStep(filter.lastAccepted, position) ??
    getPlausibleStep(filter.lastRejected, position);
  if (step || !filter.lastAccepted) {
    filter.lastAccepted = position;
    filter.lastRejected = null;
  } else {
    filter.lastRejected = position;
  }
  return step;
}

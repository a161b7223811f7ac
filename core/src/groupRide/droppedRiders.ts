import type { LivePosition, LiveRider } from '#core/contract/livePositions.ts';
import { getDistanceM, type Position } from '#core/geo/haversine.ts';
import { findMaximumBy } from '#core/statistics.ts';

import {
  estimateDistanceSinceFixM,
  getRiderStatus,
  getRouteGapM,
  hasSignal,
} from './liveRiders.ts';

export const DROPPED_GAP_M = 500;
const MAX_STOP_DURATION_MS = 60_000;
const GROUP_RADIUS_M = 150;
/** Longer than it takes to pass a teammate who rides the other way. */
const MIN_JOIN_DURATION_MS = 30_000;
/** Covers GPS drift and a walk to the verge. */
const STOP_RADIUS_M = 30;

interface RiderFix extends Position {
  timeMs: number;
  routeDistanceM: number | null;
}

interface TrackedRider {
  /** Where and when the rider reached the group. */
  firstContact: RiderFix;
  lastContact: RiderFix;
  /** Whether they have ridden along with the group since then. */
  isMember: boolean;
  /** Where and since when they have stood while the group moved. */
  stop: RiderFix | null;
}

/** By user id. Plain data, which can be stored and continued. */
export type TrackedRiders = Record<string, TrackedRider>;

export interface DropAlert {
  rider: LiveRider;
  reason: 'behind' | 'stopped';
}

interface GroupSnapshot {
  timeMs: number;
  ownPosition: LivePosition | null;
  teammates: readonly LiveRider[];
}

/** Along the route where there is one, so that a rider on another lap or leg is not near. */
function isNear(position: LivePosition, reference: LivePosition): boolean {
  const gapM = getRouteGapM(position, reference) ?? getDistanceM(position, reference);
  return Math.abs(gapM) <= GROUP_RADIUS_M;
}

function isRidingWith(position: LivePosition, reference: LivePosition): boolean {
  return getRiderStatus(position) === getRiderStatus(reference) && isNear(position, reference);
}

/** The position that has the most companions stands for the group. The first one wins a tie. */
function findGroupPosition(positions: LivePosition[]): LivePosition | undefined {
  return findMaximumBy(
    positions,
    (reference) => positions.filter((position) => isRidingWith(position, reference)).length,
  );
}

/** Without a common route, compares how far each has come since they were last together. */
function getDistanceBehindM(rider: LiveRider, group: LivePosition, lastContact: Position): number {
  const getProgressM = (position: LivePosition): number =>
    getDistanceM(lastContact, position) + estimateDistanceSinceFixM(position);
  return getRouteGapM(group, rider) ?? getProgressM(group) - getProgressM(rider);
}

/** Standing together is not enough, because several groups share a meeting point or a café. */
function hasRiddenAlong(firstContact: RiderFix, fix: RiderFix): boolean {
  return (
    fix.timeMs - firstContact.timeMs >= MIN_JOIN_DURATION_MS &&
    getDistanceM(firstContact, fix) > GROUP_RADIUS_M
  );
}

/** A rider who follows the group is nearer to it than the point at which they lost contact. */
function hasTurnedOff(rider: LiveRider, group: LivePosition, lastContact: Position): boolean {
  return (
    getRouteGapM(group, rider) === null &&
    getDistanceM(rider, group) > getDistanceM(lastContact, group) + GROUP_RADIUS_M
  );
}

/** Happens to riders who reach the start of a loop along its last stretch, one after another. */
function hasRestartedRoute({ routeDistanceM }: LiveRider, lastContact: RiderFix): boolean {
  return (
    routeDistanceM !== null && routeDistanceM < (lastContact.routeDistanceM ?? 0) - DROPPED_GAP_M
  );
}

/** Returns undefined for a rider who is neither with the group nor one of its members. */
function trackRider(
  tracked: TrackedRider | undefined,
  rider: LiveRider,
  group: LivePosition,
  fixTimeMs: number,
): TrackedRider | undefined {
  const { lat, lon, routeDistanceM } = rider;
  const fix = { lat, lon, routeDistanceM, timeMs: fixTimeMs };
  if (isRidingWith(rider, group)) {
    const firstContact = tracked?.firstContact ?? fix;
    const isMember = tracked?.isMember === true || hasRiddenAlong(firstContact, fix);
    return { firstContact, lastContact: fix, isMember, stop: null };
  }
  if (
    !tracked?.isMember ||
    hasTurnedOff(rider, group, tracked.lastContact) ||
    hasRestartedRoute(rider, tracked.lastContact)
  ) {
    return undefined;
  }
  if (getRiderStatus(group) === 'stopped') {
    return { ...tracked, stop: null };
  }
  if (tracked.stop && getDistanceM(tracked.stop, rider) <= STOP_RADIUS_M) {
    return tracked;
  }
  return { ...tracked, stop: fix };
}

function getDropReason(
  { lastContact, stop }: TrackedRider,
  rider: LiveRider,
  group: LivePosition,
  fixTimeMs: number,
): DropAlert['reason'] | null {
  const behindM = getDistanceBehindM(rider, group, lastContact);
  // A rider who waits ahead is not dropped, nor is one in the group whose phone has missed a lap.
  if (behindM <= 0 || getDistanceM(rider, group) <= GROUP_RADIUS_M) {
    return null;
  }
  if (stop && fixTimeMs - stop.timeMs >= MAX_STOP_DURATION_MS) {
    return 'stopped';
  }
  if (behindM >= DROPPED_GAP_M) {
    return getRiderStatus(rider) === 'stopped' ? 'stopped' : 'behind';
  }
  return null;
}

/**
 * Advances one phone's view of its group. An alert ends the rider's membership, so there is no second
 * one unless they rejoin. A rider without a signal is never judged, and one next to `ownPosition`
 * raises no alert.
 */
export function detectDroppedRiders(
  previous: TrackedRiders,
  { timeMs, ownPosition, teammates }: GroupSnapshot,
): { trackedRiders: TrackedRiders; alerts: DropAlert[] } {
  const members = teammates.filter(({ userId }) => previous[userId]?.isMember);
  const positions = ownPosition ? [ownPosition, ...members] : members;
  const group = findGroupPosition(positions.filter(hasSignal));
  const trackedRiders: TrackedRiders = {};
  const alerts: DropAlert[] = [];

  for (const rider of teammates) {
    let tracked = previous[rider.userId];
    if (group && hasSignal(rider)) {
      const fixTimeMs = timeMs - rider.ageMs;
      tracked = trackRider(tracked, rider, group, fixTimeMs);
      const reason = tracked?.isMember && getDropReason(tracked, rider, group, fixTimeMs);
      if (reason) {
        alerts.push({ rider, reason });
        continue;
      }
    }
    if (tracked) {
      trackedRiders[rider.userId] = tracked;
    }
  }
  return {
    trackedRiders,
    alerts: alerts.filter(({ rider }) => !ownPosition || !isRidingWith(rider, ownPosition)),
  };
}

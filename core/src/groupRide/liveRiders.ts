import {
  type LivePosition,
  type LiveRider,
  POSITION_EXPIRY_MS,
} from '#core/contract/livePositions.ts';

/** Sending and fetching each add up to one interval, and one lost request is no lost signal. */
const SIGNAL_TIMEOUT_MS = 25_000;
/** Above GPS drift, and below the speed on the steepest climb. */
const MIN_MOVING_SPEED_MS = 1;
const UNPLANNED_GROUP_ID = 'unplanned';

export type RiderStatus = 'moving' | 'stopped' | 'signalLost';

export interface RiderGap {
  rider: LiveRider;
  /** Positive when `rider` is ahead. Null off the route and without a signal. */
  gapM: number | null;
}

export function getRiderStatus({ ageMs, speedMs }: LivePosition): RiderStatus {
  if (ageMs > SIGNAL_TIMEOUT_MS) {
    return 'signalLost';
  }
  return speedMs !== null && speedMs < MIN_MOVING_SPEED_MS ? 'stopped' : 'moving';
}

export function hasSignal(position: LivePosition): boolean {
  return getRiderStatus(position) !== 'signalLost';
}

/** Riders with the same id are listed together. */
export function getGroupId({
  routeId,
  eventId,
}: Pick<LivePosition, 'routeId' | 'eventId'>): string {
  return routeId ?? eventId ?? UNPLANNED_GROUP_ID;
}

/** Returns `riders` as they are `elapsedMs` after the server listed them, without the expired ones. */
export function advanceAges(riders: readonly LiveRider[], elapsedMs: number): LiveRider[] {
  return riders
    .map((rider) => ({ ...rider, ageMs: rider.ageMs + Math.max(0, elapsedMs) }))
    .filter(({ ageMs }) => ageMs < POSITION_EXPIRY_MS);
}

export function estimateDistanceSinceFixM({ speedMs, ageMs }: LivePosition): number {
  return ((speedMs ?? 0) * ageMs) / 1000;
}

/** Extrapolates to the present, because riders side by side send their positions seconds apart. */
export function estimateRouteDistanceM(position: LivePosition): number | null {
  return position.routeDistanceM !== null && hasSignal(position)
    ? position.routeDistanceM + estimateDistanceSinceFixM(position)
    : null;
}

/** How far `position` is ahead of `reference`. Null unless both are following the same route. */
export function getRouteGapM(position: LivePosition, reference: LivePosition): number | null {
  const distanceM = estimateRouteDistanceM(position);
  const referenceM = estimateRouteDistanceM(reference);
  return position.routeId === reference.routeId && distanceM !== null && referenceM !== null
    ? distanceM - referenceM
    : null;
}

/**
 * Orders one group's riders from the front. The gaps are measured from `userId` if that rider is
 * following the route, and otherwise from the leader.
 */
export function listGaps(
  riders: readonly LiveRider[],
  userId: string,
): { reference: LiveRider | undefined; gaps: RiderGap[] } {
  const getSortKey = (rider: LiveRider): number =>
    estimateRouteDistanceM(rider) ?? rider.routeDistanceM ?? -1;
  const sortedRiders = [...riders].sort(
    (a, b) => getSortKey(b) - getSortKey(a) || a.userId.localeCompare(b.userId),
  );
  const ridersOnRoute = sortedRiders.filter((rider) => estimateRouteDistanceM(rider) !== null);
  const reference = ridersOnRoute.find((rider) => rider.userId === userId) ?? ridersOnRoute[0];
  return {
    reference,
    gaps: sortedRiders.map((rider) => ({
      rider,
      gapM: reference ? getRouteGapM(rider, reference) : null,
    })),
  };
}

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import { type LivePosition, POSITION_EXPIRY_MS } from '@bunchline/core/contract/livePositions.ts';
import type { Position } from '@bunchline/core/geo/haversine.ts';
import { getConfirmedDistanceM } from '@bunchline/core/geo/routeProgress.ts';
import type { TrackedRiders } from '@bunchline/core/groupRide/droppedRiders.ts';
import { isPrivatePosition } from '@bunchline/core/groupRide/privacy.ts';
import type { RecordingState } from '#mobile/lib/services/recording/recordingState.ts';

export type EventIdentity = Pick<TeamEvent, 'id' | 'name' | 'kind'>;

interface JoinedEvent extends EventIdentity {
  /** The first point of the event's course. */
  start: Position | null;
}

/** Belongs to the ride in progress, or else to the next one. */
export interface GroupRideState {
  event: JoinedEvent | null;
  /** Null while sharing is off. */
  shareId: string | null;
  trackedRiders: TrackedRiders;
}

export const INITIAL_GROUP_RIDE_STATE: GroupRideState = {
  event: null,
  shareId: null,
  trackedRiders: {},
};

/** Never sent to the server. */
export interface GroupRideSettings {
  /** The centre of the privacy zone. */
  zoneCenter: Position | null;
  /** Whether the rider has chosen a privacy zone or declined one. */
  hasDecidedOnZone: boolean;
  hasDropAlerts: boolean;
}

export type Visibility = 'noPosition' | 'private' | 'visible';

/** Whether the team may see the rider's latest fix while sharing is on. */
export function getVisibility(
  { latestFix, startPosition }: RecordingState,
  event: JoinedEvent | null,
  zoneCenter: Position | null,
): Visibility {
  if (!latestFix || !startPosition) {
    return 'noPosition';
  }
  const context = { zoneCenter, rideStart: startPosition, eventStart: event?.start ?? null };
  return isPrivatePosition(latestFix, context) ? 'private' : 'visible';
}

export function getRouteDistanceM({ routeProgress }: RecordingState): number | null {
  const distanceM = routeProgress && getConfirmedDistanceM(routeProgress);
  return distanceM === null ? null : Math.round(distanceM);
}

/** The recorder has no speed during a manual pause. */
function getSpeedMs({ speedMs, latestFix }: RecordingState): number | null {
  const fixSpeedMs = latestFix?.speedMs ?? -1;
  return speedMs ?? (fixSpeedMs >= 0 ? fixSpeedMs : null);
}

/** Check `getVisibility` before it leaves the phone. */
export function getOwnPosition(
  ride: RecordingState,
  event: JoinedEvent | null,
): LivePosition | null {
  if (!ride.latestFix) {
    return null;
  }
  const { lat, lon, timeMs } = ride.latestFix;
  return {
    lat,
    lon,
    ageMs: Math.min(Math.max(0, Math.round(ride.timeMs - timeMs)), POSITION_EXPIRY_MS),
    speedMs: getSpeedMs(ride),
    eventId: event?.id ?? null,
    routeId: ride.route?.id ?? null,
    routeDistanceM: getRouteDistanceM(ride),
  };
}

import {
  getDistanceM,
  METRES_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from '#core/geo/haversine.ts';

export const PRIVACY_RADIUS_M = 500;
/** A ride that starts this close to the first point of the event's course starts at the event. */
const EVENT_START_RADIUS_M = 150;
const OUTLINE_STEP_DEGREES = 5;

export interface PrivacyContext {
  /** The centre of the rider's privacy zone. */
  zoneCenter: Position | null;
  rideStart: Position;
  eventStart: Position | null;
}

export function isPrivatePosition(
  position: Position,
  { zoneCenter, rideStart, eventStart }: PrivacyContext,
): boolean {
  if (zoneCenter && getDistanceM(position, zoneCenter) <= PRIVACY_RADIUS_M) {
    return true;
  }
  if (eventStart && getDistanceM(rideStart, eventStart) <= EVENT_START_RADIUS_M) {
    return false;
  }
  return getDistanceM(position, rideStart) <= PRIVACY_RADIUS_M;
}

/** The boundary of a privacy zone, as a closed line. */
export function getZoneOutline({ lat, lon }: Position): Position[] {
  const radiusDegrees = PRIVACY_RADIUS_M / METRES_PER_DEGREE;
  return Array.from({ length: 360 / OUTLINE_STEP_DEGREES + 1 }, (_, index) => {
    const angle = index * OUTLINE_STEP_DEGREES * RADIANS_PER_DEGREE;
    return {
      lat: lat + radiusDegrees * Math.cos(angle),
      lon: lon + (radiusDegrees * Math.sin(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
    };
  });
}

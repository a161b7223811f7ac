import type { Ride, RideAnalysis, SaveRideRequest } from '#core/contract/rides.ts';
import type { Position } from '#core/geo/haversine.ts';
import { simplifyTrack } from '#core/geo/simplifyTrack.ts';
import { getLocalDate } from '#core/localDate.ts';

const MAX_OUTLINE_POINT_COUNT = 50;

type RideMetadata = Pick<Ride, 'id' | 'userId'> & Omit<SaveRideRequest, 'samples'>;

/** The phone shows the result until the server, which calls this too, has stored the ride. */
export function createRide(
  { id, userId, startedAt, timeZone, title, workoutId }: RideMetadata,
  analysis: RideAnalysis,
  track: Position[][],
): Ride {
  const start = new Date(startedAt);
  return {
    ...analysis,
    id,
    userId,
    status: 'saved',
    source: 'recorded',
    duplicateOfId: null,
    isScored: true,
    uploadState: 'none',
    uploadErrorCode: null,
    stravaActivityId: null,
    title: title ?? null,
    workoutId: workoutId ?? null,
    startedAt: start.toISOString(),
    timeZone,
    localDate: getLocalDate(start.getTime(), timeZone),
    outline: simplifyTrack([track.flat()], MAX_OUTLINE_POINT_COUNT).flat(),
  };
}

import type { Generated, JSONColumnType } from 'kysely';

import type { Ride } from '@bunchline/core/contract/rides.ts';
import type { StravaRide } from '@bunchline/core/contract/strava.ts';

export interface StravaTables {
  /** The OAuth `state` of each user's latest unfinished authorization. */
  stravaAuthorizations: {
    userId: string;
    state: string;
    expiresAt: Date;
  };
  stravaConnections: {
    userId: string;
    athleteId: string;
    athleteName: string;
    /** The result of `encryptTokens`. Null once Strava has rejected the refresh token. */
    encryptedTokens: string | null;
    canUpload: boolean;
    canRead: boolean;
    sharesTotals: Generated<boolean>;
  };
  stravaUploads: {
    rideId: string;
    state: Exclude<Ride['uploadState'], 'none'>;
    activityId: string | null;
    errorCode: string | null;
  };
  /** The latest attempt to fill each of a rider's caches. */
  stravaRefreshes: {
    userId: string;
    /** The month of a row in `stravaMonthlyTotals`, or `activities`. */
    cacheKey: string;
    requestedAt: Date;
    isPending: boolean;
    errorCode: string | null;
  };
  stravaMonthlyTotals: {
    userId: string;
    month: string;
    rideCount: number;
    distanceM: number;
    movingS: number;
    elevM: number;
    fetchedAt: Date;
    /** When an activity that may belong to the month last changed on Strava. */
    changedAt: Date | null;
  };
  stravaActivityCaches: {
    userId: string;
    rides: JSONColumnType<StravaRide[]>;
    fetchedAt: Date;
  };
  /** Until when the application's rate limit rules out each kind of request. */
  stravaSuspensions: {
    purpose: 'upload' | 'refresh';
    endsAt: Date;
  };
}

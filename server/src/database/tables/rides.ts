import type { JSONColumnType } from 'kysely';

import type { Ride, RidePowerBest } from '@bunchline/core/contract/rides.ts';

export interface RideTables {
  /** Every id that was ever saved. One without a row in `rides` belongs to a deleted ride. */
  rideIds: {
    id: string;
    userId: string;
  };
  rides: Omit<Ride, 'status' | 'startedAt' | 'powerBests' | 'outline'> & {
    startedAt: Date;
    powerBests: JSONColumnType<RidePowerBest[]>;
  };
  rideStreams: {
    rideId: string;
    outline: JSONColumnType<Ride['outline']>;
    /** The result of `encodeSampleStream`. */
    stream: Uint8Array;
  };
}

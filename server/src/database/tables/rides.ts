import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

import type { Ride, RidePowerBest, RideUploadFields } from '@bunchline/core/contract/rides.ts';
import type { TimerInterval } from '@bunchline/core/rides/timerIntervals.ts';
import type { ScoreAggregate } from '@bunchline/core/scoring/scoreAggregate.ts';

type RideColumns = Omit<
  Ride,
  'status' | 'startedAt' | 'powerBests' | 'outline' | keyof RideUploadFields
> & {
  startedAt: Date;
  powerBests: JSONColumnType<RidePowerBest[]>;
  /** The settings have changed, and the figures that depend on them are not yet recomputed. */
  isAnalysisOutdated: Generated<boolean>;
};

export interface RideTables {
  /** Every id that was ever saved. One without a row in `rides` belongs to a deleted ride. */
  rideIds: {
    id: string;
    userId: string;
  };
  /** Includes duplicates. Lists and totals read one of the views below. */
  rides: RideColumns;
  /** A view of one row per ride that was ridden: the basis of history, form and power bests. */
  countedRides: RideColumns;
  /** A view of the counted rides that earn points and badges. */
  scoredRides: RideColumns;
  /** Includes the bests of duplicates, so join `countedRides`. */
  powerBests: RidePowerBest & {
    rideId: string;
    userId: string;
    startedAt: Date;
  };
  /** A trigger deletes the row when a ride before `endDate` changes. */
  scoreCheckpoints: {
    userId: string;
    endDate: string;
    badgeRules: string;
    /** Of the scored rides before `endDate`. */
    aggregate: JSONColumnType<ScoreAggregate>;
  };
  rideStreams: {
    rideId: string;
    /** Of two equal rides, the first to arrive stays counted. */
    arrivalNumber: GeneratedAlways<number>;
    /** In Unix time. */
    timerIntervals: JSONColumnType<TimerInterval[]>;
    powerDurationS: number;
    outline: JSONColumnType<Ride['outline']>;
    /** The result of `encodeSampleStream`. */
    stream: Uint8Array;
  };
}

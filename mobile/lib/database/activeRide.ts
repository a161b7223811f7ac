import type { Position } from '@bunchline/core/geo/haversine.ts';
import type { Observation } from '@bunchline/core/recorder/observation.ts';
import type { GuideProgress, RideSelection } from '@bunchline/core/recorder/rideGuide.ts';
import type { Timeline } from '@bunchline/core/recorder/timeline.ts';

import type { LocalDatabase } from './localDatabase.ts';

/** What is fixed at Start. */
export interface RideDetails {
  id: string;
  timeZone: string;
  isIndoor: boolean;
}

export interface StoredRide {
  details: RideDetails;
  /** A `saving` ride may be in the outbox already, where further samples would never reach it. */
  phase: 'running' | 'interrupted' | 'stopped' | 'saving';
  isInterruptionNotified: boolean;
  /** The first accurate fix. */
  startPosition: Position | null;
  timeline: Timeline;
  observations: Observation[];
  selection: RideSelection;
  guideProgress: GuideProgress;
}

interface RideUpdate extends Omit<StoredRide, 'selection'> {
  /** Null keeps the stored one. A route is too large to write with every fix. */
  selection: RideSelection | null;
}

export async function findActiveRide(database: LocalDatabase): Promise<StoredRide | null> {
  const [row] = await database.selectRows<{
    ride: string;
    selection: string;
    observations: string | null;
  }>(
    `select ride, selection,
       (select group_concat(observation) from active_ride_observations) as observations
     from active_ride, active_ride_selection`,
  );
  if (!row) {
    return null;
  }
  return {
    ...(JSON.parse(row.ride) as Omit<StoredRide, 'observations' | 'selection'>),
    selection: JSON.parse(row.selection) as RideSelection,
    observations: JSON.parse(`[${row.observations ?? ''}]`) as Observation[],
  };
}

/** Adds `observations` to the stored ones, replacing any with the same `t`. */
export function upsertActiveRide(
  database: LocalDatabase,
  { observations, selection, ...ride }: RideUpdate,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement('insert or replace into active_ride values (1, ?)', [
      JSON.stringify(ride),
    ]);
    if (selection) {
      await transaction.executeStatement(
        'insert or replace into active_ride_selection values (1, ?)',
        [JSON.stringify(selection)],
      );
    }
    await transaction.executeStatement(
      `insert or replace into active_ride_observations
       select value ->> 't', value from json_each(?)`,
      [JSON.stringify(observations)],
    );
  });
}

export function deleteActiveRide(database: LocalDatabase): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeStatement('delete from active_ride');
    await transaction.executeStatement('delete from active_ride_selection');
    await transaction.executeStatement('delete from active_ride_observations');
  });
}

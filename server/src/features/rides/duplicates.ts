import { sql } from 'kysely';

import { MAX_RIDE_ELAPSED_S, type Ride } from '@bunchline/core/contract/rides.ts';
import {
  groupOverlappingRides,
  type RideCoverage,
  type RideGroup,
} from '@bunchline/core/rides/overlap.ts';
import type { TimerInterval } from '@bunchline/core/rides/timerIntervals.ts';
import type { Database } from '#server/database/database.ts';

type Candidate = RideCoverage &
  TimerInterval &
  Pick<Ride, 'id' | 'duplicateOfId' | 'title' | 'workoutId' | 'isScored'>;

/** Lists the user's rides that intersect the period, and those that intersect them in turn. */
async function listCandidates(
  database: Database,
  userId: string,
  period: TimerInterval,
): Promise<Candidate[]> {
  const startS = sql<number>`date_part('epoch', started_at)`;
  const endS = sql<number>`${startS} + elapsed_s`;
  const candidates = await database
    .selectFrom('rides')
    .innerJoin('rideStreams', 'rideStreams.rideId', 'rides.id')
    .select(['id', 'duplicateOfId', 'title', 'workoutId', 'isScored', 'source', 'durationS'])
    .select(['timerIntervals', 'powerDurationS', startS.as('startS'), endS.as('endS')])
    .where('userId', '=', userId)
    .where('startedAt', '>', new Date((period.startS - MAX_RIDE_ELAPSED_S) * 1000))
    .where('startedAt', '<', new Date(period.endS * 1000))
    .where(endS, '>', period.startS)
    .orderBy('arrivalNumber')
    .execute();

  const fullPeriod = {
    startS: Math.min(...candidates.map((candidate) => candidate.startS)),
    endS: Math.max(...candidates.map((candidate) => candidate.endS)),
  };
  const isComplete = fullPeriod.startS >= period.startS && fullPeriod.endS <= period.endS;
  return isComplete ? candidates : listCandidates(database, userId, fullPeriod);
}

async function storeGroup(
  transaction: Database,
  { countedRide, duplicates }: RideGroup<Candidate>,
): Promise<void> {
  const rides = [countedRide, ...duplicates];
  const titledRides = rides.filter(({ title }) => title !== null);
  // The rider typed a recorded ride's title, whereas a file's is often a default.
  const titledRide = titledRides.find(({ source }) => source === 'recorded') ?? titledRides[0];
  const ids = rides.map(({ id }) => id);
  await transaction
    .updateTable('rides')
    .set({
      duplicateOfId: sql`nullif(${countedRide.id}::uuid, id)`,
      title: titledRide?.title,
      workoutId: rides.find(({ workoutId }) => workoutId !== null)?.workoutId,
      isScored: rides.some(({ isScored }) => isScored),
    })
    .where('id', 'in', ids)
    .execute();
}

/** Decides which of a new ride and those around it are counted. Requires `runWithRideLock`. */
export async function resolveDuplicates(transaction: Database, ride: Ride): Promise<void> {
  const startS = Date.parse(ride.startedAt) / 1000;
  const period = { startS, endS: startS + ride.elapsedS };
  const candidates = await listCandidates(transaction, ride.userId, period);
  for (const group of groupOverlappingRides(candidates)) {
    if (group.duplicates.length > 0 || group.countedRide.duplicateOfId !== null) {
      await storeGroup(transaction, group);
    }
  }
}

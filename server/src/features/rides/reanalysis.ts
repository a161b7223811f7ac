import type { RideRecalculation, TrainingSettings } from '@bunchline/core/contract/rides.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { emitRidesChanged } from './broadcast.ts';
import { findRideStream, getTrainingSettings, runWithRideLock } from './queries.ts';
import { listOutdatedRides, replaceRideAnalysis, type ChangedRide } from './reanalysisQueries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'broadcaster' | 'workerPool'>;

/** About a second of work. A request waits for one batch and leaves the others to the job. */
export const REANALYSIS_BATCH_SIZE = 30;

/** Returns whether outdated rides remain. */
async function reanalyzeBatch(
  { database, workerPool }: Dependencies,
  userId: string,
): Promise<boolean> {
  const rides = await listOutdatedRides(database, userId, REANALYSIS_BATCH_SIZE + 1);
  for (const ride of rides.slice(0, REANALYSIS_BATCH_SIZE)) {
    const stream = await findRideStream(database, ride);
    if (stream) {
      const analysis = await workerPool.runTask('reanalyzeRide', stream, ride);
      await runWithRideLock(database, userId, (transaction) =>
        replaceRideAnalysis(transaction, ride.id, analysis),
      );
    }
  }
  return rides.length > REANALYSIS_BATCH_SIZE;
}

/** Queues itself again after each batch, so that other jobs do not wait for years of rides. */
export const reanalyzeRidesJob: Job<{ userId: string }> = {
  name: 'reanalyze_rides',
  async run(context, { userId }) {
    if (await reanalyzeBatch(context, userId)) {
      await enqueueReanalysis(context.database, userId);
    } else {
      await emitRidesChanged(context, userId);
    }
  },
};

function enqueueReanalysis(database: Database, userId: string): Promise<void> {
  const jobKey = `${reanalyzeRidesJob.name}:${userId}`;
  return enqueueJob(database, reanalyzeRidesJob, { userId }, { jobKey });
}

/** Runs `updateRides` with the profile's settings, then analyzes the changed rides again. */
export async function changeRideSettings(
  dependencies: Dependencies,
  userId: string,
  updateRides: (transaction: Database, settings: TrainingSettings) => Promise<ChangedRide[]>,
): Promise<RideRecalculation> {
  const changedRides = await runWithRideLock(dependencies.database, userId, async (transaction) => {
    const rides = await updateRides(transaction, await getTrainingSettings(transaction, userId));
    if (rides.length > 0) {
      await enqueueReanalysis(transaction, userId);
    }
    return rides;
  });
  if (changedRides.length === 0) {
    return { rideCount: 0, isPending: false };
  }

  const isPending = await reanalyzeBatch(dependencies, userId);
  await emitRidesChanged(dependencies, userId);
  const countedRides = changedRides.filter(({ duplicateOfId }) => duplicateOfId === null);
  return { rideCount: countedRides.length, isPending };
}

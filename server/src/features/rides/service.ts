import type { Ride, RideSeries } from '@bunchline/core/contract/rides.ts';
import type { ServerContext } from '#server/context.ts';
import { RequestError } from '#server/errors.ts';

import { emitRidesChanged } from './broadcast.ts';
import {
  deleteRideRow,
  findRide,
  findRideStream,
  getRide,
  getRideStream,
  getTrainingSettings,
  insertRide,
  listRidesMissingSettings,
  replaceRideAnalysis,
  requireRideId,
  updateRideTitle,
  type RideKey,
} from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'broadcaster' | 'workerPool'>;

/** Scores the rides that were saved without an FTP or heart rate that the profile now has. */
export async function fillInRideSettings(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const { database, workerPool } = dependencies;
  const settings = await getTrainingSettings(database, userId);
  const rides = await listRidesMissingSettings(database, userId, settings);
  if (rides.length === 0) {
    return;
  }

  let hasConflict = false;
  for (const ride of rides) {
    const stream = await findRideStream(database, ride);
    if (stream) {
      const analysis = await workerPool.runTask('reanalyzeRide', stream, ride, {
        ftpW: ride.ftpW ?? settings.ftpW,
        maxHr: ride.maxHr ?? settings.maxHr,
        restHr: ride.restHr ?? settings.restHr,
      });
      const isReplaced = await replaceRideAnalysis(database, ride, analysis);
      hasConflict ||= !isReplaced;
    }
  }
  await emitRidesChanged(dependencies, userId);
  if (hasConflict) {
    // The concurrent call that updated the ride first may have known fewer settings.
    await fillInRideSettings(dependencies, userId);
  }
}

/** Returns the stored ride, which a repeated request leaves unchanged. */
export async function saveRide(
  dependencies: Dependencies & Pick<ServerContext, 'clock'>,
  key: RideKey,
  body: Uint8Array,
): Promise<Ride> {
  const { database, workerPool, clock } = dependencies;
  const { ride, stream } = await workerPool.runTask('processRideUpload', {
    ...key,
    body,
    settings: await getTrainingSettings(database, key.userId),
    nowMs: clock.getTimeMs(),
  });

  const isNew = await database
    .transaction()
    .execute((transaction) => insertRide(transaction, ride, stream));
  if (isNew) {
    // A phone that comes back online sends its profile update and its ride at the same time.
    await fillInRideSettings(dependencies, key.userId);
    await emitRidesChanged(dependencies, key.userId);
  }

  const storedRide = await findRide(database, key);
  if (!storedRide) {
    await requireRideId(database, key);
    throw new RequestError(410, 'ride_deleted', `Ride ${key.id} was saved and then deleted`);
  }
  return storedRide;
}

export async function renameRide(
  dependencies: Dependencies,
  key: RideKey,
  title: string | null,
): Promise<Ride> {
  await updateRideTitle(dependencies.database, key, title);
  await emitRidesChanged(dependencies, key.userId);
  return getRide(dependencies.database, key);
}

export async function deleteRide(dependencies: Dependencies, key: RideKey): Promise<void> {
  await requireRideId(dependencies.database, key);
  await deleteRideRow(dependencies.database, key);
  await emitRidesChanged(dependencies, key.userId);
}

export async function loadRideSeries(
  { database, workerPool }: Dependencies,
  key: RideKey,
): Promise<RideSeries> {
  return workerPool.runTask('createRideSeries', await getRideStream(database, key));
}

export async function exportRideGpx(
  { database, workerPool }: Dependencies,
  key: RideKey,
): Promise<Uint8Array> {
  const ride = await getRide(database, key);
  const stream = await getRideStream(database, key);
  const name = ride.title ?? `Ride on ${ride.localDate}`;
  return workerPool.runTask('createRideGpx', stream, { name, startedAt: ride.startedAt });
}

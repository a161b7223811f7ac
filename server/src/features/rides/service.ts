import type {
  Ride,
  RideRecalculation,
  RideRecalculationRequest,
  RideSeries,
} from '@bunchline/core/contract/rides.ts';
import type { ServerContext } from '#server/context.ts';
import { RequestError } from '#server/errors.ts';
import { enqueueAutomaticUpload } from '#server/features/strava/uploadService.ts';

import { emitRidesChanged } from './broadcast.ts';
import {
  deleteRideRows,
  findRide,
  getRide,
  getRideStream,
  getTrainingSettings,
  insertRide,
  requireRideId,
  runWithRideLock,
  updateRideTitle,
  type RideKey,
} from './queries.ts';
import { changeRideSettings } from './reanalysis.ts';
import { fillInSettings, replaceSettings } from './reanalysisQueries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'broadcaster' | 'workerPool'>;

/** Scores the rides that were saved without an FTP or heart rate that the profile now has. */
export async function fillInRideSettings(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  await changeRideSettings(dependencies, userId, (transaction, settings) =>
    fillInSettings(transaction, userId, settings),
  );
}

/** Scores the rides of a date range with the profile's current settings. */
export function recalculateRides(
  dependencies: Dependencies,
  userId: string,
  dateRange: RideRecalculationRequest,
): Promise<RideRecalculation> {
  return changeRideSettings(dependencies, userId, (transaction, settings) =>
    replaceSettings(transaction, { ...dateRange, userId }, settings),
  );
}

/** Returns the stored ride, which a repeated request leaves unchanged. */
export async function saveRide(
  dependencies: Dependencies & Pick<ServerContext, 'clock' | 'config'>,
  key: RideKey,
  body: Uint8Array,
): Promise<Ride> {
  const { database, workerPool, clock, config } = dependencies;
  const preparedRide = await workerPool.runTask('processRideUpload', {
    ...key,
    body,
    settings: await getTrainingSettings(database, key.userId),
    nowMs: clock.getTimeMs(),
  });

  const isNew = await runWithRideLock(database, key.userId, async (transaction) => {
    const isInserted = await insertRide(transaction, preparedRide);
    if (isInserted) {
      await enqueueAutomaticUpload(transaction, config, key, preparedRide.uploadToStrava);
    }
    return isInserted;
  });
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
  await runWithRideLock(dependencies.database, key.userId, (transaction) =>
    updateRideTitle(transaction, key, title),
  );
  await emitRidesChanged(dependencies, key.userId);
  return getRide(dependencies.database, key);
}

export async function deleteRide(dependencies: Dependencies, key: RideKey): Promise<void> {
  await requireRideId(dependencies.database, key);
  await runWithRideLock(dependencies.database, key.userId, (transaction) =>
    deleteRideRows(transaction, key),
  );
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

import { randomUUID } from 'node:crypto';

import type { Ride } from '@bunchline/core/contract/rides.ts';
import type { Config } from '#server/config.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { getRide, runWithRideLock, type RideKey } from '#server/features/rides/queries.ts';
import { StravaError } from '#server/integrations/strava/http.ts';
import { isStravaEnabled } from '#server/integrations/strava/oauth.ts';

import { getConnection } from './connectionQueries.ts';
import { enqueueUploadStep } from './uploadJob.ts';

/** Does nothing if a recording of the ride is uploading or uploaded. Requires `runWithRideLock`. */
async function enqueueUpload(transaction: Database, rideKey: RideKey): Promise<void> {
  const { uploadState } = await getRide(transaction, rideKey);
  if (uploadState === 'pending' || uploadState === 'done') {
    return;
  }
  const upload = { rideId: rideKey.id, state: 'pending', errorCode: null } as const;
  await transaction
    .insertInto('stravaUploads')
    .values(upload)
    .onConflict((conflict) => conflict.column('rideId').doUpdateSet(upload))
    .execute();
  // A retry has its own external id, so that Strava cannot answer it with the earlier failure.
  await enqueueUploadStep(transaction, { rideKey, externalId: randomUUID(), pollNumber: 0 });
}

/** Call it in the transaction that inserts a recorded ride. `uploadToStrava` overrides `autoUpload`. */
export async function enqueueAutomaticUpload(
  transaction: Database,
  config: Config,
  rideKey: RideKey,
  uploadToStrava: boolean | undefined,
): Promise<void> {
  const rider = await transaction
    .selectFrom('stravaConnections')
    .innerJoin('users', 'users.id', 'stravaConnections.userId')
    .select(['canUpload', 'autoUpload'])
    .where('userId', '=', rideKey.userId)
    .executeTakeFirst();
  if (isStravaEnabled(config) && rider?.canUpload && (uploadToStrava ?? rider.autoUpload)) {
    await enqueueUpload(transaction, rideKey);
  }
}

/** Starts or retries an upload at the rider's request. */
export async function requestUpload(
  { database, broadcaster }: Pick<ServerContext, 'database' | 'broadcaster'>,
  rideKey: RideKey,
): Promise<Ride> {
  await runWithRideLock(database, rideKey.userId, async (transaction) => {
    const { canUpload } = await getConnection(transaction, rideKey.userId);
    if (!canUpload) {
      throw new StravaError('strava_permission_missing', 'The scope lacks activity:write');
    }
    await enqueueUpload(transaction, rideKey);
  });
  broadcaster.emitDataChanged([rideKey.userId], ['rides']);
  return getRide(database, rideKey);
}

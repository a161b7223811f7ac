import type { Ride } from '@bunchline/core/contract/rides.ts';
import { getMonth } from '@bunchline/core/localDate.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { RequestError } from '#server/errors.ts';
import { findRide, getRideStream, type RideKey } from '#server/features/rides/queries.ts';
import { isStravaError } from '#server/integrations/strava/http.ts';
import {
  createUpload,
  fetchUploadProgress,
  type UploadProgress,
} from '#server/integrations/strava/uploads.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { createAthleteRequester } from './athleteRequester.ts';
import { markTotalsChanged } from './leaderboardQueries.ts';

/** The delay doubles from 1 s, so the last poll is 17 minutes after the upload. */
const MAX_POLL_COUNT = 10;

/** One request to Strava. Each step queues the next, so an upload resumes after a restart. */
interface UploadStep {
  rideKey: RideKey;
  externalId: string;
  /** Present once Strava has accepted the file. */
  uploadId?: string;
  /** 0 for the step that posts the file. */
  pollNumber: number;
}

export function enqueueUploadStep(database: Database, step: UploadStep, delayS = 0): Promise<void> {
  const jobKey = `strava_upload:${step.rideKey.id}`;
  return enqueueJob(database, uploadRideJob, step, { jobKey, delayS });
}

async function isUploadPending(database: Database, rideId: string): Promise<boolean> {
  const upload = await database
    .selectFrom('stravaUploads')
    .select('state')
    .where('rideId', '=', rideId)
    .executeTakeFirst();
  return upload?.state === 'pending';
}

async function finishUpload(
  { database, broadcaster }: ServerContext,
  { id, userId }: RideKey,
  result: Partial<Tables['stravaUploads']>,
): Promise<void> {
  await database.updateTable('stravaUploads').set(result).where('rideId', '=', id).execute();
  broadcaster.emitDataChanged([userId], ['rides']);
}

/** Posts the file or, once Strava has accepted it, polls its processing. */
async function requestProgress(
  context: ServerContext,
  ride: Ride,
  { externalId, uploadId }: UploadStep,
): Promise<UploadProgress> {
  const sendRequest = createAthleteRequester(context, ride.userId, 'upload');
  if (uploadId === undefined) {
    const stream = await getRideStream(context.database, ride);
    const file = await context.workerPool.runTask('createRideFile', stream, ride);
    return createUpload(sendRequest, { ...file, externalId, name: ride.title });
  }
  try {
    return await fetchUploadProgress(sendRequest, uploadId);
  } catch (error) {
    // Strava has the file, so a later poll can still succeed.
    if (isStravaError(error, 'strava_unavailable')) {
      return { state: 'processing', uploadId };
    }
    throw error;
  }
}

async function runStep(context: ServerContext, ride: Ride, step: UploadStep): Promise<void> {
  const progress = await requestProgress(context, ride, step);
  if (progress.state === 'done') {
    await markTotalsChanged(context, ride.userId, getMonth(ride.localDate));
    await finishUpload(context, ride, progress);
  } else if (step.pollNumber < MAX_POLL_COUNT) {
    const nextStep = { ...step, uploadId: progress.uploadId, pollNumber: step.pollNumber + 1 };
    await enqueueUploadStep(context.database, nextStep, 2 ** step.pollNumber);
  } else {
    await finishUpload(context, ride, { state: 'failed', errorCode: 'strava_unavailable' });
  }
}

export const uploadRideJob: Job<UploadStep> = {
  name: 'upload_ride_to_strava',
  async run(context, step) {
    const { database, logger } = context;
    const ride = await findRide(database, step.rideKey);
    if (!ride || !(await isUploadPending(database, ride.id))) {
      return;
    }
    try {
      await runStep(context, ride, step);
    } catch (error) {
      if (error instanceof RequestError && error.retryAfterMs !== undefined) {
        await enqueueUploadStep(database, step, error.retryAfterMs / 1000);
        return;
      }
      logger.warn({ err: error }, 'Strava upload failed');
      const errorCode = error instanceof RequestError ? error.code : 'internal_error';
      await finishUpload(context, ride, { state: 'failed', errorCode });
    }
  },
};

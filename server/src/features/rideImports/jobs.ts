import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { subDays } from 'date-fns/subDays';

import { IMPORT_RETENTION_DAYS } from '@bunchline/core/contract/rideImports.ts';
import type { Database } from '#server/database/database.ts';
import { emitRidesChanged } from '#server/features/rides/broadcast.ts';
import { fillInRideSettings } from '#server/features/rides/service.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { processUpload } from './processUpload.ts';
import { deleteImportsBefore, findPendingImport, markImportDone } from './queries.ts';
import { getUploadStorageKey, runWithTemporaryPath } from './uploadFiles.ts';

const deleteUploadJob: Job<{ uploadId: string }> = {
  name: 'delete_ride_import_upload',
  run: ({ storage }, { uploadId }) => storage.delete(getUploadStorageKey(uploadId)),
};

/** Replaces any earlier schedule for the same upload. */
export function scheduleUploadDeletion(
  database: Database,
  uploadId: string,
  delayS = 0,
): Promise<void> {
  const jobKey = `${deleteUploadJob.name}:${uploadId}`;
  return enqueueJob(database, deleteUploadJob, { uploadId }, { jobKey, delayS });
}

export const importRidesJob: Job<{ importId: string; uploadId: string }> = {
  name: 'import_rides',
  async run(context, { importId, uploadId }, signal) {
    const { database, storage, broadcaster } = context;
    const rideImport = await findPendingImport(database, importId);
    if (rideImport) {
      await runWithTemporaryPath(uploadId, async (uploadPath) => {
        const content = await storage.getStream(getUploadStorageKey(uploadId));
        await pipeline(content, createWriteStream(uploadPath), { signal });
        await processUpload(context, rideImport, uploadPath, signal);
      });
      // The profile may have gained a setting while a file was being analyzed.
      await fillInRideSettings(context, rideImport.userId);
      await markImportDone(database, importId);
      broadcaster.emitDataChanged([rideImport.userId], ['rideImports']);
      await emitRidesChanged(context, rideImport.userId);
    }
    await scheduleUploadDeletion(database, uploadId);
  },
};

const deleteExpiredImportsJob: Job = {
  name: 'delete_expired_ride_imports',
  schedule: '23 * * * *',
  run: ({ database, clock }) =>
    deleteImportsBefore(database, subDays(clock.getTimeMs(), IMPORT_RETENTION_DAYS)),
};

export const rideImportJobs: Job[] = [importRidesJob, deleteUploadJob, deleteExpiredImportsJob];

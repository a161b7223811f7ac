import { milliseconds } from 'date-fns/milliseconds';

import type { Database } from '#server/database/database.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import {
  deleteMediaRow,
  detachMedia,
  getMediaStorageKey,
  hasMedia,
  listOrphanedMediaIds,
} from './queries.ts';

const UNUSED_UPLOAD_LIFETIME_MS = milliseconds({ days: 1 });

export const deleteOrphanedMediaJob: Job = {
  name: 'delete_orphaned_media',
  schedule: '20 * * * *',
  async run({ database, clock, storage }) {
    const expiryTime = new Date(clock.getTimeMs() - UNUSED_UPLOAD_LIFETIME_MS);
    for (const mediaId of await listOrphanedMediaIds(database, expiryTime)) {
      // The row is deleted first and committed last: a foreign key protects a file that a message
      // has started to use, and a storage failure leaves the row for the next run.
      await database.transaction().execute(async (transaction) => {
        await deleteMediaRow(transaction, mediaId);
        await storage.delete(getMediaStorageKey(mediaId));
      });
    }
  },
};

/** Deletes the file of an upload that failed before its row was stored. */
export const deleteIncompleteMediaJob: Job<{ mediaId: string }> = {
  name: 'delete_incomplete_media',
  async run({ database, storage }, { mediaId }) {
    if (!(await hasMedia(database, mediaId))) {
      await storage.delete(getMediaStorageKey(mediaId));
    }
  },
};

/** Call it before the file is written. It replaces any earlier schedule for the same upload. */
export function scheduleIncompleteMediaDeletion(
  database: Database,
  mediaId: string,
): Promise<void> {
  const jobKey = `${deleteIncompleteMediaJob.name}:${mediaId}`;
  const delayS = UNUSED_UPLOAD_LIFETIME_MS / 1000;
  return enqueueJob(database, deleteIncompleteMediaJob, { mediaId }, { jobKey, delayS });
}

/** Ends access to the file at the commit and queues its deletion. No message may still use it. */
export async function discardMedia(transaction: Database, mediaId: string): Promise<void> {
  await detachMedia(transaction, mediaId);
  await enqueueJob(transaction, deleteOrphanedMediaJob, {});
}

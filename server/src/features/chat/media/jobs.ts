import { milliseconds } from 'date-fns/milliseconds';

import type { Database } from '#server/database/database.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { deleteMediaRow, detachMedia, getStorageKey, listOrphanedMediaIds } from './queries.ts';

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
        await storage.delete(getStorageKey(mediaId));
      });
    }
  },
};

/** Ends access to the file at the commit and queues its deletion. No message may still use it. */
export async function discardMedia(transaction: Database, mediaId: string): Promise<void> {
  await detachMedia(transaction, mediaId);
  await enqueueJob(transaction, deleteOrphanedMediaJob, {});
}

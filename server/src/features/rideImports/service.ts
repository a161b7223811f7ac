import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { MultipartFile } from '@fastify/multipart';
import { secondsInDay } from 'date-fns/constants';

import { IMPORT_RETENTION_DAYS, MAX_IMPORT_BYTES } from '@bunchline/core/contract/rideImports.ts';
import type { ServerContext } from '#server/context.ts';
import { RequestError } from '#server/errors.ts';
import { enqueueJob } from '#server/jobs/job.ts';

import { importRidesJob, scheduleUploadDeletion } from './jobs.ts';
import {
  getPendingByteCount,
  insertImport,
  sanitizeFileName,
  type StoredImport,
} from './queries.ts';
import { getUploadStorageKey, runWithTemporaryPath } from './uploadFiles.ts';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_PENDING_BYTES = 2 * MAX_IMPORT_BYTES;
const MAX_SMALL_UPLOAD_BYTES = 5 * 1024 * 1024;

type Dependencies = Pick<ServerContext, 'database' | 'storage' | 'clock'>;

function createSizeError(): RequestError {
  return new RequestError(413, 'import_too_large', `file exceeds ${MAX_IMPORT_BYTES} bytes`);
}

/** Applies the limits that can be checked before the body is read. */
export async function requireUploadCapacity(
  { database }: Dependencies,
  userId: string,
  contentLength: number,
): Promise<void> {
  if (contentLength > MAX_IMPORT_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createSizeError();
  }
  if ((await getPendingByteCount(database, userId)) > MAX_PENDING_BYTES) {
    const message = `The user's pending imports exceed ${MAX_PENDING_BYTES} bytes`;
    throw new RequestError(429, 'too_many_pending_imports', message);
  }
}

/** Returns the size of the file. */
function storeUpload(
  { database, storage }: Dependencies,
  uploadId: string,
  { file }: MultipartFile,
): Promise<number> {
  return runWithTemporaryPath(uploadId, async (uploadPath) => {
    const localCopy = createWriteStream(uploadPath);
    await pipeline(file, localCopy).catch((error: NodeJS.ErrnoException) => {
      throw error.syscall === 'open' || error.syscall === 'write'
        ? error
        : new RequestError(400, 'invalid_request', `Incomplete upload: ${error.message}`);
    });
    if (file.truncated) {
      throw createSizeError();
    }
    // Scheduled first, so that no failure can leave the file in storage for good.
    await scheduleUploadDeletion(database, uploadId, IMPORT_RETENTION_DAYS * secondsInDay);
    await storage.putStream(getUploadStorageKey(uploadId), createReadStream(uploadPath), {
      contentLength: localCopy.bytesWritten,
    });
    return localCopy.bytesWritten;
  });
}

/** Stores the upload and queues its import. Changes nothing if the id exists. */
export async function startImport(
  dependencies: Dependencies,
  request: Pick<StoredImport, 'id' | 'userId' | 'timeZone'> & { fileName?: string },
  part: MultipartFile,
): Promise<void> {
  const { database, clock } = dependencies;
  const uploadId = randomUUID();
  const byteCount = await storeUpload(dependencies, uploadId, part);

  await database.transaction().execute(async (transaction) => {
    const isNew = await insertImport(transaction, {
      ...request,
      fileName: sanitizeFileName(request.fileName ?? (part.filename || 'file')),
      byteCount,
      status: 'pending',
      createdAt: new Date(clock.getTimeMs()),
    });
    if (isNew) {
      // Imports take at most two job slots, and a single ride never waits for an archive.
      const queueName = byteCount > MAX_SMALL_UPLOAD_BYTES ? 'large_imports' : 'small_imports';
      await enqueueJob(
        transaction,
        importRidesJob,
        { importId: request.id, uploadId },
        { queueName },
      );
    } else {
      await scheduleUploadDeletion(transaction, uploadId);
    }
  });
}

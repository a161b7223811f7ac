import { randomUUID, subtle } from 'node:crypto';

import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { RequestError } from '#server/errors.ts';
import type { PreparedRide } from '#server/features/rides/prepareRide.ts';
import {
  getRide,
  getTrainingSettings,
  insertRide,
  runWithRideLock,
} from '#server/features/rides/queries.ts';
import { ImportError } from '#server/formats/activities/activity.ts';

import { readActivityContent, type ImportFile } from './fileContent.ts';
import { convertErrorToResult, type FileResult } from './outcomes.ts';
import {
  findRideIdByHash,
  insertFileHash,
  storeFileResult,
  type PendingImport,
} from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'workerPool' | 'clock' | 'logger'>;

async function findSameFileResult(
  database: Database,
  userId: string,
  hash: Buffer,
): Promise<FileResult | undefined> {
  const rideId = await findRideIdByHash(database, userId, hash);
  return rideId ? { outcome: 'duplicate', reason: 'same_file', rideId } : undefined;
}

async function analyzeFile(
  { database, workerPool, clock, logger }: Dependencies,
  { id: importId, userId, timeZone, accountCreatedAt }: PendingImport,
  content: Buffer<ArrayBuffer>,
): Promise<PreparedRide> {
  const settings = await getTrainingSettings(database, userId);
  try {
    return await workerPool.runTask('processActivityFile', {
      id: randomUUID(),
      userId,
      timeZone,
      content,
      settings,
      accountCreatedAtMs: accountCreatedAt.getTime(),
      nowMs: clock.getTimeMs(),
    });
  } catch (error) {
    if (error instanceof RequestError) {
      throw error;
    }
    // The task depends on the content alone, so a retry would fail again and block later files.
    logger.error({ err: error, importId }, 'Reading an activity file failed unexpectedly');
    throw new ImportError('file_corrupt', String(error));
  }
}

async function storeRide(
  transaction: Database,
  preparedRide: PreparedRide,
  hash: Buffer,
): Promise<FileResult> {
  const { id: rideId, userId } = preparedRide.ride;
  await insertRide(transaction, preparedRide);
  await insertFileHash(transaction, { rideId, userId, hash });
  const { duplicateOfId } = await getRide(transaction, preparedRide.ride);
  return duplicateOfId === null
    ? { outcome: 'imported', rideId }
    : { outcome: 'duplicate', reason: 'overlapping_ride', rideId };
}

/** Stores the file's ride and its result in one transaction, so that a restart repeats neither. */
export async function importFile(
  dependencies: Dependencies,
  rideImport: PendingImport,
  file: ImportFile,
  fileIndex: number,
): Promise<void> {
  const { database } = dependencies;
  const { userId } = rideImport;
  const key = { importId: rideImport.id, fileIndex };
  try {
    const content = await readActivityContent(file);
    const hash = Buffer.from(await subtle.digest('SHA-256', content));
    const sameFileResult = await findSameFileResult(database, userId, hash);
    if (sameFileResult) {
      await storeFileResult(database, key, sameFileResult);
      return;
    }

    const preparedRide = await analyzeFile(dependencies, rideImport, content);
    await runWithRideLock(database, userId, async (transaction) => {
      // Another import may have stored the same file during the analysis.
      const result =
        (await findSameFileResult(transaction, userId, hash)) ??
        (await storeRide(transaction, preparedRide, hash));
      await storeFileResult(transaction, key, result);
    });
  } catch (error) {
    await storeFileResult(database, key, convertErrorToResult(error));
  }
}

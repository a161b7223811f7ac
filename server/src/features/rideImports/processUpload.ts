import { createReadStream } from 'node:fs';

import { MAX_ARCHIVE_ACTIVITY_COUNT } from '@bunchline/core/contract/rideImports.ts';
import type { ServerContext } from '#server/context.ts';
import { ImportError } from '#server/formats/activities/activity.ts';

import { readArchive } from './archive.ts';
import { isActivityFile, isArchive, type ImportFile } from './fileContent.ts';
import { importFile } from './importFile.ts';
import { convertErrorToResult, type FileResult } from './outcomes.ts';
import {
  hasFileRows,
  insertFileRows,
  listUnprocessedFileIndexes,
  sanitizeFileName,
  type FileRow,
  type PendingImport,
} from './queries.ts';

const OTHER_FILE_RESULT: FileResult = { outcome: 'skipped', reason: 'not_an_activity' };

/** An archive that is damaged or above a limit fails as a whole, before any ride is stored. */
async function listArchiveRows(
  uploadRow: FileRow,
  uploadPath: string,
  signal: AbortSignal,
): Promise<FileRow[]> {
  const rows: FileRow[] = [];
  let activityCount = 0;
  try {
    for await (const file of readArchive(uploadPath)) {
      signal.throwIfAborted();
      const row = { ...uploadRow, fileIndex: rows.length, fileName: sanitizeFileName(file.name) };
      const isActivity = await isActivityFile(file);
      rows.push(isActivity ? row : { ...row, ...OTHER_FILE_RESULT });
      activityCount += Number(isActivity);
      if (activityCount > MAX_ARCHIVE_ACTIVITY_COUNT) {
        const message = `The archive exceeds ${MAX_ARCHIVE_ACTIVITY_COUNT} activities`;
        throw new ImportError('too_many_activities', message);
      }
    }
  } catch (error) {
    return [{ ...uploadRow, ...convertErrorToResult(error) }];
  }
  return activityCount > 0 ? rows : [{ ...uploadRow, outcome: 'failed', reason: 'empty_archive' }];
}

/** Lists the files of the upload at `uploadPath`, then imports those that have no result yet. */
export async function processUpload(
  context: ServerContext,
  rideImport: PendingImport,
  uploadPath: string,
  signal: AbortSignal,
): Promise<void> {
  const { database } = context;
  const { id: importId, fileName } = rideImport;
  const upload: ImportFile = { name: fileName, openStream: () => createReadStream(uploadPath) };
  const isArchiveUpload = await isArchive(upload);

  if (!(await hasFileRows(database, importId))) {
    const uploadRow = { importId, fileIndex: 0, fileName };
    const rows = isArchiveUpload
      ? await listArchiveRows(uploadRow, uploadPath, signal)
      : [uploadRow];
    await insertFileRows(database, rows);
  }

  const unprocessedIndexes = new Set(await listUnprocessedFileIndexes(database, importId));
  if (unprocessedIndexes.size === 0) {
    return;
  }
  let fileIndex = 0;
  for await (const file of isArchiveUpload ? readArchive(uploadPath) : [upload]) {
    signal.throwIfAborted();
    if (unprocessedIndexes.has(fileIndex)) {
      await importFile(context, rideImport, file, fileIndex);
    }
    fileIndex += 1;
  }
}

import { sql, type Insertable, type Selectable } from 'kysely';

import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';

import type { FileResult } from './outcomes.ts';

/** PostgreSQL allows 65,535 parameters in a statement. */
const INSERT_BATCH_SIZE = 1000;
const MAX_FILE_NAME_LENGTH = 255;

export type StoredImport = Selectable<Tables['rideImports']>;
export type PendingImport = StoredImport & { accountCreatedAt: Date };
export type FileRow = Insertable<Tables['rideImportFiles']>;
type FileKey = Pick<FileRow, 'importId' | 'fileIndex'>;

/** PostgreSQL cannot store the NUL character. The end of a long path is what names the file. */
export function sanitizeFileName(name: string): string {
  return name.slice(-MAX_FILE_NAME_LENGTH).replace(/\p{Cc}/gu, '');
}

/** Returns false, and stores nothing, if the id exists. */
export async function insertImport(database: Database, rideImport: StoredImport): Promise<boolean> {
  const row = await database
    .insertInto('rideImports')
    .values(rideImport)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function findPendingImport(
  database: Database,
  importId: string,
): Promise<PendingImport | undefined> {
  return database
    .selectFrom('rideImports')
    .innerJoin('users', 'users.id', 'rideImports.userId')
    .selectAll('rideImports')
    .select('users.createdAt as accountCreatedAt')
    .where('rideImports.id', '=', importId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

export async function getPendingByteCount(database: Database, userId: string): Promise<number> {
  const { byteCount } = await database
    .selectFrom('rideImports')
    .select(sql<number>`coalesce(sum(byte_count), 0)`.as('byteCount'))
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return byteCount;
}

export async function markImportDone(database: Database, importId: string): Promise<void> {
  await database
    .updateTable('rideImports')
    .set({ status: 'done' })
    .where('id', '=', importId)
    .execute();
}

export async function deleteImportsBefore(database: Database, expiryTime: Date): Promise<void> {
  await database.deleteFrom('rideImports').where('createdAt', '<', expiryTime).execute();
}

export async function hasFileRows(database: Database, importId: string): Promise<boolean> {
  const row = await database
    .selectFrom('rideImportFiles')
    .select('fileIndex')
    .where('importId', '=', importId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertFileRows(database: Database, rows: FileRow[]): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await transaction
        .insertInto('rideImportFiles')
        .values(rows.slice(start, start + INSERT_BATCH_SIZE))
        .execute();
    }
  });
}

export async function listUnprocessedFileIndexes(
  database: Database,
  importId: string,
): Promise<number[]> {
  const rows = await database
    .selectFrom('rideImportFiles')
    .select('fileIndex')
    .where('importId', '=', importId)
    .where('outcome', 'is', null)
    .execute();
  return rows.map(({ fileIndex }) => fileIndex);
}

/** Keeps the first result, should two runs of the job overlap. */
export async function storeFileResult(
  database: Database,
  { importId, fileIndex }: FileKey,
  result: FileResult,
): Promise<void> {
  await database
    .updateTable('rideImportFiles')
    .set(result)
    .where('importId', '=', importId)
    .where('fileIndex', '=', fileIndex)
    .where('outcome', 'is', null)
    .execute();
}

export async function findRideIdByHash(
  database: Database,
  userId: string,
  hash: Buffer,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('rideFileHashes')
    .select('rideId')
    .where('userId', '=', userId)
    .where('hash', '=', hash)
    .executeTakeFirst();
  return row?.rideId;
}

export async function insertFileHash(
  database: Database,
  row: Tables['rideFileHashes'],
): Promise<void> {
  await database.insertInto('rideFileHashes').values(row).execute();
}

import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';

import {
  IMPORT_OUTCOMES,
  type ImportResult,
  type ImportResultPage,
  type ImportResultQuery,
  type RideImport,
} from '@bunchline/core/contract/rideImports.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError } from '#server/errors.ts';

const MAX_LISTED_IMPORT_COUNT = 50;
const RESULT_PAGE_SIZE = 50;

export interface ImportKey {
  id: string;
  userId: string;
}

/** Selects the processed files, each with the ride that is listed for it now. */
function selectResults(
  database: Database,
  importIds: string[],
): SelectQueryBuilder<Tables, 'rideImportFiles', ImportResult & { importId: string }> {
  const countedRideId = sql<string | null>`(
    select coalesce(duplicate_of_id, id) from rides where id = ride_import_files.ride_id
  )`;
  const ride = sql<ImportResult['ride']>`(
    select json_build_object(
      'title', title, 'startedAt', started_at, 'timeZone', time_zone, 'distanceM', distance_m
    )
    from rides where id = ${countedRideId}
  )`;
  return database
    .selectFrom('rideImportFiles')
    .select(['importId', 'fileIndex', 'fileName', 'outcome', 'reason'])
    .select([countedRideId.as('rideId'), ride.as('ride')])
    .where('importId', '=', sql<string>`any(${importIds})`)
    .where('outcome', 'is not', null)
    .$narrowType<{ outcome: NotNull }>()
    .orderBy('fileIndex');
}

/** Lists the user's latest imports, newest first, or only the one with `id`. */
export async function listImports(
  database: Database,
  { id, userId }: { id?: string; userId: string },
): Promise<RideImport[]> {
  let query = database
    .selectFrom('rideImports')
    .leftJoin('rideImportFiles', 'importId', 'id')
    .select(['id', 'rideImports.fileName', 'status', 'createdAt'])
    .select(({ fn }) => {
      const count = fn.count<number>('fileIndex');
      return [
        count.as('fileCount'),
        count.filterWhere('reason', '=', 'not_an_activity').as('otherFileCount'),
        count.filterWhere('outcome', '=', 'imported').as('imported'),
        count.filterWhere('outcome', '=', 'duplicate').as('duplicate'),
        count.filterWhere('outcome', '=', 'skipped').as('skipped'),
        count.filterWhere('outcome', '=', 'failed').as('failed'),
      ];
    })
    .where('userId', '=', userId)
    .groupBy('id')
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_IMPORT_COUNT);
  if (id) {
    query = query.where('id', '=', id);
  }
  const rows = await query.execute();
  const singleFileIds = rows.filter(({ fileCount }) => fileCount === 1).map((row) => row.id);
  const results = await selectResults(database, singleFileIds).execute();
  return rows.map(({ imported, duplicate, skipped, failed, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    outcomeCounts: { imported, duplicate, skipped, failed },
    onlyResult: results.find(({ importId }) => importId === row.id) ?? null,
  }));
}

export async function getImport(database: Database, key: ImportKey): Promise<RideImport> {
  const [rideImport] = await listImports(database, key);
  if (!rideImport) {
    throw new NotFoundError('Ride import');
  }
  return rideImport;
}

export function listResults(database: Database, importId: string): Promise<ImportResult[]> {
  return selectResults(database, [importId]).execute();
}

export async function getActivityPage(
  database: Database,
  importId: string,
  { outcome, cursor = -1 }: ImportResultQuery,
): Promise<ImportResultPage> {
  const results = await selectResults(database, [importId])
    .where('outcome', 'in', outcome ? [outcome] : IMPORT_OUTCOMES)
    .where('reason', 'is distinct from', 'not_an_activity')
    .where('fileIndex', '>', cursor)
    .limit(RESULT_PAGE_SIZE + 1)
    .execute();
  const items = results.slice(0, RESULT_PAGE_SIZE);
  const lastResult = results.length > RESULT_PAGE_SIZE ? items.at(-1) : undefined;
  return { items, cursor: lastResult?.fileIndex ?? null };
}

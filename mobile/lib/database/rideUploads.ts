import type { RideSeries } from '@bunchline/core/contract/rides.ts';

import type { SqlExecutor } from './localDatabase.ts';

/** The bulk of an unsent ride, which is too large for its outbox entry. */
interface RideUpload {
  series: RideSeries;
  /** The gzipped request body. */
  body: Uint8Array;
}

export function insertRideUpload(
  database: SqlExecutor,
  rideId: string,
  { series, body }: RideUpload,
): Promise<void> {
  return database.executeStatement(
    'insert or replace into ride_uploads (ride_id, series, body) values (?, ?, ?)',
    [rideId, JSON.stringify(series), body],
  );
}

export async function findRideUpload(
  database: SqlExecutor,
  rideId: string,
): Promise<RideUpload | undefined> {
  const [row] = await database.selectRows<{ series: string; body: Uint8Array }>(
    'select series, body from ride_uploads where ride_id = ?',
    [rideId],
  );
  return row && { series: JSON.parse(row.series) as RideSeries, body: row.body };
}

export function deleteRideUpload(database: SqlExecutor, rideId: string): Promise<void> {
  return database.executeStatement('delete from ride_uploads where ride_id = ?', [rideId]);
}

/** Removes the rows left by a process that ended between writing this table and the outbox. */
export function deleteOrphanedRideUploads(database: SqlExecutor): Promise<void> {
  return database.executeStatement(
    'delete from ride_uploads where ride_id not in (select id from outbox)',
  );
}

import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { StravaError } from '#server/integrations/strava/http.ts';

export type ConnectionRow = Selectable<Tables['stravaConnections']>;

/** Replaces the user's earlier authorization. */
export async function upsertAuthorization(
  database: Database,
  authorization: Tables['stravaAuthorizations'],
): Promise<void> {
  await database
    .insertInto('stravaAuthorizations')
    .values(authorization)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(authorization))
    .execute();
}

/** Returns whether the user had an unexpired authorization with this state. */
export async function deleteMatchingAuthorization(
  database: Database,
  userId: string,
  state: string,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('stravaAuthorizations')
    .where('userId', '=', userId)
    .where('state', '=', state)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export function findConnection(
  database: Database,
  column: 'userId' | 'athleteId',
  value: string,
): Promise<ConnectionRow | undefined> {
  return database
    .selectFrom('stravaConnections')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();
}

export async function getConnection(database: Database, userId: string): Promise<ConnectionRow> {
  const connection = await findConnection(database, 'userId', userId);
  if (!connection) {
    throw new StravaError('strava_not_connected', 'The user has not connected Strava');
  }
  return connection;
}

/** Serializes the changes to one connection and its caches until the transaction ends. */
export function lockConnection(
  transaction: Database,
  userId: string,
): Promise<ConnectionRow | undefined> {
  return transaction
    .selectFrom('stravaConnections')
    .selectAll()
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function upsertConnection(
  database: Database,
  connection: Insertable<Tables['stravaConnections']>,
): Promise<void> {
  await database
    .insertInto('stravaConnections')
    .values(connection)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(connection))
    .execute();
}

export async function updateConnection(
  database: Database,
  userId: string,
  update: Updateable<Tables['stravaConnections']>,
): Promise<void> {
  await database
    .updateTable('stravaConnections')
    .set(update)
    .where('userId', '=', userId)
    .execute();
}

/** The consent to share totals applies to one team, so it ends with the membership. */
export function withdrawStravaSharing(transaction: Database, userId: string): Promise<void> {
  return updateConnection(transaction, userId, { sharesTotals: false });
}

/** Deletes everything that was read from the user's activity list. */
export async function deleteCaches(transaction: Database, userId: string): Promise<void> {
  const tables = ['stravaRefreshes', 'stravaMonthlyTotals', 'stravaActivityCaches'] as const;
  for (const table of tables) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** Deletes the tokens, the caches and the unfinished uploads. Uploaded rides keep their links. */
export async function deleteConnection(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ autoUpload: false })
    .where('id', '=', userId)
    .execute();
  await transaction.deleteFrom('stravaConnections').where('userId', '=', userId).execute();
  await transaction
    .deleteFrom('stravaUploads')
    .using('rides')
    .whereRef('rides.id', '=', 'stravaUploads.rideId')
    .where('rides.userId', '=', userId)
    .where('state', '!=', 'done')
    .execute();
}

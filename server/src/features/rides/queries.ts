import type { Selectable, SelectQueryBuilder } from 'kysely';

import type {
  Ride,
  RideAnalysis,
  RideListQuery,
  RidePage,
  TrainingSettings,
} from '@bunchline/core/contract/rides.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError } from '#server/errors.ts';

/** Names a ride together with its owner, so that no query reaches another user's ride. */
export type RideKey = Pick<Ride, 'id' | 'userId'>;

type RideRow = Selectable<Tables['rides']> & Pick<Ride, 'outline'>;

const SETTING_NAMES = ['ftpW', 'maxHr', 'restHr'] as const;

function selectRides(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'rides' | 'rideStreams', RideRow> {
  return database
    .selectFrom('rides')
    .innerJoin('rideStreams', 'rideStreams.rideId', 'rides.id')
    .selectAll('rides')
    .select('outline')
    .where('userId', '=', userId);
}

function convertRow(row: RideRow): Ride {
  return { ...row, status: 'saved', startedAt: row.startedAt.toISOString() };
}

export function getTrainingSettings(database: Database, userId: string): Promise<TrainingSettings> {
  return database
    .selectFrom('users')
    .select(SETTING_NAMES)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Returns false, and stores nothing, if the id was ever saved before. */
export async function insertRide(
  transaction: Database,
  { status, outline, ...ride }: Ride,
  stream: Uint8Array,
): Promise<boolean> {
  const newId = await transaction
    .insertInto('rideIds')
    .values({ id: ride.id, userId: ride.userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!newId) {
    return false;
  }
  const startedAt = new Date(ride.startedAt);
  await transaction
    .insertInto('rides')
    .values({ ...ride, startedAt, powerBests: JSON.stringify(ride.powerBests) })
    .execute();
  if (ride.powerBests.length > 0) {
    const rideColumns = { rideId: ride.id, userId: ride.userId, startedAt };
    await transaction
      .insertInto('powerBests')
      .values(ride.powerBests.map((best) => ({ ...best, ...rideColumns })))
      .execute();
  }
  await transaction
    .insertInto('rideStreams')
    .values({ rideId: ride.id, outline: JSON.stringify(outline), stream })
    .execute();
  return true;
}

export async function findRide(database: Database, key: RideKey): Promise<Ride | undefined> {
  const row = await selectRides(database, key.userId).where('id', '=', key.id).executeTakeFirst();
  return row && convertRow(row);
}

export async function getRide(database: Database, key: RideKey): Promise<Ride> {
  const ride = await findRide(database, key);
  if (!ride) {
    throw new NotFoundError('Ride');
  }
  return ride;
}

/** Throws unless the user has saved this id, whether or not the ride still exists. */
export async function requireRideId(database: Database, { id, userId }: RideKey): Promise<void> {
  await database
    .selectFrom('rideIds')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Ride'));
}

export async function findRideStream(
  database: Database,
  key: RideKey,
): Promise<Uint8Array | undefined> {
  const row = await selectRides(database, key.userId)
    .clearSelect()
    .select('stream')
    .where('id', '=', key.id)
    .executeTakeFirst();
  return row?.stream;
}

export async function getRideStream(database: Database, key: RideKey): Promise<Uint8Array> {
  const stream = await findRideStream(database, key);
  if (!stream) {
    throw new NotFoundError('Ride');
  }
  return stream;
}

/** Lists the user's rides, newest first. */
export async function listRides(
  database: Database,
  userId: string,
  { cursor, limit }: RideListQuery,
): Promise<RidePage> {
  let query = selectRides(database, userId).orderBy('startedAt', 'desc').orderBy('id', 'desc');
  if (cursor) {
    const [startedAt, id] = cursor;
    query = query.where((builder) =>
      builder(builder.refTuple('startedAt', 'id'), '<', builder.tuple(new Date(startedAt), id)),
    );
  }

  const rows = await query.limit(limit + 1).execute();
  const items = rows.slice(0, limit).map(convertRow);
  const lastRide = rows.length > limit ? items.at(-1) : undefined;
  return { items, cursor: lastRide ? `${lastRide.startedAt}_${lastRide.id}` : null };
}

/** Lists the user's rides that were saved without a setting that `settings` has. */
export async function listRidesMissingSettings(
  database: Database,
  userId: string,
  settings: TrainingSettings,
): Promise<Ride[]> {
  const knownNames = SETTING_NAMES.filter((name) => settings[name] !== null);
  const rows = await selectRides(database, userId)
    .where((builder) => builder.or(knownNames.map((name) => builder(name, 'is', null))))
    .execute();
  return rows.map(convertRow);
}

/** Returns false, and changes nothing, if the settings have changed since `ride` was read. */
export async function replaceRideAnalysis(
  database: Database,
  ride: Ride,
  analysis: RideAnalysis,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('rides')
    .set({ ...analysis, powerBests: JSON.stringify(analysis.powerBests) })
    .where('id', '=', ride.id)
    .where((builder) =>
      builder.and(SETTING_NAMES.map((name) => builder(name, 'is not distinct from', ride[name]))),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function updateRideTitle(
  database: Database,
  { id, userId }: RideKey,
  title: string | null,
): Promise<void> {
  await database
    .updateTable('rides')
    .set({ title })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteRideRow(database: Database, { id, userId }: RideKey): Promise<void> {
  await database.deleteFrom('rides').where('id', '=', id).where('userId', '=', userId).execute();
}

import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { PageQuery } from '@bunchline/core/contract/common.ts';
import type {
  Ride,
  RidePage,
  RideUploadFields,
  TrainingSettings,
} from '@bunchline/core/contract/rides.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError } from '#server/errors.ts';
import { lockUser } from '#server/features/users/queries.ts';

import { resolveDuplicates } from './duplicates.ts';
import type { PreparedRide } from './prepareRide.ts';

/** Names a ride together with its owner, so that no query reaches another user's ride. */
export type RideKey = Pick<Ride, 'id' | 'userId'>;

type RideRow = Selectable<Tables['rides']> &
  Pick<Ride, 'outline'> & { upload: RideUploadFields | null };

export const SETTING_NAMES = ['ftpW', 'maxHr', 'restHr'] as const;

const NO_UPLOAD: RideUploadFields = {
  uploadState: 'none',
  uploadErrorCode: null,
  stravaActivityId: null,
};

/** The most advanced Strava upload among the recordings of the row in `rides`. */
const rideUpload = sql<RideUploadFields | null>`(
  select json_build_object(
    'uploadState', state, 'uploadErrorCode', error_code, 'stravaActivityId', activity_id
  )
  from rides as recordings join strava_uploads on strava_uploads.ride_id = recordings.id
  where coalesce(rides.duplicate_of_id, rides.id) in (recordings.id, recordings.duplicate_of_id)
  order by array_position(array['done', 'pending', 'failed'], state), activity_id
  limit 1
)`;

function selectRides(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'rides' | 'rideStreams', RideRow> {
  return database
    .selectFrom('rides')
    .innerJoin('rideStreams', 'rideStreams.rideId', 'rides.id')
    .selectAll('rides')
    .select(['outline', rideUpload.as('upload')])
    .where('userId', '=', userId);
}

function convertToRide({ upload, ...row }: RideRow): Ride {
  return {
    ...row,
    ...(upload ?? NO_UPLOAD),
    status: 'saved',
    startedAt: row.startedAt.toISOString(),
    points: row.isScored ? row.points : 0,
  };
}

export function getTrainingSettings(database: Database, userId: string): Promise<TrainingSettings> {
  return database
    .selectFrom('users')
    .select(SETTING_NAMES)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Runs a transaction that excludes every other change to the set of this user's rides. */
export function runWithRideLock<Result>(
  database: Database,
  userId: string,
  changeRides: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    return changeRides(transaction);
  });
}

/** Returns false, and stores nothing, if the id was ever saved before. Requires `runWithRideLock`. */
export async function insertRide(
  transaction: Database,
  { ride, stream, timerIntervals, powerDurationS }: PreparedRide,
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
  const { status, outline, uploadState, uploadErrorCode, stravaActivityId, ...columns } = ride;
  const startedAt = new Date(ride.startedAt);
  await transaction
    .insertInto('rides')
    .values({ ...columns, startedAt, powerBests: JSON.stringify(ride.powerBests) })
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
    .values({
      rideId: ride.id,
      outline: JSON.stringify(outline),
      timerIntervals: JSON.stringify(timerIntervals),
      powerDurationS,
      stream,
    })
    .execute();
  await resolveDuplicates(transaction, ride);
  return true;
}

export async function findRide(database: Database, key: RideKey): Promise<Ride | undefined> {
  const row = await selectRides(database, key.userId).where('id', '=', key.id).executeTakeFirst();
  return row && convertToRide(row);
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

/** Lists the user's counted rides, newest first. */
export async function listRides(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<RidePage> {
  let query = selectRides(database, userId)
    .where('duplicateOfId', 'is', null)
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc');
  if (cursor) {
    const [startedAt, id] = cursor;
    query = query.where((builder) =>
      builder(builder.refTuple('startedAt', 'id'), '<', builder.tuple(new Date(startedAt), id)),
    );
  }

  const rows = await query.limit(limit + 1).execute();
  const items = rows.slice(0, limit).map(convertToRide);
  const lastRide = rows.length > limit ? items.at(-1) : undefined;
  return { items, cursor: lastRide ? `${lastRide.startedAt}_${lastRide.id}` : null };
}

function selectCountedRideId(
  database: Database,
  { id, userId }: RideKey,
): SelectQueryBuilder<Tables, 'rides', { id: string }> {
  return database
    .selectFrom('rides')
    .select(sql<string>`coalesce(duplicate_of_id, id)`.as('id'))
    .where('id', '=', id)
    .where('userId', '=', userId);
}

/** Renames every recording of the ride. Requires `runWithRideLock`. */
export async function updateRideTitle(
  transaction: Database,
  key: RideKey,
  title: string | null,
): Promise<void> {
  const countedRideId = selectCountedRideId(transaction, key);
  await transaction
    .updateTable('rides')
    .set({ title })
    .where((builder) => builder('id', '=', countedRideId).or('duplicateOfId', '=', countedRideId))
    .execute();
}

/** Deletes every recording of the ride, by cascade from the counted one. Requires `runWithRideLock`. */
export async function deleteRideRows(transaction: Database, key: RideKey): Promise<void> {
  await transaction
    .deleteFrom('rides')
    .where('id', '=', selectCountedRideId(transaction, key))
    .execute();
}

import type {
  Expression,
  ExpressionBuilder,
  Insertable,
  SelectQueryBuilder,
  SqlBool,
} from 'kysely';

import type { PageQuery } from '@bunchline/core/contract/common.ts';
import type { Route, RoutePage } from '@bunchline/core/contract/routes.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError } from '#server/errors.ts';

/** Names a route together with its team, so that no query reaches another team's route. */
export type RouteKey = Pick<Route, 'id' | 'teamId'>;

type NewRoute = Insertable<Tables['routes']>;
/** The columns that come from the file. */
export type RouteContent = Omit<NewRoute, keyof RouteKey | 'ownerId' | 'createdAt'>;

const SUMMARY_COLUMNS = [
  'id',
  'teamId',
  'ownerId',
  'name',
  'createdAt',
  'pointCount',
  'distanceM',
  'ascentM',
  'maxGradePct',
  'outline',
] as const;

/** A route is in use while it is in the library or is the course of an event. */
function isInUse(builder: ExpressionBuilder<Tables, 'routes'>): Expression<SqlBool> {
  const events = builder.selectFrom('events').select('id').whereRef('routeId', '=', 'routes.id');
  return builder.or([builder('ownerId', 'is not', null), builder.exists(events)]);
}

function selectRoute(
  database: Database,
  { id, teamId }: RouteKey,
): SelectQueryBuilder<Tables, 'routes', object> {
  return database
    .selectFrom('routes')
    .where('id', '=', id)
    .where('teamId', '=', teamId)
    .where(isInUse);
}

/** Returns false, and stores nothing, if the id was ever imported before. */
export async function insertRoute(transaction: Database, route: NewRoute): Promise<boolean> {
  const newId = await transaction
    .insertInto('routeIds')
    .values({ id: route.id, teamId: route.teamId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (newId) {
    await transaction.insertInto('routes').values(route).execute();
  }
  return newId !== undefined;
}

export async function findRoute(database: Database, key: RouteKey): Promise<Route | undefined> {
  const row = await selectRoute(database, key)
    .select([...SUMMARY_COLUMNS, 'geometry'])
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { geometry, createdAt, ...summary } = row;
  return { ...summary, ...geometry, createdAt: createdAt.toISOString() };
}

export async function getRoute(database: Database, key: RouteKey): Promise<Route> {
  const route = await findRoute(database, key);
  if (!route) {
    throw new NotFoundError('Route');
  }
  return route;
}

export function getRouteStream(
  database: Database,
  key: RouteKey,
): Promise<{ name: string; stream: Uint8Array }> {
  return selectRoute(database, key)
    .select(['name', 'stream'])
    .executeTakeFirstOrThrow(() => new NotFoundError('Route'));
}

/** Returns null for a deleted route, and throws unless the team has imported this id. */
export async function getRouteOwnerId(
  database: Database,
  { id, teamId }: RouteKey,
): Promise<string | null> {
  const { ownerId } = await database
    .selectFrom('routeIds')
    .leftJoin('routes', 'routes.id', 'routeIds.id')
    .select('ownerId')
    .where('routeIds.id', '=', id)
    .where('routeIds.teamId', '=', teamId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Route'));
  return ownerId;
}

/** Lists the team's library, newest first. */
export async function listRoutes(
  database: Database,
  teamId: string,
  { cursor, limit }: PageQuery,
): Promise<RoutePage> {
  let query = database
    .selectFrom('routes')
    .select(SUMMARY_COLUMNS)
    .where('teamId', '=', teamId)
    .where('ownerId', 'is not', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  if (cursor) {
    const [createdAt, id] = cursor;
    query = query.where((builder) =>
      builder(builder.refTuple('createdAt', 'id'), '<', builder.tuple(new Date(createdAt), id)),
    );
  }

  const rows = await query.limit(limit + 1).execute();
  const items = rows
    .slice(0, limit)
    .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  const lastRoute = rows.length > limit ? items.at(-1) : undefined;
  return { items, cursor: lastRoute ? `${lastRoute.createdAt}_${lastRoute.id}` : null };
}

export async function updateRoute(
  database: Database,
  { id, teamId }: RouteKey,
  update: { name: string } | { ownerId: null },
): Promise<void> {
  await database
    .updateTable('routes')
    .set(update)
    .where('id', '=', id)
    .where('teamId', '=', teamId)
    .execute();
}

export async function deleteUnusedRoutes(database: Database): Promise<void> {
  await database
    .deleteFrom('routes')
    .where((builder) => builder.not(isInUse(builder)))
    .execute();
}

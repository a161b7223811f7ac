import { milliseconds } from 'date-fns/milliseconds';
import type { Selectable } from 'kysely';

import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { RequestError } from '#server/errors.ts';
import {
  fetchCyclingActivities,
  type CyclingActivity,
  type DateRange,
} from '#server/integrations/strava/activities.ts';

import { createAthleteRequester } from './athleteRequester.ts';
import { lockConnection } from './connectionQueries.ts';

const MIN_REFRESH_INTERVAL_MS = milliseconds({ minutes: 15 });

type RefreshKey = Pick<Tables['stravaRefreshes'], 'userId' | 'cacheKey'>;

interface Refresh extends RefreshKey {
  range: DateRange;
  storeActivities: (
    transaction: Database,
    activities: CyclingActivity[],
    fetchedAt: Date,
  ) => Promise<void>;
}

/**
 * Marks the cache of each connected user as pending, unless that was done in the last 15 minutes.
 * Returns whether any was marked; the caller then queues a job in the same transaction.
 */
export async function claimRefreshes(
  transaction: Database,
  userIds: string[],
  cacheKey: string,
  nowMs: number,
): Promise<boolean> {
  // The lock keeps a concurrent disconnection from violating the foreign key.
  const connections = await transaction
    .selectFrom('stravaConnections')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('userId', 'not in', (builder) =>
      builder
        .selectFrom('stravaRefreshes')
        .select('userId')
        .where('userId', 'in', userIds)
        .where('cacheKey', '=', cacheKey)
        .where('requestedAt', '>', new Date(nowMs - MIN_REFRESH_INTERVAL_MS)),
    )
    .orderBy('userId')
    .forKeyShare()
    .execute();
  if (connections.length === 0) {
    return false;
  }

  const claim = { cacheKey, requestedAt: new Date(nowMs), isPending: true, errorCode: null };
  const claimedRows = await transaction
    .insertInto('stravaRefreshes')
    .values(connections.map(({ userId }) => ({ userId, ...claim })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'cacheKey'])
        .doUpdateSet(claim)
        // Of concurrent claims, only the first passes this condition.
        .where('stravaRefreshes.requestedAt', '<=', new Date(nowMs - MIN_REFRESH_INTERVAL_MS)),
    )
    .returning('userId')
    .execute();
  return claimedRows.length > 0;
}

export function findRefresh(
  database: Database,
  { userId, cacheKey }: RefreshKey,
): Promise<Selectable<Tables['stravaRefreshes']> | undefined> {
  return database
    .selectFrom('stravaRefreshes')
    .selectAll()
    .where('userId', '=', userId)
    .where('cacheKey', '=', cacheKey)
    .executeTakeFirst();
}

/** Returns false if the user's caches have been erased since the claim. */
async function finishRefresh(
  database: Database,
  { userId, cacheKey }: RefreshKey,
  errorCode: string | null,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('stravaRefreshes')
    .set({ isPending: false, errorCode })
    .where('userId', '=', userId)
    .where('cacheKey', '=', cacheKey)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Fills a pending cache. If Strava fails, the cache stays as it is and the reason is recorded. */
export async function runRefresh(context: ServerContext, refresh: Refresh): Promise<void> {
  const { clock, database, logger } = context;
  if (!(await findRefresh(database, refresh))?.isPending) {
    return;
  }
  try {
    const fetchedAt = new Date(clock.getTimeMs());
    const sendRequest = createAthleteRequester(context, refresh.userId, 'refresh');
    const activities = await fetchCyclingActivities(sendRequest, refresh.range);
    await database.transaction().execute(async (transaction) => {
      await lockConnection(transaction, refresh.userId);
      if (await finishRefresh(transaction, refresh, null)) {
        await refresh.storeActivities(transaction, activities, fetchedAt);
      }
    });
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    logger.warn({ err: error }, 'Strava refresh failed');
    await finishRefresh(database, refresh, error.code);
  }
}

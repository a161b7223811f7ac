import { sql, type Insertable } from 'kysely';

import type { StravaEntry } from '@bunchline/core/contract/strava.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';

export interface EntryRow extends Omit<StravaEntry, 'fetchedAt'> {
  fetchedAt: Date | null;
  changedAt: Date | null;
  isPending: boolean | null;
  errorCode: string | null;
}

/** Lists every current member of the team by rank. Only those who share have totals. */
export function listEntryRows(
  database: Database,
  teamId: string,
  month: string,
): Promise<EntryRow[]> {
  const status = sql<StravaEntry['status']>`case
    when encrypted_tokens is null then 'not_connected'
    when shares_totals and can_read then 'sharing'
    else 'not_sharing'
  end`;
  const rank = sql<number | null>`case
    when ride_count > 0 then rank() over (order by distance_m desc nulls last)
  end`;
  const members = database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('stravaConnections', 'stravaConnections.userId', 'memberships.userId')
    .select(['memberships.userId', 'displayName', 'joinedAt', status.as('status')])
    .where('teamId', '=', teamId);

  return database
    .selectFrom(members.as('members'))
    .leftJoin('stravaMonthlyTotals as totals', (join) =>
      join
        .onRef('totals.userId', '=', 'members.userId')
        .on('month', '=', month)
        .on('status', '=', 'sharing'),
    )
    .leftJoin('stravaRefreshes as refreshes', (join) =>
      join
        .onRef('refreshes.userId', '=', 'members.userId')
        .on('cacheKey', '=', month)
        .on('status', '=', 'sharing'),
    )
    .select(['members.userId', 'displayName', 'status', rank.as('rank')])
    .select(['rideCount', 'distanceM', 'movingS', 'elevM', 'fetchedAt', 'changedAt'])
    .select(['isPending', 'errorCode'])
    .orderBy('rank')
    .orderBy(sql`array_position(array['sharing', 'not_sharing', 'not_connected'], status)`)
    .orderBy('displayName')
    .orderBy('joinedAt')
    .execute();
}

export async function upsertTotals(
  database: Database,
  totals: Insertable<Tables['stravaMonthlyTotals']>,
): Promise<void> {
  await database
    .insertInto('stravaMonthlyTotals')
    .values(totals)
    .onConflict((conflict) => conflict.columns(['userId', 'month']).doUpdateSet(totals))
    .execute();
}

/** Makes the next view read the user's months again: all, or those from `firstMonth` on. */
export async function markTotalsChanged(
  { clock, database }: Pick<ServerContext, 'clock' | 'database'>,
  userId: string,
  firstMonth = '',
): Promise<void> {
  await database
    .updateTable('stravaMonthlyTotals')
    .set({ changedAt: new Date(clock.getTimeMs()) })
    .where('userId', '=', userId)
    .where('month', '>=', firstMonth)
    .execute();
}

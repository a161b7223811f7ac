import { sql, type RawBuilder } from 'kysely';

import type { PointsEntry } from '@bunchline/core/contract/scoring.ts';
import type { User } from '@bunchline/core/contract/users.ts';
import { getLevel } from '@bunchline/core/scoring/levels.ts';
import type { ScoredRide } from '@bunchline/core/scoring/scoreAggregate.ts';
import type { Database } from '#server/database/database.ts';

/** SQL's sum of no rows is null. */
function sumColumn(column: 'points' | 'distanceM' | 'durationS' | 'ascentM'): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}), 0)`;
}

export async function getScore(
  database: Database,
  userId: string,
): Promise<Pick<User, 'points' | 'level'>> {
  const { points } = await database
    .selectFrom('scoredRides')
    .select(sumColumn('points').as('points'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return { points, level: getLevel(points) };
}

/** Oldest first. */
export function listScoredRides(
  database: Database,
  userId: string,
  dateOperator: '<' | '>=',
  date: string,
): Promise<ScoredRide[]> {
  return database
    .selectFrom('scoredRides')
    .select(['id', 'localDate', 'durationS', 'distanceM', 'ascentM', 'tss', 'points'])
    .where('userId', '=', userId)
    .where('localDate', dateOperator, date)
    .orderBy('localDate')
    .orderBy('startedAt')
    .execute();
}

/** Ranks every current member of the team by the rides of `month`. */
export function listPointsEntries(
  database: Database,
  teamId: string,
  month: string,
): Promise<PointsEntry[]> {
  const startDate = `${month}-01`;
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('scoredRides')
        .select(({ fn }) => [
          fn.countAll<number>().as('rideCount'),
          sumColumn('points').as('points'),
          sumColumn('distanceM').as('distanceM'),
          sumColumn('durationS').as('durationS'),
          sumColumn('ascentM').as('ascentM'),
        ])
        .whereRef('scoredRides.userId', '=', 'memberships.userId')
        .where('localDate', '>=', startDate)
        .where('localDate', '<', sql<string>`${startDate}::date + interval '1 month'`)
        .as('totals'),
    )
    .selectAll('totals')
    .select(['memberships.userId', 'displayName'])
    .select(sql<number>`rank() over (order by totals.points desc)`.as('rank'))
    .where('teamId', '=', teamId)
    .orderBy('rank')
    .orderBy('totals.durationS', 'desc')
    .orderBy('displayName')
    .execute();
}

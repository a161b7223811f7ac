import type { Insertable } from 'kysely';

import type { TeamEvent } from '@bunchline/core/contract/events.ts';
import type { Suggestion } from '@bunchline/core/contract/suggestions.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import type { RecentRide } from '#server/integrations/suggestionProvider.ts';

export function listRecentRides(
  database: Database,
  userId: string,
  { startDate, endDate }: { startDate: string; endDate: string },
): Promise<RecentRide[]> {
  return database
    .selectFrom('countedRides')
    .select(['localDate', 'durationS', 'tss', 'powerZoneTimesS', 'hrZoneTimesS'])
    .where('userId', '=', userId)
    .where('localDate', '>=', startDate)
    .where('localDate', '<=', endDate)
    .orderBy('localDate')
    .execute();
}

/** Skips the races that the caller has declined. */
export function findNextRace(
  database: Database,
  { teamId, userId }: TeamCaller,
  startDate: string,
): Promise<Pick<TeamEvent, 'name' | 'date'> | undefined> {
  const declinedEventIds = database
    .selectFrom('eventRsvps')
    .select('eventId')
    .where('userId', '=', userId)
    .where('status', '=', 'no');
  return database
    .selectFrom('events')
    .select(['name', 'date'])
    .where('teamId', '=', teamId)
    .where('kind', '=', 'race')
    .where('date', '>=', startDate)
    .where('id', 'not in', declinedEventIds)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
}

export async function countSuggestions(
  database: Database,
  userId: string,
  requestDate: string,
): Promise<number> {
  const { rowCount } = await database
    .selectFrom('suggestions')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('userId', '=', userId)
    .where('requestDate', '=', requestDate)
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Skips those from before the user's membership, which can name another team's workout or race. */
export async function findLatestSuggestion(
  database: Database,
  userId: string,
): Promise<Suggestion | undefined> {
  const row = await database
    .selectFrom('suggestions')
    .innerJoin('memberships', 'memberships.userId', 'suggestions.userId')
    .selectAll('suggestions')
    .where('suggestions.userId', '=', userId)
    .whereRef('createdAt', '>=', 'joinedAt')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && { ...row, createdAt: row.createdAt.toISOString() };
}

export async function insertSuggestion(
  transaction: Database,
  row: Insertable<Tables['suggestions']>,
): Promise<void> {
  await transaction.insertInto('suggestions').values(row).execute();
}

import type { Selectable } from 'kysely';

import type { RideStatistics, WeekLoad } from '@bunchline/core/contract/performance.ts';
import { getWeekLoads, getWeekLoadsStartDate } from '@bunchline/core/training/weekLoads.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError } from '#server/errors.ts';

const RECENT_RIDE_COUNT = 10;

/** The totals of the 12 weeks that end with the current one. */
export async function listWeekLoads(
  database: Database,
  userId: string,
  today: string,
): Promise<WeekLoad[]> {
  const rides = await database
    .selectFrom('countedRides')
    .select(['localDate', 'tss', 'durationS', 'distanceM'])
    .where('userId', '=', userId)
    .where('localDate', '>=', getWeekLoadsStartDate(today))
    .where('localDate', '<=', today)
    .execute();
  return getWeekLoads(rides, today);
}

function convertToRideStatistics(row: Selectable<Tables['countedRides']>): RideStatistics {
  return { ...row, startedAt: row.startedAt.toISOString() };
}

export async function listRecentRideStatistics(
  database: Database,
  userId: string,
): Promise<RideStatistics[]> {
  const rows = await database
    .selectFrom('countedRides')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('startedAt', 'desc')
    .limit(RECENT_RIDE_COUNT)
    .execute();
  return rows.map(convertToRideStatistics);
}

export async function getRideStatistics(
  database: Database,
  userId: string,
  rideId: string,
): Promise<RideStatistics> {
  const row = await database
    .selectFrom('countedRides')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', rideId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Ride'));
  return convertToRideStatistics(row);
}

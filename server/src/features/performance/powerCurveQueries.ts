import { sql } from 'kysely';

import type { PowerBest, PowerCurve } from '@bunchline/core/contract/performance.ts';
import { addDaysToDate } from '@bunchline/core/localDate.ts';
import { findPowerBest, POWER_CURVE_DURATIONS_S } from '@bunchline/core/training/powerCurve.ts';
import type { Database } from '#server/database/database.ts';

const RECENT_DAY_COUNT = 90;

interface PowerCurveQuery {
  userId: string;
  today: string;
  excludedRideId?: string;
}

/** Reads the first index entry of each duration, however long the history is. */
function listAllTimeBests(
  database: Database,
  { userId, excludedRideId }: PowerCurveQuery,
): Promise<PowerBest[]> {
  const durations = sql<{
    durationS: number;
  }>`(select unnest(${POWER_CURVE_DURATIONS_S}::integer[]) as duration_s)`;
  return database
    .selectFrom(durations.as('durations'))
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('powerBests as bests')
        .innerJoin('countedRides', 'countedRides.id', 'bests.rideId')
        .select(['bests.userId', 'bests.durationS', 'watts', 'rideId', 'localDate as date'])
        .where('bests.userId', '=', userId)
        .whereRef('bests.durationS', '=', 'durations.durationS')
        .where('rideId', 'is distinct from', excludedRideId ?? null)
        .orderBy('watts', 'desc')
        .orderBy('bests.startedAt')
        .limit(1)
        .as('best'),
    )
    .selectAll('best')
    .orderBy('best.durationS')
    .execute();
}

/** Reads the rides' own bests, because PostgreSQL may plan a join as a scan of all `powerBests`. */
async function listRecentBests(
  database: Database,
  { userId, today, excludedRideId }: PowerCurveQuery,
): Promise<PowerBest[]> {
  const rides = await database
    .selectFrom('countedRides')
    .select(['userId', 'id as rideId', 'localDate as date', 'powerBests'])
    .where('userId', '=', userId)
    .where('localDate', '>', addDaysToDate(today, -RECENT_DAY_COUNT))
    .where('id', 'is distinct from', excludedRideId ?? null)
    .orderBy('localDate')
    .orderBy('startedAt')
    .execute();
  const descendingBests = rides
    .flatMap(({ powerBests, ...ride }) => powerBests.map((best) => ({ ...ride, ...best })))
    .sort((first, second) => second.watts - first.watts);
  return POWER_CURVE_DURATIONS_S.flatMap(
    (durationS) => findPowerBest(descendingBests, durationS) ?? [],
  );
}

export async function loadPowerCurve(
  database: Database,
  query: PowerCurveQuery,
): Promise<PowerCurve> {
  const [last90Days, allTime] = await Promise.all([
    listRecentBests(database, query),
    listAllTimeBests(database, query),
  ]);
  return { last90Days, allTime };
}

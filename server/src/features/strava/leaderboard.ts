import type { StravaLeaderboard } from '@bunchline/core/contract/strava.ts';
import { addDaysToDate, getMonth } from '@bunchline/core/localDate.ts';
import { getTeamMonth, listLeaderboardMonths } from '@bunchline/core/scoring/leaderboardMonths.ts';
import { getSum } from '@bunchline/core/statistics.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import { RequestError } from '#server/errors.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { getTeam } from '#server/features/teams/queries.ts';
import type { DateRange } from '#server/integrations/strava/activities.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { listEntryRows, upsertTotals, type EntryRow } from './leaderboardQueries.ts';
import { claimRefreshes, runRefresh } from './refreshes.ts';

const MAX_DAYS_PER_MONTH = 31;

type Dependencies = Pick<ServerContext, 'config' | 'clock' | 'database'>;

interface TeamMonth {
  teamId: string;
  month: string;
}

function getMonthRange(month: string): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: `${getMonth(addDaysToDate(startDate, MAX_DAYS_PER_MONTH))}-01` };
}

/** Totals are final if they were read after the month ended in every time zone, and are unchanged. */
function hasFinalTotals({ fetchedAt, changedAt }: EntryRow, month: string): boolean {
  const monthEnd = new Date(addDaysToDate(getMonthRange(month).endDate, 1));
  return fetchedAt !== null && fetchedAt >= monthEnd && (!changedAt || changedAt < fetchedAt);
}

function refreshTotals(context: ServerContext, userId: string, month: string): Promise<void> {
  return runRefresh(context, {
    userId,
    cacheKey: month,
    range: getMonthRange(month),
    storeActivities(transaction, activities, fetchedAt) {
      const rides = activities.filter(({ isRankable }) => isRankable).map(({ ride }) => ride);
      return upsertTotals(transaction, {
        userId,
        month,
        fetchedAt,
        rideCount: rides.length,
        distanceM: getSum(rides.map((ride) => ride.distanceM)),
        movingS: getSum(rides.map((ride) => ride.movingS)),
        elevM: getSum(rides.map((ride) => ride.elevM)),
      });
    },
  });
}

/** Reads the oldest totals first, so that a refresh continues where a rate limit ended the last. */
export const refreshLeaderboardJob: Job<TeamMonth> = {
  name: 'refresh_strava_leaderboard',
  async run(context, { teamId, month }, signal) {
    const pendingRows = (await listEntryRows(context.database, teamId, month))
      .filter(({ isPending }) => isPending)
      .sort((a, b) => (a.fetchedAt?.getTime() ?? 0) - (b.fetchedAt?.getTime() ?? 0));
    for (const { userId } of pendingRows) {
      signal.throwIfAborted();
      await refreshTotals(context, userId, month);
    }
    await emitTeamDataChanged(context, teamId, ['leaderboards']);
  },
};

/** Returns whether a refresh was queued. */
async function requestRefresh(
  { clock, database }: Dependencies,
  { teamId, month }: TeamMonth,
  rows: EntryRow[],
): Promise<boolean> {
  const userIds = rows
    .filter((row) => row.status === 'sharing' && !hasFinalTotals(row, month))
    .map(({ userId }) => userId);
  if (userIds.length === 0) {
    return false;
  }
  return database.transaction().execute(async (transaction) => {
    const isClaimed = await claimRefreshes(transaction, userIds, month, clock.getTimeMs());
    if (isClaimed) {
      // In one queue, slow refreshes occupy a single job worker.
      const options = { queueName: 'strava_leaderboards' };
      await enqueueJob(transaction, refreshLeaderboardJob, { teamId, month }, options);
    }
    return isClaimed;
  });
}

/** Answers from the cache without waiting for Strava, and queues a refresh if one is due. */
export async function loadStravaLeaderboard(
  dependencies: Dependencies,
  caller: TeamCaller,
  requestedMonth: string | undefined,
): Promise<StravaLeaderboard> {
  const { config, clock, database } = dependencies;
  if (!config.STRAVA_LEADERBOARD_ENABLED) {
    throw new RequestError(404, 'strava_disabled', 'STRAVA_LEADERBOARD_ENABLED is false');
  }
  const team = await getTeam(database, caller);
  const month = requestedMonth ?? getTeamMonth(team, clock.getTimeMs());
  const rows = await listEntryRows(database, team.id, month);
  const isRefreshQueued =
    listLeaderboardMonths(team, clock.getTimeMs()).includes(month) &&
    (await requestRefresh(dependencies, { teamId: team.id, month }, rows));

  const items = rows.map((row) => ({ ...row, fetchedAt: row.fetchedAt?.toISOString() ?? null }));
  const [oldestFetchedAt = null] = items.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort();
  return {
    month,
    items,
    fetchedAt: oldestFetchedAt,
    isRefreshing: isRefreshQueued || rows.some(({ isPending }) => isPending),
    refreshErrorCode: rows.find(({ errorCode }) => errorCode)?.errorCode ?? null,
  };
}

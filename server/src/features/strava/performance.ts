import { subHours } from 'date-fns/subHours';

import type { TrainingSettings } from '@bunchline/core/contract/rides.ts';
import type { StravaPerformance, StravaRide } from '@bunchline/core/contract/strava.ts';
import { addDaysToDate } from '@bunchline/core/localDate.ts';
import { getFormHistory } from '@bunchline/core/training/form.ts';
import { estimateTssFromAverages } from '@bunchline/core/training/trainingStress.ts';
import { getWeekLoads } from '@bunchline/core/training/weekLoads.ts';
import type { ServerContext } from '#server/context.ts';
import { getTrainingSettings } from '#server/features/rides/queries.ts';
import { getUserToday } from '#server/features/users/today.ts';
import { StravaError } from '#server/integrations/strava/http.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { getConnection } from './connectionQueries.ts';
import { claimRefreshes, findRefresh, runRefresh } from './refreshes.ts';

const CACHE_KEY = 'activities';
const HISTORY_DAY_COUNT = 180;
const RECENT_RIDE_COUNT = 15;
/** Expired caches are deleted hourly, so none is kept for more than 48 hours. */
const CACHE_LIFETIME_HOURS = 47;

export const refreshActivitiesJob: Job<{ userId: string; today: string }> = {
  name: 'refresh_strava_activities',
  async run(context, { userId, today }) {
    const endDate = addDaysToDate(today, 1);
    await runRefresh(context, {
      userId,
      cacheKey: CACHE_KEY,
      range: { startDate: addDaysToDate(endDate, -HISTORY_DAY_COUNT), endDate },
      async storeActivities(transaction, activities, fetchedAt) {
        const cache = { rides: JSON.stringify(activities.map(({ ride }) => ride)), fetchedAt };
        await transaction
          .insertInto('stravaActivityCaches')
          .values({ userId, ...cache })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(cache))
          .execute();
      },
    });
    context.broadcaster.emitDataChanged([userId], ['strava']);
  },
};

export const deleteExpiredActivitiesJob: Job = {
  name: 'delete_expired_strava_activities',
  schedule: '25 * * * *',
  async run({ clock, database }) {
    await database
      .deleteFrom('stravaActivityCaches')
      .where('fetchedAt', '<=', subHours(clock.getTimeMs(), CACHE_LIFETIME_HOURS))
      .execute();
  },
};

function summarizeRides(
  rides: StravaRide[],
  settings: TrainingSettings,
  today: string,
): Pick<StravaPerformance, 'recentRides' | 'weeks' | 'form'> {
  const newestFirst = rides.toSorted((a, b) => b.startedAt.localeCompare(a.startedAt));
  const loads = rides.map((ride) => ({
    ...ride,
    durationS: ride.movingS,
    tss: estimateTssFromAverages(ride, settings),
  }));
  const tssByDate = new Map<string, number>();
  for (const { localDate, tss } of loads) {
    tssByDate.set(localDate, (tssByDate.get(localDate) ?? 0) + (tss ?? 0));
  }
  // The history starts with the first ride, so form is provisional for 6 weeks after it.
  const accountCreationDate = newestFirst.at(-1)?.localDate ?? today;
  return {
    recentRides: newestFirst.slice(0, RECENT_RIDE_COUNT),
    weeks: getWeekLoads(loads, today),
    form: getFormHistory({ today, accountCreationDate, weeklyHours: null, tssByDate }),
  };
}

/** Answers from the cache without waiting for Strava, and queues a refresh if one is due. */
export async function loadStravaPerformance(
  dependencies: Pick<ServerContext, 'clock' | 'database'>,
  userId: string,
): Promise<StravaPerformance> {
  const { clock, database } = dependencies;
  if (!(await getConnection(database, userId)).canRead) {
    throw new StravaError('strava_permission_missing', 'The scope lacks activity:read');
  }
  const today = await getUserToday(dependencies, userId);
  await database.transaction().execute(async (transaction) => {
    if (await claimRefreshes(transaction, [userId], CACHE_KEY, clock.getTimeMs())) {
      await enqueueJob(transaction, refreshActivitiesJob, { userId, today });
    }
  });

  const refresh = await findRefresh(database, { userId, cacheKey: CACHE_KEY });
  const cache = await database
    .selectFrom('stravaActivityCaches')
    .select(['rides', 'fetchedAt'])
    .where('userId', '=', userId)
    .where('fetchedAt', '>', subHours(clock.getTimeMs(), CACHE_LIFETIME_HOURS))
    .executeTakeFirst();
  return {
    ...summarizeRides(cache?.rides ?? [], await getTrainingSettings(database, userId), today),
    fetchedAt: cache?.fetchedAt.toISOString() ?? null,
    isRefreshing: refresh?.isPending ?? false,
    refreshErrorCode: refresh?.errorCode ?? null,
  };
}

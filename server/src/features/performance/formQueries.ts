import { sql } from 'kysely';

import type { CurrentForm, FormHistory } from '@bunchline/core/contract/performance.ts';
import { getLocalDate } from '@bunchline/core/localDate.ts';
import { getCurrentForm, getFormHistory, getFormStartDate } from '@bunchline/core/training/form.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError } from '#server/errors.ts';

/** UTC−12, where every date starts last. */
const WESTERNMOST_TIME_ZONE = 'Etc/GMT+12';

type Dependencies = Pick<ServerContext, 'database' | 'clock'>;

type RideLoad = [date: string, tss: number];

function sumTssByDate(loads: RideLoad[]): Map<string, number> {
  const tssByDate = new Map<string, number>();
  for (const [date, tss] of loads) {
    tssByDate.set(date, (tssByDate.get(date) ?? 0) + tss);
  }
  return tssByDate;
}

/** Returns each user's total TSS by date. */
async function listDailyTss(
  database: Database,
  userIds: string[],
  startDate: string,
): Promise<Map<string, Map<string, number>>> {
  // One JSON value for each user is read much faster than a row for each date.
  const rows = await database
    .selectFrom('countedRides')
    .select([
      'userId',
      sql<RideLoad[]>`json_agg(json_build_array(local_date, coalesce(tss, 0)))`.as('loads'),
    ])
    .where('userId', 'in', userIds)
    .where('localDate', '>=', startDate)
    .groupBy('userId')
    .execute();
  return new Map(rows.map(({ userId, loads }) => [userId, sumTssByDate(loads)]));
}

async function listFormHistories(
  { database, clock }: Dependencies,
  userIds: string[],
): Promise<(FormHistory & { userId: string })[]> {
  if (userIds.length === 0) {
    return [];
  }
  const nowMs = clock.getTimeMs();
  const startDate = getFormStartDate(getLocalDate(nowMs, WESTERNMOST_TIME_ZONE));
  const dailyTss = await listDailyTss(database, userIds, startDate);
  const users = await database
    .selectFrom('users')
    .select(['id', 'timeZone', 'weeklyHours', 'createdAt'])
    .where('id', 'in', userIds)
    .execute();

  return users.map(({ id, timeZone, weeklyHours, createdAt }) => ({
    userId: id,
    ...getFormHistory({
      today: getLocalDate(nowMs, timeZone),
      accountCreationDate: getLocalDate(createdAt.getTime(), timeZone),
      weeklyHours,
      tssByDate: dailyTss.get(id) ?? new Map(),
    }),
  }));
}

export async function loadFormHistory(
  dependencies: Dependencies,
  userId: string,
): Promise<FormHistory> {
  const [history] = await listFormHistories(dependencies, [userId]);
  if (!history) {
    throw new NotFoundError('User');
  }
  return history;
}

/** Returns today's form by user id, in two queries. The caller checks access. */
export async function listCurrentForms(
  dependencies: Dependencies,
  userIds: string[],
): Promise<Map<string, CurrentForm>> {
  const histories = await listFormHistories(dependencies, userIds);
  return new Map(histories.map((history) => [history.userId, getCurrentForm(history)]));
}

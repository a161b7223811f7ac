import type { ScheduledWorkout } from '@bunchline/core/contract/plans.ts';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '@bunchline/core/localDate.ts';
import { getCurrentForm } from '@bunchline/core/training/form.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { loadFormHistory } from '#server/features/performance/formQueries.ts';
import { getRiderWeek } from '#server/features/plans/weeks.ts';
import { getTrainingSettings } from '#server/features/rides/queries.ts';
import type { SuggestionInput } from '#server/integrations/suggestionProvider.ts';

import { getSuggestionBasis, isTrainingDay } from './basis.ts';
import { findNextRace, listRecentRides } from './queries.ts';

const RECENT_DAY_COUNT = 6 * DAYS_PER_WEEK;

/** Returns null if no plan is published for the week of `date`. */
async function listDayWorkouts(
  database: Database,
  caller: TeamCaller,
  date: string,
): Promise<ScheduledWorkout[] | null> {
  const week = await getRiderWeek(database, caller, caller.userId, getWeekStart(date));
  return week.isPublished ? week.workouts.filter((workout) => workout.date === date) : null;
}

export async function loadSuggestionInput(
  dependencies: Pick<ServerContext, 'database' | 'clock'>,
  caller: TeamCaller,
): Promise<SuggestionInput> {
  const { database } = dependencies;
  const history = await loadFormHistory(dependencies, caller.userId);
  const today = getCurrentForm(history).date;
  const rides = await listRecentRides(database, caller.userId, {
    startDate: addDaysToDate(today, 1 - RECENT_DAY_COUNT),
    endDate: today,
  });

  const todayWorkouts = await listDayWorkouts(database, caller, today);
  const isTodayDone = todayWorkouts?.length
    ? todayWorkouts.every(({ ride }) => ride !== null)
    : isTrainingDay(rides, today);
  const date = isTodayDone ? addDaysToDate(today, 1) : today;
  const workouts = isTodayDone ? await listDayWorkouts(database, caller, date) : todayWorkouts;

  return {
    date,
    basis: getSuggestionBasis(history, rides, date),
    rides,
    ftpW: (await getTrainingSettings(database, caller.userId)).ftpW,
    plannedWorkouts: workouts?.filter(({ ride }) => ride === null) ?? null,
    nextRace: (await findNextRace(database, caller, date)) ?? null,
  };
}

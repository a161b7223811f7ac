import type { CurrentForm } from '@bunchline/core/contract/performance.ts';
import type { EditablePlan, RiderWeek, WeekRide } from '@bunchline/core/contract/plans.ts';
import type { Member } from '@bunchline/core/contract/teams.ts';
import { groupBy } from '@bunchline/core/groupBy.ts';
import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '@bunchline/core/localDate.ts';
import { getLatestWorkouts } from '@bunchline/core/plans/planVersions.ts';
import { addRidesToWeek, createRiderWeek } from '@bunchline/core/plans/riderWeek.ts';
import { getPlannedTss } from '@bunchline/core/workouts/totals.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError } from '#server/errors.ts';
import { listCurrentForms } from '#server/features/performance/formQueries.ts';
import { listMembers } from '#server/features/teams/queries.ts';
import { hasUserAccess } from '#server/features/teams/userAccess.ts';

import { listPlans, listWeekRides, type StoredPlan } from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock'>;

/** Everything that a coach sees of one rider's week. */
export type CoachedWeek = Omit<EditablePlan, 'interveningLoads'>;

type WeekState = Omit<CoachedWeek, 'riderId' | 'displayName' | 'ftpW' | 'form'>;

/** `plans` and `rides` are one rider's, of the week and its two neighbours. */
function createWeekState(weekStart: string, plans: StoredPlan[], rides: WeekRide[]): WeekState {
  const plan = plans.find((candidate) => candidate.weekStart === weekStart);
  const previousPlan = plans.find((candidate) => candidate.weekStart < weekStart);
  const publishedWorkouts = plan?.publishedWorkouts ?? null;
  const adjacentWorkouts = plans
    .filter((candidate) => candidate !== plan)
    .flatMap((adjacentPlan) => adjacentPlan.publishedWorkouts ?? []);
  return {
    revisionId: plan?.revisionId ?? null,
    draftWorkouts: plan?.draftWorkouts ?? null,
    publishedWorkouts,
    previousWorkouts: previousPlan?.publishedWorkouts ?? null,
    week: addRidesToWeek(createRiderWeek(weekStart, publishedWorkouts), rides, adjacentWorkouts),
  };
}

/** Runs two queries for any number of riders, and returns a lookup by rider id. */
async function loadWeekStates(
  database: Database,
  teamId: string,
  riderIds: string[],
  weekStart: string,
): Promise<(riderId: string) => WeekState> {
  // A ride may follow a workout of the week before or after its own.
  const range = {
    startDate: addDaysToDate(weekStart, -DAYS_PER_WEEK),
    endDate: addDaysToDate(weekStart, 2 * DAYS_PER_WEEK - 1),
  };
  const plans = await listPlans(database, teamId, riderIds, range);
  const rides = await listWeekRides(database, riderIds, range);
  const plansByRider = groupBy(plans, ({ riderId }) => riderId);
  const ridesByRider = groupBy(rides, ({ userId }) => userId);
  return (riderId) =>
    createWeekState(weekStart, plansByRider.get(riderId) ?? [], ridesByRider.get(riderId) ?? []);
}

/** The published week, for the rider and for the coaches of the rider's team. */
export async function getRiderWeek(
  database: Database,
  caller: TeamCaller,
  riderId: string,
  weekStart: string,
): Promise<RiderWeek> {
  if (!(await hasUserAccess(database, caller, riderId, 'coach'))) {
    throw new NotFoundError('Plan');
  }
  const getWeekState = await loadWeekStates(database, caller.teamId, [riderId], weekStart);
  return getWeekState(riderId).week;
}

export async function listCoachedWeeks(
  dependencies: Dependencies,
  teamId: string,
  members: Member[],
  weekStart: string,
): Promise<CoachedWeek[]> {
  const riderIds = members.map(({ userId }) => userId);
  const getWeekState = await loadWeekStates(dependencies.database, teamId, riderIds, weekStart);
  const forms = await listCurrentForms(dependencies, riderIds);
  return members.flatMap(({ userId: riderId, displayName, ftpW = null }) => {
    // An account that was deleted since `members` was read has no form.
    const form = forms.get(riderId);
    return form ? { riderId, displayName, ftpW, form, ...getWeekState(riderId) } : [];
  });
}

function listInterveningLoads(
  plans: StoredPlan[],
  form: CurrentForm,
): EditablePlan['interveningLoads'] {
  return plans
    .flatMap((plan) => createRiderWeek(plan.weekStart, getLatestWorkouts(plan)).workouts)
    .filter(({ date }) => date >= form.date)
    .map(({ date, segments }) => ({ date, tss: getPlannedTss(segments) }));
}

export async function getEditablePlan(
  dependencies: Dependencies,
  coach: TeamCaller,
  riderId: string,
  weekStart: string,
): Promise<EditablePlan> {
  const { database } = dependencies;
  const member = (await listMembers(database, coach)).find(({ userId }) => userId === riderId);
  const [plan] = member
    ? await listCoachedWeeks(dependencies, coach.teamId, [member], weekStart)
    : [];
  if (!plan) {
    throw new NotFoundError('Member');
  }

  const earlierPlans = await listPlans(database, coach.teamId, [riderId], {
    startDate: getWeekStart(plan.form.date),
    endDate: addDaysToDate(weekStart, -1),
  });
  return { ...plan, interveningLoads: listInterveningLoads(earlierPlans, plan.form) };
}

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { PlanChange } from '@bunchline/core/contract/plans.ts';
import { groupBy } from '@bunchline/core/groupBy.ts';
import { addDaysToDate, DAYS_PER_WEEK } from '@bunchline/core/localDate.ts';
import { applyPlanAction, type PlanVersions } from '@bunchline/core/plans/planVersions.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';
import { enqueueNotification } from '#server/features/notifications/jobs.ts';
import { listMemberIds, lockTeam } from '#server/features/teams/queries.ts';

import { emitPlansChanged } from './broadcast.ts';
import { listPlans, upsertPlans, type StoredPlan } from './queries.ts';

const MISSING_PLAN = { revisionId: null, draftWorkouts: null, publishedWorkouts: null };

interface PlanUpdate {
  before: PlanVersions;
  after: StoredPlan;
}

/** `storedPlans` are those of the changed week and of the week before. */
function createUpdates(
  changeId: string,
  { weekStart, action, plans }: PlanChange,
  storedPlans: StoredPlan[],
): PlanUpdate[] {
  const plansByRider = groupBy(storedPlans, ({ riderId }) => riderId);
  return plans.map(({ riderId, revisionId }) => {
    const riderPlans = plansByRider.get(riderId) ?? [];
    const before = riderPlans.find((plan) => plan.weekStart === weekStart) ?? MISSING_PLAN;
    if (before.revisionId !== revisionId) {
      const message = `The plan of rider ${riderId} has revisionId ${before.revisionId}, not ${revisionId}`;
      throw new RequestError(409, 'plan_outdated', message);
    }
    const previousPlan = riderPlans.find((plan) => plan.weekStart < weekStart);
    const previousWorkouts = previousPlan?.publishedWorkouts ?? null;
    const versions = applyPlanAction({ ...before, previousWorkouts }, action, randomUUID);
    return { before, after: { ...versions, riderId, weekStart, revisionId: changeId } };
  });
}

/** Notifies each rider whose published version has changed, except the coach who changed it. */
async function enqueuePlanNotifications(
  transaction: Database,
  coach: TeamCaller,
  weekStart: string,
  updates: PlanUpdate[],
): Promise<void> {
  const publications = updates.filter(
    ({ before, after }) =>
      after.riderId !== coach.userId &&
      !isDeepStrictEqual(before.publishedWorkouts, after.publishedWorkouts),
  );
  const groups = groupBy(publications, ({ before }) => before.publishedWorkouts === null);
  const subject = `Your plan for the week of ${format(parseISO(weekStart), 'd MMMM')}`;
  for (const [isFirstPublication, group] of groups) {
    await enqueueNotification(transaction, {
      kind: 'plan',
      teamId: coach.teamId,
      userIds: group.map(({ after }) => after.riderId),
      title: isFirstPublication ? 'New training plan' : 'Training plan updated',
      body: isFirstPublication ? `${subject} is ready.` : `${subject} has changed.`,
      path: `plan?weekStart=${weekStart}`,
    });
  }
}

/** Repeating a change does nothing for as long as it is the last change of one of its plans. */
export async function changePlans(
  dependencies: Pick<ServerContext, 'database' | 'broadcaster'>,
  coach: TeamCaller,
  changeId: string,
  change: PlanChange,
): Promise<void> {
  const { teamId, userId: coachId } = coach;
  const { weekStart } = change;
  const riderIds = change.plans.map(({ riderId }) => riderId);

  await dependencies.database.transaction().execute(async (transaction) => {
    // A plan that does not exist yet has no row to lock.
    await lockTeam(transaction, 'id', teamId);
    const memberIds = new Set(await listMemberIds(transaction, teamId));
    if (!riderIds.every((riderId) => memberIds.has(riderId))) {
      throw new NotFoundError('Member');
    }

    const storedPlans = await listPlans(transaction, teamId, riderIds, {
      startDate: addDaysToDate(weekStart, -DAYS_PER_WEEK),
      endDate: weekStart,
    });
    if (storedPlans.some(({ revisionId }) => revisionId === changeId)) {
      return;
    }
    const updates = createUpdates(changeId, change, storedPlans);
    const changedPlans = updates.map(({ after }) => after);
    await upsertPlans(transaction, { teamId, coachId }, changedPlans);
    await enqueuePlanNotifications(transaction, coach, weekStart, updates);
  });
  await emitPlansChanged(dependencies, teamId, riderIds);
}

import type { DaySummary, GridRow } from '@bunchline/core/contract/plans.ts';
import { getWorkoutStatus, summarizeDays } from '@bunchline/core/plans/completion.ts';
import { getPlanStatus } from '@bunchline/core/plans/planVersions.ts';
import { replaceWeekWorkouts } from '@bunchline/core/plans/riderWeek.ts';
import { getFormBand } from '@bunchline/core/training/form.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import { listMembers } from '#server/features/teams/queries.ts';

import { listCoachedWeeks, type CoachedWeek } from './weeks.ts';

const nameCollator = new Intl.Collator('en');

function summarizeGridDays({ week, draftWorkouts, form }: CoachedWeek): DaySummary[] {
  if (week.isPublished) {
    return summarizeDays(week, form.date);
  }
  // The rider has not seen a draft, so it is summarized as of Monday, when nothing is missed.
  return summarizeDays(replaceWeekWorkouts(week, draftWorkouts ?? []), week.weekStart);
}

function createGridRow(plan: CoachedWeek): GridRow {
  const { riderId, revisionId, displayName, form, week } = plan;
  const statuses = week.workouts.map((workout) => getWorkoutStatus(workout, form.date));
  return {
    riderId,
    revisionId,
    displayName,
    form,
    status: getPlanStatus(plan),
    isPublished: week.isPublished,
    hasPreviousPlan: plan.previousWorkouts !== null,
    hasHighFatigue: !form.isProvisional && getFormBand(form.tsb) === 'overreaching',
    missedCount: statuses.filter((status) => status === 'missed').length,
    days: summarizeGridDays(plan),
  };
}

function compareRows(a: GridRow, b: GridRow): number {
  return (
    Number(b.hasHighFatigue) - Number(a.hasHighFatigue) ||
    b.missedCount - a.missedCount ||
    nameCollator.compare(a.displayName ?? '', b.displayName ?? '')
  );
}

/** Every member's week: high fatigue first, then the most missed workouts, then by name. */
export async function listGridRows(
  dependencies: Pick<ServerContext, 'database' | 'clock'>,
  coach: TeamCaller,
  weekStart: string,
): Promise<GridRow[]> {
  const members = await listMembers(dependencies.database, coach);
  const plans = await listCoachedWeeks(dependencies, coach.teamId, members, weekStart);
  return plans.map(createGridRow).sort(compareRows);
}

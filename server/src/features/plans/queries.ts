import type { PlannedWorkout, WeekRide } from '@bunchline/core/contract/plans.ts';
import type { PlanVersions } from '@bunchline/core/plans/planVersions.ts';
import type { Database } from '#server/database/database.ts';

export interface StoredPlan extends PlanVersions {
  riderId: string;
  weekStart: string;
  revisionId: string;
}

/** Both dates are inclusive. */
interface DateRange {
  startDate: string;
  endDate: string;
}

export function listPlans(
  database: Database,
  teamId: string,
  riderIds: string[],
  { startDate, endDate }: DateRange,
): Promise<StoredPlan[]> {
  return database
    .selectFrom('plans')
    .select(['riderId', 'weekStart', 'revisionId', 'draftWorkouts', 'publishedWorkouts'])
    .where('teamId', '=', teamId)
    .where('riderId', 'in', riderIds)
    .where('weekStart', '>=', startDate)
    .where('weekStart', '<=', endDate)
    .execute();
}

function serializeWorkouts(workouts: PlannedWorkout[] | null): string | null {
  return workouts && JSON.stringify(workouts);
}

export async function upsertPlans(
  transaction: Database,
  owner: { teamId: string; coachId: string },
  plans: StoredPlan[],
): Promise<void> {
  const rows = plans.map(
    ({ riderId, weekStart, revisionId, draftWorkouts, publishedWorkouts }) => ({
      ...owner,
      riderId,
      weekStart,
      revisionId,
      draftWorkouts: serializeWorkouts(draftWorkouts),
      publishedWorkouts: serializeWorkouts(publishedWorkouts),
    }),
  );
  await transaction
    .insertInto('plans')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['riderId', 'weekStart', 'teamId']).doUpdateSet((builder) => ({
        coachId: builder.ref('excluded.coachId'),
        revisionId: builder.ref('excluded.revisionId'),
        draftWorkouts: builder.ref('excluded.draftWorkouts'),
        publishedWorkouts: builder.ref('excluded.publishedWorkouts'),
      })),
    )
    .execute();
}

export function listWeekRides(
  database: Database,
  riderIds: string[],
  { startDate, endDate }: DateRange,
): Promise<(WeekRide & { userId: string })[]> {
  return database
    .selectFrom('countedRides')
    .select(['id', 'userId', 'workoutId', 'localDate', 'durationS', 'tss'])
    .where('userId', 'in', riderIds)
    .where('localDate', '>=', startDate)
    .where('localDate', '<=', endDate)
    .orderBy('startedAt')
    .execute();
}

import type { EditablePlan, PlanAction, PlannedWorkout, PlanStatus } from '#core/contract/plans.ts';

export type PlanVersions = Pick<EditablePlan, 'draftWorkouts' | 'publishedWorkouts'>;

/** The status of the latest version; null without any. */
export function getPlanStatus({
  draftWorkouts,
  publishedWorkouts,
}: PlanVersions): PlanStatus | null {
  if (draftWorkouts) {
    return 'draft';
  }
  return publishedWorkouts ? 'published' : null;
}

export function getLatestWorkouts(plan: PlanVersions): PlannedWorkout[] {
  return plan.draftWorkouts ?? plan.publishedWorkouts ?? [];
}

/** The copies have new ids, so that no ride that followed an original matches them. */
export function copyWorkouts(workouts: PlannedWorkout[], createId: () => string): PlannedWorkout[] {
  return workouts.map((workout) => ({ ...workout, id: createId() }));
}

function replaceVersion(
  { publishedWorkouts }: PlanVersions,
  status: PlanStatus,
  workouts: PlannedWorkout[] | null,
): PlanVersions {
  return status === 'draft'
    ? { draftWorkouts: workouts, publishedWorkouts }
    : { draftWorkouts: null, publishedWorkouts: workouts };
}

/** An action without a source, such as publishing a missing draft, leaves the versions unchanged. */
export function applyPlanAction(
  plan: PlanVersions & Pick<EditablePlan, 'previousWorkouts'>,
  action: PlanAction,
  createId: () => string,
): PlanVersions {
  switch (action.kind) {
    case 'set':
      return replaceVersion(plan, action.status, action.workouts);
    case 'copy_previous_week': {
      const copies = plan.previousWorkouts && copyWorkouts(plan.previousWorkouts, createId);
      return copies ? replaceVersion(plan, action.status, copies) : plan;
    }
    case 'publish_draft':
      return plan.draftWorkouts ? replaceVersion(plan, 'published', plan.draftWorkouts) : plan;
    case 'discard_draft':
      return replaceVersion(plan, 'draft', null);
  }
}

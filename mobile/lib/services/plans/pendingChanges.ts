import { randomUUID } from 'expo-crypto';

import type {
  EditablePlan,
  GridRow,
  PlanAction,
  PlanChange,
  PlanRevision,
  Workout,
} from '@bunchline/core/contract/plans.ts';
import { applyPlanAction } from '@bunchline/core/plans/planVersions.ts';

export interface QueuedPlanChange extends PlanChange {
  /** Becomes the `revisionId` of the changed plans. */
  id: string;
}

export interface LibraryChange {
  workoutId: string;
  /** Null deletes the workout. */
  workout: Workout | null;
}

/** The server's own condition. It also skips a change that the fetched data already includes. */
function isBasedOn(change: PlanChange, plan: PlanRevision): boolean {
  return change.plans.some(
    ({ riderId, revisionId }) => riderId === plan.riderId && revisionId === plan.revisionId,
  );
}

export function applyChangeToPlan(plan: EditablePlan, change: QueuedPlanChange): EditablePlan {
  return isBasedOn(change, plan)
    ? { ...plan, ...applyPlanAction(plan, change.action, randomUUID), revisionId: change.id }
    : plan;
}

function getStatusAfter(row: GridRow, action: PlanAction): GridRow['status'] {
  switch (action.kind) {
    case 'set':
    case 'copy_previous_week':
      return action.status;
    case 'publish_draft':
      return 'published';
    case 'discard_draft':
      return row.isPublished ? 'published' : null;
  }
}

/** A row has no workouts, so its days stay as they are until the grid is fetched again. */
export function applyChangeToGrid(rows: GridRow[], change: QueuedPlanChange): GridRow[] {
  return rows.map((row) => {
    if (!isBasedOn(change, row)) {
      return row;
    }
    const status = getStatusAfter(row, change.action);
    const isPublished = row.isPublished || status === 'published';
    return { ...row, status, isPublished, revisionId: change.id };
  });
}

export function applyChangeToLibrary(
  workouts: Workout[],
  { workoutId, workout }: LibraryChange,
): Workout[] {
  const otherWorkouts = workouts.filter(({ id }) => id !== workoutId);
  return workout ? [...otherWorkouts, workout] : otherWorkouts;
}

import type { Generated, JSONColumnType } from 'kysely';

import type { PlannedWorkout, Segment } from '@bunchline/core/contract/plans.ts';

type WorkoutsColumn = JSONColumnType<PlannedWorkout[] | null, string | null, string | null>;

export interface PlanTables {
  plans: {
    id: Generated<string>;
    teamId: string;
    riderId: string;
    /** The author of the last change. */
    coachId: string | null;
    weekStart: string;
    /** The id of the last change. */
    revisionId: string;
    /** Null without unpublished changes. */
    draftWorkouts: WorkoutsColumn;
    /** Null until the first publication. The only version that the rider may read. */
    publishedWorkouts: WorkoutsColumn;
  };
  libraryWorkouts: {
    teamId: string;
    id: string;
    title: string;
    note: string;
    segments: JSONColumnType<Segment[]>;
  };
}

import { randomUUID } from 'node:crypto';

import type {
  EditablePlan,
  PlanAction,
  PlannedWorkout,
  RiderWeek,
  Segment,
  WeekRide,
} from '@bunchline/core/contract/plans.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

import type { TestUser } from './users.ts';

type Rider = Pick<TestUser, 'id'>;

export function buildSegment(durationS: number, targetPctFtp: number, label = ''): Segment {
  return { label, durationS, targetPctFtp };
}

/** By default, ten minutes at 75% on Monday. */
export function buildWorkout(overrides: Partial<PlannedWorkout> = {}): PlannedWorkout {
  return {
    id: randomUUID(),
    title: 'Steady',
    note: '',
    day: 0,
    segments: [buildSegment(600, 75)],
    ...overrides,
  };
}

export function buildWeekRide(localDate: string, overrides: Partial<WeekRide> = {}): WeekRide {
  return { id: randomUUID(), workoutId: null, localDate, durationS: 600, tss: 10, ...overrides };
}

export function fetchOwnWeek(rider: TestUser, weekStart: string): Promise<RiderWeek> {
  return requireSuccess(rider.get(`/users/${rider.id}/plans/${weekStart}`));
}

export function fetchEditablePlan(
  coach: TestUser,
  rider: Rider,
  weekStart: string,
): Promise<EditablePlan> {
  return requireSuccess(coach.get(`/users/${rider.id}/plans/${weekStart}/draft`));
}

/** Applies `action` to the current revision of each rider's plan, through the API. */
export async function changePlans(
  coach: TestUser,
  riders: Rider[],
  weekStart: string,
  action: PlanAction,
) {
  const plans = await Promise.all(
    riders.map(async (rider) => {
      const { riderId, revisionId } = await fetchEditablePlan(coach, rider, weekStart);
      return { riderId, revisionId };
    }),
  );
  await requireSuccess(coach.put(`/plan-changes/${randomUUID()}`, { weekStart, action, plans }));
}

export function publishPlan(
  coach: TestUser,
  riders: Rider[],
  weekStart: string,
  workouts = [buildWorkout()],
) {
  return changePlans(coach, riders, weekStart, { kind: 'set', status: 'published', workouts });
}

export function saveDraft(
  coach: TestUser,
  riders: Rider[],
  weekStart: string,
  workouts = [buildWorkout()],
) {
  return changePlans(coach, riders, weekStart, { kind: 'set', status: 'draft', workouts });
}

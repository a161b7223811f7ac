import {
  editablePlanSchema,
  riderWeekSchema,
  weekGridSchema,
  workoutLibrarySchema,
  type EditablePlan,
  type GridRow,
  type PlanChange,
  type RiderWeek,
  type Workout,
} from '@bunchline/core/contract/plans.ts';

import type { ApiClient } from './client.ts';

export function fetchRiderWeek(
  api: ApiClient,
  riderId: string,
  weekStart: string,
): Promise<RiderWeek> {
  return api.requestJson(`/users/${riderId}/plans/${weekStart}`, riderWeekSchema);
}

export function fetchEditablePlan(
  api: ApiClient,
  riderId: string,
  weekStart: string,
): Promise<EditablePlan> {
  return api.requestJson(`/users/${riderId}/plans/${weekStart}/draft`, editablePlanSchema);
}

export async function fetchWeekGrid(api: ApiClient, weekStart: string): Promise<GridRow[]> {
  return (await api.requestJson(`/plans/${weekStart}`, weekGridSchema)).items;
}

export function putPlanChange(api: ApiClient, changeId: string, data: PlanChange): Promise<void> {
  return api.sendRequest(`/plan-changes/${changeId}`, { method: 'PUT', data });
}

export async function fetchWorkoutLibrary(api: ApiClient): Promise<Workout[]> {
  return (await api.requestJson('/workouts', workoutLibrarySchema)).items;
}

export function putLibraryWorkout(api: ApiClient, { id, ...data }: Workout): Promise<void> {
  return api.sendRequest(`/workouts/${id}`, { method: 'PUT', data });
}

export function deleteLibraryWorkout(api: ApiClient, workoutId: string): Promise<void> {
  return api.sendRequest(`/workouts/${workoutId}`, { method: 'DELETE' });
}

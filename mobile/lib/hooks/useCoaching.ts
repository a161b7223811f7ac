import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  MAX_PLAN_WORKOUT_COUNT,
  type EditablePlan,
  type GridRow,
  type PlanChange,
  type PlannedWorkout,
} from '@bunchline/core/contract/plans.ts';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { fetchEditablePlan, fetchWeekGrid } from '#mobile/lib/api/plans.ts';
import { AppError } from '#mobile/lib/errors.ts';
import { listPendingPayloads } from '#mobile/lib/services/outbox/entryStatus.ts';
import {
  applyChangeToGrid,
  applyChangeToPlan,
  type QueuedPlanChange,
} from '#mobile/lib/services/plans/pendingChanges.ts';
import { planKeys } from '#mobile/lib/services/plans/planService.ts';

import { useAccount } from './useAccount.ts';
import { useErrorToast } from './useErrorToast.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';

function usePendingChanges(weekStart: string): QueuedPlanChange[] {
  const entries = useOutboxEntries(useAccount().plans.changeQueue);
  return listPendingPayloads(entries).filter((change) => change.weekStart === weekStart);
}

/** The team's week, with the pending changes applied. */
export function useWeekGrid(weekStart: string): UseQueryResult<GridRow[]> {
  const { api } = useAccount();
  const changes = usePendingChanges(weekStart);
  return useQuery({
    queryKey: planKeys.getGrid(weekStart),
    queryFn: () => fetchWeekGrid(api, weekStart),
    select: (rows) => changes.reduce(applyChangeToGrid, rows),
  });
}

/** One rider's week, with the pending changes applied. */
export function useEditablePlan(riderId: string, weekStart: string): UseQueryResult<EditablePlan> {
  const { api } = useAccount();
  const changes = usePendingChanges(weekStart);
  return useQuery({
    queryKey: planKeys.getEditable(riderId, weekStart),
    queryFn: () => fetchEditablePlan(api, riderId, weekStart),
    select: (plan) => changes.reduce(applyChangeToPlan, plan),
  });
}

/**
 * Returns a function that resolves once a change is queued. A toast follows with the server's
 * refusal or with `successMessage`.
 */
export function useChangePlans(): (change: PlanChange, successMessage?: string) => Promise<void> {
  const { plans } = useAccount();
  const { showToast } = useToast();
  const showError = useErrorToast();
  return async (change, successMessage) => {
    const id = randomUUID();
    await plans.changePlans({ ...change, id });
    plans
      .waitUntilSent(id)
      .then(() => successMessage && showToast(successMessage))
      .catch(showError);
  };
}

/** Returns a function that queues `workouts` as the draft of `plan`. */
export function useSaveDraft(plan: EditablePlan): (workouts: PlannedWorkout[]) => Promise<void> {
  const changePlans = useChangePlans();
  return async (workouts) => {
    if (workouts.length > MAX_PLAN_WORKOUT_COUNT) {
      throw new AppError('plan_full', `A plan has at most ${MAX_PLAN_WORKOUT_COUNT} workouts`);
    }
    await changePlans({
      weekStart: plan.week.weekStart,
      action: { kind: 'set', status: 'draft', workouts },
      plans: [plan],
    });
  };
}

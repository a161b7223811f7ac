import { randomUUID } from 'expo-crypto';

import type { EditablePlan, GridRow, Workout } from '@bunchline/core/contract/plans.ts';
import {
  deleteLibraryWorkout,
  fetchWeekGrid,
  putLibraryWorkout,
  putPlanChange,
} from '#mobile/lib/api/plans.ts';
import { AppError } from '#mobile/lib/errors.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import {
  applyChangeToGrid,
  applyChangeToLibrary,
  applyChangeToPlan,
  type LibraryChange,
  type QueuedPlanChange,
} from './pendingChanges.ts';

export const planKeys = {
  library: ['plans', 'library'] as const,
  getWeek: (weekStart: string) => ['plans', 'week', weekStart] as const,
  getGrid: (weekStart: string) => ['plans', 'grid', weekStart] as const,
  getEditable: (riderId: string, weekStart: string) =>
    ['plans', 'editable', riderId, weekStart] as const,
};

type Dependencies = Pick<AccountContext, 'api' | 'outbox' | 'queryClient'>;

/** A coach's writes. Each resolves once it is stored on the phone, also offline. */
export interface PlanService {
  changeQueue: OperationQueue<QueuedPlanChange>;
  libraryQueue: OperationQueue<LibraryChange>;
  changePlans: (change: QueuedPlanChange) => Promise<void>;
  /** Resolves once the change has left the outbox, and rejects if the server refuses it. */
  waitUntilSent: (changeId: string) => Promise<void>;
  /** Sends the week's failed changes again, based on the server's current revisions. */
  resendFailedChanges: (weekStart: string) => Promise<void>;
  changeLibrary: (change: LibraryChange) => Promise<void>;
}

async function sendPlanChange(
  { api, queryClient }: Dependencies,
  change: QueuedPlanChange,
): Promise<void> {
  const { id, weekStart, action, plans } = change;
  await putPlanChange(api, id, { weekStart, action, plans });
  // The next edit is based on the cached revision, so it cannot wait for a refetch.
  for (const { riderId } of plans) {
    queryClient.setQueryData<EditablePlan>(
      planKeys.getEditable(riderId, weekStart),
      (plan) => plan && applyChangeToPlan(plan, change),
    );
  }
  queryClient.setQueryData<GridRow[]>(
    planKeys.getGrid(weekStart),
    (rows) => rows && applyChangeToGrid(rows, change),
  );
  void queryClient.invalidateQueries({ queryKey: ['plans'] });
}

async function sendLibraryChange(
  { api, queryClient }: Dependencies,
  change: LibraryChange,
): Promise<void> {
  await (change.workout
    ? putLibraryWorkout(api, change.workout)
    : deleteLibraryWorkout(api, change.workoutId));
  queryClient.setQueryData<Workout[]>(
    planKeys.library,
    (workouts) => workouts && applyChangeToLibrary(workouts, change),
  );
  void queryClient.invalidateQueries({ queryKey: planKeys.library });
}

export function createPlanService(dependencies: Dependencies): PlanService {
  const { api, outbox } = dependencies;
  const changeQueue = outbox.registerOperation<QueuedPlanChange>({
    name: 'changePlans',
    isTeamScoped: true,
    send: (change) => sendPlanChange(dependencies, change),
  });
  const libraryQueue = outbox.registerOperation<LibraryChange>({
    name: 'changeWorkoutLibrary',
    isTeamScoped: true,
    send: (change) => sendLibraryChange(dependencies, change),
  });

  function changePlans({ id, weekStart, action, plans }: QueuedPlanChange): Promise<void> {
    const revisions = plans.map(({ riderId, revisionId }) => ({ riderId, revisionId }));
    const payload = { id, weekStart, action, plans: revisions };
    return changeQueue.enqueue({ id, queueKey: 'plans', payload });
  }

  function waitUntilSent(changeId: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = outbox.store.subscribe(checkEntry);
      function checkEntry(): void {
        const entry = changeQueue.listEntries().find(({ id }) => id === changeId);
        if (!entry) {
          unsubscribe();
          resolve();
        } else if (entry.errorCode !== null) {
          unsubscribe();
          reject(new AppError(entry.errorCode, `Plan change ${changeId} was refused`));
        }
      }
      checkEntry();
    });
  }

  async function resendFailedChanges(weekStart: string): Promise<void> {
    let rows = await fetchWeekGrid(api, weekStart);
    const failedEntries = changeQueue
      .listEntries()
      .filter(({ payload, errorCode }) => errorCode !== null && payload.weekStart === weekStart);

    for (const { id, payload } of failedEntries) {
      // A rider who has left the team has no row.
      const plans = rows.filter((row) =>
        payload.plans.some((plan) => plan.riderId === row.riderId),
      );
      if (plans.length > 0) {
        const change = { ...payload, id: randomUUID(), plans };
        await changePlans(change);
        rows = applyChangeToGrid(rows, change);
      }
      await outbox.discardEntry(id);
    }
  }

  return {
    changeQueue,
    libraryQueue,
    changePlans,
    waitUntilSent,
    resendFailedChanges,
    changeLibrary: (payload) =>
      libraryQueue.enqueue({ id: randomUUID(), queueKey: 'workoutLibrary', payload }),
  };
}

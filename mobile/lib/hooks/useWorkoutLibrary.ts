import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Workout } from '@bunchline/core/contract/plans.ts';
import { fetchWorkoutLibrary } from '#mobile/lib/api/plans.ts';
import { listPendingPayloads } from '#mobile/lib/services/outbox/entryStatus.ts';
import { applyChangeToLibrary } from '#mobile/lib/services/plans/pendingChanges.ts';
import { planKeys } from '#mobile/lib/services/plans/planService.ts';

import { useAccount } from './useAccount.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';

/** The team's workouts by title, with the pending changes applied. */
export function useWorkoutLibrary(): UseQueryResult<Workout[]> {
  const { api, plans } = useAccount();
  const changes = listPendingPayloads(useOutboxEntries(plans.libraryQueue));
  return useQuery({
    queryKey: planKeys.library,
    queryFn: () => fetchWorkoutLibrary(api),
    select: (workouts) =>
      changes
        .reduce(applyChangeToLibrary, [...workouts])
        .sort((a, b) => a.title.localeCompare(b.title)),
  });
}

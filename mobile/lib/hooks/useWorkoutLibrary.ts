import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Workout } from '@bunchline/core/contract/plans.ts';
import { fetchWorkoutLibrary } from '#mobile/lib/api/plans.ts';
import { planKeys } from '#mobile/lib/services/plans/planService.ts';

import { useAccount } from './useAccount.ts';

/** The team's workouts. */
export function useWorkoutLibrary(): UseQueryResult<Workout[]> {
  const { api } = useAccount();
  return useQuery({ queryKey: planKeys.library, queryFn: () => fetchWorkoutLibrary(api) });
}

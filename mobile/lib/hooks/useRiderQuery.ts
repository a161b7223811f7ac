import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '#mobile/lib/api/client.ts';

import { useAccount } from './useAccount.ts';

/** The server announces a changed ride as `rides` to its rider and as `leaderboards` to the team. */
function useRiderKey(userId: string): QueryKey {
  return [useAccount().userId === userId ? 'rides' : 'leaderboards', userId];
}

/** Reads a resource that is derived from one user's rides, and again whenever they change. */
export function useRiderQuery<Data>(
  userId: string,
  resourceKey: readonly string[],
  fetchData: (api: ApiClient, userId: string) => Promise<Data>,
): UseQueryResult<Data> {
  const { api } = useAccount();
  const riderKey = useRiderKey(userId);
  return useQuery({
    queryKey: [...riderKey, ...resourceKey],
    queryFn: () => fetchData(api, userId),
  });
}

/** Returns a function that repeats every `useRiderQuery` of that user. */
export function useRefreshRider(userId: string): () => Promise<void> {
  const { queryClient } = useAccount();
  const queryKey = useRiderKey(userId);
  return () => queryClient.invalidateQueries({ queryKey });
}

import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type {
  StravaCacheState,
  StravaCallback,
  StravaLeaderboard,
  StravaPerformance,
  StravaStatus,
} from '@bunchline/core/contract/strava.ts';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import {
  deleteStravaConnection,
  fetchStravaLeaderboard,
  fetchStravaPerformance,
  fetchStravaStatus,
  requestStravaUpload,
  updateStravaSharing,
} from '#mobile/lib/api/strava.ts';
import { authorizeStrava, submitStravaCallback } from '#mobile/lib/services/stravaAuthorization.ts';

import { useAccount } from './useAccount.ts';
import { useErrorToast } from './useErrorToast.ts';
import { useMembership } from './useMembership.ts';

const REFRESH_POLL_INTERVAL_MS = 3000;

/** The broadcast that ends a refresh can be lost, or can overtake the reply that announces it. */
function getPollIntervalMs(cacheState: StravaCacheState | undefined): number | false {
  return cacheState?.isRefreshing ? REFRESH_POLL_INTERVAL_MS : false;
}

export function useStravaStatus(): UseQueryResult<StravaStatus> {
  const { api } = useAccount();
  return useQuery({ queryKey: ['strava', 'status'], queryFn: () => fetchStravaStatus(api) });
}

export function useStravaLeaderboard(month: string): UseQueryResult<StravaLeaderboard> {
  const { api } = useAccount();
  const { teamId } = useMembership();
  return useQuery({
    queryKey: ['leaderboards', teamId, 'strava', month],
    queryFn: () => fetchStravaLeaderboard(api, teamId, month),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
  });
}

export function useStravaPerformance(): UseQueryResult<StravaPerformance> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['strava', 'performance'],
    queryFn: () => fetchStravaPerformance(api),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
    // Strava's terms limit how long activities are kept, so the phone holds them only on screen.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Returns a function that fetches everything that depends on the connection again. */
export function useRefreshStrava(): () => Promise<unknown> {
  const { queryClient } = useAccount();
  const topics = ['strava', 'me', 'leaderboards'] as const;
  return () =>
    Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}

/** Opens the consent page, or finishes with a callback that arrived as a link. */
export function useConnectStrava(): UseMutationResult<boolean, unknown, StravaCallback | void> {
  const { t } = useTranslation('strava');
  const account = useAccount();
  const { showToast } = useToast();
  const refreshStrava = useRefreshStrava();
  return useMutation({
    mutationFn: (callback) =>
      callback ? submitStravaCallback(account, callback) : authorizeStrava(account),
    async onSuccess(isConnected) {
      if (isConnected) {
        showToast(t('connection.connected'));
        await refreshStrava();
      }
    },
    onError: useErrorToast(),
  });
}

export function useDisconnectStrava(): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation('strava');
  const { api } = useAccount();
  const { showToast } = useToast();
  const refreshStrava = useRefreshStrava();
  return useMutation({
    mutationFn: () => deleteStravaConnection(api),
    async onSuccess() {
      showToast(t('connection.disconnected'));
      await refreshStrava();
    },
    onError: useErrorToast(),
  });
}

export function useStravaSharing(): UseMutationResult<void, unknown, boolean> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (sharesTotals) => updateStravaSharing(api, sharesTotals),
    onSuccess: useRefreshStrava(),
    onError: useErrorToast(),
  });
}

export function useStravaUpload(rideId: string): UseMutationResult<void, unknown, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => requestStravaUpload(api, rideId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['rides'] }),
    onError: useErrorToast(),
  });
}

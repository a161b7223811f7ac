import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  ImportOutcome,
  ImportResult,
  RideImport,
} from '@bunchline/core/contract/rideImports.ts';
import { fetchImportResultPage, fetchRideImports } from '#mobile/lib/api/rideImports.ts';
import { RIDE_IMPORT_LIST_KEY } from '#mobile/lib/services/rides/rideImportService.ts';

import { useAccount } from './useAccount.ts';

/** The server announces only the end of an import. */
const PROGRESS_INTERVAL_MS = 1500;

/** The rider's recent imports, newest first. */
export function useRideImports(): UseQueryResult<RideImport[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: RIDE_IMPORT_LIST_KEY,
    queryFn: () => fetchRideImports(api),
    // A result shows its ride, which the rider may have renamed or deleted since.
    staleTime: 0,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'pending') ? PROGRESS_INTERVAL_MS : false,
  });
}

export function useImportResults(
  { id, status }: RideImport,
  outcome: ImportOutcome | undefined,
): UseInfiniteQueryResult<ImportResult[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: ['rideImports', 'results', id, outcome],
    queryFn: ({ pageParam }) => fetchImportResultPage(api, id, { outcome, cursor: pageParam }),
    initialPageParam: -1,
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
    subscribed: useIsFocused(),
    refetchInterval: status === 'pending' && PROGRESS_INTERVAL_MS,
  });
}

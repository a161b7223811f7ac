import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Ride, RideSeries } from '@bunchline/core/contract/rides.ts';
import { fetchRide, fetchRidePage } from '#mobile/lib/api/rides.ts';
import { getErrorCode } from '#mobile/lib/errors.ts';
import {
  applyUnsentRideWrites,
  type LocalRide,
  type UnsentRideWrites,
} from '#mobile/lib/services/rides/localRides.ts';
import { rideKeys } from '#mobile/lib/services/rides/rideCache.ts';

import { useAccount } from './useAccount.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';

const UPLOAD_POLL_INTERVAL_MS = 5000;

function useUnsentWrites(): UnsentRideWrites {
  const { rides } = useAccount();
  return {
    uploads: useOutboxEntries(rides.uploadQueue),
    renames: useOutboxEntries(rides.renameQueue),
    deletions: useOutboxEntries(rides.deletionQueue),
  };
}

function useServerRides(): UseInfiniteQueryResult<Ride[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: rideKeys.list,
    queryFn: ({ pageParam }) => fetchRidePage(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** The loaded pages of the rider's history and the unsent rides, newest first. */
export function useRideList(): { rides: LocalRide[]; query: UseInfiniteQueryResult<Ride[]> } {
  const query = useServerRides();
  return { rides: applyUnsentRideWrites(query.data ?? [], useUnsentWrites()), query };
}

/** A listed or unsent ride is available at once, also offline. */
export function useRide(rideId: string): {
  ride: LocalRide | undefined;
  query: UseQueryResult<Ride>;
} {
  const { api } = useAccount();
  const writes = useUnsentWrites();
  const listedRide = useServerRides().data?.find(({ id }) => id === rideId);
  const query = useQuery({
    queryKey: rideKeys.getDetail(rideId),
    queryFn: () => fetchRide(api, rideId),
    enabled: !writes.uploads.some(({ id }) => id === rideId),
    // The broadcast that ends a Strava upload can be lost.
    refetchInterval: ({ state }) =>
      state.data?.uploadState === 'pending' && UPLOAD_POLL_INTERVAL_MS,
  });

  const isDeleted = getErrorCode(query.error) === 'not_found';
  const serverRide = isDeleted ? undefined : (query.data ?? listedRide);
  const rides = applyUnsentRideWrites(serverRide ? [serverRide] : [], writes);
  return { ride: rides.find(({ id }) => id === rideId), query };
}

export function useRideSeries(rideId: string): UseQueryResult<RideSeries> {
  const { rides } = useAccount();
  return useQuery({
    queryKey: rideKeys.getSeries(rideId),
    queryFn: () => rides.loadSeries(rideId),
    // A ride's samples never change, and those of an unsent ride need no connection.
    staleTime: 'static',
    networkMode: 'offlineFirst',
  });
}

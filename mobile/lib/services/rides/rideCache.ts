import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Ride, RidePage } from '@bunchline/core/contract/rides.ts';
import { replacePagedItem } from '#mobile/lib/services/replacePagedItem.ts';

export const rideKeys = {
  list: ['rides', 'list'] as const,
  getDetail: (rideId: string) => ['rides', 'detail', rideId] as const,
  getSeries: (rideId: string) => ['rides', 'series', rideId] as const,
};

function replaceListedRide(
  queryClient: QueryClient,
  rideId: string,
  replacement: Ride | null,
): void {
  queryClient.setQueryData<InfiniteData<RidePage>>(
    rideKeys.list,
    (list) => list && replacePagedItem(list, rideId, replacement),
  );
  // This also cancels a fetch in progress, whose reply would predate the change.
  void queryClient.invalidateQueries({ queryKey: ['rides'] });
}

export function cacheRide(queryClient: QueryClient, ride: Ride): void {
  queryClient.setQueryData(rideKeys.getDetail(ride.id), ride);
  replaceListedRide(queryClient, ride.id, ride);
}

export function evictRide(queryClient: QueryClient, rideId: string): void {
  // Unlike removing the queries, writing null also overwrites their copies in SQLite.
  queryClient.setQueryData(rideKeys.getDetail(rideId), null);
  queryClient.setQueryData(rideKeys.getSeries(rideId), null);
  replaceListedRide(queryClient, rideId, null);
}

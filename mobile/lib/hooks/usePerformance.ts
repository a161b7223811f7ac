import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type {
  FormHistory,
  PowerCurve,
  RideStatistics,
  WeekLoad,
} from '@bunchline/core/contract/performance.ts';
import type {
  RideRecalculation,
  RideRecalculationRequest,
} from '@bunchline/core/contract/rides.ts';
import {
  fetchFormHistory,
  fetchPowerCurve,
  fetchRecentRideStatistics,
  fetchRideStatistics,
  fetchWeekLoads,
  recalculateRides,
} from '#mobile/lib/api/performance.ts';

import { useAccount } from './useAccount.ts';
import { useRiderQuery } from './useRiderQuery.ts';

export function useFormHistory(userId: string): UseQueryResult<FormHistory> {
  return useRiderQuery(userId, ['form'], fetchFormHistory);
}

export function usePowerCurve(userId: string): UseQueryResult<PowerCurve> {
  return useRiderQuery(userId, ['powerCurve'], fetchPowerCurve);
}

export function useWeekLoads(userId: string): UseQueryResult<WeekLoad[]> {
  return useRiderQuery(userId, ['weekLoads'], fetchWeekLoads);
}

export function useRecentRideStatistics(userId: string): UseQueryResult<RideStatistics[]> {
  return useRiderQuery(userId, ['rideStatistics'], fetchRecentRideStatistics);
}

export function useRideStatistics(userId: string, rideId: string): UseQueryResult<RideStatistics> {
  return useRiderQuery(userId, ['rideStatistics', rideId], (api) =>
    fetchRideStatistics(api, userId, rideId),
  );
}

export function useRideRecalculation(): UseMutationResult<
  RideRecalculation,
  Error,
  RideRecalculationRequest
> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (range: RideRecalculationRequest) => recalculateRides(api, range),
  });
}

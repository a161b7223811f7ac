import { createListSchema } from '@bunchline/core/contract/common.ts';
import {
  formHistorySchema,
  powerCurveSchema,
  rideStatisticsSchema,
  weekLoadSchema,
  type FormHistory,
  type PowerCurve,
  type RideStatistics,
  type WeekLoad,
} from '@bunchline/core/contract/performance.ts';
import {
  rideRecalculationSchema,
  type RideRecalculation,
  type RideRecalculationRequest,
} from '@bunchline/core/contract/rides.ts';

import type { ApiClient } from './client.ts';

const weekLoadListSchema = createListSchema(weekLoadSchema);
const rideStatisticsListSchema = createListSchema(rideStatisticsSchema);

export function fetchFormHistory(api: ApiClient, userId: string): Promise<FormHistory> {
  return api.requestJson(`/users/${userId}/form`, formHistorySchema);
}

export function fetchPowerCurve(api: ApiClient, userId: string): Promise<PowerCurve> {
  return api.requestJson(`/users/${userId}/power-curve`, powerCurveSchema);
}

export async function fetchWeekLoads(api: ApiClient, userId: string): Promise<WeekLoad[]> {
  return (await api.requestJson(`/users/${userId}/weekly-load`, weekLoadListSchema)).items;
}

export async function fetchRecentRideStatistics(
  api: ApiClient,
  userId: string,
): Promise<RideStatistics[]> {
  return (await api.requestJson(`/users/${userId}/ride-statistics`, rideStatisticsListSchema))
    .items;
}

export function fetchRideStatistics(
  api: ApiClient,
  userId: string,
  rideId: string,
): Promise<RideStatistics> {
  return api.requestJson(`/users/${userId}/ride-statistics/${rideId}`, rideStatisticsSchema);
}

export function recalculateRides(
  api: ApiClient,
  data: RideRecalculationRequest,
): Promise<RideRecalculation> {
  return api.requestJson('/rides/recalculations', rideRecalculationSchema, {
    method: 'POST',
    data,
  });
}

import {
  ridePageSchema,
  rideSchema,
  rideSeriesSchema,
  type Ride,
  type RidePage,
  type RideSeries,
} from '@bunchline/core/contract/rides.ts';

import type { ApiClient } from './client.ts';

/** Long enough for the largest ride on a weak mobile connection. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export function fetchRidePage(api: ApiClient, cursor: string | null): Promise<RidePage> {
  return api.requestJson('/rides', ridePageSchema, { params: { cursor } });
}

export function fetchRide(api: ApiClient, rideId: string): Promise<Ride> {
  return api.requestJson(`/rides/${rideId}`, rideSchema);
}

export function fetchRideSeries(api: ApiClient, rideId: string): Promise<RideSeries> {
  return api.requestJson(`/rides/${rideId}/series`, rideSeriesSchema);
}

export function uploadRide(api: ApiClient, rideId: string, gzippedBody: Uint8Array): Promise<Ride> {
  return api.requestJson(`/rides/${rideId}`, rideSchema, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/gzip' },
    // axios sends the whole buffer of a view, so the bytes are copied into one of their own.
    data: new Uint8Array(gzippedBody).buffer,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function updateRideTitle(
  api: ApiClient,
  rideId: string,
  title: string | null,
): Promise<Ride> {
  return api.requestJson(`/rides/${rideId}`, rideSchema, { method: 'PATCH', data: { title } });
}

export function deleteRide(api: ApiClient, rideId: string): Promise<void> {
  return api.sendRequest(`/rides/${rideId}`, { method: 'DELETE' });
}

import {
  stravaAuthorizationSchema,
  stravaLeaderboardSchema,
  stravaPerformanceSchema,
  stravaStatusSchema,
  type ConnectStravaRequest,
  type StravaAuthorization,
  type StravaLeaderboard,
  type StravaPerformance,
  type StravaStatus,
} from '@bunchline/core/contract/strava.ts';

import type { ApiClient } from './client.ts';

export function fetchStravaStatus(api: ApiClient): Promise<StravaStatus> {
  return api.requestJson('/strava/status', stravaStatusSchema);
}

export function createStravaAuthorization(api: ApiClient): Promise<StravaAuthorization> {
  return api.requestJson('/strava/authorizations', stravaAuthorizationSchema, {
    method: 'POST',
    data: {},
  });
}

export function createStravaConnection(api: ApiClient, data: ConnectStravaRequest): Promise<void> {
  return api.sendRequest('/strava/connection', { method: 'POST', data });
}

export function updateStravaSharing(api: ApiClient, sharesTotals: boolean): Promise<void> {
  return api.sendRequest('/strava/connection', { method: 'PATCH', data: { sharesTotals } });
}

export function deleteStravaConnection(api: ApiClient): Promise<void> {
  return api.sendRequest('/strava/connection', { method: 'DELETE' });
}

export function requestStravaUpload(api: ApiClient, rideId: string): Promise<void> {
  return api.sendRequest(`/rides/${rideId}/strava-upload`, { method: 'POST', data: {} });
}

export function fetchStravaLeaderboard(
  api: ApiClient,
  teamId: string,
  month: string,
): Promise<StravaLeaderboard> {
  return api.requestJson(`/teams/${teamId}/leaderboards/strava`, stravaLeaderboardSchema, {
    params: { month },
  });
}

export function fetchStravaPerformance(api: ApiClient): Promise<StravaPerformance> {
  return api.requestJson('/strava/performance', stravaPerformanceSchema);
}

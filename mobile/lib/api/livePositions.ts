import {
  type LivePosition,
  type LiveRider,
  liveRiderListSchema,
  POSITION_INTERVAL_MS,
} from '@bunchline/core/contract/livePositions.ts';

import type { ApiClient } from './client.ts';

/** The native network stack enforces it, so it also works while JavaScript timers are stopped. */
const REQUEST_CONFIG = { timeout: 2 * POSITION_INTERVAL_MS };

export async function fetchLiveRiders(api: ApiClient): Promise<LiveRider[]> {
  return (await api.requestJson('/live-positions', liveRiderListSchema, REQUEST_CONFIG)).items;
}

/** Returns the teammates' positions. */
export async function sendPosition(
  api: ApiClient,
  shareId: string,
  position: LivePosition | null,
): Promise<LiveRider[]> {
  const config = { ...REQUEST_CONFIG, method: 'PUT', data: { position } };
  return (await api.requestJson(`/live-positions/${shareId}`, liveRiderListSchema, config)).items;
}

export function endShare(api: ApiClient, shareId: string): Promise<void> {
  return api.sendRequest(`/live-positions/${shareId}`, { ...REQUEST_CONFIG, method: 'DELETE' });
}

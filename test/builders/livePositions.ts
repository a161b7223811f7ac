import { randomUUID } from 'node:crypto';

import type { LivePosition, LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { type HttpClient, requireSuccess } from '#test/support/httpClient.ts';

import { buildFix } from './recording.ts';

/** A current position `offsetM` along the road of `buildFix`. A `routeId` is a route along it. */
export function buildLivePosition(
  offsetM = 0,
  overrides: Partial<LivePosition> = {},
): LivePosition {
  const { lat, lon, speedMs } = buildFix(0, offsetM);
  const routeDistanceM = overrides.routeId ? offsetM : null;
  return {
    lat,
    lon,
    speedMs,
    ageMs: 0,
    eventId: null,
    routeId: null,
    routeDistanceM,
    ...overrides,
  };
}

/** One share of `user`, through the API. `sendPosition` resolves with the teammates in the reply. */
export function createShare(user: HttpClient) {
  const path = `/live-positions/${randomUUID()}`;
  return {
    path,
    async sendPosition(position: LivePosition | null = buildLivePosition()): Promise<LiveRider[]> {
      return (await requireSuccess(user.put(path, { position }))).items;
    },
    endShare: () => requireSuccess(user.delete(path)),
  };
}

export async function listLiveRiders(user: HttpClient): Promise<LiveRider[]> {
  return (await requireSuccess(user.get('/live-positions'))).items;
}

import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';

export const LIVE_RIDERS_KEY = ['livePositions'] as const;

export interface LiveRiderSnapshot {
  teammates: LiveRider[];
  /** The time on this phone to which the ages refer. */
  receivedAtMs: number;
}

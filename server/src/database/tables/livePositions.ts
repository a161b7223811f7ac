import type { LivePosition } from '@bunchline/core/contract/livePositions.ts';

export interface LivePositionTables {
  livePositions: {
    userId: string;
    sessionId: string;
    teamId: string;
    shareId: string;
    /** Null while the rider is hidden. */
    position: Omit<LivePosition, 'ageMs'> | null;
    recordedAt: Date;
  };
  endedShares: {
    userId: string;
    shareId: string;
    endedAt: Date;
  };
}

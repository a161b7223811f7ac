import { POSITION_EXPIRY_MS } from '@bunchline/core/contract/livePositions.ts';
import type { Job } from '#server/jobs/job.ts';

/** Longer than the life of any position that was sent before the share ended. */
const ENDED_SHARE_RETENTION_MS = 2 * POSITION_EXPIRY_MS;

const deleteExpiredPositionsJob: Job = {
  name: 'delete_expired_positions',
  schedule: '* * * * *',
  async run({ database, clock }) {
    const nowMs = clock.getTimeMs();
    await database
      .deleteFrom('livePositions')
      .where('recordedAt', '<=', new Date(nowMs - POSITION_EXPIRY_MS))
      .execute();
    await database
      .deleteFrom('endedShares')
      .where('endedAt', '<=', new Date(nowMs - ENDED_SHARE_RETENTION_MS))
      .execute();
  },
};

export const livePositionJobs: Job[] = [deleteExpiredPositionsJob];

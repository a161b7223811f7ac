import { SESSION_IDLE_TIMEOUT_MS } from '#server/access/sessions.ts';
import type { Job } from '#server/jobs/job.ts';

const deleteExpiredCredentialsJob: Job = {
  name: 'delete_expired_credentials',
  schedule: '10 * * * *',
  async run({ database, clock }) {
    const nowMs = clock.getTimeMs();
    await database.deleteFrom('signInCodes').where('expiresAt', '<', new Date(nowMs)).execute();
    await database
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', new Date(nowMs - SESSION_IDLE_TIMEOUT_MS))
      .execute();
    await database.deleteFrom('rateLimits').where('expire', '<', nowMs).execute();
  },
};

export const authJobs: Job[] = [deleteExpiredCredentialsJob];

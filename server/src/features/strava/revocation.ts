import type { Database } from '#server/database/database.ts';
import { isStravaEnabled, revokeToken } from '#server/integrations/strava/oauth.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { findConnection, lockConnection } from './connectionQueries.ts';
import { decryptTokens } from './tokenCipher.ts';

const RETRY_DELAY_S = 3600;
const MAX_ATTEMPT_COUNT = 24;

interface Revocation {
  athleteId: string;
  encryptedTokens: string;
  attemptNumber: number;
}

/** Queues its own retries, because the payload of a job that fails for good is never deleted. */
export const revokeAccessJob: Job<Revocation> = {
  name: 'revoke_strava_access',
  async run({ config, database, logger }, revocation) {
    const tokens = decryptTokens(config.SECRET_KEY, revocation.encryptedTokens);
    // Revoking would also end the access of a connection that the athlete has made since.
    const newConnection = await findConnection(database, 'athleteId', revocation.athleteId);
    if (!tokens || newConnection || !isStravaEnabled(config)) {
      return;
    }
    try {
      await revokeToken(config, tokens.refreshToken);
    } catch (error) {
      logger.warn({ err: error }, 'Strava revocation failed');
      if (revocation.attemptNumber < MAX_ATTEMPT_COUNT) {
        const retry = { ...revocation, attemptNumber: revocation.attemptNumber + 1 };
        await enqueueJob(database, revokeAccessJob, retry, { delayS: RETRY_DELAY_S });
      }
    }
  },
};

/** Call it in the transaction that deletes the connection or its user. */
export async function enqueueStravaRevocation(
  transaction: Database,
  userId: string,
): Promise<void> {
  const connection = await lockConnection(transaction, userId);
  if (connection?.encryptedTokens) {
    const { athleteId, encryptedTokens } = connection;
    await enqueueJob(transaction, revokeAccessJob, {
      athleteId,
      encryptedTokens,
      attemptNumber: 1,
    });
  }
}

import { milliseconds } from 'date-fns/milliseconds';

import type { ServerContext } from '#server/context.ts';
import { isStravaError, StravaError } from '#server/integrations/strava/http.ts';
import { refreshTokens, type StravaTokens } from '#server/integrations/strava/oauth.ts';

import { emitConnectionChanged } from './broadcast.ts';
import { deleteCaches, lockConnection, updateConnection } from './connectionQueries.ts';
import { decryptTokens, encryptTokens } from './tokenCipher.ts';

/** Strava issues a new access token only in the last hour of the current one. */
const REFRESH_MARGIN_MS = milliseconds({ minutes: 10 });

type Dependencies = Pick<ServerContext, 'config' | 'clock' | 'database' | 'broadcaster'>;

/**
 * A refresh token works once, so the connection stays locked until its successor is stored. If
 * Strava rejects it, the rider has revoked the access, and the tokens and caches are erased.
 */
function findValidTokens(
  { config, clock, database }: Dependencies,
  userId: string,
  forcesRefresh: boolean,
): Promise<StravaTokens | null> {
  return database.transaction().execute(async (transaction) => {
    const connection = await lockConnection(transaction, userId);
    const tokens = decryptTokens(config.SECRET_KEY, connection?.encryptedTokens ?? null);
    if (!tokens || (!forcesRefresh && tokens.expiresAtMs > clock.getTimeMs() + REFRESH_MARGIN_MS)) {
      return tokens;
    }
    try {
      const newTokens = await refreshTokens(config, tokens.refreshToken);
      const encryptedTokens = encryptTokens(config.SECRET_KEY, newTokens);
      await updateConnection(transaction, userId, { encryptedTokens });
      return newTokens;
    } catch (error) {
      if (!isStravaError(error, 'strava_reconnect_required')) {
        throw error;
      }
      await updateConnection(transaction, userId, { encryptedTokens: null });
      await deleteCaches(transaction, userId);
      return null;
    }
  });
}

/** Throws `strava_reconnect_required` if the user has no valid tokens. */
export async function getAccessToken(
  dependencies: Dependencies,
  userId: string,
  { forcesRefresh = false } = {},
): Promise<string> {
  const tokens = await findValidTokens(dependencies, userId, forcesRefresh);
  if (!tokens) {
    await emitConnectionChanged(dependencies, userId);
    throw new StravaError('strava_reconnect_required', 'The user has no valid Strava tokens');
  }
  return tokens.accessToken;
}

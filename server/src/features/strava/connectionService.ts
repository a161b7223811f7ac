import { randomBytes } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import type {
  ConnectStravaRequest,
  StravaAuthorization,
  StravaStatus,
} from '@bunchline/core/contract/strava.ts';
import type { ServerContext } from '#server/context.ts';
import { isUniqueViolation } from '#server/database/database.ts';
import { RequestError } from '#server/errors.ts';
import { runWithRideLock } from '#server/features/rides/queries.ts';
import { updateUser } from '#server/features/users/queries.ts';
import {
  exchangeCode,
  getAuthorizationUrl,
  getClientCredentials,
  isStravaEnabled,
  REQUESTED_SCOPE,
  type StravaGrant,
} from '#server/integrations/strava/oauth.ts';

import { emitConnectionChanged } from './broadcast.ts';
import {
  deleteCaches,
  deleteConnection,
  deleteMatchingAuthorization,
  findConnection,
  getConnection,
  lockConnection,
  updateConnection,
  upsertAuthorization,
  upsertConnection,
} from './connectionQueries.ts';
import { enqueueStravaRevocation } from './revocation.ts';
import { decryptTokens, encryptTokens } from './tokenCipher.ts';

export const CALLBACK_PATH = '/strava/callback';

/** Long enough to sign in to Strava by an emailed code. */
const AUTHORIZATION_TIMEOUT_MS = milliseconds({ minutes: 30 });
const STATE_BYTES = 32;

type Dependencies = Pick<ServerContext, 'config' | 'clock' | 'database' | 'broadcaster'>;

export async function loadStravaStatus(
  { config, database }: Dependencies,
  userId: string,
): Promise<StravaStatus> {
  if (!isStravaEnabled(config)) {
    return { isEnabled: false, isLeaderboardEnabled: false, connection: null };
  }
  const connection = await findConnection(database, 'userId', userId);
  return {
    isEnabled: true,
    isLeaderboardEnabled: config.STRAVA_LEADERBOARD_ENABLED === true,
    connection: connection
      ? {
          athleteName: connection.athleteName,
          canUpload: connection.canUpload,
          canRead: connection.canRead,
          sharesTotals: connection.sharesTotals,
          needsReconnect: !decryptTokens(config.SECRET_KEY, connection.encryptedTokens),
        }
      : null,
  };
}

export async function startAuthorization(
  { config, clock, database }: Dependencies,
  userId: string,
): Promise<StravaAuthorization> {
  const { clientId } = getClientCredentials(config);
  const state = randomBytes(STATE_BYTES).toString('base64url');
  const expiresAt = new Date(clock.getTimeMs() + AUTHORIZATION_TIMEOUT_MS);
  await upsertAuthorization(database, { userId, state, expiresAt });
  const authorizationUrl = getAuthorizationUrl(config, config.PUBLIC_URL + CALLBACK_PATH, state);
  return { authorizationUrl, clientId, state };
}

/** A reconnection of the same athlete keeps the rider's choices on auto-upload and sharing. */
function storeGrant(
  { config, database }: Dependencies,
  userId: string,
  { athleteId, athleteName, tokens, scope = REQUESTED_SCOPE }: StravaGrant,
): Promise<void> {
  const scopes = scope.split(/[, ]/);
  const canUpload = scopes.includes('activity:write');
  const canRead = scopes.includes('activity:read') || scopes.includes('activity:read_all');
  const encryptedTokens = encryptTokens(config.SECRET_KEY, tokens);

  return runWithRideLock(database, userId, async (transaction) => {
    const previous = await lockConnection(transaction, userId);
    const isSameAthlete = previous?.athleteId === athleteId;
    if (previous && !isSameAthlete) {
      await enqueueStravaRevocation(transaction, userId);
      await deleteConnection(transaction, userId);
    }
    const connection = { userId, athleteId, athleteName, encryptedTokens, canUpload, canRead };
    await upsertConnection(transaction, connection);
    if (!isSameAthlete || previous.canUpload !== canUpload) {
      await updateUser(transaction, userId, { autoUpload: canUpload });
    }
    if (!canRead) {
      await deleteCaches(transaction, userId);
    }
  });
}

/** A code exchange can invalidate the tokens of the account that already has the athlete. */
async function replaceAthleteTokens(
  { config, database }: Dependencies,
  { athleteId, tokens }: StravaGrant,
): Promise<void> {
  const connection = await findConnection(database, 'athleteId', athleteId);
  // An account whose access the athlete has revoked must not regain it.
  if (connection?.encryptedTokens) {
    const encryptedTokens = encryptTokens(config.SECRET_KEY, tokens);
    await updateConnection(database, connection.userId, { encryptedTokens });
  }
}

export async function connectStrava(
  dependencies: Dependencies,
  userId: string,
  { code, state, scope }: ConnectStravaRequest,
): Promise<void> {
  const { config, clock, database } = dependencies;
  if (!(await deleteMatchingAuthorization(database, userId, state, new Date(clock.getTimeMs())))) {
    const message = "state is expired, already used or not the caller's";
    throw new RequestError(400, 'strava_invalid_state', message);
  }

  const grant = await exchangeCode(config, code);
  try {
    await storeGrant(dependencies, userId, { ...grant, scope: grant.scope ?? scope });
  } catch (error) {
    if (isUniqueViolation(error, 'strava_connections_athlete_id_key')) {
      await replaceAthleteTokens(dependencies, grant);
      throw new RequestError(409, 'strava_athlete_in_use', 'Another user has this athlete');
    }
    throw error;
  }
  await emitConnectionChanged(dependencies, userId);
}

export async function setTotalsSharing(
  dependencies: Dependencies,
  userId: string,
  sharesTotals: boolean,
): Promise<void> {
  await getConnection(dependencies.database, userId);
  await updateConnection(dependencies.database, userId, { sharesTotals });
  await emitConnectionChanged(dependencies, userId);
}

/** Succeeds while Strava is unreachable, because a job revokes the access. */
export async function disconnectStrava(dependencies: Dependencies, userId: string): Promise<void> {
  await runWithRideLock(dependencies.database, userId, async (transaction) => {
    await enqueueStravaRevocation(transaction, userId);
    await deleteConnection(transaction, userId);
  });
  await emitConnectionChanged(dependencies, userId);
}

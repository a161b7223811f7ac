import { INVALID_SESSION_CODE } from '@bunchline/core/contract/socket.ts';
import { deleteCurrentSession } from '#mobile/lib/api/auth.ts';
import { createApiClient } from '#mobile/lib/api/client.ts';
import { ignoreErrorCodes } from '#mobile/lib/errors.ts';

import type { AppDependencies } from './deviceContext.ts';

const STORAGE_KEY = 'token-to-revoke';

/** Signing out works offline: the token is kept only until the server has revoked it. */
export function enqueueTokenRevocation({ native }: AppDependencies, token: string): Promise<void> {
  return native.secureStorage.setItem(STORAGE_KEY, token);
}

export async function revokeQueuedToken({ apiUrl, native }: AppDependencies): Promise<void> {
  const token = await native.secureStorage.getItem(STORAGE_KEY);
  if (!token) {
    return;
  }
  const api = createApiClient(apiUrl, { getToken: () => token, handleRejectedToken: () => {} });
  await deleteCurrentSession(api).catch(ignoreErrorCodes(INVALID_SESSION_CODE));
  await native.secureStorage.removeItem(STORAGE_KEY);
}

import { INVALID_SESSION_CODE } from '@bunchline/core/contract/socket.ts';
import { deleteCurrentSession } from '#mobile/lib/api/auth.ts';
import { createApiClient } from '#mobile/lib/api/client.ts';
import { getErrorCode } from '#mobile/lib/errors.ts';

import type { AppDependencies } from './deviceContext.ts';

const STORAGE_KEY = 'token-to-revoke';

/** Signing out works offline: the token is kept only until the server has revoked it. */
export function queueTokenRevocation({ native }: AppDependencies, token: string): Promise<void> {
  return native.secureStorage.setItem(STORAGE_KEY, token);
}

export async function revokeQueuedToken({ apiUrl, native }: AppDependencies): Promise<void> {
  const token = await native.secureStorage.getItem(STORAGE_KEY);
  if (!token) {
    return;
  }
  try {
    await deleteCurrentSession(
      createApiClient(apiUrl, { getToken: () => token, handleRejectedToken: () => {} }),
    );
  } catch (error) {
    if (getErrorCode(error) !== INVALID_SESSION_CODE) {
      throw error;
    }
  }
  await native.secureStorage.removeItem(STORAGE_KEY);
}

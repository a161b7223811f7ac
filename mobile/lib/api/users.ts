import { userSchema, type ProfileUpdate, type User } from '@bunchline/core/contract/users.ts';

import type { ApiClient } from './client.ts';

export function fetchCurrentUser(api: ApiClient): Promise<User> {
  return api.requestJson('/me', userSchema);
}

export function updateCurrentUser(api: ApiClient, data: ProfileUpdate): Promise<User> {
  return api.requestJson('/me', userSchema, { method: 'PATCH', data });
}

export function deleteCurrentUser(api: ApiClient): Promise<void> {
  return api.sendRequest('/me', { method: 'DELETE' });
}

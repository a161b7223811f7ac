import {
  sessionSchema,
  type CreateSessionRequest,
  type Session,
} from '@bunchline/core/contract/auth.ts';

import type { ApiClient } from './client.ts';

export function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  return api.sendRequest('/auth/codes', { method: 'POST', data: { email } });
}

export function createSession(api: ApiClient, data: CreateSessionRequest): Promise<Session> {
  return api.requestJson('/auth/sessions', sessionSchema, { method: 'POST', data });
}

export function deleteCurrentSession(api: ApiClient): Promise<void> {
  return api.sendRequest('/auth/sessions/current', { method: 'DELETE' });
}

export function deleteOtherSessions(api: ApiClient): Promise<void> {
  return api.sendRequest('/auth/sessions/others', { method: 'DELETE' });
}

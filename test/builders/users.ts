import { randomUUID } from 'node:crypto';

import type { ProfileUpdate } from '@bunchline/core/contract/users.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';

/** Any running server whose sign-in mails can be read. */
export interface ServerHandle {
  url: string;
  getSignInCode: (email: string) => string | Promise<string>;
}

export type UserOverrides = ProfileUpdate & { email?: string };

/** Signs in through the API and returns an HTTP client for that session. A new address creates a user. */
export async function signInUser(
  server: ServerHandle,
  { email = `${randomUUID()}@example.test`, ...profile }: UserOverrides = {},
) {
  const anonymous = createHttpClient(server.url);
  await requireSuccess(anonymous.post('/auth/codes', { email }));
  const code = await server.getSignInCode(email);
  const { token, user } = await requireSuccess(anonymous.post('/auth/sessions', { email, code }));

  const client = createHttpClient(server.url, token);
  await requireSuccess(client.patch('/me', profile));
  return { ...client, id: user.id as string, email, token: token as string };
}

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

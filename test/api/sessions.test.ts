import { milliseconds } from 'date-fns';
import { expect, test } from 'vitest';

import { signInUser } from '#test/builders/users.ts';
import { createHttpClient } from '#test/support/httpClient.ts';
import { runPeriodicJob } from '#test/support/jobs.ts';
import { connectSocket, waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

test('a session is valid until the end of its 90th idle day', async () => {
  server.clock.setTimeMs(Date.now());
  const user = await signInUser(server);
  server.clock.advanceTime(milliseconds({ days: 90 }) - 1);

  expect((await user.get('/me')).status).toBe(200);
});

test('a session expires after 90 idle days', async () => {
  const user = await signInUser(server);
  server.clock.advanceTime(milliseconds({ days: 90 }));

  expect(await user.get('/me')).toMatchObject({ status: 401, body: { code: 'invalid_session' } });
});

test('using a session extends it', async () => {
  const user = await signInUser(server);
  server.clock.advanceTime(milliseconds({ days: 89 }));
  await user.get('/me');
  server.clock.advanceTime(milliseconds({ days: 89 }));

  expect((await user.get('/me')).status).toBe(200);
});

test('signing out invalidates the token', async () => {
  const user = await signInUser(server);
  await user.delete('/auth/sessions/current');

  expect((await user.get('/me')).status).toBe(401);
});

test("signing out closes the session's sockets", async () => {
  const user = await signInUser(server);
  const disconnection = waitForEvent(await connectSocket(server.url, user.token), 'disconnect');
  await user.delete('/auth/sessions/current');

  expect(await disconnection).toBe('io server disconnect');
});

test('signing out other devices keeps only the current session', async () => {
  const phone = await signInUser(server);
  const tablet = await signInUser(server, { email: phone.email });
  await phone.delete('/auth/sessions/others');

  expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
});

test('a socket with an unknown token is refused', async () => {
  await expect(connectSocket(server.url, 'unknown')).rejects.toThrow('invalid_session');
});

test('the periodic job deletes expired sessions only', async () => {
  await signInUser(server);
  server.clock.advanceTime(milliseconds({ days: 365 }));
  const activeUser = await signInUser(server);

  await runPeriodicJob(server, 'delete_expired_credentials');

  expect(await server.database.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: activeUser.id },
  ]);
});

test('the periodic job deletes expired sign-in codes only', async () => {
  const client = createHttpClient(server.url);
  await client.post('/auth/codes', { email: 'expired@example.test' });
  server.clock.advanceTime(milliseconds({ minutes: 11 }));
  await client.post('/auth/codes', { email: 'valid@example.test' });

  await runPeriodicJob(server, 'delete_expired_credentials');

  expect(await server.database.selectFrom('signInCodes').select('email').execute()).toEqual([
    { email: 'valid@example.test' },
  ]);
});

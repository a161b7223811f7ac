import { randomUUID } from 'node:crypto';

import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { signInUser } from '#test/builders/users.ts';
import { createHttpClient } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const client = createHttpClient(server.url);

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.test`;
});

async function requestCode() {
  await client.post('/auth/codes', { email });
  return server.getSignInCode(email);
}

const submitCode = (code) => client.post('/auth/sessions', { email, code });
const runConcurrently = (count, action) => Promise.all(Array.from({ length: count }, action));
const submitIncorrectCodes = (correctCode, count) =>
  runConcurrently(count, () => submitCode(correctCode === '000000' ? '111111' : '000000'));

test('the mailed code creates a session for a user without a team', async () => {
  const { body } = await submitCode(await requestCode());

  const me = await createHttpClient(server.url, body.token).get('/me');
  expect(me.body).toMatchObject({ email, membership: null, timeZone: 'UTC' });
});

test('an address is trimmed and lower-cased', async () => {
  const user = await signInUser(server, { email });
  await client.post('/auth/codes', { email: ` ${email.toUpperCase()} ` });

  expect((await submitCode(server.getSignInCode(email))).body.user.id).toBe(user.id);
});

test('a code works once, also under concurrent requests', async () => {
  const code = await requestCode();

  const responses = await runConcurrently(3, () => submitCode(code));
  expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
});

test('a new code cancels the previous one', async () => {
  const previousCode = await requestCode();
  await requestCode();

  expect((await submitCode(previousCode)).body.code).toBe('invalid_code');
});

test.each([
  { ageMs: 10 * 60_000 - 1, expectedStatus: 200 },
  { ageMs: 10 * 60_000, expectedStatus: 401 },
])('a code that is $ageMs ms old gets $expectedStatus', async ({ ageMs, expectedStatus }) => {
  server.clock.setTimeMs(Date.now());
  const code = await requestCode();
  server.clock.advanceTime(ageMs);

  expect((await submitCode(code)).status).toBe(expectedStatus);
});

test.each([
  { failureCount: 4, expectedStatus: 200 },
  { failureCount: 5, expectedStatus: 401 },
])(
  'after $failureCount concurrent failures the correct code gets $expectedStatus',
  async ({ failureCount, expectedStatus }) => {
    const code = await requestCode();
    await submitIncorrectCodes(code, failureCount);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  },
);

test('an address gets 5 codes an hour', async () => {
  const responses = await runConcurrently(6, () => client.post('/auth/codes', { email }));

  expect(responses.map((response) => response.status).sort()).toEqual([
    204, 204, 204, 204, 204, 429,
  ]);
});

test('19 failed attempts leave an address open', async () => {
  await submitIncorrectCodes(await requestCode(), 19);

  expect((await submitCode(await requestCode())).status).toBe(200);
});

test('20 failed attempts lock an address across codes', async () => {
  await submitIncorrectCodes(await requestCode(), 20);

  expect((await submitCode(await requestCode())).body.code).toBe('rate_limited');
});

test('an IP address gets 300 sign-in requests an hour', async () => {
  const responses = await runConcurrently(301, () => client.post('/auth/codes', {}));

  expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
});

test('a mail failure is reported to the caller', async () => {
  server.mailer.setAvailable(false);
  onTestFinished(() => server.mailer.setAvailable(true));

  expect(await client.post('/auth/codes', { email })).toMatchObject({
    status: 503,
    body: { code: 'mail_unavailable' },
  });
});

test('the log holds neither the code nor the token', async () => {
  const code = await requestCode();
  const { token } = (await submitCode(code)).body;
  await createHttpClient(server.url, token).get(`/me?token=${token}`);

  const log = server.logLines.join('');
  expect(log).toContain('/auth/sessions');
  expect(log).not.toContain(token);
  expect(log).not.toContain(`"${code}"`);
});

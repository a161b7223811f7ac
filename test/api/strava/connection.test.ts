import { milliseconds } from 'date-fns/milliseconds';
import { afterEach, expect, onTestFinished, test } from 'vitest';

import { authorizeStrava, connectStrava, submitConsent } from '#test/builders/strava.ts';
import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { runDelayedJobs, waitForJobs } from '#test/support/jobs.ts';
import { startTestServer } from '#test/support/testServer.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile({
  environment: { STRAVA_WEBHOOK_VERIFY_TOKEN: 'verify-me', STRAVA_WEBHOOK_SUBSCRIPTION_ID: '77' },
});
const anonymous = createHttpClient(server.url);
afterEach(server.strava.reset);

async function fetchConnection(user) {
  return (await requireSuccess(user.get('/strava/status'))).connection;
}

async function createConnectedUser(options?) {
  const user = await signInUser(server);
  return { user, athlete: await connectStrava(server, user, options) };
}

/** A connected rider whose monthly totals and activities are cached. */
async function createRiderWithCaches() {
  const { id, admin: user } = await createTeam(server);
  const athlete = await connectStrava(server, user, { sharesTotals: true });
  await user.get(`/teams/${id}/leaderboards/strava`);
  await refreshActivities(user);
  expect(await countCacheRows(user)).toBe(2);
  return { user, athlete };
}

async function countCacheRows(user) {
  const rowLists = await Promise.all(
    ['stravaMonthlyTotals', 'stravaActivityCaches'].map((table) =>
      server.database.selectFrom(table).selectAll().where('userId', '=', user.id).execute(),
    ),
  );
  return rowLists.flat().length;
}

async function refreshActivities(user) {
  await user.get('/strava/performance');
  await waitForJobs(server);
  return requireSuccess(user.get('/strava/performance'));
}

async function sendDeauthorization(athlete, subscriptionId = 77) {
  const response = await anonymous.sendRequest('/strava/webhook', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"object_type":"athlete","aspect_type":"update","updates":{"authorized":"false"},"owner_id":${athlete.id},"subscription_id":${subscriptionId}}`,
  });
  await waitForJobs(server);
  return response;
}

test('connecting turns auto-upload on and leaves sharing off', async () => {
  const { user } = await createConnectedUser({ athleteName: 'Rae van Rider' });

  expect((await user.get('/me')).body).toMatchObject({ stravaConnected: true, autoUpload: true });
  expect(await fetchConnection(user)).toEqual({
    athleteName: 'Rae van Rider',
    canUpload: true,
    canRead: true,
    sharesTotals: false,
    needsReconnect: false,
  });
});

test('the callback redirects to the app without exchanging the code', async () => {
  const user = await signInUser(server);
  const { authorizationUrl, state } = await requireSuccess(user.post('/strava/authorizations'));

  const appUrl = await submitConsent(server, authorizationUrl);

  expect(appUrl.href).toMatch(new RegExp(`^bunchline://strava\\?code=.+&state=${state}`));
  expect(server.strava.listRequests('/token')).toEqual([]);
});

test("a forwarded consent link is refused under the recipient's session", async () => {
  const callback = await authorizeStrava(server, await signInUser(server));
  const recipient = await signInUser(server);

  const response = await recipient.post('/strava/connection', callback);

  expect(response).toMatchObject({ status: 400, body: { code: 'strava_invalid_state' } });
  expect(server.strava.listRequests('/token')).toEqual([]);
});

test('a state works once', async () => {
  const user = await signInUser(server);
  const callback = await authorizeStrava(server, user);

  const responses = await Promise.all([1, 2].map(() => user.post('/strava/connection', callback)));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
});

test('a state expires after 30 minutes', async () => {
  const user = await signInUser(server);
  const callback = await authorizeStrava(server, user);
  server.clock.advanceTime(milliseconds({ minutes: 30 }));

  expect((await user.post('/strava/connection', callback)).body.code).toBe('strava_invalid_state');
});

test.each([
  { scopes: ['activity:read'], canRead: true, canUpload: false },
  { scopes: ['activity:write'], canRead: false, canUpload: true },
])('granting only $scopes enables only that feature', async ({ scopes, canRead, canUpload }) => {
  const { user } = await createConnectedUser({ scopes });

  expect(await fetchConnection(user)).toMatchObject({ canRead, canUpload });
  expect((await user.get('/me')).body.autoUpload).toBe(canUpload);
});

test('an athlete cannot connect to a second account, and the first keeps working', async () => {
  const { user, athlete } = await createConnectedUser();
  const otherUser = await signInUser(server);
  const callback = await authorizeStrava(server, otherUser, { athleteName: athlete.name });

  const response = await otherUser.post('/strava/connection', callback);

  expect(response).toMatchObject({ status: 409, body: { code: 'strava_athlete_in_use' } });
  expect((await refreshActivities(user)).fetchedAt).not.toBeNull();
});

test("reconnecting keeps the rider's choices", async () => {
  const { user, athlete } = await createConnectedUser({ sharesTotals: true });
  await user.patch('/me', { autoUpload: false });

  await connectStrava(server, user, { athleteName: athlete.name });

  expect((await fetchConnection(user)).sharesTotals).toBe(true);
  expect((await user.get('/me')).body.autoUpload).toBe(false);
});

test('connecting another athlete erases and revokes the first', async () => {
  const { user, athlete } = await createRiderWithCaches();

  await connectStrava(server, user);
  await waitForJobs(server);

  expect(await countCacheRows(user)).toBe(0);
  expect(athlete.grant).toBeNull();
});

test('tokens are in neither the database nor the log as plain text', async () => {
  const { athlete } = await createConnectedUser();

  const rows = await server.database.selectFrom('stravaConnections').selectAll().execute();
  const decodedTokens = rows.map(({ encryptedTokens }) => atob(encryptedTokens));
  const storedText = JSON.stringify([rows, decodedTokens, server.logLines]);

  expect(storedText).not.toContain(athlete.grant.accessToken);
  expect(storedText).not.toContain(athlete.grant.refreshToken);
});

test('each rotated refresh token is stored for the next refresh', async () => {
  const { user } = await createConnectedUser();

  for (let refreshCount = 0; refreshCount < 2; refreshCount += 1) {
    server.clock.advanceTime(milliseconds({ hours: 7 }));
    const { fetchedAt } = await refreshActivities(user);
    expect(Date.parse(fetchedAt)).toBe(server.clock.getTimeMs());
  }
});

test('a rejected refresh token erases the caches and asks for a reconnection', async () => {
  const { user, athlete } = await createRiderWithCaches();
  athlete.grant = null;
  server.clock.advanceTime(milliseconds({ minutes: 15 }));

  await refreshActivities(user);

  expect((await fetchConnection(user)).needsReconnect).toBe(true);
  expect(await countCacheRows(user)).toBe(0);
});

test('a refusal of the application disconnects nobody', async () => {
  const { user } = await createConnectedUser();
  server.clock.advanceTime(milliseconds({ hours: 7 }));
  server.strava.setBehaviour({ outage: 'inactive' });

  const { refreshErrorCode } = await refreshActivities(user);

  expect(refreshErrorCode).toBe('strava_application_refused');
  expect((await fetchConnection(user)).needsReconnect).toBe(false);
});

test('disconnecting erases the connection and the caches, and revokes the access', async () => {
  const { user, athlete } = await createRiderWithCaches();

  await requireSuccess(user.delete('/strava/connection'));
  await waitForJobs(server);

  expect(await fetchConnection(user)).toBeNull();
  expect(await countCacheRows(user)).toBe(0);
  expect(athlete.grant).toBeNull();
});

async function disconnectDuringOutage(user) {
  server.strava.setBehaviour({ outage: 'unreachable' });
  await requireSuccess(user.delete('/strava/connection'));
  await waitForJobs(server);
  server.strava.reset();
}

test('a revocation is repeated after an outage', async () => {
  const { user, athlete } = await createConnectedUser();
  await disconnectDuringOutage(user);

  await runDelayedJobs(server);

  expect(athlete.grant).toBeNull();
});

test('a late revocation spares a new connection of the athlete', async () => {
  const { user, athlete } = await createConnectedUser();
  await disconnectDuringOutage(user);
  await connectStrava(server, user, { athleteName: athlete.name });

  await runDelayedJobs(server);

  expect(athlete.grant).not.toBeNull();
});

test.each([
  { token: 'verify-me', expected: { status: 200, body: { 'hub.challenge': 'abc' } } },
  { token: 'other', expected: { status: 403 } },
])('the webhook validation with $token gets $expected.status', async ({ token, expected }) => {
  const query = `hub.mode=subscribe&hub.challenge=abc&hub.verify_token=${token}`;

  expect(await anonymous.get(`/strava/webhook?${query}`)).toMatchObject(expected);
});

test('a deauthorization event erases the connection and the caches', async () => {
  const { user, athlete } = await createRiderWithCaches();
  athlete.grant = null;

  expect((await sendDeauthorization(athlete)).status).toBe(200);

  expect(await fetchConnection(user)).toBeNull();
  expect(await countCacheRows(user)).toBe(0);
});

test('a deauthorization event that Strava does not confirm changes nothing', async () => {
  const { user, athlete } = await createConnectedUser();

  await sendDeauthorization(athlete);

  expect((await fetchConnection(user)).needsReconnect).toBe(false);
});

test('an event of another subscription is refused', async () => {
  const { athlete } = await createConnectedUser();

  expect((await sendDeauthorization(athlete, 78)).status).toBe(403);
});

test('a server without a client id reports Strava as disabled', async () => {
  const environment = { STRAVA_CLIENT_ID: '', STRAVA_CLIENT_SECRET: '' };
  const plainServer = await startTestServer({ environment });
  onTestFinished(plainServer.stop);
  const user = await signInUser(plainServer);

  expect((await user.get('/strava/status')).body).toEqual({
    isEnabled: false,
    isLeaderboardEnabled: false,
    connection: null,
  });
  expect((await user.post('/strava/authorizations')).status).toBe(404);
});

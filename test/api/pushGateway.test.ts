import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, expect, test } from 'vitest';

import { createSession } from '@bunchline/server/access/sessions.ts';
import { eraseMessageNotifications } from '@bunchline/server/features/notifications/queries.ts';
import { sendNotification } from '@bunchline/server/features/notifications/service.ts';
import { buildNotification } from '#test/builders/notifications.ts';
import { createTeam } from '#test/builders/teams.ts';
import { startFakePushGateway } from '#test/fakes/pushGateway.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { runDelayedJobs, waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const gateway = await startFakePushGateway();
const server = await startServerForFile({ environment: { PUSH_GATEWAY_URL: gateway.url } });

afterEach(() => {
  gateway.isAvailable = true;
});
afterAll(gateway.stop);

async function registerDevice(client, platform = 'ios', token = randomUUID()) {
  expect((await client.post('/devices', { token, platform })).status).toBe(204);
  return token;
}

async function createRecipient(platform?) {
  const team = await createTeam(server);
  const rider = await team.addMember();
  const token = await registerDevice(rider, platform);
  const notification = buildNotification({ teamId: team.id, kind: 'mention' });
  async function notifyUser(user = rider) {
    await sendNotification(server.pushSender, [user.id], notification);
    await waitForJobs(server);
  }
  return { team, rider, token, notification, notifyUser };
}

test('an iPhone gets an APNs entry with the bundle id as its topic', async () => {
  const { token, notification, notifyUser } = await createRecipient('ios');

  await notifyUser();

  expect(gateway.listDeliveries(token)).toMatchObject([
    {
      platform: 1,
      topic: 'app.bunchline',
      title: notification.title,
      message: notification.body,
      collapse_id: notification.data.sourceId,
      data: { body: notification.data },
    },
  ]);
});

test('an Android phone gets an FCM entry with a channel and without a topic', async () => {
  const { token, notification, notifyUser } = await createRecipient('android');

  await notifyUser();

  const [delivery] = gateway.listDeliveries(token);
  expect(delivery).toMatchObject({
    platform: 2,
    data: { body: notification.data },
    android: { notification: { channel_id: 'mention', tag: notification.data.path } },
  });
  expect(delivery).not.toHaveProperty('topic');
});

test('a session learns that its device is registered', async () => {
  const { team, rider } = await createRecipient();

  expect((await rider.get('/notifications')).body.isDeviceRegistered).toBe(true);
  expect((await team.admin.get('/notifications')).body).toMatchObject({
    hasPushGateway: true,
    isDeviceRegistered: false,
  });
});

test('a repeated send is pushed once', async () => {
  const { token, notifyUser } = await createRecipient();

  await notifyUser();
  await notifyUser();

  expect(gateway.listDeliveries(token)).toHaveLength(1);
});

test('101 devices take two requests', async () => {
  const { rider, token, notifyUser } = await createRecipient();
  const otherTokens = await Promise.all(
    Array.from({ length: 100 }, async () =>
      registerDevice(createHttpClient(server.url, await createSession(server, rider.id))),
    ),
  );
  gateway.requestCount = 0;

  await notifyUser();

  expect(gateway.requestCount).toBe(2);
  expect([token, ...otherTokens].flatMap(gateway.listDeliveries)).toHaveLength(101);
});

test('a notification sent during an outage is pushed afterwards', async () => {
  const { token, notifyUser } = await createRecipient();
  gateway.isAvailable = false;
  await notifyUser();

  gateway.isAvailable = true;
  await runDelayedJobs(server);

  expect(gateway.listDeliveries(token)).toHaveLength(1);
});

test('a retry pushes only to the device that failed', async () => {
  const { team, rider, token, notification } = await createRecipient();
  const adminToken = await registerDevice(team.admin);
  gateway.errorsByToken.set(token, 'ServiceUnavailable');
  await sendNotification(server.pushSender, [rider.id, team.admin.id], notification);
  await waitForJobs(server);

  gateway.errorsByToken.delete(token);
  await runDelayedJobs(server);

  expect(gateway.listDeliveries(token)).toHaveLength(1);
  expect(gateway.listDeliveries(adminToken)).toHaveLength(1);
});

test.each([
  [
    'the message was deleted',
    ({ notification }) => eraseMessageNotifications(server.database, notification.data.sourceId),
  ],
  ['the rider was removed', ({ team, rider }) => team.removeMember(rider)],
])('a retry pushes nothing after %s', async (_description, revokeAccess) => {
  const recipient = await createRecipient();
  gateway.isAvailable = false;
  await recipient.notifyUser();

  await revokeAccess(recipient);
  gateway.isAvailable = true;
  await runDelayedJobs(server);

  expect(gateway.listDeliveries(recipient.token)).toEqual([]);
});

test.each(['Unregistered', 'BadDeviceToken', 'NotRegistered', 'Requested entity was not found.'])(
  'the error "%s" deletes the token',
  async (error) => {
    const { rider, token, notifyUser } = await createRecipient();
    gateway.errorsByToken.set(token, error);

    await notifyUser();

    expect((await rider.get('/notifications')).body.isDeviceRegistered).toBe(false);
  },
);

test('signing out removes the token', async () => {
  const { rider, token, notifyUser } = await createRecipient();

  await requireSuccess(rider.delete('/auth/sessions/current'));
  await notifyUser();

  expect(gateway.listDeliveries(token)).toEqual([]);
});

test("a new token replaces the session's previous one", async () => {
  const { rider, token, notifyUser } = await createRecipient();

  const newToken = await registerDevice(rider);
  await notifyUser();

  expect(gateway.listDeliveries(token)).toEqual([]);
  expect(gateway.listDeliveries(newToken)).toHaveLength(1);
});

test('a token moves to the account that registered it last', async () => {
  const { team, token, notifyUser } = await createRecipient();
  await registerDevice(team.admin, 'ios', token);

  await notifyUser();
  expect(gateway.listDeliveries(token)).toEqual([]);

  await notifyUser(team.admin);
  expect(gateway.listDeliveries(token)).toHaveLength(1);
});

import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { enqueueNotification } from '@bunchline/server/features/notifications/jobs.ts';
import { createPushSender } from '@bunchline/server/features/notifications/pushSender.ts';
import { eraseMessageNotifications } from '@bunchline/server/features/notifications/queries.ts';
import { sendNotification } from '@bunchline/server/features/notifications/service.ts';
import { createChatTeam } from '#test/builders/chat.ts';
import { buildNotification } from '#test/builders/notifications.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { runPeriodicJob, waitForJobs } from '#test/support/jobs.ts';
import { connectSocket, waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

async function createRecipient() {
  const team = await createTeam(server);
  const rider = await team.addMember();
  const notification = buildNotification({ teamId: team.id });
  const notifyRider = (overrides?) =>
    sendNotification(
      server.pushSender,
      [rider.id],
      overrides ? buildNotification({ teamId: team.id, ...overrides }) : notification,
    );
  return { team, rider, notification, notifyRider };
}

function createObservedSender() {
  const emitToUsers = vi.fn();
  const transformQuery = vi.fn(({ node }) => node);
  const database = server.database.withPlugin({
    transformQuery,
    transformResult: async ({ result }) => result,
  });
  const pushSender = createPushSender({ ...server, database, broadcaster: { emitToUsers } });
  return { pushSender, emitToUsers, transformQuery };
}

const listNotifications = async (user) => (await requireSuccess(user.get('/notifications'))).items;

test('a connected user receives the notification over the socket', async () => {
  const { rider, notification, notifyRider } = await createRecipient();
  const socket = await connectSocket(server.url, rider.token);
  onTestFinished(() => void socket.close());
  const received = waitForEvent(socket, 'notification:new');

  await notifyRider();

  expect(await received).toMatchObject(notification);
});

test('only its recipient can fetch a missed notification', async () => {
  const { team, rider, notification, notifyRider } = await createRecipient();

  await notifyRider();

  expect(await listNotifications(rider)).toMatchObject([notification]);
  expect(await listNotifications(team.admin)).toEqual([]);
});

test('the cursor skips the notifications of the previous reply', async () => {
  const { rider, notifyRider } = await createRecipient();
  await notifyRider({ body: 'First' });
  const { cursor } = await requireSuccess(rider.get('/notifications'));

  await notifyRider({ body: 'Second' });

  const { items } = await requireSuccess(rider.get(`/notifications?cursor=${cursor}`));
  expect(items).toMatchObject([{ body: 'Second' }]);
});

test('a busy chat does not displace an older mention', async () => {
  const { rider, notifyRider } = await createRecipient();
  await notifyRider({ kind: 'mention' });

  await Promise.all(Array.from({ length: 105 }, () => notifyRider({ kind: 'message' })));

  const items = await listNotifications(rider);
  expect(items).toHaveLength(101);
  expect(items[0].data.kind).toBe('mention');
});

test('25 recipients cost one query and one broadcast', async () => {
  const team = await createTeam(server);
  const riders = await Promise.all(Array.from({ length: 25 }, () => team.addMember()));
  const userIds = riders.map(({ id }) => id);
  const { pushSender, emitToUsers, transformQuery } = createObservedSender();

  await sendNotification(pushSender, userIds, buildNotification({ teamId: team.id }));

  expect(transformQuery).toHaveBeenCalledOnce();
  expect(emitToUsers).toHaveBeenCalledOnce();
  expect(new Set(emitToUsers.mock.lastCall[0])).toEqual(new Set(userIds));
});

test('a repeated send reaches only the users who lack the notification', async () => {
  const { team, rider, notification } = await createRecipient();
  const { pushSender, emitToUsers } = createObservedSender();

  await sendNotification(pushSender, [rider.id], notification);
  await sendNotification(pushSender, [rider.id, team.admin.id], notification);
  await sendNotification(pushSender, [rider.id, team.admin.id], notification);

  expect(emitToUsers.mock.calls.map(([userIds]) => userIds)).toEqual([[rider.id], [team.admin.id]]);
  expect(await listNotifications(rider)).toHaveLength(1);
});

test('a user outside the team is not notified', async () => {
  const { team, rider, notification } = await createRecipient();
  const { pushSender, emitToUsers } = createObservedSender();
  await team.removeMember(rider);

  await sendNotification(pushSender, [rider.id], notification);

  expect(emitToUsers).not.toHaveBeenCalled();
});

test("leaving ends a team's stored notifications, also after rejoining", async () => {
  const { team, rider, notifyRider } = await createRecipient();
  await notifyRider();

  await requireSuccess(rider.delete(`/teams/${team.id}/members/${rider.id}`));
  expect(await listNotifications(rider)).toEqual([]);

  await requireSuccess(rider.post('/memberships', { inviteCode: await team.getInviteCode() }));
  expect(await listNotifications(rider)).toEqual([]);
});

test("erasing a message's notifications removes its text from the database", async () => {
  const { rider, notification, notifyRider } = await createRecipient();
  const { sourceId } = notification.data;
  await notifyRider({ sourceId, kind: 'message', body: 'Gate code 4711' });
  await notifyRider({ sourceId, kind: 'mention', body: 'Gate code 4711' });

  await eraseMessageNotifications(server.database, sourceId);

  const rows = await server.database.selectFrom('notifications').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain('Gate code');
  expect(await listNotifications(rider)).toEqual([]);
});

test('a job that runs after the erasure sends nothing', async () => {
  const { rider, notification } = await createRecipient();
  const { pushSender, emitToUsers } = createObservedSender();
  await eraseMessageNotifications(server.database, notification.data.sourceId);

  await sendNotification(pushSender, [rider.id], notification);

  expect(emitToUsers).not.toHaveBeenCalled();
  expect(await listNotifications(rider)).toEqual([]);
});

describe('a missed notification of a group message', () => {
  async function sendGroupMessage() {
    const { sender, reader } = await createChatTeam(server);
    const chatId = await sender.createGroup([reader]);
    const message = await sender.sendMessage(chatId);
    await waitForJobs(server);
    expect(await listNotifications(reader)).toHaveLength(1);
    return { sender, reader, chatId, message };
  }

  test('ends when the message is read', async () => {
    const { reader, chatId, message } = await sendGroupMessage();
    const { sequenceNumber } = message;

    await requireSuccess(reader.put(`/chats/${chatId}/read-position`, { sequenceNumber }));

    expect(await listNotifications(reader)).toEqual([]);
  });

  test('ends when the message is deleted', async () => {
    const { sender, reader, message } = await sendGroupMessage();

    await requireSuccess(sender.delete(`/messages/${message.id}`));

    expect(await listNotifications(reader)).toEqual([]);
  });

  test('ends when the recipient blocks the sender', async () => {
    const { sender, reader } = await sendGroupMessage();

    await requireSuccess(reader.put(`/blocks/${sender.id}`));

    expect(await listNotifications(reader)).toEqual([]);
  });

  test('ends when the recipient leaves the group', async () => {
    const { reader, chatId } = await sendGroupMessage();

    await requireSuccess(reader.delete(`/chats/${chatId}/members/${reader.id}`));

    expect(await listNotifications(reader)).toEqual([]);
  });
});

test('a long body is shortened without splitting an emoji', async () => {
  const { rider, notifyRider } = await createRecipient();

  await notifyRider({ body: '🚴'.repeat(2000) });

  expect(await listNotifications(rider)).toMatchObject([{ body: `${'🚴'.repeat(299)}…` }]);
});

test('an enqueued notification reaches PushSender through a job', async () => {
  const { team, rider } = await createRecipient();
  const data = { kind: 'plan', teamId: team.id, path: 'plan' };
  const text = { title: 'New plan', body: 'Week of 11 January' };

  await enqueueNotification(server.database, { userIds: [rider.id], ...text, ...data });

  await waitForJobs(server);
  expect(server.pushSender.listCalls(rider.id)).toMatchObject([{ ...text, data }]);
});

test('notifications are deleted after 7 days', async () => {
  const { rider, notifyRider } = await createRecipient();
  await notifyRider({ body: 'Old' });
  server.clock.advanceTime(milliseconds({ days: 2 }));
  await notifyRider({ body: 'Recent' });
  server.clock.advanceTime(milliseconds({ days: 6 }));

  await runPeriodicJob(server, 'delete_expired_notifications');

  expect(await listNotifications(rider)).toMatchObject([{ body: 'Recent' }]);
});

test('without a gateway, a device does not count as registered', async () => {
  const { rider } = await createRecipient();

  await requireSuccess(rider.post('/devices', { token: 'abc', platform: 'ios' }));

  expect(await requireSuccess(rider.get('/notifications'))).toMatchObject({
    hasPushGateway: false,
    isDeviceRegistered: false,
  });
});

test.each([
  ['an empty token', { token: ' ', platform: 'ios' }],
  ['an oversized token', { token: 'a'.repeat(1025), platform: 'ios' }],
  ['a NUL character', { token: 'a\0b', platform: 'ios' }],
  ['an unknown platform', { token: 'abc', platform: 'web' }],
])('a device with %s is rejected', async (_description, device) => {
  const { rider } = await createRecipient();

  expect((await rider.post('/devices', device)).status).toBe(400);
});

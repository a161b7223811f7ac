import { expect, test } from 'vitest';

import { requireSuccess } from '#test/support/httpClient.ts';

import { startChatCluster, waitForLiveDelivery } from './chatCluster.ts';
import { POLL_OPTIONS } from './teamServer.ts';

/** The sender is on the first instance and the reader on the second. */
async function startConnectedCluster() {
  const cluster = await startChatCluster(2);
  const [sender, reader] = await cluster.connectMembers(cluster.members);
  await waitForLiveDelivery([sender, reader], cluster.chatId);
  return { ...cluster, sender, reader };
}

test('large and small events reach another instance in order', async () => {
  const { chatId, sender, reader } = await startConnectedCluster();
  const { id } = await sender.sendMessage(chatId);

  const edits = [];
  for (let index = 0; index < 100; index++) {
    // The long body exceeds the payload limit of NOTIFY.
    const body = index % 10 === 0 ? '€'.repeat(4000) : `Edit ${index}`;
    edits.push(await requireSuccess(sender.patch(`/messages/${id}`, { body })));
  }

  await expect.poll(() => reader.listEvents('message:changed'), POLL_OPTIONS).toEqual(edits);
});

test('an instance that shuts down delivers the events that it has batched', async () => {
  const { chatId, instances, sender, reader } = await startConnectedCluster();
  // The first message starts a batch interval, in which the second one waits.
  await sender.sendMessage(chatId);
  const message = await sender.sendMessage(chatId);

  expect(await instances[0].kill('SIGTERM')).toEqual({ exitCode: 0 });

  await expect.poll(() => reader.listEvents('message:new')).toContainEqual(message);
});

test("signing out closes the session's socket on another instance", async () => {
  const { members, connectMembers, reader } = await startConnectedCluster();
  const [readerOnFirstInstance] = await connectMembers([members[1]]);

  await requireSuccess(readerOnFirstInstance.delete('/auth/sessions/current'));

  await expect.poll(() => reader.socket.connected).toBe(false);
});

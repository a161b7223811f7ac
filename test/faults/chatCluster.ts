import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { ChatUser } from '#test/builders/chat.ts';

import { connectMember, POLL_OPTIONS, startTeamServer } from './teamServer.ts';

/** Waits until each of two users has received a new message from the other. */
export async function waitForLiveDelivery(users: ChatUser[], chatId: string) {
  const body = randomUUID();
  async function exchangeMessages() {
    const results = users.map((user) =>
      user
        .listEvents('message:new')
        .some((message) => message.body === body && message.senderId !== user.id),
    );
    await Promise.all(users.map((user) => user.sendMessage(chatId, { body })));
    return results;
  }
  await expect.poll(exchangeMessages, POLL_OPTIONS).toEqual([true, true]);
}

/** Starts two instances for one team. */
export async function startChatCluster(memberCount: number) {
  const server = await startTeamServer({ memberCount, instanceCount: 2 });

  /** Connects the members to the first and the second instance in turn. */
  function connectMembers(members: typeof server.members) {
    return Promise.all(
      members.map((member, index) => connectMember(server.instances[index % 2], member)),
    );
  }

  return { ...server, connectMembers };
}

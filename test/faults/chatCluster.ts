import { randomUUID } from 'node:crypto';

import { expect, onTestFinished } from 'vitest';

import { connectChatUser, type ChatUser } from '#test/builders/chat.ts';
import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { createHttpClient } from '#test/support/httpClient.ts';
import { createServerCluster } from '#test/support/serverProcess.ts';
import { startTcpProxy } from '#test/support/tcpProxy.ts';

/** The interval keeps a poll that sends messages below the rate limit. */
export const POLL_OPTIONS = { interval: 500, timeout: 60_000 };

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

/** Starts two production instances, which reach one team's database through `databaseProxy`. */
export async function startChatCluster(memberCount: number) {
  const cluster = await createServerCluster();
  const databaseProxy = await startTcpProxy(cluster.databaseUrl);
  onTestFinished(databaseProxy.stop);
  onTestFinished(cluster.stop);
  const startInstance = () => cluster.startInstance({ DATABASE_URL: databaseProxy.url });
  const instances = await Promise.all([startInstance(), startInstance()]);
  const team = await insertSignedInTeam(cluster.database, memberCount);

  /** Connects the members to the first and the second instance in turn. */
  function connectMembers(members: typeof team.members) {
    return Promise.all(
      members.map((member, index) => {
        const instance = instances[index % 2];
        const client = createHttpClient(instance.url, member.token);
        return connectChatUser(instance, { ...member, ...client });
      }),
    );
  }

  return { ...team, database: cluster.database, databaseProxy, instances, connectMembers };
}

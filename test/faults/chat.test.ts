import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { enqueueJob } from '@bunchline/server/jobs/job.ts';
import { unlockAbandonedJobsJob } from '@bunchline/server/jobs/recovery.ts';
import { buildSendRequest, connectChatUser, listChanges } from '#test/builders/chat.ts';
import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { createServerCluster } from '#test/support/serverProcess.ts';
import { startTcpProxy } from '#test/support/tcpProxy.ts';

import { startChatLoad } from './chatLoad.ts';

const SENDER_COUNT = 30;
const OBSERVER_COUNT = 20;
const RECOVERY_POLL_OPTIONS = { interval: 500, timeout: 60_000 };

/** Two instances whose database connections pass through one proxy, with 30 members sending. */
async function startLoadedCluster() {
  const cluster = await createServerCluster();
  const proxy = await startTcpProxy(cluster.databaseUrl);
  onTestFinished(proxy.stop);
  onTestFinished(cluster.stop);
  const startInstance = () => cluster.startInstance({ DATABASE_URL: proxy.url });
  const instances = await Promise.all([startInstance(), startInstance()]);

  const { database } = cluster;
  const team = await insertSignedInTeam(database, 1 + OBSERVER_COUNT + SENDER_COUNT);
  // The admin is on the first instance, and the observers alternate from the second.
  const [admin, ...observers] = await Promise.all(
    team.members.slice(0, -SENDER_COUNT).map((member, index) => {
      const instance = instances[index % 2];
      const client = createHttpClient(instance.url, member.token);
      return connectChatUser(instance, { ...member, ...client });
    }),
  );

  const urls = instances.map((instance) => instance.url);
  const load = startChatLoad(urls, { ...team, members: team.members.slice(-SENDER_COUNT) });
  await load.waitForMessages(100);

  async function interruptDatabase() {
    proxy.setReachable(false);
    for (const user of [admin, observers[0]]) {
      const ack = await user.emitMessage(buildSendRequest(team.chatId));
      expect(ack.error.code).toBe('internal_error');
    }
    proxy.setReachable(true);
    await load.waitForMessages(200);
  }

  /** Runs the periodic recovery with a short timeout, so that the test need not wait a minute. */
  async function countUnnotifiedMessages() {
    await enqueueJob(database, unlockAbandonedJobsJob, { timeoutS: 2 });
    const { rows } = await sql`
      select from messages where id not in (select source_id from notifications)
    `.execute(database);
    return rows.length;
  }

  return { ...team, instances, admin, observers, load, interruptDatabase, countUnnotifiedMessages };
}

test.each([
  ['an instance is killed', ({ instances }) => instances[1].kill()],
  ['both instances lose the database', ({ interruptDatabase }) => interruptDatabase()],
])('every acknowledged message is stored once and notified when %s', async (_name, causeFault) => {
  const cluster = await startLoadedCluster();
  const { chatId, admin, load, countUnnotifiedMessages } = cluster;

  await causeFault(cluster);
  await load.waitForMessages(100);

  const acknowledged = await load.finish();
  expect(await listChanges(admin, chatId)).toEqual(acknowledged);
  await expect.poll(countUnnotifiedMessages, RECOVERY_POLL_OPTIONS).toBe(0);
});

test('live delivery between instances resumes after repeated database failures', async () => {
  const { chatId, admin, observers, load, interruptDatabase } = await startLoadedCluster();

  // One more than the size of the adapter's pool, which leaked connections would exhaust.
  for (let count = 0; count < 4; count++) {
    await interruptDatabase();
  }
  await load.finish();

  // This body is too large for NOTIFY, so it also passes through the attachment table.
  const body = '€'.repeat(4000);
  async function exchangeMessages() {
    await Promise.all([admin, observers[0]].map((user) => user.sendMessage(chatId, { body })));
    return [admin, observers[0]].map((user) =>
      user
        .listEvents('message:new')
        .some((event) => event.body === body && event.senderId !== user.id),
    );
  }
  await expect.poll(exchangeMessages, RECOVERY_POLL_OPTIONS).toEqual([true, true]);
});

test('a member who is removed under load receives nothing sent after the removal', async () => {
  const { teamId, chatId, admin, observers, load } = await startLoadedCluster();

  const removals = [];
  for (const observer of observers) {
    await load.waitForMessages(10);
    await requireSuccess(admin.delete(`/teams/${teamId}/members/${observer.id}`));
    removals.push({ observer, lastMessage: (await admin.findChat(chatId)).lastMessage });
  }
  await load.waitForMessages(100);

  for (const { observer, lastMessage } of removals) {
    const received = observer.listEvents('message:new').map((message) => message.sequenceNumber);
    expect(received).not.toEqual([]);
    expect(Math.max(...received)).toBeLessThanOrEqual(lastMessage.sequenceNumber);
  }
});

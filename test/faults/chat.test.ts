import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { enqueueJob } from '@bunchline/server/jobs/job.ts';
import { unlockAbandonedJobsJob } from '@bunchline/server/jobs/recovery.ts';
import { buildSendRequest, listChanges } from '#test/builders/chat.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

import { startChatCluster, waitForLiveDelivery } from './chatCluster.ts';
import { startChatLoad } from './chatLoad.ts';
import { POLL_OPTIONS } from './teamServer.ts';

const SENDER_COUNT = 30;
const OBSERVER_COUNT = 20;

/** `probes` has one member on each instance, the first of whom is the admin. */
async function startLoadedCluster() {
  const cluster = await startChatCluster(2 + OBSERVER_COUNT + SENDER_COUNT);
  const { chatId, instances, members, connectMembers } = cluster;
  const probes = await connectMembers(members.slice(0, 2));
  const observers = await connectMembers(members.slice(2, -SENDER_COUNT));

  const urls = instances.map((instance) => instance.url);
  const tokens = members.slice(-SENDER_COUNT).map((member) => member.token);
  const load = await startChatLoad(urls, chatId, tokens);
  await load.waitForMessages(100);
  return { ...cluster, probes, observers, load };
}

async function killInstance({ instances }) {
  await instances[1].kill();
}

/** Cuts every database connection until a send has failed on both instances. */
async function interruptDatabase({ databaseProxy, probes, chatId }) {
  databaseProxy.setReachable(false);
  for (const probe of probes) {
    const { error } = await probe.emitMessage(buildSendRequest(chatId));
    expect(error.code).toBe('database_unavailable');
  }
  databaseProxy.setReachable(true);
}

/** Runs the periodic recovery with a short timeout, so that the test need not wait a minute. */
async function waitForNotifications({ database }) {
  async function listUnnotifiedMessages() {
    await enqueueJob(database, unlockAbandonedJobsJob, { timeoutS: 2 });
    const { rows } = await sql`
      select id from messages where id not in (select source_id from notifications)
    `.execute(database);
    return rows;
  }
  await expect.poll(listUnnotifiedMessages, POLL_OPTIONS).toEqual([]);
}

/** Stores the chat's last sequence number in each removal's own transaction, where it is exact. */
async function recordRemovals(database) {
  await sql`
    create table removals (user_id uuid, sequence_number integer);
    create function record_removal() returns trigger language plpgsql as $$
    begin
      insert into removals
      select user_id, new.sequence_number
      from unnest(old.member_ids) user_id
      where user_id <> all (new.member_ids);
      return null;
    end
    $$;
    create trigger record_removal after update of member_ids on chats
    for each row execute function record_removal();
  `.execute(database);
}

async function listMessageIdsAfterRemoval(database, userId) {
  const { rows } = await sql`
    select id from messages
    where sequence_number > (select sequence_number from removals where user_id = ${userId})
  `.execute(database);
  return rows.map((row) => row.id);
}

test.each([
  ['an instance is killed', killInstance],
  ['both instances lose their database connections', interruptDatabase],
])('every acknowledged message is stored once and notified when %s', async (_name, causeFault) => {
  const cluster = await startLoadedCluster();
  const { chatId, probes, load } = cluster;

  await causeFault(cluster);
  await load.waitForMessages(100);
  const acknowledged = await load.finish();

  const stored = await listChanges(probes[0], chatId);
  expect(stored).toEqual(acknowledged);
  expect(new Set(stored.map((message) => message.clientId)).size).toBe(stored.length);
  await waitForNotifications(cluster);
});

test('live delivery between instances resumes after repeated database failures', async () => {
  const cluster = await startLoadedCluster();

  // One more than the size of the adapter's pool, which leaked connections would exhaust.
  for (let count = 0; count < 3; count++) {
    await interruptDatabase(cluster);
    await waitForLiveDelivery(cluster.probes, cluster.chatId);
  }
});

test('a member who is removed under load receives nothing sent after the removal', async () => {
  const cluster = await startLoadedCluster();
  const { database, teamId, chatId, probes, observers, load } = cluster;
  await recordRemovals(database);

  for (const observer of observers) {
    await requireSuccess(probes[0].delete(`/teams/${teamId}/members/${observer.id}`));
    await load.waitForMessages(10);
  }
  await load.finish();
  await waitForNotifications(cluster);
  // Broadcasts keep their order, so every earlier one has now arrived.
  await waitForLiveDelivery(probes, chatId);

  for (const observer of observers) {
    const laterIds = await listMessageIdsAfterRemoval(database, observer.id);
    const receivedIds = [
      ...observer.listEvents('message:new').map((message) => message.id),
      ...observer.listEvents('notification:new').map(({ data }) => data.sourceId),
    ];
    expect(laterIds).not.toEqual([]);
    expect(receivedIds).not.toEqual([]);
    expect(receivedIds.filter((id) => laterIds.includes(id))).toEqual([]);
  }
});

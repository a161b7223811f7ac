import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { pushToGatewayJob } from '@bunchline/server/features/notifications/gatewayJob.ts';
import { enqueueJob } from '@bunchline/server/jobs/job.ts';
import { startFakePushGateway } from '#test/fakes/pushGateway.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { listJobs } from '#test/support/jobs.ts';

import {
  connectMember,
  OUTAGES,
  POLL_OPTIONS,
  startProxyForTest,
  startTeamServer,
} from './teamServer.ts';

const gateway = await startFakePushGateway();
afterAll(gateway.stop);

/** The second member has a phone whose push token is `token`. */
async function startServerWithGatewayProxy() {
  const gatewayProxy = await startProxyForTest(gateway.url);
  const server = await startTeamServer({ environment: { PUSH_GATEWAY_URL: gatewayProxy.url } });
  const recipient = await connectMember(server.instances[0], server.members[1]);
  const token = randomUUID();
  await requireSuccess(recipient.post('/devices', { token, platform: 'ios' }));
  const listPushJobs = () => listJobs(server, pushToGatewayJob.name);
  return { ...server, gatewayProxy, recipient, token, listPushJobs };
}

test.each(OUTAGES)(
  'a message sent while the push gateway $outage is pushed once afterwards',
  async ({ setAvailable }) => {
    const { gatewayProxy, rider, chatId, token, listPushJobs } =
      await startServerWithGatewayProxy();

    setAvailable(gatewayProxy, false);
    const message = await rider.sendMessage(chatId);
    await expect.poll(listPushJobs, POLL_OPTIONS).toEqual([{ lastError: expect.any(String) }]);
    setAvailable(gatewayProxy, true);

    await expect.poll(listPushJobs, POLL_OPTIONS).toEqual([]);
    expect(gateway.listDeliveries(token)).toMatchObject([{ collapse_id: message.id }]);
  },
);

test("a socket notification does not wait for a hanging gateway's backlog", async () => {
  const { gatewayProxy, database, rider, recipient, chatId, listPushJobs } =
    await startServerWithGatewayProxy();
  const listNotifications = () => recipient.listEvents('notification:new');
  const backlogJobCount = 40;
  gatewayProxy.setResponsive(false);
  const { id: sourceId } = await rider.sendMessage(chatId);
  await expect.poll(listNotifications).toHaveLength(1);
  for (let count = 0; count < backlogJobCount; count++) {
    await enqueueJob(database, pushToGatewayJob, { sourceId, kind: 'message' });
  }

  await rider.sendMessage(chatId);

  await expect.poll(listNotifications, POLL_OPTIONS).toHaveLength(2);
  const failedJobs = (await listPushJobs()).filter((job) => job.lastError !== null);
  expect(failedJobs.length).toBeLessThan(backlogJobCount / 2);
});

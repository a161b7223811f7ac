import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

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

test.each(OUTAGES)(
  'a message sent while the push gateway $outage is pushed once afterwards',
  async ({ setAvailable }) => {
    const gatewayProxy = await startProxyForTest(gateway.url);
    const server = await startTeamServer({ environment: { PUSH_GATEWAY_URL: gatewayProxy.url } });
    const recipient = await connectMember(server.instances[0], server.members[1]);
    const token = randomUUID();
    await requireSuccess(recipient.post('/devices', { token, platform: 'ios' }));
    const listPushJobs = () => listJobs(server, 'push_to_gateway');

    setAvailable(gatewayProxy, false);
    const message = await server.rider.sendMessage(server.chatId);
    await expect.poll(listPushJobs, POLL_OPTIONS).toEqual([{ lastError: expect.any(String) }]);
    setAvailable(gatewayProxy, true);

    await expect.poll(listPushJobs, POLL_OPTIONS).toEqual([]);
    expect(gateway.listDeliveries(token)).toMatchObject([{ collapse_id: message.id }]);
  },
);

import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildSendRequest, listChanges } from '#test/builders/chat.ts';
import { buildRideRequest } from '#test/builders/rides.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

import { OUTAGES, POLL_OPTIONS, startTeamServer } from './teamServer.ts';

const EXPECTED_ERROR = { code: 'database_unavailable' };

test.each(OUTAGES)(
  'writes fail with database_unavailable while PostgreSQL $outage, and their retries are stored once',
  async ({ setAvailable }) => {
    const { databaseProxy, rider, chatId } = await startTeamServer();
    const rideId = randomUUID();
    const sendRequest = buildSendRequest(chatId);
    const sendRequests = () =>
      Promise.all([
        rider.get('/health'),
        rider.put(`/rides/${rideId}`, buildRideRequest()),
        rider.emitMessage(sendRequest),
      ]);

    setAvailable(databaseProxy, false);
    expect(await sendRequests()).toMatchObject([
      { status: 503, body: EXPECTED_ERROR },
      { status: 503, body: EXPECTED_ERROR },
      { error: EXPECTED_ERROR },
    ]);
    setAvailable(databaseProxy, true);

    await expect
      .poll(sendRequests, POLL_OPTIONS)
      .toMatchObject([{ status: 200 }, { status: 200 }, { message: { body: sendRequest.body } }]);
    expect((await requireSuccess(rider.get('/rides'))).items).toMatchObject([{ id: rideId }]);
    expect(await listChanges(rider, chatId)).toMatchObject([{ clientId: sendRequest.clientId }]);
  },
);

test('jobs run again after PostgreSQL has hung', async () => {
  const { database, databaseProxy, rider, chatId } = await startTeamServer();
  const sendRequest = buildSendRequest(chatId);

  databaseProxy.setResponsive(false);
  databaseProxy.setResponsive(true);
  await expect.poll(() => rider.emitMessage(sendRequest), POLL_OPTIONS).toHaveProperty('message');

  const listNotifications = () => database.selectFrom('notifications').selectAll().execute();
  await expect.poll(listNotifications, POLL_OPTIONS).toHaveLength(1);
});

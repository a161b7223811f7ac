import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { saveRide } from '#test/builders/rides.ts';
import { importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { connectSocket, waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

// Other clients rely on these names, so they are written out and not read from the schemas.
const server = await startServerForFile();
const { id: teamId, admin } = await createTeam(server);
const ride = await saveRide(admin);

const fetchBody = (path) => requireSuccess(admin.get(path));
const fetchFirstItem = async (path) => (await fetchBody(path)).items[0];

async function receiveMessage() {
  const { id: chatId } = await fetchFirstItem('/chats');
  const socket = await connectSocket(server.url, admin.token);
  onTestFinished(() => socket.close());
  const request = { clientId: randomUUID(), chatId, kind: 'text', body: 'hi', mentions: [] };
  return waitForEvent(socket.emit('message:send', request), 'message:new');
}

test.each([
  {
    entity: 'User',
    fetchEntity: () => fetchBody('/me'),
    fieldNames:
      'id email displayName ftpW maxHr restHr weightKg units stravaConnected autoUpload points level timeZone',
  },
  {
    entity: 'Team',
    fetchEntity: () => fetchBody(`/teams/${teamId}`),
    fieldNames: 'id name inviteCode createdAt',
  },
  {
    entity: 'Membership',
    fetchEntity: () => fetchFirstItem(`/teams/${teamId}/members`),
    fieldNames: 'teamId userId role joinedAt',
  },
  {
    entity: 'Chat',
    fetchEntity: () => fetchFirstItem('/chats'),
    fieldNames: 'id teamId kind name memberIds',
  },
  {
    entity: 'Message',
    fetchEntity: receiveMessage,
    fieldNames:
      'id clientId chatId senderId sequenceNumber kind body mediaPath durationS replyToId mentions createdAt editedAt deleted',
  },
  {
    entity: 'Ride',
    fetchEntity: () => fetchBody(`/rides/${ride.id}`),
    fieldNames:
      'id userId startedAt localDate durationS movingS elapsedS distanceM avgPowerW npW tss avgHr avgCad ascentM status stravaActivityId uploadState workoutId',
  },
  {
    entity: 'Route',
    fetchEntity: () => importRoute(admin),
    fieldNames: 'id ownerId teamId name distanceM ascentM maxGradePct points pointCount',
  },
  {
    entity: 'FormDay',
    fetchEntity: () => fetchFirstItem(`/users/${admin.id}/form`),
    fieldNames: 'date tss ctl atl tsb',
  },
  {
    entity: 'PowerBest',
    fetchEntity: async () => (await fetchBody(`/users/${admin.id}/power-curve`)).allTime[0],
    fieldNames: 'userId durationS watts rideId date',
  },
  {
    entity: 'PointsEntry',
    fetchEntity: () => fetchFirstItem(`/teams/${teamId}/leaderboards/points`),
    fieldNames: 'userId rank points',
  },
])('$entity keeps its public field names', async ({ fetchEntity, fieldNames }) => {
  expect(Object.keys(await fetchEntity())).toEqual(expect.arrayContaining(fieldNames.split(' ')));
});

import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { POSITION_EXPIRY_MS } from '@bunchline/core/contract/livePositions.ts';
import { buildLivePosition, createShare, listLiveRiders } from '#test/builders/livePositions.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { runPeriodicJob } from '#test/support/jobs.ts';
import { connectSocket, waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

let team, rider, share;

beforeEach(async () => {
  team = await createTeam(server);
  rider = await team.addMember();
  share = createShare(rider);
  server.clock.advanceTime(0);
});

function listStoredPositions() {
  return server.database
    .selectFrom('livePositions')
    .select('position')
    .where('userId', '=', rider.id)
    .execute();
}

test('a teammate gets the latest position with its age', async () => {
  await share.sendPosition(buildLivePosition(0));
  await share.sendPosition(buildLivePosition(50, { ageMs: 2000 }));
  server.clock.advanceTime(3000);

  expect(await listLiveRiders(team.admin)).toEqual([
    { ...buildLivePosition(50), ageMs: 5000, userId: rider.id, displayName: 'Rae Rider' },
  ]);
});

test('the reply to a position lists the other riders', async () => {
  await share.sendPosition();
  await createShare(team.admin).sendPosition();

  expect(await share.sendPosition()).toMatchObject([{ userId: team.admin.id }]);
});

test('a rider has one stored position, also after several shares', async () => {
  await share.sendPosition();
  await createShare(rider).sendPosition();

  expect(await listStoredPositions()).toHaveLength(1);
});

test('the team is told that a rider has appeared, without the position', async () => {
  const socket = await connectSocket(server.url, team.admin.token);
  onTestFinished(() => void socket.disconnect());
  const change = waitForEvent(socket, 'data:changed');

  await share.sendPosition();

  expect(await change).toEqual({ topics: ['livePositions'] });
});

test('another team gets no position, even with the same event and route', async () => {
  const position = buildLivePosition(0, { eventId: team.id, routeId: team.id });
  const { admin: nonMember } = await createTeam(server);
  await share.sendPosition(position);

  expect(await createShare(nonMember).sendPosition(position)).toEqual([]);
  expect(await listLiveRiders(nonMember)).toEqual([]);
});

test('a removed member gets no position', async () => {
  await createShare(team.admin).sendPosition();
  await team.removeMember(rider);

  expect((await rider.get('/live-positions')).status).toBe(404);
  expect((await rider.put(share.path, { position: null })).status).toBe(404);
});

test("a removed member's position is deleted", async () => {
  await share.sendPosition();

  await team.removeMember(rider);

  expect(await listStoredPositions()).toEqual([]);
});

test('signing out deletes the position', async () => {
  await share.sendPosition();

  await requireSuccess(rider.delete('/auth/sessions/current'));

  expect(await listStoredPositions()).toEqual([]);
});

test('ending a share deletes its position', async () => {
  await share.sendPosition();

  await share.endShare();

  expect(await listStoredPositions()).toEqual([]);
});

test('a position that arrives after the end of its share is not stored', async () => {
  await share.endShare();

  await share.sendPosition();

  expect(await listStoredPositions()).toEqual([]);
});

test('a position that arrives during the end of its share is not served', async () => {
  await Promise.all([share.sendPosition(), share.endShare(), share.sendPosition()]);

  expect(await listLiveRiders(team.admin)).toEqual([]);
});

test('the late end of an earlier share leaves the current one', async () => {
  await createShare(rider).sendPosition();

  await share.endShare();

  expect(await listLiveRiders(team.admin)).toHaveLength(1);
});

test("a member cannot end another rider's share", async () => {
  await share.sendPosition();

  await team.admin.delete(share.path);

  expect(await listLiveRiders(team.admin)).toHaveLength(1);
});

test('a null position erases the last one', async () => {
  await share.sendPosition();

  await share.sendPosition(null);

  expect(await listLiveRiders(team.admin)).toEqual([]);
  expect(await listStoredPositions()).toEqual([{ position: null }]);
});

test.each([
  [POSITION_EXPIRY_MS - 1, 1],
  [POSITION_EXPIRY_MS, 0],
])('after %i ms, %i position is served', async (ageMs, expectedCount) => {
  await share.sendPosition();

  server.clock.advanceTime(ageMs);

  expect(await listLiveRiders(team.admin)).toHaveLength(expectedCount);
});

test('an expired position is deleted', async () => {
  await share.sendPosition();
  server.clock.advanceTime(POSITION_EXPIRY_MS);

  await runPeriodicJob(server, 'delete_expired_positions');

  expect(await listStoredPositions()).toEqual([]);
});

test.each([{ lat: 91 }, { lon: '6' }, { ageMs: -1 }, { routeId: 'loop' }])(
  'a position with %o is rejected',
  async (change) => {
    const position = { ...buildLivePosition(), ...change };

    expect((await rider.put(share.path, { position })).status).toBe(400);
  },
);

test('the log holds no position', async () => {
  await share.sendPosition(buildLivePosition(0, { lat: 51.5432198 }));

  expect(server.logLines.join('')).not.toContain('51.5432198');
});

import { milliseconds } from 'date-fns/milliseconds';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

import { saveRide } from '#test/builders/rides.ts';
import { buildActivity, connectStrava } from '#test/builders/strava.ts';
import { createTeam } from '#test/builders/teams.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { startTestServer } from '#test/support/testServer.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const NOW = '2027-03-20T12:00:00.000Z';
const REFRESH_INTERVAL_MS = milliseconds({ minutes: 15 });

const server = await startServerForFile();
beforeEach(() => server.clock.setTimeMs(Date.parse(NOW)));
afterEach(async () => {
  await waitForJobs(server);
  server.strava.reset();
  await server.database.deleteFrom('stravaSuspensions').execute();
});

const listReads = () => server.strava.listRequests('/athlete/activities');
const getNow = () => new Date(server.clock.getTimeMs()).toISOString();

function fetchLeaderboard(team, month = '2027-03') {
  return requireSuccess(team.admin.get(`/teams/${team.id}/leaderboards/strava?month=${month}`));
}

/** Views the board, waits for any refresh that this starts, and returns the result. */
async function refreshLeaderboard(team, month?) {
  await fetchLeaderboard(team, month);
  await waitForJobs(server);
  return fetchLeaderboard(team, month);
}

/** A team whose admin shares these activities. */
async function createSharingTeam(activities = [buildActivity()]) {
  const team = await createTeam(server);
  const athlete = await connectStrava(server, team.admin, { sharesTotals: true });
  athlete.activities = activities;
  return { team, athlete };
}

async function addSharingMember(team, displayName, activities) {
  const member = await team.addMember({ displayName });
  const athlete = await connectStrava(server, member, { sharesTotals: true });
  athlete.activities = activities;
  return athlete;
}

test('members rank by distance, and equal distances share a rank', async () => {
  const { team } = await createSharingTeam([buildActivity(), buildActivity()]);
  await addSharingMember(team, 'Bo', [buildActivity({ distance: 60_000 })]);
  await addSharingMember(team, 'Cy', [buildActivity({ distance: 70_000 })]);
  await addSharingMember(team, 'Di', []);

  expect((await refreshLeaderboard(team)).items).toMatchObject([
    { displayName: 'Cy', rank: 1 },
    { displayName: 'Ada Admin', rank: 2, distanceM: 60_000, movingS: 7200, elevM: 500 },
    { displayName: 'Bo', rank: 2 },
    { displayName: 'Di', rank: null, distanceM: 0 },
  ]);
});

test('members who are not connected or not sharing are listed and never read', async () => {
  const team = await createTeam(server);
  await connectStrava(server, await team.addMember());

  expect((await refreshLeaderboard(team)).items).toMatchObject([
    { displayName: 'Rae Rider', status: 'not_sharing', distanceM: null },
    { displayName: 'Ada Admin', status: 'not_connected', distanceM: null },
  ]);
  expect(listReads()).toEqual([]);
});

test('opting out hides the cached totals at once', async () => {
  const { team } = await createSharingTeam();
  await refreshLeaderboard(team);

  await team.admin.patch('/strava/connection', { sharesTotals: false });

  expect((await fetchLeaderboard(team)).items).toMatchObject([
    { status: 'not_sharing', distanceM: null },
  ]);
});

test("a rider's next team sees no totals until the rider opts in again", async () => {
  const { team: firstTeam } = await createSharingTeam();
  await refreshLeaderboard(firstTeam);
  const rider = firstTeam.admin;
  const nextTeam = await createTeam(server);

  await firstTeam.removeMember(rider);
  await requireSuccess(rider.post('/memberships', { inviteCode: await nextTeam.getInviteCode() }));

  expect((await refreshLeaderboard(nextTeam)).items).toContainEqual(
    expect.objectContaining({ userId: rider.id, status: 'not_sharing', distanceM: null }),
  );
});

test('e-bike, private, manual, flagged and other activities do not count', async () => {
  const excluded = [
    { sport_type: 'EBikeRide' },
    { sport_type: 'EMountainBikeRide' },
    { sport_type: 'Run' },
    { sport_type: 'FutureSport' },
    { private: true },
    { manual: true },
    { flagged: true },
  ].map((overrides) => buildActivity({ ...overrides, distance: 1 }));
  const included = [{ sport_type: 'GravelRide' }, { sport_type: 'VirtualRide' }].map(buildActivity);
  const { team } = await createSharingTeam([...excluded, ...included]);

  expect((await refreshLeaderboard(team)).items).toMatchObject([
    { rideCount: 2, distanceM: 60_000 },
  ]);
});

test('an activity belongs to the month of its local start', async () => {
  const { team } = await createSharingTeam([
    buildActivity({ start_date: '2027-02-28T20:00:00Z', start_date_local: '2027-03-01T09:00:00Z' }),
    buildActivity({
      start_date: '2027-03-01T03:00:00Z',
      start_date_local: '2027-02-28T19:00:00Z',
      distance: 10_000,
    }),
  ]);

  expect((await refreshLeaderboard(team, '2027-03')).items[0].distanceM).toBe(30_000);
  expect((await refreshLeaderboard(team, '2027-02')).items[0].distanceM).toBe(10_000);
});

test('an activity that is listed twice and fetched twice counts once', async () => {
  const activity = buildActivity({ start_date_local: '2027-03-10T18:30:00Z' });
  const { team } = await createSharingTeam([activity, activity]);
  await refreshLeaderboard(team);
  server.clock.advanceTime(REFRESH_INTERVAL_MS);

  expect((await refreshLeaderboard(team)).items).toMatchObject([
    { rideCount: 1, fetchedAt: getNow() },
  ]);
});

test('200 activities take 2 reads', async () => {
  const { team } = await createSharingTeam(Array.from({ length: 200 }, () => buildActivity()));

  expect((await refreshLeaderboard(team)).items[0].rideCount).toBe(200);
  expect(listReads()).toHaveLength(2);
});

test('views within 15 minutes share one refresh', async () => {
  const { team } = await createSharingTeam();

  await Promise.all([1, 2, 3, 4].map(() => refreshLeaderboard(team)));
  server.clock.advanceTime(REFRESH_INTERVAL_MS - 1);

  expect(await refreshLeaderboard(team)).toMatchObject({ fetchedAt: NOW, isRefreshing: false });
  expect(listReads()).toHaveLength(2);
});

test('a month is read once more after it has ended, and then never again', async () => {
  const { team, athlete } = await createSharingTeam();
  await refreshLeaderboard(team);
  athlete.activities.push(buildActivity({ start_date: '2027-03-31T18:00:00Z' }));

  server.clock.setTimeMs(Date.parse('2027-04-03T12:00:00Z'));
  const finalBoard = await refreshLeaderboard(team);
  server.clock.advanceTime(milliseconds({ days: 10 }));

  expect(finalBoard.items[0].rideCount).toBe(2);
  expect(await refreshLeaderboard(team)).toEqual(finalBoard);
});

test('a deletion event makes a past month refresh', async () => {
  const activity = buildActivity({ start_date: '2026-11-10T10:00:00Z' });
  const { team, athlete } = await createSharingTeam([activity]);
  await refreshLeaderboard(team, '2026-11');
  athlete.activities = [];

  await createHttpClient(server.url).post('/strava/webhook', {
    object_type: 'activity',
    aspect_type: 'delete',
    updates: {},
    owner_id: String(athlete.id),
    subscription_id: 1,
  });
  server.clock.advanceTime(REFRESH_INTERVAL_MS);

  expect((await refreshLeaderboard(team, '2026-11')).items[0].rideCount).toBe(0);
});

test.each(['2027-04', '2019-01'])(
  '%s is outside the month picker and is not read',
  async (month) => {
    const { team } = await createSharingTeam();

    await refreshLeaderboard(team, month);

    expect(listReads()).toEqual([]);
  },
);

test.each(['unreachable', 'inactive'])('the outage "%s" serves the cache', async (outage) => {
  const { team } = await createSharingTeam();
  const { items } = await refreshLeaderboard(team);
  server.clock.advanceTime(REFRESH_INTERVAL_MS);
  server.strava.setBehaviour({ outage });

  expect(await refreshLeaderboard(team)).toMatchObject({
    items,
    fetchedAt: NOW,
    refreshErrorCode: expect.stringMatching(/^strava_/),
  });
});

test('after a 429 at the 13th of 25 riders, the next refresh starts with that rider', async () => {
  const team = await createTeam(server);
  const athletes = [];
  for (let number = 101; number <= 125; number += 1) {
    athletes.push(await addSharingMember(team, `Rider ${number}`, [buildActivity()]));
  }
  await refreshLeaderboard(team);
  athletes.forEach(({ activities }) => activities.push(buildActivity()));
  athletes[12].activities = Array.from({ length: 201 }, () => buildActivity());
  server.clock.advanceTime(REFRESH_INTERVAL_MS);
  server.strava.reset();
  server.strava.setBehaviour({ rateLimitedAthleteId: athletes[12].id });

  const interruptedBoard = await refreshLeaderboard(team);

  expect(interruptedBoard.items.slice(0, 25)).toMatchObject([
    ...Array(12).fill({ rideCount: 2, fetchedAt: getNow() }),
    ...Array(13).fill({ rideCount: 1, fetchedAt: NOW }),
  ]);
  expect(listReads().at(-1).athleteId).toBe(athletes[12].id);

  server.clock.advanceTime(REFRESH_INTERVAL_MS);
  server.strava.reset();
  const completeBoard = await refreshLeaderboard(team);

  expect(listReads()[0].athleteId).toBe(athletes[12].id);
  expect(completeBoard.items[0]).toMatchObject({ displayName: 'Rider 113', rideCount: 201 });
  expect(completeBoard).toMatchObject({ fetchedAt: getNow(), refreshErrorCode: null });
});

test('a short page is not taken for the last', async () => {
  const { team } = await createSharingTeam([buildActivity(), buildActivity(), buildActivity()]);
  server.strava.setBehaviour({ maxPageSize: 2 });

  expect((await refreshLeaderboard(team)).items[0].rideCount).toBe(3);
});

test.each([
  { window: '15-minute', readLimits: [8, 1000] },
  { window: 'daily', readLimits: [100, 8] },
])('a refresh leaves a quarter of the $window limit to uploads', async ({ readLimits }) => {
  const { team } = await createSharingTeam();
  for (const name of ['Bo', 'Cy', 'Di', 'Ed']) {
    await addSharingMember(team, name, [buildActivity()]);
  }
  server.strava.setBehaviour({ readLimits });

  await refreshLeaderboard(team);
  const { id } = await saveRide(team.admin);

  expect(listReads()).toHaveLength(6);
  await expect
    .poll(async () => (await team.admin.get(`/rides/${id}`)).body.uploadState)
    .toBe('done');
});

test("another team's board is not found", async () => {
  const { team } = await createSharingTeam();
  const { admin: nonMember } = await createTeam(server);

  expect((await nonMember.get(`/teams/${team.id}/leaderboards/strava`)).status).toBe(404);
});

test('the operator can turn the board off', async () => {
  const otherServer = await startTestServer({
    environment: { STRAVA_LEADERBOARD_ENABLED: 'false' },
  });
  onTestFinished(otherServer.stop);
  const { id, admin } = await createTeam(otherServer);

  expect((await admin.get(`/teams/${id}/leaderboards/strava`)).body.code).toBe('strava_disabled');
});

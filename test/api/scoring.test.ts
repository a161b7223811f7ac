import { beforeEach, describe, expect, test } from 'vitest';

import { saveRide } from '#test/builders/rides.ts';
import { buildPosition, buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

let team, rider;
beforeEach(async () => {
  server.clock.setTimeMs(Date.parse('2027-03-31T18:00:00Z'));
  team = await createTeam(server);
  rider = await team.addMember();
});

/** Earns one point per kilometre, at 90 km/h. */
function saveDistance(user, date, distanceKm) {
  return saveRide(user, {
    startedAt: `${date}T09:00:00Z`,
    samples: buildSamples({ durationS: distanceKm * 40, speedMs: 25 }),
  });
}

const fetchBadges = (caller = rider) => requireSuccess(caller.get(`/users/${rider.id}/badges`));

test('the user has the points of all their rides, and the level of that total', async () => {
  await saveDistance(rider, '2027-02-10', 20);
  await saveDistance(rider, '2027-03-10', 30);

  expect((await rider.get('/me')).body).toMatchObject({ points: 50, level: 2 });
});

describe('badges that were read before', () => {
  test('count the rides on both sides of the start of a month once', async () => {
    await saveDistance(rider, '2027-02-28', 10);
    await fetchBadges();

    await saveDistance(rider, '2027-03-01', 20);

    expect((await fetchBadges()).points).toBe(30);
  });

  test('gain an old ride that is saved late', async () => {
    await fetchBadges();

    await saveDistance(rider, '2027-02-28', 10);

    expect((await fetchBadges()).points).toBe(10);
  });

  test('lose an old ride that is deleted', async () => {
    const ride = await saveDistance(rider, '2027-01-10', 10);
    await fetchBadges();

    await requireSuccess(rider.delete(`/rides/${ride.id}`));

    expect((await fetchBadges()).points).toBe(0);
  });

  test('gain the TSS that a first FTP gives to an old ride', async () => {
    const samples = buildSamples({ durationS: 3600, powerW: 200 });
    await saveRide(rider, { startedAt: '2027-01-10T09:00:00Z', samples });
    await fetchBadges();

    await requireSuccess(rider.patch('/me', { ftpW: 200 }));

    expect((await fetchBadges()).points).toBe(10);
  });
});

describe('badges', () => {
  test('have the date of the ride that earned them, or their progress', async () => {
    await saveDistance(rider, '2027-03-10', 60);

    const { items } = await fetchBadges();
    expect(items).toContainEqual({ code: 'first_ride', earnedAt: '2027-03-10', progress: 1 });
    expect(items).toContainEqual({ code: 'distance_100_km', earnedAt: null, progress: 60_000 });
  });

  test('pass to the next qualifying ride when theirs is deleted', async () => {
    const ride = await saveDistance(rider, '2027-03-10', 10);
    await saveDistance(rider, '2027-03-12', 10);

    await rider.delete(`/rides/${ride.id}`);

    expect((await fetchBadges()).items[0]).toMatchObject({ earnedAt: '2027-03-12' });
  });

  test('do not reward altitude noise on a flat road', async () => {
    const getReadings = (t) => ({ ...buildPosition(t * 10), altM: 100 + (t % 2) * 2 });
    await saveRide(rider, { samples: buildSamples({ durationS: 1001, getReadings }) });

    const { items } = await fetchBadges();
    expect(items.filter(({ earnedAt }) => earnedAt)).toMatchObject([{ code: 'first_ride' }]);
  });

  test('are visible to a teammate with the level, but without progress', async () => {
    await saveDistance(rider, '2027-03-10', 60);

    const { level, items } = await fetchBadges(await team.addMember());
    expect(level).toBe(2);
    expect(items[0]).toEqual({ code: 'first_ride', earnedAt: '2027-03-10' });
  });

  test('are hidden from another team', async () => {
    const { admin } = await createTeam(server);

    expect((await admin.get(`/users/${rider.id}/badges`)).status).toBe(404);
  });
});

describe("a ride's achievements", () => {
  const fetchAchievements = ({ id }) => requireSuccess(rider.get(`/rides/${id}/achievements`));
  const saveSprint = (date, powerW) =>
    saveRide(rider, {
      startedAt: `${date}T09:00:00Z`,
      samples: buildSamples({ durationS: 5, powerW }),
    });

  test('name the badges and the level that it reached', async () => {
    await saveDistance(rider, '2027-03-10', 10);

    expect(await fetchAchievements(await saveDistance(rider, '2027-03-11', 50))).toEqual({
      badgeCodes: ['distance_50_km'],
      level: 2,
      powerBests: [],
    });
  });

  test('are empty for a ride that only equals an earlier one', async () => {
    await saveRide(rider, { startedAt: '2027-03-10T09:00:00Z' });
    const ride = await saveRide(rider, { startedAt: '2027-03-11T09:00:00Z' });

    expect(await fetchAchievements(ride)).toEqual({ badgeCodes: [], level: null, powerBests: [] });
  });

  test.each([
    [950, 'allTime', 900],
    [850, 'last90Days', 800],
  ])('report %i W as a best of %s over the previous %i W', async (watts, period, previousWatts) => {
    await saveSprint('2026-06-01', 900);
    await saveSprint('2027-03-01', 800);

    const { powerBests } = await fetchAchievements(await saveSprint('2027-03-31', watts));
    expect(powerBests).toEqual([{ durationS: 5, watts, period, previousWatts }]);
  });

  test('are hidden from other users', async () => {
    const ride = await saveRide(rider);

    expect((await team.admin.get(`/rides/${ride.id}/achievements`)).status).toBe(404);
  });
});

describe('the points leaderboard', () => {
  const requestBoard = (caller, month) =>
    caller.get(`/teams/${team.id}/leaderboards/points?month=${month}`);
  const fetchEntries = async (month) =>
    (await requireSuccess(requestBoard(team.admin, month))).items;

  test("sums each member's rides of the month", async () => {
    await saveDistance(rider, '2027-02-01', 10);
    await saveDistance(rider, '2027-02-28', 5);
    await saveDistance(rider, '2027-03-01', 7);

    expect(await fetchEntries('2027-02')).toMatchObject([
      { userId: rider.id, rank: 1, points: 15, rideCount: 2, distanceM: 15_000, durationS: 600 },
      { userId: team.admin.id, rank: 2, points: 0, rideCount: 0 },
    ]);
  });

  test('gives equal points the same rank', async () => {
    await saveDistance(rider, '2027-03-01', 5);
    await saveDistance(await team.addMember(), '2027-03-02', 5);

    expect((await fetchEntries('2027-03')).map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  test('counts a ride in the month of its own time zone', async () => {
    await saveRide(rider, { startedAt: '2027-03-01T02:00:00Z', timeZone: 'America/Denver' });

    expect((await fetchEntries('2027-02'))[0].rideCount).toBe(1);
  });

  test("defaults to the current month in the team's time zone", async () => {
    const { id, admin } = await createTeam(server, { timeZone: 'Pacific/Auckland' });

    expect((await admin.get(`/teams/${id}/leaderboards/points`)).body.month).toBe('2027-04');
  });

  test('omits a removed member', async () => {
    await saveDistance(rider, '2027-03-01', 5);
    await team.removeMember(rider);

    expect(await fetchEntries('2027-03')).toMatchObject([{ userId: team.admin.id }]);
  });

  test('is hidden from another team', async () => {
    expect((await requestBoard((await createTeam(server)).admin, '2027-03')).status).toBe(404);
  });

  test.each(['2027-13', '2027-3', '0000-01', '2027-03-01'])(
    'rejects the month %s',
    async (month) => {
      expect((await requestBoard(rider, month)).status).toBe(400);
    },
  );
});

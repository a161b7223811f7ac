import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { listCurrentForms } from '@bunchline/server/features/performance/formQueries.ts';
import { saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

let team, rider;
beforeEach(async () => {
  server.clock.setTimeMs(Date.parse('2027-03-20T18:00:00Z'));
  team = await createTeam(server);
  rider = await team.addMember({ ftpW: 250 });
});

const fetchResource = (name) => requireSuccess(rider.get(`/users/${rider.id}/${name}`));
const fetchToday = async () => (await fetchResource('form')).items.at(-1);

/** By default an hour at FTP, which is 100 TSS. */
function saveEffort(date, { durationS = 3600, powerW = 250, time = '09:00' } = {}) {
  return saveRide(rider, {
    startedAt: `${date}T${time}:00Z`,
    samples: buildSamples({ durationS, powerW }),
  });
}

describe('form', () => {
  test("steps once on the day's total TSS", async () => {
    await saveEffort('2027-03-20');
    await saveEffort('2027-03-20', { time: '15:00', durationS: 360 });

    expect(await fetchToday()).toMatchObject({ date: '2027-03-20', ctl: 110 / 42, atl: 110 / 7 });
  });

  test("ends on today's date in the rider's time zone", async () => {
    await rider.patch('/me', { timeZone: 'Pacific/Auckland' });

    expect((await fetchToday()).date).toBe('2027-03-21');
  });

  test('counts a ride on the date of its own time zone', async () => {
    await saveRide(rider, { startedAt: '2027-03-20T02:00:00Z', timeZone: 'America/Denver' });

    const { items } = await fetchResource('form');
    expect(items.filter(({ tss }) => tss > 0)).toMatchObject([{ date: '2027-03-19' }]);
  });

  test('is provisional for a new account', async () => {
    expect((await fetchResource('form')).isProvisional).toBe(true);
  });

  test('starts from the usual weekly hours', async () => {
    await rider.patch('/me', { weeklyHours: 14 });
    await saveEffort('2027-03-20');

    expect(await fetchToday()).toMatchObject({ ctl: 100, atl: 100, tsb: 0 });
  });

  test('keeps earlier days when a new FTP scores the same effort lower', async () => {
    await saveEffort('2027-03-01');
    const earlierDays = (await fetchResource('form')).items.slice(0, -1);

    await rider.patch('/me', { ftpW: 275 });
    await saveEffort('2027-03-20');

    const { items } = await fetchResource('form');
    expect(items.slice(0, -1)).toEqual(earlierDays);
    expect(items.filter(({ tss }) => tss > 0)).toMatchObject([
      { date: '2027-03-01', tss: 100 },
      { date: '2027-03-20', tss: expect.closeTo(82.6, 1) },
    ]);
  });

  test('of several riders is listed separately', async () => {
    await saveEffort('2027-03-20');

    const forms = await listCurrentForms(server, [rider.id, team.admin.id]);
    expect(forms.get(rider.id)).toMatchObject(await fetchToday());
    expect(forms.get(team.admin.id).ctl).toBe(0);
  });
});

describe('the power curve', () => {
  test('takes each duration from the ride with its best power', async () => {
    const sprint = await saveEffort('2027-03-01', { durationS: 5, powerW: 900 });
    const effort = await saveEffort('2027-03-02', { durationS: 15, powerW: 600 });

    expect((await fetchResource('power-curve')).allTime).toEqual([
      { userId: rider.id, durationS: 5, watts: 900, rideId: sprint.id, date: '2027-03-01' },
      { userId: rider.id, durationS: 15, watts: 600, rideId: effort.id, date: '2027-03-02' },
    ]);
  });

  test('counts today as the last of the 90 days', async () => {
    await saveEffort('2026-12-20', { durationS: 5, powerW: 900 });
    await saveEffort('2026-12-21', { durationS: 5, powerW: 800 });

    expect(await fetchResource('power-curve')).toMatchObject({
      allTime: [{ watts: 900 }],
      last90Days: [{ watts: 800 }],
    });
  });

  test('gives a tied best to the earlier ride', async () => {
    await saveEffort('2027-03-02', { durationS: 5 });
    await saveEffort('2027-03-01', { durationS: 5 });

    const expected = [{ date: '2027-03-01' }];
    expect(await fetchResource('power-curve')).toMatchObject({
      allTime: expected,
      last90Days: expected,
    });
  });
});

test('weekly load has twelve Monday weeks, with zeros for a week without rides', async () => {
  await saveEffort('2027-03-08');
  await saveEffort('2027-03-14');
  await saveEffort('2027-03-15');

  const { items } = await fetchResource('weekly-load');
  expect(items).toHaveLength(12);
  expect(items.slice(-3)).toMatchObject([
    { weekStart: '2027-03-01', rideCount: 0, tss: 0 },
    { weekStart: '2027-03-08', rideCount: 2, tss: 200, durationS: 7200 },
    { weekStart: '2027-03-15', rideCount: 1, tss: 100 },
  ]);
});

test('a second recording of the same ride adds no load, best or points', async () => {
  await saveEffort('2027-03-20');
  const fetchAll = () =>
    Promise.all(['form', 'power-curve', 'weekly-load', 'badges'].map(fetchResource));
  const expected = await fetchAll();

  await saveEffort('2027-03-20', { durationS: 1800, powerW: 300 });

  expect(await fetchAll()).toEqual(expected);
});

test('form, power curve and leaderboard requests succeed without the table of sample streams', async () => {
  await saveEffort('2027-03-20');
  const renameTable = (from, to) => server.database.schema.alterTable(from).renameTo(to).execute();
  await renameTable('rideStreams', 'unavailableStreams');
  onTestFinished(() => renameTable('unavailableStreams', 'rideStreams'));

  expect((await fetchToday()).tss).toBe(100);
  expect((await fetchResource('power-curve')).allTime).toHaveLength(8);
  expect((await rider.get(`/teams/${team.id}/leaderboards/points`)).body.items[0].points).toBe(10);
});

test.each(['form', 'power-curve', 'weekly-load', 'ride-statistics', 'ride-statistics/:rideId'])(
  "a rider's %s is visible to their coach, but not to a teammate or another team",
  async (name) => {
    const ride = await saveRide(rider);
    const path = `/users/${rider.id}/${name.replace(':rideId', ride.id)}`;
    const callers = [
      await team.addMember({ role: 'coach' }),
      await team.addMember(),
      (await createTeam(server)).admin,
    ];

    const responses = await Promise.all(callers.map((caller) => caller.get(path)));

    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  },
);

describe('a coach', () => {
  test('loses access when the rider leaves', async () => {
    await rider.delete(`/teams/${team.id}/members/${rider.id}`);

    expect((await team.admin.get(`/users/${rider.id}/form`)).status).toBe(404);
  });

  test('gets statistics without a position or title', async () => {
    await saveRide(rider, { title: 'From home' });

    const { body } = await team.admin.get(`/users/${rider.id}/ride-statistics`);
    expect(body.items).toMatchObject([{ avgPowerW: 200 }]);
    expect(JSON.stringify(body)).not.toMatch(/"lat"|From home/);
  });

  test("cannot read another team's ride through their own rider's id", async () => {
    const ride = await saveRide((await createTeam(server)).admin);

    expect((await team.admin.get(`/users/${rider.id}/ride-statistics/${ride.id}`)).status).toBe(
      404,
    );
  });
});

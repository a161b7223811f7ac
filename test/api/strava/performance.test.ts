import { milliseconds } from 'date-fns/milliseconds';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { buildActivity, connectStrava } from '#test/builders/strava.ts';
import { signInUser } from '#test/builders/users.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { runPeriodicJob, waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const HOUR_AT_FTP = { device_watts: true, average_watts: 230, weighted_average_watts: 250 };

const server = await startServerForFile();
beforeEach(() => server.clock.setTimeMs(Date.parse('2027-03-11T12:00:00Z')));
afterEach(server.strava.reset);

async function createRider(activities, profile = {}) {
  const rider = await signInUser(server, { ftpW: 250, maxHr: 190, restHr: 50, ...profile });
  (await connectStrava(server, rider)).activities = activities;
  return rider;
}

async function refreshPerformance(rider) {
  await rider.get('/strava/performance');
  await waitForJobs(server);
  return requireSuccess(rider.get('/strava/performance'));
}

const findDay = ({ form }, date) => form.items.find((day) => day.date === date);

test('an activity that is fetched twice counts once, on its local date', async () => {
  const activity = buildActivity({
    ...HOUR_AT_FTP,
    start_date: '2027-03-10T10:30:00Z',
    start_date_local: '2027-03-10T18:30:00Z',
  });
  // Read as UTC, the local time would fall on 11 March in this time zone.
  const rider = await createRider([activity], { timeZone: 'Asia/Singapore' });
  await refreshPerformance(rider);
  server.clock.advanceTime(milliseconds({ minutes: 15 }));

  const performance = await refreshPerformance(rider);

  expect(server.strava.listRequests('/athlete/activities')).toHaveLength(4);
  expect(performance.recentRides).toMatchObject([
    { id: String(activity.id), startedAt: '2027-03-10T10:30:00.000Z', localDate: '2027-03-10' },
  ]);
  expect(findDay(performance, '2027-03-10')).toMatchObject({
    tss: 100,
    ctl: 100 / 42,
    atl: 100 / 7,
  });
});

test.each([
  { basis: 'weighted power', readings: { ...HOUR_AT_FTP, average_heartrate: 150 }, tss: 100 },
  { basis: 'mean power', readings: { device_watts: true, average_watts: 125 }, tss: 25 },
  { basis: 'heart rate in Z3', readings: { average_heartrate: 150 }, tss: 70 },
  {
    basis: "Strava's power estimate",
    readings: { device_watts: false, average_watts: 250 },
    tss: 0,
  },
])('an hour with $basis scores $tss', async ({ readings, tss }) => {
  const rider = await createRider([buildActivity(readings)]);

  expect(findDay(await refreshPerformance(rider), '2027-03-10').tss).toBe(tss);
});

test('weekly totals start on Monday', async () => {
  const rider = await createRider(
    ['07', '08', '10'].map((day) => buildActivity({ start_date: `2027-03-${day}T10:00:00Z` })),
  );

  expect((await refreshPerformance(rider)).weeks.slice(-2)).toMatchObject([
    { weekStart: '2027-03-01', rideCount: 1 },
    { weekStart: '2027-03-08', rideCount: 2, durationS: 7200, distanceM: 60_000 },
  ]);
});

test('the history covers 180 days', async () => {
  const rider = await createRider(
    ['12', '13'].map((day) => buildActivity({ start_date: `2026-09-${day}T10:00:00Z` })),
  );

  expect((await refreshPerformance(rider)).recentRides).toMatchObject([
    { localDate: '2026-09-13' },
  ]);
});

test("Strava's activities feed neither points nor the form that a coach sees", async () => {
  const rider = await createRider([buildActivity(HOUR_AT_FTP)]);

  await refreshPerformance(rider);

  expect((await rider.get('/me')).body.points).toBe(0);
  expect((await rider.get(`/users/${rider.id}/form`)).body.items.at(-1).ctl).toBe(0);
});

test.each([
  { hours: 46, rideCount: 1 },
  { hours: 48, rideCount: 0 },
])('an outage after $hours hours serves $rideCount cached rides', async ({ hours, rideCount }) => {
  const rider = await createRider([buildActivity()]);
  await refreshPerformance(rider);
  server.clock.advanceTime(milliseconds({ hours }));
  server.strava.setBehaviour({ outage: 'maintenance' });

  const { recentRides, refreshErrorCode } = await refreshPerformance(rider);

  expect(recentRides).toHaveLength(rideCount);
  expect(refreshErrorCode).toBe('strava_unavailable');
});

test('the hourly job deletes expired caches', async () => {
  const rider = await createRider([buildActivity()]);
  await refreshPerformance(rider);
  server.clock.advanceTime(milliseconds({ hours: 47 }));

  await runPeriodicJob(server, 'delete_expired_strava_activities');

  const query = server.database.selectFrom('stravaActivityCaches').selectAll();
  expect(await query.where('userId', '=', rider.id).execute()).toEqual([]);
});

import { expect, test } from 'vitest';

import { addDaysToDate } from '@bunchline/core/localDate.ts';
import { REANALYSIS_BATCH_SIZE } from '@bunchline/server/features/rides/reanalysis.ts';
import { fetchRide, saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { signInUser } from '#test/builders/users.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const samples = buildSamples({ durationS: 3600, powerW: 250, hr: 150 });

function recalculateDay(user, date) {
  return requireSuccess(user.post('/rides/recalculations', { fromDate: date, toDate: date }));
}

test('a new FTP scores later rides and leaves earlier ones unchanged', async () => {
  const user = await signInUser(server, { ftpW: 250 });
  const earlier = await saveRide(user, { startedAt: '2026-03-01T09:00:00Z', samples });

  await user.patch('/me', { ftpW: 275 });
  const later = await saveRide(user, { startedAt: '2026-03-20T09:00:00Z', samples });
  expect(await fetchRide(user, earlier)).toMatchObject({ ftpW: 250, tss: 100 });
  expect(later.tss).toBeCloseTo(82.6, 1);
});

test('a ride saved without FTP is scored when the profile gets one', async () => {
  const user = await signInUser(server);
  const ride = await saveRide(user, { samples });

  await user.patch('/me', { ftpW: 250 });
  expect(ride).toMatchObject({ tss: null, points: 0 });
  expect(await fetchRide(user, ride)).toMatchObject({ ftpW: 250, tss: 100, points: 10 });
});

test('filling in heart rates keeps the FTP that the ride was saved with', async () => {
  const user = await signInUser(server, { ftpW: 250 });
  const ride = await saveRide(user, { samples });

  await user.patch('/me', { ftpW: 300, restHr: 50, maxHr: 190 });
  expect(await fetchRide(user, ride)).toMatchObject({ tss: 100, hrZoneTimesS: [0, 0, 3600, 0, 0] });
});

test('settings that arrive while a ride is being saved are filled in', async () => {
  const user = await signInUser(server);

  const [ride] = await Promise.all([
    saveRide(user, { samples }),
    user.patch('/me', { ftpW: 250 }),
    user.patch('/me', { restHr: 50, maxHr: 190 }),
  ]);
  expect(await fetchRide(user, ride)).toMatchObject({ ftpW: 250, restHr: 50, maxHr: 190 });
});

test('recalculation applies the current FTP to the dates of the range and no others', async () => {
  const user = await signInUser(server, { ftpW: 250 });
  for (const day of ['01', '02', '03', '04']) {
    await saveRide(user, { startedAt: `2026-03-${day}T09:00:00Z`, samples });
  }
  await user.patch('/me', { ftpW: 500 });

  const dateRange = { fromDate: '2026-03-02', toDate: '2026-03-03' };
  const { body } = await user.post('/rides/recalculations', dateRange);
  expect(body).toEqual({ rideCount: 2, isPending: false });
  expect((await user.get('/rides')).body.items.map(({ tss }) => tss)).toEqual([100, 25, 25, 100]);
});

test('recalculation keeps a setting that the profile no longer has', async () => {
  const user = await signInUser(server, { ftpW: 250 });
  const ride = await saveRide(user, { samples });
  await user.patch('/me', { ftpW: null });

  await recalculateDay(user, ride.localDate);
  expect(await fetchRide(user, ride)).toEqual(ride);
});

test('recalculation leaves the rides of other users unchanged', async () => {
  const owner = await signInUser(server, { ftpW: 250 });
  const ride = await saveRide(owner, { samples });
  const user = await signInUser(server, { ftpW: 500 });

  await recalculateDay(user, ride.localDate);
  expect(await fetchRide(owner, ride)).toEqual(ride);
});

test.each([
  ['2026-03-02', '2026-03-01'],
  ['0000-01-01', '2026-03-01'],
])('recalculation from %s to %s is an invalid request', async (fromDate, toDate) => {
  const user = await signInUser(server);

  expect((await user.post('/rides/recalculations', { fromDate, toDate })).status).toBe(400);
});

test('a job scores the rides that exceed one batch', async () => {
  const user = await signInUser(server);
  const shortSamples = buildSamples({ durationS: 36, powerW: 250 });
  const rideCount = 2 * REANALYSIS_BATCH_SIZE + 1;
  for (let index = 0; index < rideCount; index++) {
    const startedAt = `${addDaysToDate('2026-01-01', index)}T09:00:00Z`;
    await saveRide(user, { startedAt, samples: shortSamples });
  }

  await user.patch('/me', { ftpW: 250 });
  await waitForJobs(server);
  const { items } = (await user.get('/rides?limit=200')).body;
  expect(items.map(({ tss }) => tss)).toEqual(Array(rideCount).fill(1));
});

import { beforeEach, expect, test, vi } from 'vitest';

import { loadScoreAggregate } from '@bunchline/server/features/scoring/checkpoints.ts';
import { buildFitFile } from '#test/builders/activityFiles.ts';
import { importRide } from '#test/builders/rideImports.ts';
import { saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { signInUser } from '#test/builders/users.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

/** On this date, the checkpoint holds the rides before 1 March. */
const TODAY = '2027-03-31';

const server = await startServerForFile();

let rider;
beforeEach(async () => {
  server.clock.setTimeMs(Date.parse('2027-02-01T00:00:00Z'));
  rider = await signInUser(server, { ftpW: 200 });
  server.clock.setTimeMs(Date.parse(`${TODAY}T18:00:00Z`));
});

/** Earns one point per kilometre, at 90 km/h. */
function buildRide(startedAt, distanceKm) {
  return { startedAt, samples: buildSamples({ durationS: distanceKm * 40, speedMs: 25 }) };
}

const fetchPoints = async () =>
  (await requireSuccess(rider.get(`/users/${rider.id}/badges`))).points;

test('an imported ride is added to the checkpoint', async () => {
  await fetchPoints();

  await importRide(rider, buildFitFile(buildRide('2027-02-10T09:00:00Z', 10)));

  expect(await fetchPoints()).toBe(10);
});

test('a recalculation changes the points of the checkpoint', async () => {
  const samples = buildSamples({ durationS: 3600, powerW: 200 });
  await saveRide(rider, { startedAt: '2027-02-10T09:00:00Z', samples });
  await requireSuccess(rider.patch('/me', { ftpW: 100 }));
  await fetchPoints();

  await requireSuccess(
    rider.post('/rides/recalculations', { fromDate: '2027-02-10', toDate: '2027-02-10' }),
  );

  expect(await fetchPoints()).toBe(40);
});

test.each([
  ['2027-02-28T23:59:50Z', '2027-03-01T00:00:10Z'],
  ['2027-03-01T00:00:10Z', '2027-02-28T23:59:50Z'],
])('a ride from %s is replaced by a longer recording from %s', async (firstStart, secondStart) => {
  await saveRide(rider, buildRide(firstStart, 10));
  await fetchPoints();

  await saveRide(rider, buildRide(secondStart, 20));

  expect(await fetchPoints()).toBe(20);
});

test('a ride that is replaced just after the checkpoint was read counts once', async () => {
  await saveRide(rider, buildRide('2027-02-28T23:59:50Z', 10));
  await fetchPoints();
  const replaceRideOnce = vi
    .fn()
    .mockImplementationOnce(() => saveRide(rider, buildRide('2027-03-01T00:00:10Z', 20)));
  const database = server.database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      await replaceRideOnce();
      return result;
    },
  });

  expect((await loadScoreAggregate(database, rider.id, TODAY)).points).toBe(10);
});

test('reads during concurrent saves and deletions leave no outdated checkpoint', async () => {
  const days = Array.from({ length: 10 }, (_, index) => 10 + index);

  await Promise.all(
    days.map(async (day) => {
      const [{ id }] = await Promise.all([
        saveRide(rider, buildRide(`2027-02-${day}T09:00:00Z`, 3)),
        saveRide(rider, buildRide(`2027-02-${day}T15:00:00Z`, 1)),
        fetchPoints(),
      ]);
      await Promise.all([fetchPoints(), requireSuccess(rider.delete(`/rides/${id}`))]);
    }),
  );

  expect(await fetchPoints()).toBe(days.length);
});

import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildDailyRideArchive } from '#test/builders/activityFiles.ts';
import { runImport, uploadImport, waitForImport } from '#test/builders/rideImports.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { unlockJobs } from '#test/support/jobs.ts';

import { blockWrites } from './blockWrites.ts';
import { POLL_OPTIONS, startTeamServer } from './teamServer.ts';

const RIDE_COUNT = 300;

async function listRideIds(database) {
  const rides = await database.selectFrom('rides').select('id').orderBy('startedAt').execute();
  return rides.map(({ id }) => id);
}

async function expectEachRideOnce(database, results, rideCount) {
  expect(results.map(({ outcome }) => outcome)).toEqual(Array(rideCount).fill('imported'));
  expect(results.map(({ rideId }) => rideId)).toEqual(await listRideIds(database));
}

test('an import stores every ride once when the server is killed twice', async () => {
  const server = await startTeamServer();
  const { database, instances, connectRiderToNewInstance } = server;
  const countRides = async () => (await listRideIds(database)).length;
  let { rider } = server;

  const { id } = await requireSuccess(uploadImport(rider, buildDailyRideArchive(RIDE_COUNT)));
  for (const minRideCount of [10, 100]) {
    await expect.poll(countRides, { timeout: 60_000 }).toBeGreaterThan(minRideCount);
    await instances.at(-1).kill();
    expect(await countRides()).toBeLessThan(RIDE_COUNT);
    await unlockJobs(server);
    rider = await connectRiderToNewInstance();
  }

  const { results } = await waitForImport(rider, id);
  await expectEachRideOnce(database, results, RIDE_COUNT);
});

test('an upload that is repeated after the server was killed is imported once', async () => {
  const server = await startTeamServer();
  const archive = buildDailyRideArchive(3);
  const id = randomUUID();
  const block = await blockWrites(server, 'ride_imports');

  const upload = uploadImport(server.rider, archive, { id });
  await block.waitForWrite();
  await Promise.all([server.instances[0].kill(), expect(upload).rejects.toThrow('fetch failed')]);
  await block.allowWrites();

  const results = await runImport(await server.connectRiderToNewInstance(), archive, { id });
  await expectEachRideOnce(server.database, results, 3);
});

test('an import continues after its database connection is cut', async () => {
  const server = await startTeamServer();
  const { database, databaseProxy, rider } = server;
  const block = await blockWrites(server, 'ride_streams');

  const { id } = await requireSuccess(uploadImport(rider, buildDailyRideArchive(3)));
  await block.waitForWrite();
  databaseProxy.setReachable(false);
  await block.allowWrites();
  databaseProxy.setReachable(true);

  await expect.poll(() => listRideIds(database), POLL_OPTIONS).toHaveLength(3);
  await expectEachRideOnce(database, (await waitForImport(rider, id)).results, 3);
});

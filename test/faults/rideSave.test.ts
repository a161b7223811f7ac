import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { listRides, saveRide } from '#test/builders/rides.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

import { blockWrites } from './blockWrites.ts';
import { startTeamServer } from './teamServer.ts';

/** Kills the server after it has written the ride's row, and before it writes the samples. */
async function killDuringSave(id) {
  const server = await startTeamServer();
  const block = await blockWrites(server, 'ride_streams');
  const save = saveRide(server.rider, { id });
  await block.waitForWrite();
  await Promise.all([server.instances[0].kill(), expect(save).rejects.toThrow('fetch failed')]);
  await block.allowWrites();
  return server.connectRiderToNewInstance();
}

test('a server that is killed during a save stores no partial ride', async () => {
  const rider = await killDuringSave(randomUUID());

  expect(await listRides(rider)).toEqual([]);
});

test('repeating an interrupted save stores the ride once, with every sample', async () => {
  const id = randomUUID();
  const rider = await killDuringSave(id);

  await saveRide(rider, { id });

  expect(await listRides(rider)).toMatchObject([{ id }]);
  const gpx = await requireSuccess(rider.get(`/rides/${id}/gpx`));
  expect(gpx.toString().match(/<trkpt/g)).toHaveLength(600);
});

test('an acknowledged ride survives a kill', async () => {
  const server = await startTeamServer();
  const ride = await saveRide(server.rider);

  await server.instances[0].kill();

  const rider = await server.connectRiderToNewInstance();
  expect(await requireSuccess(rider.get(`/rides/${ride.id}`))).toEqual(ride);
});

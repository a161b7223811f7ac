import { expect, test } from 'vitest';

import { generateRide } from '@bunchline/dev/simulation/generateRide.ts';
import { buildRideRequest, saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const team = await createTeam(server);
const rider = await team.addMember();

test('the list has only the rides of the caller, newest first', async () => {
  const user = await signInUser(server);
  const newer = await saveRide(user, { startedAt: '2026-03-02T09:00:00Z' });
  const older = await saveRide(user, { startedAt: '2026-03-01T09:00:00Z' });
  await saveRide(rider);

  expect((await user.get('/rides')).body).toEqual({ items: [newer, older], cursor: null });
});

test('paging returns each ride once, also when starts are equal', async () => {
  const user = await signInUser(server);
  const rides = await Promise.all([0, 1, 2].map((t) => saveRide(user, { samples: [{ t }] })));

  const firstPage = (await user.get('/rides?limit=2')).body;
  const lastPage = (await user.get(`/rides?limit=2&cursor=${firstPage.cursor}`)).body;
  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(rides.map(({ id }) => id).sort());
  expect(lastPage.cursor).toBeNull();
});

test('a malformed cursor is an invalid request', async () => {
  expect((await rider.get('/rides?cursor=yesterday')).status).toBe(400);
});

test('a new title is trimmed and stored', async () => {
  const { id } = await saveRide(rider, { title: 'Old' });

  await rider.patch(`/rides/${id}`, { title: ' Café run ' });
  expect((await rider.get(`/rides/${id}`)).body.title).toBe('Café run');
});

test('deleting a ride erases its samples', async () => {
  const { id } = await saveRide(rider);

  await rider.delete(`/rides/${id}`);
  const streams = server.database.selectFrom('rideStreams').selectAll().where('rideId', '=', id);
  expect(await streams.execute()).toEqual([]);
});

test('deleting a ride again succeeds', async () => {
  const { id } = await saveRide(rider);
  await rider.delete(`/rides/${id}`);

  expect((await rider.delete(`/rides/${id}`)).status).toBe(204);
});

test.each([
  ['get', '', undefined],
  ['get', '/series', undefined],
  ['get', '/gpx', undefined],
  ['patch', '', { title: 'Mine' }],
  ['put', '', buildRideRequest({ title: 'Mine' })],
  ['delete', '', undefined],
])('%s /rides/:rideId%s is not found for the admin of the owner', async (method, suffix, body) => {
  const ride = await saveRide(rider);

  expect((await team.admin[method](`/rides/${ride.id}${suffix}`, body)).status).toBe(404);
  expect((await rider.get(`/rides/${ride.id}`)).body).toEqual(ride);
});

test('the series of a six-hour ride has at most 2,000 track points and 300 chart values', async () => {
  const samples = generateRide({ seed: 1, durationS: 21_600, gpsNoiseM: 3 });
  const { id } = await saveRide(rider, { samples });

  const { body } = await rider.get(`/rides/${id}/series`);
  expect(body.track.flat().length).toBeGreaterThan(200);
  expect(body.track.flat().length).toBeLessThanOrEqual(2000);
  expect(body.powerW).toHaveLength(300);
});

test('the GPX export has the title and every position', async () => {
  const { id } = await saveRide(rider, { title: 'Club run' });

  const { body, headers } = await rider.get(`/rides/${id}/gpx`);
  expect(headers.get('content-type')).toBe('application/gpx+xml');
  expect(body.toString()).toContain('<name>Club run</name>');
  expect(body.toString().match(/<trkpt /g)).toHaveLength(600);
});

test('a ride without positions has no GPX export', async () => {
  const { id } = await saveRide(rider, { samples: buildSamples({ durationS: 60, powerW: 200 }) });

  expect(await rider.get(`/rides/${id}/gpx`)).toMatchObject({
    status: 409,
    body: { code: 'ride_has_no_track' },
  });
});

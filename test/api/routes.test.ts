import { describe, expect, test } from 'vitest';

import { MAX_ROUTE_FILE_BYTES } from '@bunchline/core/contract/routes.ts';
import { createEvent } from '#test/builders/events.ts';
import { saveRide } from '#test/builders/rides.ts';
import { buildGpx, buildPoints, importRoute, uploadRouteFile } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { runPeriodicJob, waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const team = await createTeam(server);
const rider = await team.addMember();
const coach = await team.addMember({ role: 'coach' });
const nonMember = (await createTeam(server)).admin;

const listIds = async (user) => (await user.get('/routes')).body.items.map(({ id }) => id);
const findRow = (id) =>
  server.database.selectFrom('routes').select('id').where('id', '=', id).executeTakeFirst();

describe('importing', () => {
  test('replies with the route, which teammates can read', async () => {
    const route = await importRoute(rider);

    expect(route).toMatchObject({ ownerId: rider.id, pointCount: 201, distanceM: 2000 });
    expect((await coach.get(`/routes/${route.id}`)).body).toEqual(route);
  });

  test('a route without a name is named after its file', async () => {
    const { body } = await uploadRouteFile(rider, buildGpx({ name: '' }), { fileName: 'Côte.gpx' });

    expect(body.name).toBe('Côte');
  });

  test('a repeated request changes nothing', async () => {
    const route = await importRoute(rider);

    expect((await uploadRouteFile(rider, buildGpx({ name: 'Other' }), route)).body).toEqual(route);
  });

  test('a repeated request does not bring a deleted route back', async () => {
    const { id } = await importRoute(rider);
    await rider.delete(`/routes/${id}`);
    await waitForJobs(server);

    expect((await uploadRouteFile(rider, buildGpx(), { id })).body.code).toBe('route_deleted');
  });

  test('a file of exactly 10 MB is accepted', async () => {
    const { status } = await uploadRouteFile(rider, buildGpx().padEnd(MAX_ROUTE_FILE_BYTES));

    expect(status).toBe(200);
  });

  test.each([
    ['route_too_large', 413, buildGpx().padEnd(MAX_ROUTE_FILE_BYTES + 1)],
    ['xml_truncated', 422, buildGpx().slice(0, 1000)],
  ])('a file rejected as %s creates no route', async (code, status, content) => {
    expect(await uploadRouteFile(nonMember, content)).toMatchObject({ status, body: { code } });
    expect(await listIds(nonMember)).toEqual([]);
  });
});

describe('a flat 10 km whose elevation alternates by 2 m', () => {
  const getElevationM = (offsetM) => (offsetM % 20 === 0 ? 100 : 102);
  const points = buildPoints({ distanceM: 10_000, getElevationM });

  test('has under 10 m of ascent as a route', async () => {
    expect((await importRoute(rider, { segments: [points] })).ascentM).toBeLessThan(10);
  });

  test('earns no climbing badge as a ride', async () => {
    const samples = points.map(({ lat, lon, ele }, t) => ({ t, lat, lon, altM: ele }));
    await saveRide(rider, { samples });

    const { items } = (await rider.get(`/users/${rider.id}/badges`)).body;
    expect(items.filter(({ earnedAt }) => earnedAt)).toMatchObject([{ code: 'first_ride' }]);
  });
});

describe('the list', () => {
  test('has an outline and no points', async () => {
    await importRoute(rider);

    const [route] = (await coach.get('/routes')).body.items;
    expect(route.outline[0]).toHaveLength(2);
    expect(route).not.toHaveProperty('points');
  });

  test('returns each route once across pages, also when their times are equal', async () => {
    const { admin } = await createTeam(server);
    server.clock.setTimeMs(Date.now());
    const routes = await Promise.all([0, 1, 2].map(() => importRoute(admin)));

    const firstPage = (await admin.get('/routes?limit=2')).body;
    const lastPage = (await admin.get(`/routes?limit=2&cursor=${firstPage.cursor}`)).body;
    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(routes.map(({ id }) => id).sort());
    expect(lastPage.cursor).toBeNull();
  });
});

describe('the export', () => {
  test('has the current name as text', async () => {
    const { id } = await importRoute(rider);
    await rider.patch(`/routes/${id}`, { name: ' Hills & <dales> ' });

    const { body } = await coach.get(`/routes/${id}/gpx`);
    expect(body.toString()).toContain('<name>Hills &amp; &lt;dales&gt;</name>');
  });

  test('has every point and segment of the file', async () => {
    const segments = [buildPoints(), buildPoints({ getElevationM: () => NaN })];
    const { id, createdAt, ...content } = await importRoute(rider, { segments });

    const { body } = await rider.get(`/routes/${id}/gpx`);
    expect((await uploadRouteFile(rider, body)).body).toMatchObject(content);
  });

  test('has none of the times of the file', async () => {
    const timedGpx = buildGpx().replaceAll('</ele>', '</ele><time>2026-03-01T09:00:00Z</time>');
    const { id } = (await uploadRouteFile(rider, timedGpx)).body;

    expect((await coach.get(`/routes/${id}/gpx`)).body.toString()).not.toContain('2026-03-01');
  });
});

describe('access', () => {
  test.each([
    ['read', (id) => nonMember.get(`/routes/${id}`)],
    ['export', (id) => nonMember.get(`/routes/${id}/gpx`)],
    ['replace', (id) => uploadRouteFile(nonMember, buildGpx(), { id })],
    ['rename', (id) => nonMember.patch(`/routes/${id}`, { name: 'Mine' })],
    ['delete', (id) => nonMember.delete(`/routes/${id}`)],
  ])('another team cannot %s a route', async (_action, sendRequest) => {
    const { id } = await importRoute(rider);

    expect((await sendRequest(id)).status).toBe(404);
  });

  test.each(['patch', 'delete'])("a coach cannot %s a rider's route", async (method) => {
    const { id } = await importRoute(rider);

    expect((await coach[method](`/routes/${id}`, { name: 'Mine' })).status).toBe(403);
  });

  test("an admin can delete a rider's route", async () => {
    const { id } = await importRoute(rider);

    await team.admin.delete(`/routes/${id}`);

    expect(await listIds(rider)).not.toContain(id);
  });
});

describe('a deleted route', () => {
  test('is erased', async () => {
    const { id } = await importRoute(rider);

    await rider.delete(`/routes/${id}`);
    await waitForJobs(server);

    expect(await findRow(id)).toBeUndefined();
  });

  test('can be deleted again', async () => {
    const { id } = await importRoute(rider);
    await rider.delete(`/routes/${id}`);

    expect((await rider.delete(`/routes/${id}`)).status).toBe(204);
  });

  test.each([
    ['by its owner', (owner, id) => owner.delete(`/routes/${id}`)],
    [
      'with an account',
      (owner) => server.database.deleteFrom('users').where('id', '=', owner.id).execute(),
    ],
  ])('stays the course of an event when it is deleted %s', async (_cause, deleteRoute) => {
    const owner = await team.addMember();
    const route = await importRoute(owner);
    await createEvent(coach, { routeId: route.id });

    await deleteRoute(owner, route.id);
    await runPeriodicJob(server, 'delete_unused_routes');

    expect((await rider.get(`/routes/${route.id}`)).body).toEqual({ ...route, ownerId: null });
    expect(await listIds(rider)).not.toContain(route.id);
  });

  test('is erased after its last event', async () => {
    const { id } = await importRoute(rider);
    const event = await createEvent(coach, { routeId: id });
    await rider.delete(`/routes/${id}`);
    await waitForJobs(server);

    await coach.delete(`/events/${event.id}`);
    await runPeriodicJob(server, 'delete_unused_routes');

    expect(await findRow(id)).toBeUndefined();
  });
});

test('deleting a team erases its routes, also the course of an event', async () => {
  const { id: teamId, admin } = await createTeam(server);
  const { id } = await importRoute(admin);
  await createEvent(admin, { routeId: id });

  await admin.delete(`/teams/${teamId}/members/${admin.id}`);

  expect(await findRow(id)).toBeUndefined();
});

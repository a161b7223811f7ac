import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { buildEventFields, createEvent, getDateFromToday } from '#test/builders/events.ts';
import { importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { runPeriodicJob, waitForJobs } from '#test/support/jobs.ts';
import { connectSocket, waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

let team, coach, rider;
beforeEach(async () => {
  team = await createTeam(server);
  coach = await team.addMember({ role: 'coach' });
  rider = await team.addMember();
});

const getPath = ({ id }) => `/events/${id}`;
const listEvents = async (user) => (await requireSuccess(user.get('/events'))).items;

describe('access', () => {
  test('a rider reads the event that a coach created', async () => {
    const fields = buildEventFields({
      kind: 'group_ride',
      name: "Côte d'Or <3 🚴",
      startTime: '09:30',
      location: 'Village hall',
      notes: 'Two groups.\nCafé stop.',
    });
    const event = await createEvent(coach, fields);

    const expected = { ...fields, id: event.id, teamId: team.id, route: null, rsvps: [] };
    expect((await rider.get(getPath(event))).body).toEqual(expected);
    expect(await listEvents(rider)).toEqual([expected]);
  });

  test.each(['put', 'patch', 'delete'])('a rider may not %s an event', async (method) => {
    const event = await createEvent(coach);

    expect((await rider[method](getPath(event), buildEventFields())).status).toBe(403);
  });

  test.each(['get', 'put', 'patch', 'delete'])('another team cannot %s it', async (method) => {
    const event = await createEvent(coach);
    const { admin } = await createTeam(server);
    const body = method === 'get' ? undefined : buildEventFields({ name: 'Other' });

    expect((await admin[method](getPath(event), body)).status).toBe(404);
    expect(await listEvents(admin)).toEqual([]);
    expect(await listEvents(rider)).toEqual([event]);
  });

  test('a removed member cannot read the calendar', async () => {
    await team.removeMember(rider);

    expect((await rider.get('/events')).status).toBe(404);
  });
});

describe('writing', () => {
  test.each([
    { name: '  ' },
    { name: 'x'.repeat(81) },
    { kind: 'party' },
    { date: '2027-02-30' },
    { date: '0000-01-01' },
    { date: '2027-03-14T09:00:00Z' },
    { startTime: '24:00' },
    { startTime: '09:30:00' },
    { notes: 'a\0b' },
  ])('rejects %j', async (overrides) => {
    const { body } = await coach.put(`/events/${randomUUID()}`, buildEventFields(overrides));

    expect(body.code).toBe('invalid_request');
  });

  test('a repeated creation does not undo a later edit', async () => {
    const event = await createEvent(coach);
    await team.admin.patch(getPath(event), { name: 'Renamed' });

    expect((await coach.put(getPath(event), buildEventFields())).body.name).toBe('Renamed');
  });

  test('a repeated creation does not restore a deleted event', async () => {
    const event = await createEvent(coach);
    await requireSuccess(team.admin.delete(getPath(event)));

    expect((await coach.put(getPath(event), buildEventFields())).body.code).toBe('event_deleted');
    expect(await listEvents(rider)).toEqual([]);
  });

  test('concurrent edits of different fields are both kept', async () => {
    const event = await createEvent(coach, { startTime: '09:30' });

    await Promise.all([
      coach.patch(getPath(event), { location: 'Airfield' }),
      team.admin.patch(getPath(event), { startTime: null }),
    ]);

    expect(await listEvents(rider)).toEqual([{ ...event, location: 'Airfield', startTime: null }]);
  });

  test('a change tells the apps of the team to fetch the events', async () => {
    const socket = await connectSocket(server.url, rider.token);
    onTestFinished(() => void socket.close());
    const change = waitForEvent(socket, 'data:changed');

    await createEvent(coach);

    expect(await change).toEqual({ topics: ['events'] });
  });
});

test('the first page has every upcoming event, and later pages go back in time', async () => {
  const dates = [900, 0, -170, -400, -580, -581].map(getDateFromToday);
  await Promise.all(dates.map((date) => createEvent(coach, { date })));

  const first = (await rider.get('/events')).body;
  const second = (await rider.get(`/events?cursor=${first.cursor}`)).body;
  const third = (await rider.get(`/events?cursor=${second.cursor}`)).body;

  const datesByPage = [first, second, third].map(({ items }) => items.map(({ date }) => date));
  expect(datesByPage).toEqual([dates.slice(0, 3), dates.slice(3, 5), dates.slice(5)]);
  expect(third.cursor).toBeNull();
});

describe('the course', () => {
  test('is summarized in the event', async () => {
    const { id, name, distanceM, ascentM, outline } = await importRoute(rider);

    const event = await createEvent(coach, { routeId: id });

    expect(event.route).toEqual({ id, name, distanceM, ascentM, outline });
  });

  test('of a new event cannot be a route of another team', async () => {
    const route = await importRoute((await createTeam(server)).admin);
    const fields = buildEventFields({ routeId: route.id });

    expect((await coach.put(`/events/${randomUUID()}`, fields)).body.code).toBe('course_not_found');
    expect(await listEvents(coach)).toEqual([]);
  });

  test('cannot be changed to a route of another team', async () => {
    const route = await importRoute((await createTeam(server)).admin);
    const event = await createEvent(coach);

    const { body } = await coach.patch(getPath(event), { routeId: route.id });

    expect(body.code).toBe('course_not_found');
  });

  test('stays when its route is deleted from the library', async () => {
    const route = await importRoute(rider);
    const event = await createEvent(coach, { routeId: route.id });

    await requireSuccess(rider.delete(`/routes/${route.id}`));
    await runPeriodicJob(server, 'delete_unused_routes');

    expect(await listEvents(rider)).toEqual([event]);
    expect((await rider.get(`/routes/${route.id}`)).body.points).toEqual(route.points);
  });

  test('does not prevent the deletion of the team', async () => {
    const { id, admin } = await createTeam(server);
    await createEvent(admin, { routeId: (await importRoute(admin)).id });

    await requireSuccess(admin.delete(`/teams/${id}/members/${admin.id}`));

    const events = server.database.selectFrom('events').selectAll().where('teamId', '=', id);
    expect(await events.execute()).toEqual([]);
  });
});

describe('notifications', () => {
  const race = { date: '2047-03-10', startTime: '09:30', location: 'Village hall' };

  async function listNotifications(user) {
    await waitForJobs(server);
    return server.pushSender.listCalls(user.id);
  }

  test('a new event is announced with a link to it', async () => {
    const event = await createEvent(coach, race);

    expect(await listNotifications(rider)).toMatchObject([
      {
        title: 'Race added: Spring Classic',
        body: 'Sun 10 Mar, 09:30 · Village hall',
        data: { kind: 'event', path: `events/${event.id}` },
      },
    ]);
  });

  test('an update names the fields that changed', async () => {
    const event = await createEvent(coach, race);
    await waitForJobs(server);

    await coach.patch(getPath(event), { ...race, date: '2047-03-17', startTime: '10:00' });

    expect((await listNotifications(rider)).at(-1)).toMatchObject({
      title: 'Race updated: Spring Classic',
      body: 'The date and start time changed.\nSun 17 Mar, 10:00 · Village hall',
    });
  });

  test('a deletion is announced as a cancellation', async () => {
    const event = await createEvent(coach, { kind: 'group_ride', name: 'Club run' });
    await waitForJobs(server);

    await coach.delete(getPath(event));

    expect((await listNotifications(rider)).at(-1)).toMatchObject({
      title: 'Group ride cancelled: Club run',
      data: { path: `events/${event.id}` },
    });
  });

  test('the author is not notified', async () => {
    await createEvent(coach);

    expect(await listNotifications(coach)).toEqual([]);
  });

  test.each(['put', 'patch'])('a %s that changes nothing notifies nobody', async (method) => {
    const event = await createEvent(coach, race);

    await requireSuccess(coach[method](getPath(event), buildEventFields(race)));

    expect(await listNotifications(rider)).toHaveLength(1);
  });

  test('a past event notifies nobody', async () => {
    const event = await createEvent(coach, { date: getDateFromToday(-1) });

    await requireSuccess(coach.patch(getPath(event), { notes: 'Results are out.' }));
    await requireSuccess(coach.delete(getPath(event)));

    expect(await listNotifications(rider)).toEqual([]);
  });

  test("the team's time zone decides whether an event is past", async () => {
    server.clock.setTimeMs(Date.parse('2047-03-11T03:00:00Z'));
    const pacificTeam = await createTeam(server, { timeZone: 'America/Los_Angeles' });
    const member = await pacificTeam.addMember();

    await createEvent(pacificTeam.admin, race);

    expect(await listNotifications(member)).toHaveLength(1);
  });
});

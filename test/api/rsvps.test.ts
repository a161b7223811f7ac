import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createEvent, getDateFromToday, setRsvp } from '#test/builders/events.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { connectSocket, waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

let team, rider, eventId, eventPath;
beforeEach(async () => {
  team = await createTeam(server);
  rider = await team.addMember();
  eventId = (await createEvent(team.admin)).id;
  eventPath = `/events/${eventId}`;
});

const listRsvps = async () => (await requireSuccess(team.admin.get('/events'))).items[0].rsvps;

async function connectAdmin() {
  const socket = await connectSocket(server.url, team.admin.token);
  onTestFinished(() => void socket.close());
  return socket;
}

describe('answering', () => {
  test.each(['going', 'maybe', 'no'])('teammates see the answer %s', async (status) => {
    await setRsvp(rider, eventId, status);

    expect(await listRsvps()).toEqual([{ userId: rider.id, status }]);
  });

  test('a second answer replaces the first', async () => {
    await setRsvp(rider, eventId, 'going');

    await setRsvp(rider, eventId, 'no');

    expect(await listRsvps()).toEqual([{ userId: rider.id, status: 'no' }]);
  });

  test('an answer tells the apps of the team to fetch the events', async () => {
    const change = waitForEvent(await connectAdmin(), 'data:changed');

    await setRsvp(rider, eventId);

    expect(await change).toEqual({ topics: ['events'] });
  });

  test('an edit of the event keeps the answers', async () => {
    await setRsvp(rider, eventId);

    await requireSuccess(team.admin.patch(eventPath, { date: getDateFromToday(20) }));

    expect(await listRsvps()).toHaveLength(1);
  });

  test('an unknown status is rejected', async () => {
    const { body } = await rider.put(`${eventPath}/rsvp`, { status: 'yes' });

    expect(body.code).toBe('invalid_request');
  });

  test('a member of another team cannot answer', async () => {
    const { admin } = await createTeam(server);

    expect((await admin.put(`${eventPath}/rsvp`, { status: 'going' })).status).toBe(404);
  });

  test('an answer to a deleted event is rejected', async () => {
    await requireSuccess(team.admin.delete(eventPath));

    const { body } = await rider.put(`${eventPath}/rsvp`, { status: 'going' });

    expect(body.code).toBe('event_deleted');
  });
});

describe('removing a member', () => {
  test('withdraws their answer', async () => {
    await setRsvp(rider, eventId);

    await team.removeMember(rider);

    expect(await listRsvps()).toEqual([]);
  });

  test('tells the apps of the team to fetch the events', async () => {
    const change = waitForEvent(await connectAdmin(), 'data:changed');

    await team.removeMember(rider);

    expect((await change).topics).toContain('events');
  });
});

describe('notifications', () => {
  const requests = {
    relocation: () => team.admin.patch(eventPath, { location: 'Airfield' }),
    rescheduling: () => team.admin.patch(eventPath, { startTime: '14:00' }),
    cancellation: () => team.admin.delete(eventPath),
  };

  test.each([
    ['going', 'relocation', 1],
    ['going', 'cancellation', 1],
    ['maybe', 'cancellation', 1],
    ['no', 'relocation', 0],
    ['no', 'cancellation', 0],
    ['no', 'rescheduling', 1],
  ])('after the answer %s, a %s sends %i', async (status, requestName, expectedCount) => {
    await setRsvp(rider, eventId, status);

    await requireSuccess(requests[requestName]());
    await waitForJobs(server);

    const calls = server.pushSender.listCalls(rider.id);
    expect(calls.filter(({ title }) => !title.includes('added'))).toHaveLength(expectedCount);
  });
});

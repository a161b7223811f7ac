import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { buildSendRequest, createChatTeam, listChanges } from '#test/builders/chat.ts';
import { buildEventFields, createEvent, getDateFromToday } from '#test/builders/events.ts';
import { saveRide } from '#test/builders/rides.ts';
import { importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { listPushes } from '#test/support/pushes.ts';
import { waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

let team, chatId, admin, sender, reader;
beforeEach(async () => {
  ({ team, chatId, admin, sender, reader } = await createChatTeam(server));
});

const listMessages = () => listChanges(reader, chatId);

async function getSendErrorCode(overrides) {
  return (await sender.emitMessage(buildSendRequest(chatId, overrides))).error?.code;
}

describe("an event's card", () => {
  test('is posted in the team channel by the creator of the event', async () => {
    const arrival = waitForEvent(reader.socket, 'message:new');

    const { id, date } = await createEvent(admin, { startTime: '09:30' });

    expect(await arrival).toMatchObject({
      chatId,
      senderId: admin.id,
      kind: 'event',
      card: { id, date, title: 'Spring Classic', startTime: '09:30', status: 'created' },
    });
  });

  test('is posted once for a repeated creation', async () => {
    const { id } = await createEvent(admin);

    await requireSuccess(admin.put(`/events/${id}`, buildEventFields()));

    expect(await listMessages()).toHaveLength(1);
  });

  test('is not posted for a past event', async () => {
    await createEvent(admin, { date: getDateFromToday(-1) });

    expect(await listMessages()).toEqual([]);
  });

  test("adds no notification to the event's own", async () => {
    await createEvent(admin);

    expect(await listPushes(server, reader)).toMatchObject([{ data: { kind: 'event' } }]);
  });

  test('follows an edit of the event', async () => {
    const { id } = await createEvent(admin);
    const change = waitForEvent(reader.socket, 'message:changed');

    await admin.patch(`/events/${id}`, { location: 'Airfield' });

    expect((await change).card).toMatchObject({ location: 'Airfield', status: 'updated' });
  });

  test("shows the event's deletion to an app that resyncs", async () => {
    const { id } = await createEvent(admin);
    const [{ changeSequenceNumber }] = await listMessages();

    await admin.delete(`/events/${id}`);

    expect(await listChanges(reader, chatId, changeSequenceNumber)).toMatchObject([
      { card: { title: 'Spring Classic', status: 'deleted' } },
    ]);
  });

  test("is quoted under the event's current name", async () => {
    const { id } = await createEvent(admin);
    const [original] = await listMessages();
    await sender.sendMessage(chatId, { replyToId: original.id });

    await admin.patch(`/events/${id}`, { name: 'Summer Classic' });

    expect((await listMessages()).at(-1).quote).toMatchObject({
      kind: 'event',
      body: 'Summer Classic',
    });
  });

  test('stays deleted when the event is edited', async () => {
    const { id } = await createEvent(admin);
    const [message] = await listMessages();
    await admin.delete(`/messages/${message.id}`);

    await requireSuccess(admin.patch(`/events/${id}`, { name: 'Summer Classic' }));

    expect(await listMessages()).toMatchObject([{ deleted: true, card: null }]);
  });

  test('cannot be sent by a member', async () => {
    const { id } = await createEvent(admin);

    expect(await getSendErrorCode({ kind: 'event', cardId: id })).toBe('invalid_request');
  });
});

describe("a ride's card", () => {
  let ride;
  beforeEach(async () => {
    ride = await saveRide(sender, { title: 'Chaingang' });
  });

  const shareRide = (overrides = {}) =>
    sender.sendMessage(chatId, { kind: 'ride', body: '', cardId: ride.id, ...overrides });

  test('has statistics and no track', async () => {
    await shareRide();

    expect((await listMessages())[0].card).toEqual({
      kind: 'ride',
      id: ride.id,
      title: 'Chaingang',
      startedAt: ride.startedAt,
      timeZone: 'UTC',
      distanceM: ride.distanceM,
      durationS: 600,
      movingS: 600,
      ascentM: 0,
      avgPowerW: 200,
      points: ride.points,
    });
  });

  test('ignores figures that the sender supplies', async () => {
    const { card } = await shareRide({ card: { kind: 'ride', avgPowerW: 450 } });

    expect(card.avgPowerW).toBe(200);
  });

  test("cannot be made from a teammate's ride", async () => {
    const { id } = await saveRide(reader);

    expect(await getSendErrorCode({ kind: 'ride', cardId: id })).toBe('not_found');
  });

  test("is notified under the ride's title", async () => {
    await shareRide();

    expect(await listPushes(server, reader)).toMatchObject([{ body: 'Ride: Chaingang' }]);
  });

  test('is acknowledged again after the ride has been deleted', async () => {
    const message = await shareRide();
    await requireSuccess(sender.delete(`/rides/${ride.id}`));

    expect(await shareRide({ clientId: message.clientId })).toEqual(message);
  });

  test('is erased with its message', async () => {
    const { id } = await shareRide();

    await sender.delete(`/messages/${id}`);

    expect(await listMessages()).toMatchObject([{ deleted: true, card: null }]);
  });

  test('is disclosed by a report', async () => {
    const { id, card } = await shareRide();

    await reader.put(`/messages/${id}/report`, { reason: 'spam' });

    const { items } = await requireSuccess(admin.get(`/teams/${team.id}/reports`));
    expect(items).toMatchObject([{ message: { card } }]);
  });
});

describe("a route's card", () => {
  test("summarizes a teammate's route", async () => {
    const { id, name, distanceM, ascentM } = await importRoute(reader);

    const { card } = await sender.sendMessage(chatId, { kind: 'route', cardId: id });

    expect(card).toEqual({ kind: 'route', id, title: name, distanceM, ascentM });
  });

  test("cannot be made from another team's route", async () => {
    const { id } = await importRoute((await createTeam(server)).admin);

    expect(await getSendErrorCode({ kind: 'route', cardId: id })).toBe('not_found');
  });
});

test('a card requires cardId', async () => {
  expect(await getSendErrorCode({ kind: 'ride' })).toBe('invalid_request');
});

test('a text message must not have a cardId', async () => {
  expect(await getSendErrorCode({ cardId: randomUUID() })).toBe('invalid_request');
});

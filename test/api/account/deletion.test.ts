import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { getMediaStorageKey } from '@bunchline/server/features/chat/media/queries.ts';
import { createChatTeam, listChanges } from '#test/builders/chat.ts';
import { createEvent } from '#test/builders/events.ts';
import { buildImage, buildWav } from '#test/builders/media.ts';
import { fetchOwnWeek, publishPlan } from '#test/builders/plans.ts';
import { saveRide } from '#test/builders/rides.ts';
import { importRoute } from '#test/builders/routes.ts';
import { connectStrava } from '#test/builders/strava.ts';
import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

async function deleteAccount(user) {
  await requireSuccess(user.delete('/me'));
  await waitForJobs(server);
}

const listRows = (table, column, value) =>
  server.database.selectFrom(table).selectAll().where(column, '=', value).execute();

describe('a user without a team', () => {
  test('loses every session', async () => {
    const phone = await signInUser(server);
    const tablet = await signInUser(server, { email: phone.email });

    await deleteAccount(phone);

    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(401);
  });

  test('gets an empty account on signing in again', async () => {
    const user = await signInUser(server, { displayName: 'Rae' });
    await saveRide(user);
    await deleteAccount(user);

    const newUser = await signInUser(server, { email: user.email });

    expect((await newUser.get('/me')).body).toMatchObject({ displayName: null, points: 0 });
  });
});

test('deletion revokes the access at Strava', async () => {
  const { admin } = await createTeam(server);
  const athlete = await connectStrava(server, admin);

  await deleteAccount(admin);

  expect(athlete.grant).toBeNull();
});

describe('an admin', () => {
  test('must hand over while other members remain', async () => {
    const team = await createTeam(server);
    await team.addMember();

    expect(await team.admin.delete('/me')).toMatchObject({
      status: 409,
      body: { code: 'last_admin' },
    });
    expect((await team.admin.get('/me')).body.membership.role).toBe('admin');
  });

  test('cannot go at the same time as the only other admin', async () => {
    const team = await createTeam(server);
    const admins = [team.admin, await team.addMember({ role: 'admin' })];
    await team.addMember();

    const responses = await Promise.all(admins.map((admin) => admin.delete('/me')));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('who is the last member deletes the team too', async () => {
    const team = await createTeam(server);
    await createEvent(team.admin, { routeId: (await importRoute(team.admin)).id });

    await deleteAccount(team.admin);

    expect(await listRows('teams', 'id', team.id)).toEqual([]);
  });
});

describe("after a member's deletion", () => {
  let team, chatId, admin, sender, reader;
  beforeEach(async () => {
    ({ team, chatId, admin, sender, reader } = await createChatTeam(server));
  });

  test('their socket is closed', async () => {
    const disconnection = waitForEvent(sender.socket, 'disconnect');

    await deleteAccount(sender);

    expect(await disconnection).toBe('io server disconnect');
  });

  test('teammates fetch the members and routes again', async () => {
    await deleteAccount(sender);

    await expect
      .poll(() => reader.listEvents('data:changed'))
      .toContainEqual({ topics: expect.arrayContaining(['team', 'routes']) });
  });

  test('their text messages remain', async () => {
    await sender.sendMessage(chatId, { body: 'See you Sunday' });

    await deleteAccount(sender);

    expect(await listChanges(reader, chatId)).toMatchObject([{ body: 'See you Sunday' }]);
  });

  test('their voice messages are deleted with the files', async () => {
    const message = await sender.sendMedia(chatId, 'voice', buildWav(2));

    await deleteAccount(sender);

    expect(await listChanges(reader, chatId, message.changeSequenceNumber)).toMatchObject([
      { deleted: true, mediaPath: null },
    ]);
    expect(await server.storage.exists(getMediaStorageKey(path.basename(message.mediaPath)))).toBe(
      false,
    );
  });

  test('the caption of their photo remains as text', async () => {
    const photo = await buildImage().toBuffer();
    const media = await requireSuccess(sender.uploadMedia(chatId, photo, { kind: 'image' }));
    await sender.sendMessage(chatId, { kind: 'image', mediaId: media.id, body: 'The summit' });

    await deleteAccount(sender);

    expect(await listChanges(reader, chatId)).toMatchObject([
      { kind: 'text', body: 'The summit', mediaPath: null },
    ]);
  });

  test('a ride that they shared is gone from the chat and its quotes', async () => {
    const ride = await saveRide(sender, { title: 'Ride to the clinic' });
    const message = await sender.sendMessage(chatId, { kind: 'ride', cardId: ride.id, body: '' });
    await reader.sendMessage(chatId, { replyToId: message.id });

    await deleteAccount(sender);

    expect(JSON.stringify(await listChanges(reader, chatId))).not.toContain('clinic');
  });

  test('their media is gone from a team that they had left', async () => {
    const { mediaPath } = await sender.sendMedia(chatId, 'voice', buildWav(2));
    await requireSuccess(sender.delete(`/teams/${team.id}/members/${sender.id}`));

    await deleteAccount(sender);

    expect((await reader.get(mediaPath)).status).toBe(404);
  });

  test('no stored notification names them', async () => {
    await sender.sendMessage(chatId);
    await waitForJobs(server);
    expect(await listRows('notifications', 'teamId', team.id)).toHaveLength(1);

    await deleteAccount(sender);

    expect(await listRows('notifications', 'teamId', team.id)).toEqual([]);
  });

  test('their routes are erased, except the course of an event', async () => {
    await importRoute(sender, { name: 'Commute' });
    const course = await importRoute(sender, { name: 'Race loop' });
    const event = await createEvent(admin, { routeId: course.id });

    await deleteAccount(sender);

    expect((await reader.get(`/events/${event.id}`)).body.route.name).toBe('Race loop');
    expect(await listRows('routes', 'teamId', team.id)).toMatchObject([
      { name: 'Race loop', ownerId: null },
    ]);
  });

  test('the plans that they wrote for others remain', async () => {
    const coach = await team.addMember({ role: 'coach' });
    await publishPlan(coach, [reader], '2026-03-02');

    await deleteAccount(coach);

    expect((await fetchOwnWeek(reader, '2026-03-02')).workouts).toHaveLength(1);
  });
});

import path from 'node:path';

import { describe, expect, test, vi } from 'vitest';

import { getMediaStorageKey } from '@bunchline/server/features/chat/media/queries.ts';
import { createPopulatedAccount, fetchExport } from '#test/builders/accounts.ts';
import { createChatTeam, getTeamChatId } from '#test/builders/chat.ts';
import { buildWav } from '#test/builders/media.ts';
import { insertMessageHistory } from '#test/builders/messageHistory.ts';
import { buildWorkout, publishPlan, saveDraft } from '#test/builders/plans.ts';
import { runImport } from '#test/builders/rideImports.ts';
import { saveRide } from '#test/builders/rides.ts';
import { importRoute, uploadRouteFile } from '#test/builders/routes.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

test('importing the archive gives another account the same outdoor and indoor rides', async () => {
  const user = await signInUser(server, { ftpW: 250 });
  const effort = { durationS: 300, powerW: 220, hr: 150, speedMs: 9 };
  const rides = [
    await saveRide(user),
    await saveRide(user, {
      startedAt: '2026-02-01T18:00:00.000Z',
      samples: buildSamples(effort, { pauseS: 60 }, effort),
    }),
  ];
  const otherUser = await signInUser(server, { ftpW: 250 });

  await runImport(otherUser, (await fetchExport(user)).bytes);

  expect((await otherUser.get('/rides')).body.items).toMatchObject(
    rides.map(({ startedAt, durationS, elapsedS, tss, avgHr, distanceM }) => ({
      startedAt,
      durationS,
      elapsedS,
      tss,
      avgHr,
      distanceM: expect.closeTo(distanceM),
    })),
  );
});

test('an exported route imports as the same route', async () => {
  const { admin } = await createTeam(server);
  const { id, name, pointCount, distanceM, ascentM } = await importRoute(admin);

  const { files } = await fetchExport(admin);

  const { body } = await uploadRouteFile(admin, files[`routes/${id}.gpx`]);
  expect(body).toMatchObject({ name, pointCount, distanceM, ascentM });
});

test('a long history has every message once, in order', async () => {
  const { admin } = await createTeam(server);
  await insertMessageHistory(server.database, await getTeamChatId(admin), 2001);

  const messages = (await fetchExport(admin)).readJson('chat/messages.json');

  expect(messages.map(({ body }) => Number(body.match(/\d+/)))).toEqual(
    Array.from({ length: 2001 }, (_, index) => index + 1),
  );
});

test('a sixth export in an hour is refused', async () => {
  const user = await signInUser(server);
  await Promise.all(Array.from({ length: 5 }, () => fetchExport(user)));

  expect(await user.get('/me/export')).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
  });
});

describe('a voice message', () => {
  const voice = buildWav(2, Math.sin);

  async function sendVoiceMessage() {
    const { sender, chatId } = await createChatTeam(server);
    const { mediaPath } = await sender.sendMedia(chatId, 'voice', voice);
    return { sender, mediaId: path.basename(mediaPath) };
  }

  test('is exported as its file', async () => {
    const { sender, mediaId } = await sendVoiceMessage();

    expect((await fetchExport(sender)).files[`chat/media/${mediaId}.wav`]).toEqual(voice);
  });

  test('whose file is lost does not prevent the export', async () => {
    const { sender, mediaId } = await sendVoiceMessage();
    await server.storage.delete(getMediaStorageKey(mediaId));

    expect((await fetchExport(sender)).readJson('chat/messages.json')).toMatchObject([{ mediaId }]);
  });

  test('fails the download while the storage is unreachable', async () => {
    const { sender } = await sendVoiceMessage();
    vi.spyOn(server.storage, 'getBytes').mockRejectedValueOnce(new Error('Connection refused'));

    await expect(sender.get('/me/export')).rejects.toThrow('terminated');
  });
});

async function listExportedTexts(user, texts) {
  const content = Object.entries((await fetchExport(user)).files).join();
  return texts.filter((text) => content.includes(text));
}

test('the archive has no credentials', async () => {
  const { user, deviceToken } = await createPopulatedAccount(server);

  const texts = [user.token, deviceToken, 'tokenHash', 'encryptedTokens'];
  expect(await listExportedTexts(user, texts)).toEqual([]);
});

test("the archive has none of a teammate's address, ride, route, plan and quoted message", async () => {
  const { user, admin } = await createPopulatedAccount(server);
  const ride = await saveRide(admin);
  const route = await importRoute(admin);
  await publishPlan(user, [admin], '2026-03-09', [buildWorkout({ title: 'For Ada' })]);

  const texts = [admin.email, ride.id, route.id, 'For Ada', 'Coffee stop?'];
  expect(await listExportedTexts(user, texts)).toEqual([]);
});

test("the archive has the published plan and not the coach's draft", async () => {
  const team = await createTeam(server);
  const rider = await team.addMember();
  await publishPlan(team.admin, [rider], '2026-03-02', [buildWorkout({ title: 'Tempo' })]);
  await saveDraft(team.admin, [rider], '2026-03-02', [buildWorkout({ title: 'Sprints' })]);

  expect(await listExportedTexts(rider, ['Tempo', 'Sprints'])).toEqual(['Tempo']);
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { buildDailyRideArchive } from '#test/builders/activityFiles.ts';
import { listChanges } from '#test/builders/chat.ts';
import { buildWav } from '#test/builders/media.ts';
import { uploadImport, waitForImport } from '#test/builders/rideImports.ts';
import { saveRide } from '#test/builders/rides.ts';
import { runDocumentedCommands } from '#test/support/documentedCommands.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { unlockJobs } from '#test/support/jobs.ts';
import { createClusterFromBuild } from '#test/support/serverProcess.ts';

import { blockWrites } from './blockWrites.ts';
import { connectMember, startTeamServer } from './teamServer.ts';

/** Returns the directory of the backup. */
async function backUpServer({ variables }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'bunchline-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await runDocumentedCommands('Backup', directory, variables);
  return directory;
}

/** Restores into a new database and media directory. `rider` keeps the session of `member`. */
async function restoreServer(backupDirectory, member) {
  const cluster = await createClusterFromBuild();
  onTestFinished(cluster.stop);
  await runDocumentedCommands('Restore', backupDirectory, cluster.variables);
  return { ...cluster, rider: await connectMember(await cluster.startInstance(), member) };
}

test('a restored server returns the same account, rides, messages and media', async () => {
  const server = await startTeamServer();
  const { rider, teamId, chatId } = server;
  const ride = await saveRide(rider);
  const { mediaPath } = await rider.sendMedia(chatId, 'voice', buildWav(3, Math.sin));
  const paths = ['/me', `/teams/${teamId}/members`, '/rides', `/rides/${ride.id}/gpx`, mediaPath];
  const readAll = (client) => Promise.all(paths.map((url) => requireSuccess(client.get(url))));

  const restored = await restoreServer(await backUpServer(server), rider);

  expect(await readAll(restored.rider)).toEqual(await readAll(rider));
  expect(await listChanges(restored.rider, chatId)).toEqual(await listChanges(rider, chatId));
});

test('a restored server completes an import that was running during the backup', async () => {
  const server = await startTeamServer();
  const block = await blockWrites(server, 'rides');
  const { id } = await requireSuccess(uploadImport(server.rider, buildDailyRideArchive(3)));
  await block.waitForWrite();

  const restored = await restoreServer(await backUpServer(server), server.rider);
  await unlockJobs(restored);

  const { results } = await waitForImport(restored.rider, id);
  expect(results.map(({ outcome }) => outcome)).toEqual(Array(3).fill('imported'));
});

test('a restored server numbers new changes above the cursors that phones hold', async () => {
  const server = await startTeamServer();
  const { rider, chatId } = server;
  const backupDirectory = await backUpServer(server);
  await rider.sendMessage(chatId, { body: 'After the backup' });
  const { cursor } = await requireSuccess(rider.get(`/chats/${chatId}/changes?cursor=0`));

  const restored = await restoreServer(backupDirectory, rider);
  const message = await restored.rider.sendMessage(chatId, { body: 'After the restore' });

  expect(await listChanges(restored.rider, chatId, cursor)).toEqual([message]);
});

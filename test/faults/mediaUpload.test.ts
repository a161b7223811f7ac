import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { buildWav } from '#test/builders/media.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startDelayedJobs } from '#test/support/jobs.ts';

import { blockWrites } from './blockWrites.ts';
import { startTeamServer } from './teamServer.ts';

const recording = buildWav(3, Math.sin);

const listFileNames = ({ variables }) => readdir(path.join(variables.MEDIA_DIRECTORY, 'chat'));

/** Kills the server after it has written the file, and before it stores the row. */
async function killDuringUpload(server, mediaId) {
  const block = await blockWrites(server, 'chat_media');
  const upload = server.rider.uploadMedia(server.chatId, recording, { kind: 'voice', mediaId });
  await block.waitForWrite();
  await Promise.all([server.instances[0].kill(), expect(upload).rejects.toThrow('fetch failed')]);
  await block.cancelWrite();
  await block.allowWrites();
  return server.connectRiderToNewInstance();
}

test('repeating an interrupted upload stores one complete file', async () => {
  const server = await startTeamServer();
  const mediaId = randomUUID();
  const rider = await killDuringUpload(server, mediaId);

  const { mediaPath } = await requireSuccess(
    rider.uploadMedia(server.chatId, recording, { kind: 'voice', mediaId }),
  );

  expect(await requireSuccess(rider.get(mediaPath))).toEqual(recording);
  expect(await listFileNames(server)).toEqual([mediaId]);
});

test('the file of an interrupted upload is deleted, and that of a complete one is kept', async () => {
  const server = await startTeamServer();
  const { mediaPath } = await server.rider.sendMedia(server.chatId, 'voice', recording);
  await killDuringUpload(server, randomUUID());
  expect(await listFileNames(server)).toHaveLength(2);

  await startDelayedJobs(server);

  await expect.poll(() => listFileNames(server)).toEqual([path.basename(mediaPath)]);
});

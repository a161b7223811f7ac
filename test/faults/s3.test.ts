import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { getMediaStorageKey } from '@bunchline/server/features/chat/media/queries.ts';
import { buildDailyRideArchive } from '#test/builders/activityFiles.ts';
import { buildImage, buildWav } from '#test/builders/media.ts';
import { runImport, uploadImport, waitForImport } from '#test/builders/rideImports.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { listJobs, unlockJobs } from '#test/support/jobs.ts';

import { blockWrites } from './blockWrites.ts';
import { startS3ServerForFile } from './s3Server.ts';
import { connectMember, OUTAGES, startProxyForTest, startTeamServer } from './teamServer.ts';

const s3 = await startS3ServerForFile();
const recording = buildWav(3, Math.sin);

const getKey = ({ mediaPath }) => getMediaStorageKey(path.basename(mediaPath));

describe('two instances on one bucket', () => {
  /** `rider` uses the first instance and `teammate` the second. */
  async function startTwoInstances() {
    const server = await startTeamServer({ instanceCount: 2, environment: s3.environment });
    return { ...server, teammate: await connectMember(server.instances[1], server.members[1]) };
  }

  test('each serves the whole of a recording that the other stored, even for a range', async () => {
    const { rider, teammate, chatId } = await startTwoInstances();
    const longRecording = buildWav(300, Math.sin);
    const { mediaPath } = await rider.sendMedia(chatId, 'voice', longRecording);

    for (const headers of [{}, { range: 'bytes=0-1' }]) {
      const response = await teammate.sendRequest(mediaPath, { headers });
      expect(response.status).toBe(200);
      expect(response.headers.get('content-type')).toBe('audio/wav');
      expect(response.body.equals(longRecording)).toBe(true);
    }
  });

  test("deleting a message deletes its photo's object", async () => {
    const { rider, teammate, chatId } = await startTwoInstances();
    const message = await teammate.sendMedia(chatId, 'image', await buildImage().toBuffer());
    expect(await s3.storage.exists(getKey(message))).toBe(true);

    await requireSuccess(rider.delete(`/messages/${message.id}`));

    await expect.poll(() => s3.storage.exists(getKey(message))).toBe(false);
  });

  test('a missing object is not_found, unlike an outage', async () => {
    const { rider, teammate, chatId } = await startTwoInstances();
    const message = await rider.sendMedia(chatId, 'voice', recording);

    await s3.storage.delete(getKey(message));

    expect((await teammate.get(message.mediaPath)).body.code).toBe('not_found');
  });

  test('one completes the import of an archive that the other received', async () => {
    const server = await startTeamServer({ environment: s3.environment });
    const block = await blockWrites(server, 'rides');
    const { id } = await requireSuccess(uploadImport(server.rider, buildDailyRideArchive(20)));
    await block.waitForWrite();
    const riderOnSecondInstance = await server.connectRiderToNewInstance();

    await server.instances[0].kill();
    await block.allowWrites();
    await unlockJobs(server);

    const { results } = await waitForImport(riderOnSecondInstance, id);
    expect(results.map(({ outcome }) => outcome)).toEqual(Array(20).fill('imported'));
  });
});

describe('a storage outage', () => {
  async function startServerWithStorageProxy() {
    const storageProxy = await startProxyForTest(s3.environment.S3_ENDPOINT);
    const environment = { ...s3.environment, S3_ENDPOINT: storageProxy.url };
    return { ...(await startTeamServer({ environment })), storageProxy };
  }

  test.each(OUTAGES)(
    'transfers fail with storage_unavailable while S3 $outage, and succeed afterwards',
    async ({ setAvailable }) => {
      const { storageProxy, rider, chatId } = await startServerWithStorageProxy();
      const { mediaPath } = await rider.sendMedia(chatId, 'voice', recording);
      const archive = buildDailyRideArchive(1);
      const id = randomUUID();
      const uploadVoice = () =>
        rider.uploadMedia(chatId, recording, { kind: 'voice', mediaId: id });

      setAvailable(storageProxy, false);
      const responses = await Promise.all([
        rider.get(mediaPath),
        uploadVoice(),
        uploadImport(rider, archive, { id }),
      ]);
      setAvailable(storageProxy, true);

      expect(responses).toMatchObject(
        Array(3).fill({ status: 503, body: { code: 'storage_unavailable' } }),
      );
      const media = await requireSuccess(uploadVoice());
      expect(await requireSuccess(rider.get(media.mediaPath))).toEqual(recording);
      expect(await runImport(rider, archive, { id })).toMatchObject([{ outcome: 'imported' }]);
    },
  );

  test('uploads that wait for S3 do not block a text message', async () => {
    const server = await startServerWithStorageProxy();
    const { storageProxy, rider, chatId } = server;
    // More than the server has database connections.
    const uploadCount = 15;

    storageProxy.setResponsive(false);
    const uploads = Array.from({ length: uploadCount }, () =>
      rider.uploadMedia(chatId, recording, { kind: 'voice' }),
    );
    await expect.poll(() => listJobs(server, 'delete_incomplete_media')).toHaveLength(uploadCount);

    const firstResult = await Promise.race([...uploads, rider.sendMessage(chatId)]);
    expect(firstResult).toMatchObject({ kind: 'text' });
  });
});

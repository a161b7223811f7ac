import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { milliseconds } from 'date-fns';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { MAX_MEDIA_BYTES } from '@bunchline/core/contract/media.ts';
import { getMediaStorageKey } from '@bunchline/server/features/chat/media/queries.ts';
import { buildSendRequest, createChatTeam } from '#test/builders/chat.ts';
import { buildImage, buildWav } from '#test/builders/media.ts';
import { runPeriodicJob, waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const { chatId, admin, sender, reader } = await createChatTeam(server);
const photo = await buildImage().toBuffer();

const upload = async (kind, bytes, query = {}) =>
  (await sender.uploadMedia(chatId, bytes, { kind, ...query })).body;
const isFileStored = ({ mediaPath }) =>
  server.storage.exists(getMediaStorageKey(path.basename(mediaPath)));

describe('photos', () => {
  test('a photo is scaled to 1,600 px', async () => {
    const message = await sender.sendMedia(chatId, 'image', await buildImage(3200, 800).toBuffer());

    const { body } = await reader.get(message.mediaPath);
    expect(message).toMatchObject({ widthPx: 1600, heightPx: 400 });
    expect(await sharp(body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 400,
    });
  });

  test('a photo loses its EXIF data but keeps its orientation', async () => {
    const original = await buildImage(40, 30)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 0/1 0/1' } })
      .toBuffer();

    const { body } = await reader.get(
      (await sender.sendMedia(chatId, 'image', original)).mediaPath,
    );

    const { exif, width, height } = await sharp(body).metadata();
    expect({ exif, width, height }).toEqual({ exif: undefined, width: 30, height: 40 });
  });

  test('50 megapixels are accepted', async () => {
    const image = await buildImage(10_000, 5000).toBuffer();

    expect((await upload('image', image)).kind).toBe('image');
  });

  test('more than 50 megapixels are refused', async () => {
    const image = await buildImage(10_000, 5001).toBuffer();

    expect((await upload('image', image)).code).toBe('image_too_large');
  });

  test('the size limit of 10 MB is inclusive', async () => {
    const padPhoto = (byteCount) => Buffer.concat([photo], byteCount);

    expect((await upload('image', padPhoto(MAX_MEDIA_BYTES))).kind).toBe('image');
    expect((await upload('image', padPhoto(MAX_MEDIA_BYTES + 1))).code).toBe('media_too_large');
  });
});

describe('voice', () => {
  test('a voice message is served unchanged, with the duration of its content', async () => {
    const recording = buildWav(4.2);

    const message = await sender.sendMedia(chatId, 'voice', recording);

    const { body, headers } = await reader.get(message.mediaPath);
    expect(message.durationS).toBe(4);
    expect(headers.get('content-type')).toBe('audio/wav');
    expect(body.equals(recording)).toBe(true);
  });

  test('a recording may have 10 MB and no more', async () => {
    const padRecording = (byteCount) => Buffer.concat([buildWav(2)], byteCount);

    expect((await upload('voice', padRecording(MAX_MEDIA_BYTES))).kind).toBe('voice');
    expect((await upload('voice', padRecording(MAX_MEDIA_BYTES + 1))).code).toBe('media_too_large');
  });

  test('a recording that stopped at 5 minutes is accepted', async () => {
    expect((await upload('voice', buildWav(300.2))).durationS).toBe(300);
  });

  test('a longer recording is refused whatever duration it declares', async () => {
    expect((await upload('voice', buildWav(301), { durationS: 10 })).code).toBe('voice_too_long');
  });
});

test.each([
  ['an empty file', 'image', Buffer.alloc(0)],
  ['SVG', 'image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', 'image', photo.subarray(0, 100)],
  ['audio', 'image', buildWav(2)],
  ['a photo', 'voice', photo],
  ['a truncated WAV header', 'voice', buildWav(2).subarray(0, 20)],
])('%s is refused as kind %s', async (_name, kind, bytes) => {
  expect((await upload(kind, bytes)).code).toBe('unsupported_media');
});

describe('attaching and access', () => {
  test('repeating the upload and the send gives the same message', async () => {
    const request = buildSendRequest(chatId, { kind: 'image', mediaId: randomUUID() });
    async function sendPhoto() {
      await upload('image', photo, { mediaId: request.mediaId });
      return sender.sendMessage(chatId, request);
    }

    expect(await sendPhoto()).toEqual(await sendPhoto());
  });

  test("another member's upload can be neither attached nor replaced", async () => {
    const fields = { kind: 'image', mediaId: (await upload('image', photo)).id };

    const ack = await reader.emitMessage(buildSendRequest(chatId, fields));

    expect(ack.error.code).toBe('media_not_found');
    expect((await reader.uploadMedia(chatId, photo, fields)).status).toBe(409);
  });

  test('a teammate outside a group can neither download nor upload its media', async () => {
    const groupId = await sender.createGroup([reader]);
    const { mediaPath } = await sender.sendMedia(groupId, 'image', photo);

    expect((await admin.get(mediaPath)).status).toBe(404);
    expect((await admin.get(mediaPath.replace(groupId, chatId))).status).toBe(404);
    expect((await admin.uploadMedia(groupId, photo, { kind: 'image' })).status).toBe(404);
  });

  test('a report lets admins download that photo', async () => {
    const message = await sender.sendMedia(await sender.createGroup([reader]), 'image', photo);

    await reader.put(`/messages/${message.id}/report`, { reason: 'inappropriate' });

    expect((await admin.get(message.mediaPath)).status).toBe(200);
  });
});

describe('removal', () => {
  test('deleting a message deletes its file', async () => {
    const message = await sender.sendMedia(chatId, 'image', photo);

    await sender.delete(`/messages/${message.id}`);

    expect((await reader.get(message.mediaPath)).status).toBe(404);
    await waitForJobs(server);
    expect(await isFileStored(message)).toBe(false);
  });

  test('only an upload that stays unused for a day is deleted', async () => {
    const used = await sender.sendMedia(chatId, 'image', photo);
    const expired = await upload('image', photo);
    server.clock.advanceTime(milliseconds({ hours: 2 }));
    const recent = await upload('image', photo);
    server.clock.advanceTime(milliseconds({ hours: 23 }));

    await runPeriodicJob(server, 'delete_orphaned_media');

    expect(await Promise.all([used, expired, recent].map(isFileStored))).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('the files of a deleted team are deleted', async () => {
    const other = await createChatTeam(server);
    const message = await other.sender.sendMedia(other.chatId, 'image', photo);
    for (const user of [other.sender, other.reader, other.admin]) {
      await user.delete(`/teams/${other.team.id}/members/${user.id}`);
    }

    await runPeriodicJob(server, 'delete_orphaned_media');

    expect(await isFileStored(message)).toBe(false);
  });
});

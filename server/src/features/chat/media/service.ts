import { getMediaPath, type Media, type UploadMediaQuery } from '@bunchline/core/contract/media.ts';
import type { ServerContext } from '#server/context.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';
import { isMissingFileError } from '#server/integrations/storage.ts';

import { prepareMedia } from './content.ts';
import { scheduleIncompleteMediaDeletion } from './jobs.ts';
import { getMedia, getMediaStorageKey, hasMedia, insertMedia } from './queries.ts';

interface Upload extends UploadMediaQuery {
  chatId: string;
  mediaId: string;
  uploaderId: string;
  bytes: Buffer;
}

/** Stores an upload by a member of the chat. Repeating `mediaId` changes nothing. */
export async function storeMedia(
  { database, clock, storage }: Pick<ServerContext, 'database' | 'clock' | 'storage'>,
  upload: Upload,
): Promise<Media> {
  const { chatId, mediaId, uploaderId, kind } = upload;
  const { bytes, ...properties } = await prepareMedia(upload.bytes, upload);

  // No transaction: during a storage outage, uploads would hold every database connection.
  if (!(await hasMedia(database, mediaId))) {
    await scheduleIncompleteMediaDeletion(database, mediaId);
    await storage.put(getMediaStorageKey(mediaId), bytes, { contentType: properties.contentType });
    const createdAt = new Date(clock.getTimeMs());
    await insertMedia(database, {
      ...properties,
      id: mediaId,
      chatId,
      uploaderId,
      kind,
      createdAt,
    });
  }

  const media = await getMedia(database, mediaId);
  if (media.uploaderId !== uploaderId) {
    throw new RequestError(409, 'id_conflict', "mediaId is the id of another user's upload");
  }
  return { ...media, mediaPath: getMediaPath(media.chatId ?? chatId, mediaId) };
}

/** Reads the whole file, because a stream to a slow client would exceed the storage's timeout. */
export async function readMediaFile(
  { storage }: Pick<ServerContext, 'storage'>,
  mediaId: string,
): Promise<Buffer> {
  try {
    return Buffer.from(await storage.getBytes(getMediaStorageKey(mediaId)));
  } catch (error) {
    // A restored database can refer to a file that was deleted after the backup.
    throw isMissingFileError(error) ? new NotFoundError('Media') : error;
  }
}

import { getMediaPath, type Media, type UploadMediaQuery } from '@bunchline/core/contract/media.ts';
import type { ServerContext } from '#server/context.ts';
import { RequestError } from '#server/errors.ts';

import { prepareMedia } from './content.ts';
import { getMedia, getStorageKey, insertMedia } from './queries.ts';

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

  await database.transaction().execute(async (transaction) => {
    const createdAt = new Date(clock.getTimeMs());
    const row = { ...properties, id: mediaId, chatId, uploaderId, kind, createdAt };
    if (await insertMedia(transaction, row)) {
      await storage.put(getStorageKey(mediaId), bytes, { contentType: properties.contentType });
    }
  });

  const media = await getMedia(database, mediaId);
  if (media.uploaderId !== uploaderId) {
    throw new RequestError(409, 'id_conflict', "mediaId is the id of another user's upload");
  }
  return { ...media, mediaPath: getMediaPath(media.chatId ?? chatId, mediaId) };
}

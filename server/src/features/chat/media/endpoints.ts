import {
  MAX_MEDIA_BYTES,
  mediaParamsSchema,
  mediaSchema,
  uploadMediaQuerySchema,
} from '@bunchline/core/contract/media.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { RateLimit } from '#server/access/rateLimiter.ts';
import type { ServerContext } from '#server/context.ts';
import { NotFoundError } from '#server/errors.ts';
import { findChat, requireChatMember } from '#server/features/chat/queries.ts';
import type { HttpServer } from '#server/http/httpServer.ts';
import { readUploadedFile } from '#server/http/readUploadedFile.ts';

import { findReadableMedia } from './queries.ts';
import { readMediaFile, storeMedia } from './service.ts';

const UPLOAD_LIMIT: RateLimit = { name: 'media uploads', maxCount: 100, windowS: 600 };

export function registerMediaEndpoints(server: HttpServer, context: ServerContext): void {
  const { database, rateLimiter } = context;

  server.put(
    '/chats/:chatId/media/:mediaId',
    {
      config: { access: 'rider' },
      schema: {
        consumes: ['multipart/form-data'],
        params: mediaParamsSchema,
        querystring: uploadMediaQuerySchema,
        response: { 200: mediaSchema },
      },
    },
    async (request) => {
      const { userId } = getCaller(request);
      requireChatMember(await findChat(database, request.params.chatId), userId);
      await rateLimiter.consumeAttempt(UPLOAD_LIMIT, userId);
      const { bytes } = await readUploadedFile(request, MAX_MEDIA_BYTES, 'media_too_large');
      return storeMedia(context, {
        ...request.params,
        ...request.query,
        uploaderId: userId,
        bytes,
      });
    },
  );

  server.get(
    '/chats/:chatId/media/:mediaId',
    { config: { access: 'rider' }, schema: { params: mediaParamsSchema } },
    async (request, reply) => {
      const media = await findReadableMedia(database, getTeamCaller(request), request.params);
      if (!media) {
        throw new NotFoundError('Media');
      }
      const bytes = await readMediaFile(context, media.id);
      // An HTTP cache would keep a copy after the message is deleted or the member is removed.
      return reply.type(media.contentType).header('cache-control', 'no-store').send(bytes);
    },
  );
}

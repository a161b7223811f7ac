import { z } from 'zod';

import { idSchema } from './common.ts';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
export const VOICE_DURATION_S = { min: 1, max: 300 };
export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;
/** A larger image is scaled down to this length of its longest side. */
export const MAX_IMAGE_SIDE_PX = 1600;

const mediaKindSchema = z.enum(['voice', 'image']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaParamsSchema = z.object({ chatId: idSchema, mediaId: idSchema });

/**
 * Query of `PUT /chats/:chatId/media/:mediaId`, whose body is the multipart field `file`. Its error
 * codes are `media_too_large`, `unsupported_media`, `image_too_large` and `voice_too_long`.
 *
 * An upload that no message uses is deleted after a day; `message:send` then fails with
 * `media_not_found`.
 */
export const uploadMediaQuerySchema = z.object({
  kind: mediaKindSchema,
  durationS: z.coerce
    .number()
    .positive()
    .optional()
    .describe('Used only for a voice file that does not state its duration'),
});
export type UploadMediaQuery = z.infer<typeof uploadMediaQuerySchema>;

export const mediaSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  mediaPath: z.string(),
  durationS: z.int().nullable(),
  widthPx: z.int().nullable(),
  heightPx: z.int().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

/** A GET of this path needs the Authorization header. */
export function getMediaPath(chatId: string, mediaId: string): string {
  return `/chats/${chatId}/media/${mediaId}`;
}

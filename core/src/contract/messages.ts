import { z } from 'zod';

import { createListSchema, createTextSchema, idSchema, instantSchema } from './common.ts';
import { messageCardSchema } from './messageCards.ts';
import { MAX_MEMBER_COUNT } from './teams.ts';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_QUOTE_LENGTH = 200;
export const MAX_WAVEFORM_LENGTH = 64;
export const MESSAGE_PAGE_SIZE = { default: 50, max: 500 };
/** Per user. A send above it is answered with `rate_limited` and `retryAfterMs`. */
export const MESSAGE_RATE_LIMIT = { maxCount: 30, windowS: 10 };

const MAX_EMOJI_LENGTH = 16;
const MAX_VIEW_BATCH_SIZE = 200;

export const sequenceNumberSchema = z.int32().min(0);

const messageKindSchema = z.enum(['text', 'voice', 'image', 'event', 'ride', 'route']);
export type MessageKind = z.infer<typeof messageKindSchema>;

const reactionSchema = z.object({ userId: idSchema, emoji: z.string() });
export type Reaction = z.infer<typeof reactionSchema>;

/**
 * An excerpt of the message that a reply quotes. Editing or deleting the original also changes each
 * reply, so a client never updates a quote itself.
 */
const quoteSchema = z.object({
  sequenceNumber: sequenceNumberSchema,
  senderId: idSchema,
  kind: messageKindSchema,
  body: z.string().describe('The text or caption, otherwise the title of the card'),
  deleted: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

/**
 * Every reply and event carries the whole message. Copies arrive out of order and repeat: keep the
 * one with the highest `changeSequenceNumber`, and sort by `sequenceNumber`.
 */
export const messageSchema = z.object({
  id: idSchema,
  clientId: idSchema.describe('Unique per sender'),
  chatId: idSchema,
  senderId: idSchema.describe('A sender who is not in the team is a former member'),
  sequenceNumber: sequenceNumberSchema.describe('Fixed position in the chat: from 1, without gaps'),
  changeSequenceNumber: sequenceNumberSchema.describe('Renewed by every change of the message'),
  kind: messageKindSchema,
  body: z.string().describe('The text or caption'),
  mentions: z.array(idSchema),
  replyToId: idSchema.nullable(),
  quote: quoteSchema.nullable(),
  mediaPath: z.string().nullable().describe('Path of the endpoint that serves the file'),
  durationS: z.int().nullable(),
  waveform: z.array(z.int()).nullable(),
  widthPx: z.int().nullable(),
  heightPx: z.int().nullable(),
  card: messageCardSchema.nullable().describe('Set when kind is event, ride or route'),
  reactions: z.array(reactionSchema).describe('One per user, oldest first'),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  deleted: z
    .boolean()
    .describe('A deleted message has no body, mention, quote, media, card or reaction'),
});
export type Message = z.infer<typeof messageSchema>;

export const messageParamsSchema = z.object({ messageId: idSchema });

const bodySchema = createTextSchema(0, MAX_MESSAGE_LENGTH);
/** The server drops the ids of users who are not in the chat. */
const mentionsSchema = z.array(z.string().toLowerCase()).max(MAX_MEMBER_COUNT).default([]);

/** Payload of `message:send`. */
export const sendMessageRequestSchema = z
  .object({
    clientId: idSchema,
    chatId: idSchema,
    kind: messageKindSchema.exclude(['event']),
    body: bodySchema.default(''),
    mentions: mentionsSchema,
    replyToId: idSchema.nullish(),
    mediaId: idSchema.nullish(),
    /** One of the sender's rides or of the team's routes, from which the server builds the card. */
    cardId: idSchema.nullish(),
    /** Loudness of a voice message over time, in percent. */
    waveform: z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LENGTH).nullish(),
  })
  .refine(({ kind, body }) => kind !== 'text' || body !== '', {
    path: ['body'],
    message: 'Required when kind is text',
  })
  .refine(({ kind, mediaId }) => (kind === 'voice' || kind === 'image') === Boolean(mediaId), {
    path: ['mediaId'],
    message: 'Required when kind is voice or image, and not allowed otherwise',
  })
  .refine(({ kind, cardId }) => (kind === 'ride' || kind === 'route') === Boolean(cardId), {
    path: ['cardId'],
    message: 'Required when kind is ride or route, and not allowed otherwise',
  });
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

/** Body of `PATCH /messages/:messageId`, which replies with the message. For its sender only. */
export const editMessageRequestSchema = z.object({ body: bodySchema, mentions: mentionsSchema });
export type EditMessageRequest = z.infer<typeof editMessageRequestSchema>;

/** Payload of `reaction:set`. A null `emoji` removes the caller's reaction. */
export const setReactionRequestSchema = z.object({
  messageId: idSchema,
  emoji: z.string().max(MAX_EMOJI_LENGTH, { abort: true }).check(z.emoji()).nullable(),
});
export type SetReactionRequest = z.infer<typeof setReactionRequestSchema>;

const sequenceNumberParameterSchema = z.coerce.number().pipe(sequenceNumberSchema);

/** Query of `GET /chats/:chatId/messages`. Without `before`, the reply is the latest page. */
export const messagePageQuerySchema = z.object({
  before: sequenceNumberParameterSchema.optional().describe('A sequenceNumber, exclusive'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MESSAGE_PAGE_SIZE.max)
    .default(MESSAGE_PAGE_SIZE.default),
});
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;

/** Query of `GET /chats/:chatId/changes`. */
export const changesQuerySchema = z.object({ cursor: sequenceNumberParameterSchema.default(0) });

/**
 * From `/messages`: `items` ascend by `sequenceNumber` and `hasMore` means that older ones exist.
 * Store `cursor` only from the page that starts a local copy.
 *
 * From `/changes`: `items` ascend by `changeSequenceNumber` and include changed messages that are
 * older than the local copy. Always store `cursor`, and repeat while `hasMore`.
 */
export const messagePageSchema = createListSchema(messageSchema).extend({
  cursor: sequenceNumberSchema,
  hasMore: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/**
 * Payload of `view:add`. It also advances the caller's read position to the newest of the messages.
 * The server keeps the first time, and records no view of the caller's own messages.
 */
export const addViewsRequestSchema = z.object({
  chatId: idSchema,
  views: z
    .array(z.object({ messageId: idSchema, viewedAt: instantSchema }))
    .min(1)
    .max(MAX_VIEW_BATCH_SIZE),
});
export type AddViewsRequest = z.infer<typeof addViewsRequestSchema>;

/** An item of `GET /messages/:messageId/views`, earliest first. */
export const messageViewSchema = z.object({
  messageId: idSchema,
  userId: idSchema,
  viewedAt: instantSchema,
});
export type MessageView = z.infer<typeof messageViewSchema>;

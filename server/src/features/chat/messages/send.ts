import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { idSchema } from '@bunchline/core/contract/common.ts';
import {
  createRideCard,
  createRouteCard,
  type ShareableCard,
} from '@bunchline/core/contract/messageCards.ts';
import type { Message, SendMessageRequest } from '@bunchline/core/contract/messages.ts';
import type { ServerContext } from '#server/context.ts';
import { isUniqueViolation, type Database } from '#server/database/database.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';
import { lockUnusedMedia } from '#server/features/chat/media/queries.ts';
import { notifyOfMessageJob } from '#server/features/chat/notifications/jobs.ts';
import { lockChat, requireChatMember } from '#server/features/chat/queries.ts';
import { getRide } from '#server/features/rides/queries.ts';
import { getRoute } from '#server/features/routes/queries.ts';
import { requireActiveSession } from '#server/realtime/socketRequests.ts';

import { findVisibleMessage, toMessage, toQuote, type MessageRow } from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster'>;

interface Sender {
  userId: string;
  /** The session of a socket, which may have ended since the socket connected. */
  sessionId?: string;
}

type Draft = Omit<MessageRow, 'sequenceNumber' | 'changeSequenceNumber'>;

/** The return value of the SQL function append_message. */
interface AppendResult {
  sequenceNumber: number;
  changeSequenceNumber: number;
  mentions: string[];
  memberIds: string[];
}

interface AppendedMessage {
  row: MessageRow;
  /** The chat's members at the moment of the insert. */
  memberIds: string[];
}

export function createDraft(
  senderId: string,
  request: Omit<SendMessageRequest, 'kind'> & Pick<Message, 'kind'>,
  createdAt: Date,
): Draft {
  return {
    id: randomUUID(),
    clientId: request.clientId,
    chatId: request.chatId,
    senderId,
    kind: request.kind,
    body: request.body,
    mentions: [...new Set(request.mentions)].filter((id) => idSchema.safeParse(id).success),
    replyToId: request.replyToId ?? null,
    quote: null,
    mediaId: request.mediaId ?? null,
    durationS: null,
    waveform: request.waveform ?? null,
    widthPx: null,
    heightPx: null,
    card: null,
    reactions: [],
    createdAt,
    editedAt: null,
    deleted: false,
  };
}

export async function appendMessage(
  database: Database,
  { sessionId }: Sender,
  draft: Draft,
): Promise<AppendedMessage> {
  const columns = {
    id: draft.id,
    client_id: draft.clientId,
    chat_id: draft.chatId,
    sender_id: draft.senderId,
    kind: draft.kind,
    body: draft.body,
    mentions: draft.mentions,
    reply_to_id: draft.replyToId,
    quote: draft.quote,
    media_id: draft.mediaId,
    duration_s: draft.durationS,
    waveform: draft.waveform,
    width_px: draft.widthPx,
    height_px: draft.heightPx,
    card: draft.card,
    reactions: draft.reactions,
    created_at: draft.createdAt,
    deleted: draft.deleted,
  };
  const { rows } = await sql<{ result: AppendResult | null }>`
    select append_message(${columns}, ${sessionId ?? null}, ${notifyOfMessageJob.name}) as result
  `.execute(database);
  const result = rows[0]?.result;
  if (!result) {
    throw new NotFoundError('Chat');
  }
  const { sequenceNumber, changeSequenceNumber, mentions, memberIds } = result;
  return { row: { sequenceNumber, changeSequenceNumber, ...draft, mentions }, memberIds };
}

async function createSharedCard(
  database: Database,
  { kind, senderId }: Draft,
  teamId: string,
  id: string,
): Promise<ShareableCard> {
  return kind === 'ride'
    ? createRideCard(await getRide(database, { id, userId: senderId }))
    : createRouteCard(await getRoute(database, { id, teamId }));
}

/** Copies the quote and the media's dimensions under the chat's lock, so neither can be outdated. */
async function resolveReferences(
  transaction: Database,
  draft: Draft,
  cardId: string | null,
): Promise<Draft> {
  const { chatId, senderId, replyToId, mediaId, kind } = draft;
  const { teamId } = requireChatMember(await lockChat(transaction, chatId), senderId);
  const resolvedDraft = { ...draft };

  if (replyToId) {
    const original = await findVisibleMessage(transaction, senderId, { id: replyToId });
    if (original?.chatId !== chatId) {
      throw new RequestError(400, 'invalid_reply', 'replyToId is not a message of this chat');
    }
    resolvedDraft.quote = toQuote(original);
  }

  if (mediaId) {
    const media = await lockUnusedMedia(transaction, { id: mediaId, chatId, uploaderId: senderId });
    if (media?.kind !== kind) {
      const message = `mediaId is not an unused upload of kind ${kind} by the sender to this chat`;
      throw new RequestError(404, 'media_not_found', message);
    }
    resolvedDraft.durationS = media.durationS;
    resolvedDraft.widthPx = media.widthPx;
    resolvedDraft.heightPx = media.heightPx;
  }

  if (cardId) {
    resolvedDraft.card = await createSharedCard(transaction, draft, teamId, cardId);
  }
  return resolvedDraft;
}

function storeDraft(
  database: Database,
  sender: Sender,
  draft: Draft,
  cardId: string | null,
): Promise<AppendedMessage> {
  if (!draft.replyToId && !draft.mediaId && !cardId) {
    return appendMessage(database, sender, draft);
  }
  return database
    .transaction()
    .execute(async (transaction) =>
      appendMessage(transaction, sender, await resolveReferences(transaction, draft, cardId)),
    );
}

/** A repeated send fails on its `clientId` or its used `mediaId`. Any other failure is thrown. */
async function getRepeatedMessage(
  database: Database,
  { userId, sessionId }: Sender,
  clientId: string,
  error: unknown,
): Promise<Message> {
  const isRejected =
    error instanceof RequestError || isUniqueViolation(error, 'messages_sender_id_client_id_key');
  if (!isRejected) {
    throw error;
  }
  if (sessionId) {
    await requireActiveSession(database, sessionId);
  }
  const row = await findVisibleMessage(database, userId, { senderId: userId, clientId });
  if (!row) {
    throw error;
  }
  return toMessage(row);
}

/** Stores a message once per sender and `clientId`, and emits it to the chat's members. */
export async function sendMessage(
  { database, clock, broadcaster }: Dependencies,
  sender: Sender,
  request: SendMessageRequest,
): Promise<Message> {
  const draft = createDraft(sender.userId, request, new Date(clock.getTimeMs()));
  try {
    const { row, memberIds } = await storeDraft(database, sender, draft, request.cardId ?? null);
    const message = toMessage(row);
    broadcaster.emitToUsers(memberIds, 'message:new', message);
    return message;
  } catch (error) {
    return getRepeatedMessage(database, sender, request.clientId, error);
  }
}

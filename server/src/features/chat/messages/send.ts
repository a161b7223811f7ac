import {
  createRideCard,
  createRouteCard,
  type ShareableCard,
} from '@bunchline/core/contract/messageCards.ts';
import type { Message, SendMessageRequest } from '@bunchline/core/contract/messages.ts';
import type { ServerContext } from '#server/context.ts';
import { isUniqueViolation, type Database } from '#server/database/database.ts';
import { RequestError } from '#server/errors.ts';
import { lockUnusedMedia } from '#server/features/chat/media/queries.ts';
import { lockChat, requireChatMember } from '#server/features/chat/queries.ts';
import { getRide } from '#server/features/rides/queries.ts';
import { getRoute } from '#server/features/routes/queries.ts';
import { requireActiveSession } from '#server/realtime/socketRequests.ts';

import {
  appendMessage,
  appendMessages,
  createDraft,
  type AppendedMessage,
  type Draft,
  type Sender,
} from './append.ts';
import { findVisibleMessage, convertToMessage, convertToQuote } from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster'>;

export interface Send {
  sender: Sender;
  request: SendMessageRequest;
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
    resolvedDraft.quote = convertToQuote(original);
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

function hasReferences({ replyToId, mediaId, cardId }: SendMessageRequest): boolean {
  return Boolean(replyToId ?? mediaId ?? cardId);
}

function storeMessage(
  { database, clock }: Dependencies,
  { sender, request }: Send,
): Promise<AppendedMessage> {
  const draft = createDraft(sender.userId, request, new Date(clock.getTimeMs()));
  if (!hasReferences(request)) {
    return appendMessage(database, sender, draft);
  }
  return database.transaction().execute(async (transaction) => {
    const resolvedDraft = await resolveReferences(transaction, draft, request.cardId ?? null);
    return appendMessage(transaction, sender, resolvedDraft);
  });
}

/** A repeated send fails on its `clientId` or its used `mediaId`. Any other failure is thrown. */
async function getRepeatedMessage(
  database: Database,
  { sender: { userId, sessionId }, request: { clientId } }: Send,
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
  return convertToMessage(row);
}

function emitNewMessage(
  { broadcaster }: Dependencies,
  { row, memberIds }: AppendedMessage,
): Message {
  const message = convertToMessage(row);
  broadcaster.emitToUsers(memberIds, 'message:new', message);
  return message;
}

/** Stores a message once per sender and `clientId`, and emits it to the chat's members. */
export async function sendMessage(dependencies: Dependencies, send: Send): Promise<Message> {
  try {
    return emitNewMessage(dependencies, await storeMessage(dependencies, send));
  } catch (error) {
    return getRepeatedMessage(dependencies.database, send, error);
  }
}

/**
 * Sends several messages without references in one statement. A send that has no message at its
 * index in the result is left to `sendMessage`, which finds the repeat or reports the error.
 */
export async function sendMessageBatch(
  dependencies: Dependencies,
  sends: Send[],
): Promise<(Message | null)[]> {
  if (sends.length === 1 || sends.some(({ request }) => hasReferences(request))) {
    return [];
  }
  const createdAt = new Date(dependencies.clock.getTimeMs());
  const items = sends.map(({ sender, request }) => ({
    sender,
    draft: createDraft(sender.userId, request, createdAt),
  }));
  const results = await appendMessages(dependencies.database, items).catch(() => []);
  return results.map((result) => result && emitNewMessage(dependencies, result));
}

import { sql, type Selectable, type Updateable } from 'kysely';

import { getMediaPath } from '@bunchline/core/contract/media.ts';
import {
  MAX_QUOTE_LENGTH,
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessagePage,
  type MessagePageQuery,
  type Quote,
} from '@bunchline/core/contract/messages.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError } from '#server/errors.ts';
import { hasMember, type ChatRow } from '#server/features/chat/queries.ts';

export type MessageRow = Selectable<Tables['messages']>;
export type MessageChanges = Updateable<Tables['messages']>;

export interface ChatMessage {
  chat: ChatRow;
  message: MessageRow;
}

export function convertToMessage(row: MessageRow): Message {
  return {
    id: row.id,
    clientId: row.clientId,
    chatId: row.chatId,
    senderId: row.senderId,
    sequenceNumber: row.sequenceNumber,
    changeSequenceNumber: row.changeSequenceNumber,
    kind: row.kind,
    body: row.body,
    mentions: row.mentions,
    replyToId: row.replyToId,
    quote: row.quote,
    mediaPath: row.mediaId && getMediaPath(row.chatId, row.mediaId),
    durationS: row.durationS,
    waveform: row.waveform,
    widthPx: row.widthPx,
    heightPx: row.heightPx,
    card: row.card,
    reactions: row.reactions,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
    deleted: row.deleted,
  };
}

export function convertToQuote({
  sequenceNumber,
  senderId,
  kind,
  body,
  card,
  deleted,
}: MessageRow): Quote {
  const text = body || (card?.title ?? '');
  // Cutting by code point never splits a surrogate pair, which jsonb would reject.
  const excerpt = [...text].slice(0, MAX_QUOTE_LENGTH).join('');
  return { sequenceNumber, senderId, kind, body: excerpt, deleted };
}

/** Finds a message in one of the user's chats. */
export function findVisibleMessage(
  database: Database,
  userId: string,
  key: { id: string } | { senderId: string; clientId: string },
): Promise<MessageRow | undefined> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where((builder) => builder.and(key))
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('chats')
          .whereRef('chats.id', '=', 'messages.chatId')
          .where(hasMember(userId)),
      ),
    )
    .executeTakeFirst();
}

export function listMessagesById(database: Database, ids: string[]): Promise<MessageRow[]> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where(sql<boolean>`id = any (${ids})`)
    .execute();
}

/** `chat` was read before the page, so a resync from its cursor misses no concurrent change. */
export async function getMessagePage(
  database: Database,
  chat: ChatRow,
  { before = Infinity, limit }: MessagePageQuery,
): Promise<MessagePage> {
  const lastSequenceNumber = Math.min(before - 1, chat.sequenceNumber);
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where('chatId', '=', chat.id)
    .where('sequenceNumber', '>', lastSequenceNumber - limit)
    .where('sequenceNumber', '<=', lastSequenceNumber)
    .orderBy('sequenceNumber')
    .execute();
  return {
    items: rows.map(convertToMessage),
    cursor: chat.changeSequenceNumber,
    hasMore: lastSequenceNumber > limit,
  };
}

/** Ends at the state in which `chat` was read, when the caller was still one of its members. */
export async function getChangePage(
  database: Database,
  chat: ChatRow,
  cursor: number,
): Promise<MessagePage> {
  const rows = await database
    .selectFrom('messages')
    .selectAll()
    .where('chatId', '=', chat.id)
    .where('changeSequenceNumber', '>', cursor)
    .where('changeSequenceNumber', '<=', chat.changeSequenceNumber)
    .orderBy('changeSequenceNumber')
    .limit(MESSAGE_PAGE_SIZE.max)
    .execute();
  const { changeSequenceNumber } = rows[MESSAGE_PAGE_SIZE.max - 1] ?? chat;
  return {
    items: rows.map(convertToMessage),
    cursor: changeSequenceNumber,
    hasMore: changeSequenceNumber < chat.changeSequenceNumber,
  };
}

/** Locks the message's chat and then reads the message, which cannot change until the commit. */
export async function lockMessage(transaction: Database, messageId: string): Promise<ChatMessage> {
  const messageQuery = transaction.selectFrom('messages').where('id', '=', messageId);
  const chat = await transaction
    .selectFrom('chats')
    .selectAll()
    .where('id', '=', messageQuery.select('chatId'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Message'));
  return { chat, message: await messageQuery.selectAll().executeTakeFirstOrThrow() };
}

/** Applies `changes` and gives the message the chat's next change sequence number. */
export function updateMessage(
  transaction: Database,
  { id, chatId }: Pick<MessageRow, 'id' | 'chatId'>,
  changes: MessageChanges,
): Promise<MessageRow> {
  return transaction
    .with('chat', (query) =>
      query
        .updateTable('chats')
        .set({ changeSequenceNumber: sql`change_sequence_number + 1` })
        .where('id', '=', chatId)
        .returning('changeSequenceNumber'),
    )
    .updateTable('messages')
    .set(changes)
    .set('changeSequenceNumber', sql`(select change_sequence_number from chat)`)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Brings the quote of each reply to `original` up to date, and returns the replies. */
export async function updateQuotes(
  transaction: Database,
  original: MessageRow,
): Promise<MessageRow[]> {
  const replies = await transaction
    .selectFrom('messages')
    .select(['id', 'chatId'])
    .where('replyToId', '=', original.id)
    .execute();
  const updatedReplies: MessageRow[] = [];
  for (const reply of replies) {
    updatedReplies.push(
      await updateMessage(transaction, reply, { quote: convertToQuote(original) }),
    );
  }
  return updatedReplies;
}

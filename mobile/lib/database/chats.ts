import { MAX_UNREAD_COUNT, type Chat } from '@bunchline/core/contract/chats.ts';
import type { Message } from '@bunchline/core/contract/messages.ts';

import type { SqlExecutor } from './localDatabase.ts';

/** A chat whose last message and unread counts come from the stored messages. */
export interface StoredChat extends Omit<Chat, 'changeSequenceNumber'> {
  /** Every change up to this change sequence number is stored. */
  cursor: number;
  lastSequenceNumber: number;
  firstUnreadSequenceNumber: number | null;
}

/** What the `details` column holds. */
type ChatDetails = Pick<
  Chat,
  'id' | 'teamId' | 'kind' | 'name' | 'memberIds' | 'peerId' | 'ownerId' | 'createdAt' | 'muted'
>;

interface ChatRow extends Omit<StoredChat, keyof ChatDetails | 'lastMessage'> {
  details: string;
  lastMessage: string | null;
}

interface ChatFilter {
  userId: string;
  blockedIds: string[];
  chatId?: string;
}

const LAST_SEQUENCE_NUMBER = `
  (select coalesce(max(sequence_number), 0) from messages where chat_id = chats.id)`;

// The lower bounds keep the cost independent of the length of the history.
const RECENT_MESSAGES = `
  messages where chat_id = chats.id
    and sequence_number > ${LAST_SEQUENCE_NUMBER} - ${MAX_UNREAD_COUNT}
    and sender_id not in blocked_ids`;
const UNREAD_MESSAGES = `
  messages where chat_id = chats.id
    and sequence_number > max(read_sequence_number, ${LAST_SEQUENCE_NUMBER} - ${MAX_UNREAD_COUNT})
    and sender_id not in blocked_ids and sender_id <> user_id and not deleted`;

export async function listChats(
  database: SqlExecutor,
  { userId, blockedIds, chatId }: ChatFilter,
): Promise<StoredChat[]> {
  const rows = await database.selectRows<ChatRow>(
    `with reader as (select ? as user_id), blocked_ids as (select value from json_each(?))
     select details, cursor,
       read_sequence_number as readSequenceNumber,
       viewed_sequence_number as viewedSequenceNumber,
       ${LAST_SEQUENCE_NUMBER} as lastSequenceNumber,
       (select content from ${RECENT_MESSAGES} order by sequence_number desc) as lastMessage,
       (select min(sequence_number) from ${UNREAD_MESSAGES}) as firstUnreadSequenceNumber,
       (select count(*) from ${UNREAD_MESSAGES}) as unreadCount,
       (select count(*) from ${UNREAD_MESSAGES}
          and user_id in (select value from json_each(content, '$.mentions'))) as unreadMentionCount
     from chats, reader
     where chats.id = coalesce(?, chats.id)`,
    [userId, JSON.stringify(blockedIds), chatId ?? null],
  );
  return rows.map(({ details, lastMessage, ...counters }) => ({
    ...(JSON.parse(details) as ChatDetails),
    ...counters,
    lastMessage: lastMessage === null ? null : (JSON.parse(lastMessage) as Message),
  }));
}

/** Neither the cursor nor a position moves back. */
export function upsertChat(database: SqlExecutor, chat: Chat, cursor: number): Promise<void> {
  const { id, teamId, kind, name, memberIds, peerId, ownerId, createdAt, muted } = chat;
  const details = { id, teamId, kind, name, memberIds, peerId, ownerId, createdAt, muted };
  return database.executeStatement(
    `insert into chats values (?, ?, ?, ?, ?)
     on conflict (id) do update set
       details = excluded.details,
       cursor = max(cursor, excluded.cursor),
       read_sequence_number = max(read_sequence_number, excluded.read_sequence_number),
       viewed_sequence_number = max(viewed_sequence_number, excluded.viewed_sequence_number)`,
    [id, JSON.stringify(details), cursor, chat.readSequenceNumber, chat.viewedSequenceNumber],
  );
}

/** Moves the cursor to `changeSequenceNumber` unless that would skip a change. */
export function advanceCursor(
  database: SqlExecutor,
  { chatId, changeSequenceNumber }: Message,
): Promise<void> {
  return database.executeStatement(
    'update chats set cursor = cursor + 1 where id = ? and cursor + 1 = ?',
    [chatId, changeSequenceNumber],
  );
}

/** Moves the user's read position, or the position viewed by others, past these messages. */
export function advancePosition(
  database: SqlExecutor,
  column: 'read_sequence_number' | 'viewed_sequence_number',
  chatId: string,
  messageIds: string[],
): Promise<void> {
  return database.executeStatement(
    `update chats set ${column} = max(${column}, (
       select coalesce(max(sequence_number), 0) from messages
       where id in (select value from json_each(?))
     )) where id = ?`,
    [JSON.stringify(messageIds), chatId],
  );
}

/** Also deletes the chat's messages. */
export function deleteChat(database: SqlExecutor, chatId: string): Promise<void> {
  return database.executeStatement('delete from chats where id = ?', [chatId]);
}

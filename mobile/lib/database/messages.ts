import type { Message } from '@bunchline/core/contract/messages.ts';
import type { SqlValue } from '#mobile/lib/native/sqlite.ts';

import type { SqlExecutor } from './localDatabase.ts';

/** Sequence numbers, both inclusive. */
export interface SequenceRange {
  first: number;
  last: number;
}

const HAS_LISTED_ID = 'id in (select value from json_each(?))';

async function selectMessages(
  database: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Message[]> {
  const rows = await database.selectRows<{ content: string }>(
    `select content from messages where ${condition} order by sequence_number`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.content) as Message);
}

export function listMessagesInRange(
  database: SqlExecutor,
  chatId: string,
  { first, last }: SequenceRange,
): Promise<Message[]> {
  const condition = 'chat_id = ? and sequence_number between ? and ?';
  return selectMessages(database, condition, [chatId, first, last]);
}

export function listMessagesById(database: SqlExecutor, ids: string[]): Promise<Message[]> {
  return selectMessages(database, HAS_LISTED_ID, [JSON.stringify(ids)]);
}

export function listMediaMessages(database: SqlExecutor, chatId: string): Promise<Message[]> {
  return selectMessages(database, "chat_id = ? and content ->> 'mediaPath' is not null", [chatId]);
}

/** Keeps the newest copy of each message, and drops the messages of a chat that is not stored. */
export function upsertMessages(database: SqlExecutor, messages: Message[]): Promise<void> {
  return database.executeStatement(
    `insert into messages
       (chat_id, sequence_number, id, change_sequence_number, sender_id, deleted, content)
     select value ->> 'chatId', value ->> 'sequenceNumber', value ->> 'id',
       value ->> 'changeSequenceNumber', value ->> 'senderId', value ->> 'deleted', value
     from json_each(?) where value ->> 'chatId' in (select id from chats)
     on conflict do update set
       change_sequence_number = excluded.change_sequence_number,
       deleted = excluded.deleted,
       content = excluded.content
     where excluded.change_sequence_number > change_sequence_number`,
    [JSON.stringify(messages)],
  );
}

/** Returns those of `ids` for which this phone has not queued a view yet. */
export async function listUnviewedIds(database: SqlExecutor, ids: string[]): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `select id from messages where ${HAS_LISTED_ID} and not is_viewed`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => row.id);
}

export function markMessagesViewed(database: SqlExecutor, ids: string[]): Promise<void> {
  return database.executeStatement(`update messages set is_viewed = 1 where ${HAS_LISTED_ID}`, [
    JSON.stringify(ids),
  ]);
}

import { sql } from 'kysely';

import type { MessageView } from '@bunchline/core/contract/messages.ts';
import type { Database } from '#server/database/database.ts';

export interface NewView {
  sessionId: string;
  chatId: string;
  messageId: string;
  viewedAt: Date;
}

/** The messages of one chat that have a new viewer, and their senders who are still in the chat. */
interface ViewedMessages {
  chatId: string;
  messageIds: string[];
  senderIds: string[];
}

export async function listViews(database: Database, messageId: string): Promise<MessageView[]> {
  const rows = await database
    .selectFrom('messageViews')
    .selectAll()
    .where('messageId', '=', messageId)
    .orderBy('viewedAt')
    .execute();
  return rows.map((row) => ({ ...row, viewedAt: row.viewedAt.toISOString() }));
}

/**
 * Stores the views of any number of users and advances their read positions, in one statement. A
 * view by an ended session or by a user outside the chat is dropped. Rows are written in key order,
 * so that the batches of two instances cannot deadlock.
 */
export async function insertViews(database: Database, views: NewView[]): Promise<ViewedMessages[]> {
  const { rows } = await sql<ViewedMessages>`
    with accepted as (
      select
        messages.chat_id,
        messages.id as message_id,
        messages.sequence_number,
        messages.sender_id,
        sessions.user_id,
        greatest(request."viewedAt", messages.created_at) as viewed_at
      from json_to_recordset(${JSON.stringify(views)})
        as request ("sessionId" uuid, "chatId" uuid, "messageId" uuid, "viewedAt" timestamptz)
      join sessions on sessions.id = request."sessionId"
      join messages on messages.id = request."messageId" and messages.chat_id = request."chatId"
      join chats on chats.id = messages.chat_id and sessions.user_id = any (chats.member_ids)
    ),
    advanced as (
      insert into read_positions as stored
        (chat_id, user_id, read_sequence_number, viewed_sequence_number)
      select chat_id, user_id, max(sequence_number), max(sequence_number)
      from accepted
      group by chat_id, user_id
      order by chat_id, user_id
      on conflict (chat_id, user_id) do update
      set
        read_sequence_number = greatest(stored.read_sequence_number, excluded.read_sequence_number),
        viewed_sequence_number = excluded.viewed_sequence_number
      where excluded.viewed_sequence_number > stored.viewed_sequence_number
    ),
    inserted as (
      insert into message_views (message_id, user_id, viewed_at)
      select message_id, user_id, viewed_at
      from accepted
      where user_id <> sender_id
      order by message_id, user_id, viewed_at
      on conflict do nothing
      returning message_id
    )
    select chat_id, json_agg(messages.id) as message_ids, json_agg(distinct sender_id) as sender_ids
    from messages
    join chats on chats.id = chat_id and sender_id = any (chats.member_ids)
    where messages.id in (select message_id from inserted)
    group by chat_id
  `.execute(database);
  return rows;
}

/** A read position never moves back. */
export async function advanceReadPositions(
  database: Database,
  chatId: string,
  userIds: string[],
  readSequenceNumber: number,
): Promise<void> {
  await database
    .insertInto('readPositions')
    .values(userIds.map((userId) => ({ chatId, userId, readSequenceNumber })))
    .onConflict((conflict) =>
      conflict
        .columns(['chatId', 'userId'])
        .doUpdateSet({ readSequenceNumber })
        .where('readPositions.readSequenceNumber', '<', readSequenceNumber),
    )
    .execute();
}

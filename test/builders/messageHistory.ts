import { sql } from 'kysely';

import type { Database } from '@bunchline/server/database/database.ts';

/** Fills an empty chat with text messages from its members in turn, much faster than sending them. */
export async function insertMessageHistory(
  database: Database,
  chatId: string,
  messageCount: number,
) {
  await sql`
    with chat as (
      update chats
      set sequence_number = ${messageCount}, change_sequence_number = ${messageCount}
      where id = ${chatId}
      returning *
    )
    insert into messages (
      id, client_id, chat_id, sender_id, sequence_number, change_sequence_number,
      kind, body, mentions, reactions, created_at, deleted
    )
    select
      gen_random_uuid(), gen_random_uuid(), chat.id,
      member_ids[1 + number % cardinality(member_ids)], number, number,
      'text', 'Lap ' || number || ': regroup at the top of the climb', '{}', '[]',
      now() - make_interval(mins => chat.sequence_number - number), false
    from chat, generate_series(1, chat.sequence_number) number
  `.execute(database);
}

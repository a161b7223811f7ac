import { sql } from 'kysely';

import type { Database } from '#server/database/database.ts';
import type { MessageRow } from '#server/features/chat/messages/queries.ts';

export interface NotifiableMessage extends Pick<
  MessageRow,
  'id' | 'chatId' | 'sequenceNumber' | 'kind' | 'body' | 'card' | 'mentions'
> {
  teamId: string;
  /** Empty for a two-person chat. */
  chatName: string;
  senderName: string | null;
  /** The chat's members, without the sender and those who have blocked the sender. */
  audienceIds: string[];
  mutedIds: string[];
}

/** Returns undefined for a deleted message. */
export async function findNotifiableMessage(
  database: Database,
  messageId: string,
): Promise<NotifiableMessage | undefined> {
  const { rows } = await sql<NotifiableMessage>`
    select
      messages.id,
      messages.chat_id,
      messages.sequence_number,
      messages.kind,
      messages.body,
      messages.card,
      messages.mentions,
      chats.team_id,
      chats.name as chat_name,
      chats.muted_ids,
      (select display_name from users where users.id = sender_id) as sender_name,
      array(
        select unnest(array_remove(chats.member_ids, sender_id))
        except
        select blocker_id from blocks where blocked_id = sender_id
      ) as audience_ids
    from messages
    join chats on chats.id = messages.chat_id
    where messages.id = ${messageId} and not messages.deleted
  `.execute(database);
  return rows[0];
}

/** Returns the user's address if they accept mention emails and have not read the message. */
export async function findUnreadMentionEmail(
  database: Database,
  message: NotifiableMessage,
  userId: string,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .where('mentionEmails', '=', true)
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('readPositions')
            .where('chatId', '=', message.chatId)
            .where('userId', '=', userId)
            .where('readSequenceNumber', '>=', message.sequenceNumber),
        ),
      ),
    )
    .executeTakeFirst();
  return user?.email;
}

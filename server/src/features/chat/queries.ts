import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';

import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError } from '#server/errors.ts';

export type ChatRow = Selectable<Tables['chats']>;

/** A condition on `chats`. */
export function hasMember(userId: string): RawBuilder<boolean> {
  return sql<boolean>`${userId} = any (chats.member_ids)`;
}

export function requireChatMember(chat: ChatRow | undefined, userId: string): ChatRow {
  if (!chat?.memberIds.includes(userId)) {
    throw new NotFoundError('Chat');
  }
  return chat;
}

/** Only a named group has an owner: its earliest member. */
export function getOwnerId({ kind, directUserIds, memberIds }: ChatRow): string | null {
  return kind === 'group' && !directUserIds ? (memberIds[0] ?? null) : null;
}

export function findChat(database: Database, chatId: string): Promise<ChatRow | undefined> {
  return database.selectFrom('chats').selectAll().where('id', '=', chatId).executeTakeFirst();
}

/** Serializes every change of the chat, its members and its messages until the transaction ends. */
export function lockChat(transaction: Database, chatId: string): Promise<ChatRow | undefined> {
  return transaction
    .selectFrom('chats')
    .selectAll()
    .where('id', '=', chatId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Does nothing if a chat has this id. */
export async function insertChat(
  database: Database,
  chat: Insertable<Tables['chats']>,
): Promise<void> {
  await database
    .insertInto('chats')
    .values(chat)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateChat(
  database: Database,
  chatId: string,
  changes: Updateable<Tables['chats']>,
): Promise<void> {
  await database.updateTable('chats').set(changes).where('id', '=', chatId).execute();
}

/** Removes the user from one chat of the team or, without `chatId`, from all. Empty chats go. */
export async function removeChatMember(
  transaction: Database,
  { teamId, userId, chatId }: { teamId: string; userId: string; chatId?: string },
): Promise<void> {
  await transaction
    .updateTable('chats')
    .set({
      memberIds: sql`array_remove(member_ids, ${userId})`,
      mutedIds: sql`array_remove(muted_ids, ${userId})`,
    })
    .where((builder) => builder.and({ teamId, id: chatId }))
    .where(hasMember(userId))
    .execute();
  await transaction
    .deleteFrom('chats')
    .where('teamId', '=', teamId)
    .where(sql<boolean>`member_ids = '{}'`)
    .execute();
}

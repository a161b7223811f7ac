import { sql, type Selectable } from 'kysely';

import type { TeamCaller } from '#server/access/authorization.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { hasMember } from '#server/features/chat/queries.ts';

export type MediaRow = Selectable<Tables['chatMedia']>;

const isUnused = sql<boolean>`not exists (select from messages where media_id = chat_media.id)`;

export function getMediaStorageKey(mediaId: string): string {
  return `chat/${mediaId}`;
}

/** Changes nothing if an upload has this id. */
export async function insertMedia(database: Database, media: MediaRow): Promise<void> {
  await database
    .insertInto('chatMedia')
    .values(media)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasMedia(database: Database, mediaId: string): Promise<boolean> {
  const row = await database
    .selectFrom('chatMedia')
    .select('id')
    .where('id', '=', mediaId)
    .executeTakeFirst();
  return row !== undefined;
}

export function getMedia(database: Database, mediaId: string): Promise<MediaRow> {
  return database
    .selectFrom('chatMedia')
    .selectAll()
    .where('id', '=', mediaId)
    .executeTakeFirstOrThrow();
}

/** The chat's members may read its media. Its team's admins may read that of a reported message. */
export function findReadableMedia(
  database: Database,
  caller: TeamCaller,
  { chatId, mediaId }: { chatId: string; mediaId: string },
): Promise<MediaRow | undefined> {
  const isUnderReview = sql<boolean>`${caller.role === 'admin'} and exists (
    select from reports
    join messages on messages.id = reports.message_id
    where messages.media_id = chat_media.id and reports.team_id = ${caller.teamId}
  )`;
  return database
    .selectFrom('chatMedia')
    .innerJoin('chats', 'chats.id', 'chatMedia.chatId')
    .selectAll('chatMedia')
    .where('chatMedia.id', '=', mediaId)
    .where('chats.id', '=', chatId)
    .where((builder) => builder.or([hasMember(caller.userId), isUnderReview]))
    .executeTakeFirst();
}

/** The lock keeps the upload from expiring before the transaction attaches it to a message. */
export function lockUnusedMedia(
  transaction: Database,
  key: { id: string; chatId: string; uploaderId: string },
): Promise<MediaRow | undefined> {
  return transaction
    .selectFrom('chatMedia')
    .selectAll()
    .where((builder) => builder.and(key))
    .where(isUnused)
    .forKeyShare()
    .executeTakeFirst();
}

export async function detachMedia(database: Database, mediaId: string): Promise<void> {
  await database.updateTable('chatMedia').set({ chatId: null }).where('id', '=', mediaId).execute();
}

/** Lists media without a chat, and uploads from before `expiryTime` that no message uses. */
export async function listOrphanedMediaIds(
  database: Database,
  expiryTime: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('chatMedia')
    .select('id')
    .where((builder) => builder('chatId', 'is', null).or('createdAt', '<', expiryTime))
    .where(isUnused)
    .execute();
  return rows.map((row) => row.id);
}

export async function deleteMediaRow(database: Database, mediaId: string): Promise<void> {
  await database.deleteFrom('chatMedia').where('id', '=', mediaId).execute();
}

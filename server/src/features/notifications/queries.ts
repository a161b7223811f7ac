import { sql, type Selectable } from 'kysely';

import type {
  Notification,
  NotificationContent,
  NotificationData,
} from '@bunchline/core/contract/notifications.ts';
import type { Database } from '#server/database/database.ts';
import type { NotificationTables } from '#server/database/tables/notifications.ts';

const MAX_LIST_LENGTH = 100;

export type NotificationKey = Pick<NotificationData, 'sourceId' | 'kind'>;

type NotificationRow = Selectable<NotificationTables['notifications']> & { teamId: string };

interface InsertResult {
  sequenceNumber: number;
  addedUserIds: string[];
}

function convertToNotification(row: NotificationRow): Notification {
  const { sequenceNumber, title, body, kind, sourceId, teamId, path, createdAt } = row;
  const data = { kind, sourceId, teamId, path };
  return { sequenceNumber, title, body, data, createdAt: createdAt.toISOString() };
}

/**
 * Stores the notification for those of `userIds` who are in its team and do not have it yet.
 * Returns undefined when there are none, or when the notification was erased.
 */
export async function insertNotification(
  database: Database,
  userIds: string[],
  { title, body, data: { sourceId, kind, teamId, path } }: NotificationContent,
  createdAt: Date,
): Promise<InsertResult | undefined> {
  const { rows } = await sql<InsertResult>`
    with added as (
      select array_agg(user_id) as user_ids
      from memberships
      where team_id = ${teamId} and user_id = any(${userIds}) and not exists (
        select from notifications
        where source_id = ${sourceId} and kind = ${kind} and user_id = any(user_ids)
      )
    )
    insert into notifications (source_id, kind, team_id, user_ids, title, body, path, created_at)
    select ${sourceId}, ${kind}, ${teamId}, user_ids, ${title}, ${body}, ${path}, ${createdAt}
    from added
    where user_ids is not null
    on conflict (source_id, kind) do update
      set user_ids = notifications.user_ids || excluded.user_ids, body = excluded.body
      where notifications.team_id is not null
    returning sequence_number, (select user_ids from added) as added_user_ids
  `.execute(database);
  return rows[0];
}

/** Leaves empty rows, so that a job that has already read the message cannot store its text. */
export async function eraseMessageNotifications(
  database: Database,
  messageId: string,
): Promise<void> {
  await database
    .insertInto('notifications')
    .values([
      { sourceId: messageId, kind: 'message' },
      { sourceId: messageId, kind: 'mention' },
    ])
    .onConflict((conflict) =>
      conflict
        .columns(['sourceId', 'kind'])
        .doUpdateSet({ teamId: null, userIds: [], title: '', body: '', path: '' }),
    )
    .execute();
}

export async function findNotification(
  database: Database,
  { sourceId, kind }: NotificationKey,
): Promise<Notification | undefined> {
  const row = await database
    .selectFrom('notifications')
    .selectAll()
    .where('sourceId', '=', sourceId)
    .where('kind', '=', kind)
    .where('teamId', 'is not', null)
    .$narrowType<{ teamId: string }>()
    .executeTakeFirst();
  return row && convertToNotification(row);
}

export async function getLastSequenceNumber(
  database: Database,
  teamId: string | null,
): Promise<number> {
  const row = await database
    .selectFrom('notifications')
    .select('sequenceNumber')
    .where('teamId', '=', teamId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.sequenceNumber ?? 0;
}

/**
 * The newest notifications after `cursor` from the user's current membership, oldest first. It
 * omits those of messages that the user has read, has blocked or can no longer see.
 */
export async function listNotifications(
  database: Database,
  userId: string,
  cursor: number,
): Promise<Notification[]> {
  const query = database
    .selectFrom('notifications')
    .innerJoin('memberships', 'memberships.teamId', 'notifications.teamId')
    .selectAll('notifications')
    .where('userId', '=', userId)
    .where(sql<boolean>`user_id = any(user_ids)`)
    .whereRef('createdAt', '>=', 'joinedAt')
    .where(
      sql<boolean>`not exists (
        select from messages
        join chats on chats.id = messages.chat_id
        left join read_positions on read_positions.chat_id = chats.id and read_positions.user_id = ${userId}
        where messages.id = source_id and (
          messages.sequence_number <= read_sequence_number
          or ${userId} != all(member_ids)
          or sender_id in (select blocked_id from blocks where blocker_id = ${userId})
        )
      )`,
    )
    .where('sequenceNumber', '>', cursor)
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_LIST_LENGTH)
    .$narrowType<{ teamId: string }>();
  // Messages have their own limit, so that a busy chat cannot displace a mention or a plan.
  const rowGroups = await Promise.all([
    query.where('kind', '=', 'message').execute(),
    query.where('kind', '!=', 'message').execute(),
  ]);
  return rowGroups
    .flat()
    .map(convertToNotification)
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

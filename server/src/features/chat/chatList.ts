import { sql } from 'kysely';

import { MAX_UNREAD_COUNT, type Chat } from '@bunchline/core/contract/chats.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError } from '#server/errors.ts';

import { listMessagesById, convertToMessage } from './messages/queries.ts';
import { getOwnerId, hasMember, type ChatRow } from './queries.ts';

interface ChatListRow extends ChatRow {
  peerId: string | null;
  peerName: string | null;
  lastMessageId: string | null;
  readSequenceNumber: number;
  viewedSequenceNumber: number;
  unreadCount: number;
  unreadMentionCount: number;
}

async function listChatRows(
  database: Database,
  { userId, teamId }: TeamCaller,
  chatId?: string,
): Promise<ChatListRow[]> {
  const recentMessages = sql`
    messages
    where chat_id = chats.id
      and sequence_number > chats.sequence_number - ${MAX_UNREAD_COUNT}
      and sender_id not in (select blocked_id from blocks where blocker_id = ${userId})
  `;
  const { rows } = await sql<ChatListRow>`
    select
      chats.*,
      unread.*,
      peer_id,
      (select display_name from users where id = peer_id and id = any (member_ids)) as peer_name,
      (select id from ${recentMessages} order by sequence_number desc limit 1) as last_message_id,
      coalesce(own.read_sequence_number, 0) as read_sequence_number,
      (
        select coalesce(max(viewed_sequence_number), 0)
        from read_positions
        where chat_id = chats.id and user_id <> ${userId}
      ) as viewed_sequence_number
    from chats
    left join unnest(chats.direct_user_ids) peer_id on peer_id <> ${userId}
    left join read_positions own on own.chat_id = chats.id and own.user_id = ${userId}
    cross join lateral (
      select
        count(*) as unread_count,
        count(*) filter (where ${userId} = any (mentions)) as unread_mention_count
      from ${recentMessages}
        and sequence_number > coalesce(own.read_sequence_number, 0)
        and sender_id <> ${userId}
        and not deleted
    ) unread
    where chats.team_id = ${teamId}
      and ${hasMember(userId)}
      and chats.id = coalesce(${chatId ?? null}, chats.id)
    order by chats.kind = 'team' desc, chats.created_at, chats.id
  `.execute(database);
  return rows;
}

/** Returns the caller's chats: the team channel, then the groups in order of creation. */
export async function listChats(
  database: Database,
  caller: TeamCaller,
  chatId?: string,
): Promise<Chat[]> {
  const rows = await listChatRows(database, caller, chatId);
  const lastMessageIds = rows.flatMap((row) => row.lastMessageId ?? []);
  const lastMessages = (await listMessagesById(database, lastMessageIds)).map(convertToMessage);

  return rows.map((row) => ({
    id: row.id,
    teamId: row.teamId,
    kind: row.kind,
    name: row.peerName ?? row.name,
    memberIds: row.memberIds,
    peerId: row.peerId,
    ownerId: getOwnerId(row),
    createdAt: row.createdAt.toISOString(),
    changeSequenceNumber: row.changeSequenceNumber,
    lastMessage: lastMessages.find((message) => message.chatId === row.id) ?? null,
    muted: row.mutedIds.includes(caller.userId),
    readSequenceNumber: row.readSequenceNumber,
    viewedSequenceNumber: row.viewedSequenceNumber,
    unreadCount: row.unreadCount,
    unreadMentionCount: row.unreadMentionCount,
  }));
}

export async function getChat(
  database: Database,
  caller: TeamCaller,
  chatId: string,
): Promise<Chat> {
  const [chat] = await listChats(database, caller, chatId);
  if (!chat) {
    throw new NotFoundError('Chat');
  }
  return chat;
}

import { sql } from 'kysely';

import type { Membership } from '@bunchline/core/contract/teams.ts';
import type { Database } from '#server/database/database.ts';

import { insertChat, removeChatMember } from './queries.ts';
import { advanceReadPositions } from './views/queries.ts';

export async function createTeamChat(
  transaction: Database,
  { teamId, userId, joinedAt }: Membership,
  name: string,
): Promise<void> {
  const createdAt = new Date(joinedAt);
  await insertChat(transaction, { teamId, kind: 'team', name, memberIds: [userId], createdAt });
}

/** A returning member also rejoins their two-person chats. Earlier messages count as read. */
export async function addMemberToTeamChat(
  transaction: Database,
  { teamId, userId }: Membership,
): Promise<void> {
  const chats = await transaction
    .updateTable('chats')
    .set({ memberIds: sql`array_append(member_ids, ${userId})` })
    .where('teamId', '=', teamId)
    .where(sql<boolean>`(kind = 'team' or ${userId} = any (direct_user_ids))`)
    .returning(['id', 'sequenceNumber'])
    .execute();
  for (const chat of chats) {
    await advanceReadPositions(transaction, chat.id, [userId], chat.sequenceNumber);
  }
}

export async function removeMemberFromChats(
  transaction: Database,
  { teamId, userId }: Membership,
): Promise<void> {
  await removeChatMember(transaction, { teamId, userId });
}

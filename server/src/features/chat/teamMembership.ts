import { sql } from 'kysely';

import type { Membership } from '@bunchline/core/contract/teams.ts';
import type { Database } from '#server/database/database.ts';

export async function createTeamChat(
  transaction: Database,
  { teamId, userId }: Membership,
  name: string,
): Promise<void> {
  await transaction
    .insertInto('chats')
    .values({ teamId, kind: 'team', name, memberIds: [userId] })
    .execute();
}

export async function addMemberToTeamChat(
  transaction: Database,
  { teamId, userId }: Membership,
): Promise<void> {
  await transaction
    .updateTable('chats')
    .set({ memberIds: sql`array_append(member_ids, ${userId})` })
    .where('teamId', '=', teamId)
    .where('kind', '=', 'team')
    .execute();
}

export async function removeMemberFromChats(
  transaction: Database,
  { teamId, userId }: Membership,
): Promise<void> {
  await transaction
    .updateTable('chats')
    .set({ memberIds: sql`array_remove(member_ids, ${userId})` })
    .where('teamId', '=', teamId)
    .execute();
}

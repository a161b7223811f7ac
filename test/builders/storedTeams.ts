import { randomUUID } from 'node:crypto';

import type { Role } from '@bunchline/core/contract/teams.ts';
import { createSession } from '@bunchline/server/access/sessions.ts';
import type { Database } from '@bunchline/server/database/database.ts';
import { insertChat } from '@bunchline/server/features/chat/queries.ts';
import { generateInviteCode } from '@bunchline/server/features/teams/inviteCode.ts';
import { insertMembership, insertTeam } from '@bunchline/server/features/teams/queries.ts';
import { upsertUser } from '@bunchline/server/features/users/queries.ts';

/**
 * Writes a team of signed-in members straight to the database, for a server process whose mail
 * cannot be read. The first members have `roles` and the others are riders. `chatId` is the team
 * channel.
 */
export function insertSignedInTeam(
  database: Database,
  memberCount: number,
  roles: Role[] = ['admin'],
) {
  return database.transaction().execute(async (transaction) => {
    const name = 'Hill Club';
    const createdAt = new Date();
    const inviteCode = generateInviteCode();
    const teamId = await insertTeam(transaction, { name, timeZone: 'UTC', inviteCode, createdAt });

    const members: { id: string; token: string }[] = [];
    while (members.length < memberCount) {
      const userId = await upsertUser(transaction, `${randomUUID()}@example.test`, createdAt);
      const role = roles[members.length] ?? 'rider';
      await insertMembership(transaction, { teamId, userId, role, joinedAt: createdAt });
      const clock = { getTimeMs: Date.now };
      const token = await createSession({ database: transaction, clock }, userId);
      members.push({ id: userId, token });
    }

    const chatId = randomUUID();
    const memberIds = members.map((member) => member.id);
    await insertChat(transaction, { id: chatId, teamId, kind: 'team', name, memberIds, createdAt });
    return { teamId, chatId, members };
  });
}

export type SignedInTeam = Awaited<ReturnType<typeof insertSignedInTeam>>;

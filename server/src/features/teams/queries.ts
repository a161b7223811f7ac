import type { Insertable, Selectable } from 'kysely';

import {
  hasRole,
  type Member,
  type Membership,
  type Role,
  type Team,
} from '@bunchline/core/contract/teams.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import { isUniqueViolation, type Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';

type MembershipRow = Selectable<Tables['memberships']>;

function convertToMembership(row: MembershipRow): Membership {
  return { ...row, joinedAt: row.joinedAt.toISOString() };
}

export async function insertTeam(
  database: Database,
  team: Insertable<Tables['teams']>,
): Promise<string> {
  const { id } = await database
    .insertInto('teams')
    .values(team)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the caller's team, with the invite code only if the caller is an admin. */
export async function getTeam(database: Database, caller: TeamCaller): Promise<Team> {
  const team = await database
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', caller.teamId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Team'));
  return {
    ...team,
    inviteCode: hasRole(caller.role, 'admin') ? team.inviteCode : undefined,
    createdAt: team.createdAt.toISOString(),
  };
}

/** Serializes the membership changes of one team until the transaction ends. */
export async function lockTeam(
  transaction: Database,
  column: 'id' | 'inviteCode',
  value: string,
): Promise<{ id: string } | undefined> {
  return transaction
    .selectFrom('teams')
    .select('id')
    .where(column, '=', value)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateInviteCode(
  database: Database,
  teamId: string,
  inviteCode: string,
): Promise<void> {
  await database.updateTable('teams').set({ inviteCode }).where('id', '=', teamId).execute();
}

export async function deleteTeam(database: Database, teamId: string): Promise<void> {
  await database.deleteFrom('teams').where('id', '=', teamId).execute();
}

export async function findMembership(
  database: Database,
  userId: string,
): Promise<Membership | undefined> {
  const row = await database
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row && convertToMembership(row);
}

export async function listMemberIds(database: Database, teamId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .select('userId')
    .where('teamId', '=', teamId)
    .execute();
  return rows.map((row) => row.userId);
}

/** Returns the caller's teammates in joining order, with their FTP only if the caller is a coach. */
export async function listMembers(database: Database, caller: TeamCaller): Promise<Member[]> {
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['displayName', 'ftpW'])
    .where('teamId', '=', caller.teamId)
    .orderBy('joinedAt')
    .execute();
  return rows.map(({ displayName, ftpW, ...membership }) => ({
    ...convertToMembership(membership),
    displayName,
    ftpW: hasRole(caller.role, 'coach') ? ftpW : undefined,
  }));
}

export async function insertMembership(
  database: Database,
  row: MembershipRow,
): Promise<Membership> {
  try {
    await database.insertInto('memberships').values(row).execute();
  } catch (error) {
    if (isUniqueViolation(error, 'memberships_pkey')) {
      throw new RequestError(409, 'already_in_team', 'The caller is already a member of a team');
    }
    throw error;
  }
  return convertToMembership(row);
}

export async function updateRole(database: Database, userId: string, role: Role): Promise<void> {
  await database.updateTable('memberships').set({ role }).where('userId', '=', userId).execute();
}

export async function deleteMembership(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('memberships').where('userId', '=', userId).execute();
}

/** Returns those of `userIds` who are in the team, and keeps them in it until the transaction ends. */
export async function lockTeammateIds(
  transaction: Database,
  teamId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('teamId', '=', teamId)
    .where('userId', 'in', userIds)
    .forKeyShare()
    .execute();
  const teammateIds = new Set(rows.map((row) => row.userId));
  return [...new Set(userIds)].filter((userId) => teammateIds.has(userId));
}

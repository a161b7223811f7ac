import type { Topic } from '@bunchline/core/contract/socket.ts';
import {
  MAX_MEMBER_COUNT,
  type CreateTeamRequest,
  type Member,
  type Membership,
  type Role,
  type Team,
} from '@bunchline/core/contract/teams.ts';
import { requireRole, type TeamCaller } from '#server/access/authorization.ts';
import type { RateLimit } from '#server/access/rateLimiter.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';
import {
  addMemberToTeamChat,
  createTeamChat,
  removeMemberFromChats,
} from '#server/features/chat/teamMembership.ts';
import { insertStandardWorkouts } from '#server/features/plans/library.ts';
import { withdrawStravaSharing } from '#server/features/strava/connectionQueries.ts';

import { emitTeamDataChanged } from './broadcast.ts';
import { generateInviteCode } from './inviteCode.ts';
import {
  deleteMembership,
  deleteTeam,
  getTeam,
  insertMembership,
  insertTeam,
  listMemberIds,
  listMembers,
  lockTeam,
  updateInviteCode,
  updateRole,
} from './queries.ts';

const JOIN_FAILURE_LIMIT: RateLimit = { name: 'failed invite codes', maxCount: 10, windowS: 3600 };

/** The resources that change when a member joins or leaves. */
export const MEMBER_LIST_TOPICS: Topic[] = ['team', 'chats', 'leaderboards', 'plans', 'events'];

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster' | 'rateLimiter'>;

export async function createTeam(
  { database, clock, broadcaster }: Dependencies,
  userId: string,
  request: CreateTeamRequest,
): Promise<Team> {
  const now = new Date(clock.getTimeMs());
  const team = await database.transaction().execute(async (transaction) => {
    const teamId = await insertTeam(transaction, {
      ...request,
      inviteCode: generateInviteCode(),
      createdAt: now,
    });
    const membership = await insertMembership(transaction, {
      teamId,
      userId,
      role: 'admin',
      joinedAt: now,
    });
    await createTeamChat(transaction, membership, request.name);
    await insertStandardWorkouts(transaction, teamId);
    return getTeam(transaction, membership);
  });
  broadcaster.emitDataChanged([userId], ['me']);
  return team;
}

export async function joinTeam(
  dependencies: Dependencies,
  userId: string,
  inviteCode: string,
): Promise<Membership> {
  const { database, clock, rateLimiter } = dependencies;
  await rateLimiter.consumeAttempt(JOIN_FAILURE_LIMIT, userId);

  const membership = await database.transaction().execute(async (transaction) => {
    const team = await lockTeam(transaction, 'inviteCode', inviteCode);
    if (!team) {
      throw new RequestError(404, 'invalid_invite_code', 'No team has this inviteCode');
    }
    if ((await listMemberIds(transaction, team.id)).length >= MAX_MEMBER_COUNT) {
      throw new RequestError(409, 'team_full', `A team has at most ${MAX_MEMBER_COUNT} members`);
    }
    const joinedAt = new Date(clock.getTimeMs());
    const inserted = await insertMembership(transaction, {
      teamId: team.id,
      userId,
      role: 'rider',
      joinedAt,
    });
    await addMemberToTeamChat(transaction, inserted);
    return inserted;
  });

  await rateLimiter.refundAttempt(JOIN_FAILURE_LIMIT, userId);
  await emitTeamDataChanged(dependencies, membership.teamId, ['me', ...MEMBER_LIST_TOPICS]);
  return membership;
}

export async function regenerateInviteCode(
  dependencies: Dependencies,
  caller: TeamCaller,
): Promise<Team> {
  await updateInviteCode(dependencies.database, caller.teamId, generateInviteCode());
  await emitTeamDataChanged(dependencies, caller.teamId, ['team']);
  return getTeam(dependencies.database, caller);
}

function requireMember(members: Member[], userId: string): Member {
  const member = members.find((candidate) => candidate.userId === userId);
  if (!member) {
    throw new NotFoundError('Member');
  }
  return member;
}

/**
 * Locks the team, so that two admins cannot each step down in favour of the other. The caller's role
 * is checked under the lock, because a concurrent request may have removed or demoted the caller.
 */
async function lockMembers(
  transaction: Database,
  caller: TeamCaller,
  requiredRole: Role,
  userId: string,
): Promise<{ member: Member; otherMembers: Member[] }> {
  await lockTeam(transaction, 'id', caller.teamId);
  const members = await listMembers(transaction, caller);
  requireRole(requireMember(members, caller.userId), requiredRole);
  const member = requireMember(members, userId);
  return { member, otherMembers: members.filter((candidate) => candidate !== member) };
}

function requireRemainingAdmin(otherMembers: Member[]): void {
  if (!otherMembers.some((member) => member.role === 'admin')) {
    throw new RequestError(409, 'last_admin', 'Another member must have the role admin first');
  }
}

export async function changeRole(
  dependencies: Dependencies,
  caller: TeamCaller,
  userId: string,
  role: Role,
): Promise<Member> {
  const changedMember = await dependencies.database.transaction().execute(async (transaction) => {
    const { member, otherMembers } = await lockMembers(transaction, caller, 'admin', userId);
    if (role !== 'admin') {
      requireRemainingAdmin(otherMembers);
    }
    await updateRole(transaction, userId, role);
    return { ...member, role };
  });
  await emitTeamDataChanged(dependencies, caller.teamId, ['me', 'team']);
  return changedMember;
}

/** Requires that an admin remains. The team is deleted with its last member. */
export async function endMembership(
  transaction: Database,
  caller: TeamCaller,
  userId: string,
): Promise<void> {
  const requiredRole = userId === caller.userId ? 'rider' : 'admin';
  const { member, otherMembers } = await lockMembers(transaction, caller, requiredRole, userId);
  await withdrawStravaSharing(transaction, userId);
  if (otherMembers.length === 0) {
    await deleteTeam(transaction, caller.teamId);
    return;
  }
  requireRemainingAdmin(otherMembers);
  await deleteMembership(transaction, userId);
  await removeMemberFromChats(transaction, member);
}

/** Members may remove themselves and admins may remove anyone. */
export async function removeMember(
  dependencies: Dependencies,
  caller: TeamCaller,
  userId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await endMembership(transaction, caller, userId);
    if (userId !== caller.userId) {
      await updateInviteCode(transaction, caller.teamId, generateInviteCode());
    }
  });

  dependencies.broadcaster.emitDataChanged([userId], ['me']);
  await emitTeamDataChanged(dependencies, caller.teamId, MEMBER_LIST_TOPICS);
}

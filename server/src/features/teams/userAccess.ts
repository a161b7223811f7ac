import { hasRole, type Role } from '@bunchline/core/contract/teams.ts';
import type { Caller } from '#server/access/sessions.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError } from '#server/errors.ts';

import { findMembership } from './queries.ts';

/** Whether the caller is that user, or a teammate with at least `requiredRole`. */
export async function hasUserAccess(
  database: Database,
  caller: Omit<Caller, 'sessionId'>,
  userId: string,
  requiredRole: Role,
): Promise<boolean> {
  if (userId === caller.userId) {
    return true;
  }
  if (caller.role === null || !hasRole(caller.role, requiredRole)) {
    return false;
  }
  const membership = await findMembership(database, userId);
  return membership?.teamId === caller.teamId;
}

export async function requireUserAccess(
  database: Database,
  caller: Caller,
  userId: string,
  requiredRole: Role,
): Promise<void> {
  if (!(await hasUserAccess(database, caller, userId, requiredRole))) {
    throw new NotFoundError('User');
  }
}

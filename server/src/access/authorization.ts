import { hasRole, type Role } from '@bunchline/core/contract/teams.ts';
import { ForbiddenError, NotFoundError } from '#server/errors.ts';

import type { Caller } from './sessions.ts';

/** A caller who is a member of a team. */
export interface TeamCaller {
  userId: string;
  teamId: string;
  role: Role;
}

export function requireMembership({ userId, teamId, role }: Caller): TeamCaller {
  if (teamId === null || role === null) {
    throw new NotFoundError('Team');
  }
  return { userId, teamId, role };
}

export function requireRole(caller: TeamCaller, requiredRole: Role): void {
  if (!hasRole(caller.role, requiredRole)) {
    throw new ForbiddenError(`Requires the role ${requiredRole}; the caller is ${caller.role}`);
  }
}

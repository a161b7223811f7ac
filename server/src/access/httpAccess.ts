import type { FastifyRequest } from 'fastify';

import { INVALID_SESSION_CODE } from '@bunchline/core/contract/socket.ts';
import type { Role } from '@bunchline/core/contract/teams.ts';
import type { ServerContext } from '#server/context.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { requireMembership, requireRole, type TeamCaller } from './authorization.ts';
import { authenticateToken, type Caller } from './sessions.ts';

/**
 * `public` needs no session and `user` needs any session. A role needs a team member with at least
 * that role, and a `:teamId` path parameter must be the caller's team.
 */
type AccessRule = 'public' | 'user' | Role;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

export function getCaller(request: Pick<FastifyRequest, 'caller'>): Caller {
  if (!request.caller) {
    throw new RequestError(401, INVALID_SESSION_CODE, 'The session token is missing or invalid');
  }
  return request.caller;
}

export function getTeamCaller(request: Pick<FastifyRequest, 'caller'>): TeamCaller {
  return requireMembership(getCaller(request));
}

/** Applies each endpoint's `config.access` before its body is read. */
export function registerAccessControl(server: HttpServer, context: ServerContext): void {
  server.decorateRequest('caller');

  server.addHook<{ Params: { teamId?: string } }>('onRequest', async (request) => {
    const rule = request.routeOptions.config.access ?? 'user';
    if (rule === 'public' || request.is404) {
      return;
    }

    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.caller = token ? await authenticateToken(context, token) : undefined;
    const caller = getCaller(request);
    if (rule === 'user') {
      return;
    }

    const teamCaller = requireMembership(caller);
    const { teamId } = request.params;
    if (teamId !== undefined && teamId.toLowerCase() !== teamCaller.teamId) {
      throw new NotFoundError('Team');
    }
    requireRole(teamCaller, rule);
  });
}

import type { FastifyRequest } from 'fastify';

import {
  createCodeRequestSchema,
  createSessionRequestSchema,
  sessionSchema,
} from '@bunchline/core/contract/auth.ts';
import { noContentSchema } from '@bunchline/core/contract/common.ts';
import { getCaller } from '#server/access/httpAccess.ts';
import type { RateLimit } from '#server/access/rateLimiter.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { redeemSignInCode, revokeOtherSessions, revokeSession, sendSignInCode } from './service.ts';

// High enough for a whole team that signs in on one Wi-Fi network.
const IP_ADDRESS_LIMIT: RateLimit = { name: 'sign-in requests', maxCount: 300, windowS: 3600 };

export function registerAuthEndpoints(server: HttpServer, context: ServerContext): void {
  async function limitByIpAddress(request: FastifyRequest): Promise<void> {
    await context.rateLimiter.consumeAttempt(IP_ADDRESS_LIMIT, request.ip);
  }

  server.post(
    '/auth/codes',
    {
      config: { access: 'public' },
      schema: { body: createCodeRequestSchema, response: { 204: noContentSchema } },
      onRequest: limitByIpAddress,
    },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/sessions',
    {
      config: { access: 'public' },
      schema: { body: createSessionRequestSchema, response: { 200: sessionSchema } },
      onRequest: limitByIpAddress,
    },
    (request) => redeemSignInCode(context, request.body),
  );

  server.delete(
    '/auth/sessions/current',
    { config: { access: 'user' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeSession(context, getCaller(request).sessionId);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/auth/sessions/others',
    { config: { access: 'user' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeOtherSessions(context, getCaller(request));
      return reply.status(204).send();
    },
  );
}

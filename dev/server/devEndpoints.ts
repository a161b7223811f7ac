import { z } from 'zod';

import type { Clock } from '@bunchline/core/clock.ts';
import { ROLES } from '@bunchline/core/contract/teams.ts';
import { createSession } from '@bunchline/server/access/sessions.ts';
import type { Database } from '@bunchline/server/database/database.ts';
import { getUser, upsertUser } from '@bunchline/server/features/users/queries.ts';
import type { HttpServer } from '@bunchline/server/http/httpServer.ts';
import { TEST_LOGINS } from '#dev/testLogins.ts';

import type { MailCatcher } from './mailCatcher.ts';

interface Dependencies {
  database: Database;
  clock: Clock;
  mailCatcher: MailCatcher;
}

export function registerDevEndpoints(
  server: HttpServer,
  { database, clock, mailCatcher }: Dependencies,
): void {
  server.post(
    '/dev/sessions/:role',
    { config: { access: 'public' }, schema: { params: z.object({ role: z.enum(ROLES) }) } },
    async (request) => {
      const { email } = TEST_LOGINS[request.params.role];
      const userId = await upsertUser(database, email, new Date(clock.getTimeMs()));
      return {
        token: await createSession({ database, clock }, userId),
        user: await getUser(database, userId),
      };
    },
  );

  server.get(
    '/dev/last-mail',
    { config: { access: 'public' }, schema: { querystring: z.object({ email: z.string() }) } },
    (request) => ({
      text: mailCatcher.getLastMailText(request.query.email),
    }),
  );
}

/** Lets the browser preview call the API. A phone is not subject to CORS. */
export function allowOrigin(server: HttpServer, origin: string): void {
  server.addHook('onRequest', async (request, reply) => {
    if (request.method === 'OPTIONS') {
      await reply.status(204).send();
    }
  });
  server.addHook('onSend', (_request, reply, payload, done) => {
    reply.headers({
      'access-control-allow-origin': origin,
      'access-control-allow-methods': '*',
      'access-control-allow-headers': 'authorization, *',
      'access-control-expose-headers': '*',
      'access-control-max-age': 3600,
    });
    done(null, payload);
  });
}

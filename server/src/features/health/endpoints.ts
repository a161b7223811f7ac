import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '#server/context.ts';
import { RequestError } from '#server/errors.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

export function registerHealthEndpoints(server: HttpServer, { database }: ServerContext): void {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: z.object({ status: z.string() }) } },
      logLevel: 'warn',
    },
    async () => {
      try {
        await sql`select 1`.execute(database);
      } catch {
        throw new RequestError(503, 'database_unavailable', 'The database does not respond');
      }
      return { status: 'ok' };
    },
  );
}

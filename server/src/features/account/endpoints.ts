import { noContentSchema } from '@bunchline/core/contract/common.ts';
import { operatorLinksSchema } from '@bunchline/core/contract/operator.ts';
import { getCaller } from '#server/access/httpAccess.ts';
import type { RateLimit } from '#server/access/rateLimiter.ts';
import type { ServerContext } from '#server/context.ts';
import { createZipStream } from '#server/formats/zip.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { deleteAccount } from './deletion.ts';
import { generateExportEntries } from './export/entries.ts';

const EXPORT_LIMIT: RateLimit = { name: 'data exports', maxCount: 5, windowS: 3600 };

export function registerAccountEndpoints(server: HttpServer, context: ServerContext): void {
  const { config, rateLimiter } = context;

  server.get(
    '/operator',
    { config: { access: 'public' }, schema: { response: { 200: operatorLinksSchema } } },
    () => ({
      privacyPolicyUrl: config.PRIVACY_POLICY_URL ?? null,
      termsUrl: config.TERMS_URL ?? null,
      contactEmail: config.CONTACT_EMAIL ?? null,
    }),
  );

  server.get(
    '/me/export',
    {
      config: { access: 'user' },
      schema: { description: "A ZIP archive of the caller's data." },
      // A HEAD request would build the whole archive and discard it.
      exposeHeadRoute: false,
    },
    async (request, reply) => {
      const caller = getCaller(request);
      await rateLimiter.consumeAttempt(EXPORT_LIMIT, caller.userId);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="bunchline-export.zip"')
        .header('cache-control', 'no-store')
        .send(createZipStream(generateExportEntries(context, caller)));
    },
  );

  server.delete(
    '/me',
    { config: { access: 'user' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(context, getCaller(request).userId);
      return reply.status(204).send();
    },
  );
}

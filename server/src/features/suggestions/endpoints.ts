import { latestSuggestionSchema } from '@bunchline/core/contract/suggestions.ts';
import { getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { createSuggestion, loadLatestSuggestion } from './service.ts';

export function registerSuggestionEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/suggestions/latest',
    { config: { access: 'rider' }, schema: { response: { 200: latestSuggestionSchema } } },
    (request) => loadLatestSuggestion(context, getTeamCaller(request).userId),
  );

  server.post(
    '/suggestions',
    {
      config: { access: 'rider' },
      schema: {
        description: "Succeeds at most three times on each of the caller's local days.",
        response: { 200: latestSuggestionSchema },
      },
    },
    (request) => createSuggestion(context, getTeamCaller(request)),
  );
}

import { profileUpdateSchema, userSchema } from '@bunchline/core/contract/users.ts';
import { getCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { getUser } from './queries.ts';
import { updateProfile } from './service.ts';

export function registerUserEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/me',
    { config: { access: 'user' }, schema: { response: { 200: userSchema } } },
    (request) => getUser(context.database, getCaller(request).userId),
  );

  server.patch(
    '/me',
    {
      config: { access: 'user' },
      schema: { body: profileUpdateSchema, response: { 200: userSchema } },
    },
    (request) => updateProfile(context, getCaller(request).userId, request.body),
  );
}

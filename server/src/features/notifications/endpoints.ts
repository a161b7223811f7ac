import { noContentSchema } from '@bunchline/core/contract/common.ts';
import {
  deviceSchema,
  notificationListSchema,
  notificationQuerySchema,
} from '@bunchline/core/contract/notifications.ts';
import { getCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { upsertDevice } from './deviceQueries.ts';
import { getNotificationList } from './service.ts';

export function registerNotificationEndpoints(server: HttpServer, context: ServerContext): void {
  server.post(
    '/devices',
    {
      config: { access: 'user' },
      schema: { body: deviceSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await upsertDevice(context.database, getCaller(request).sessionId, request.body);
      return reply.status(204).send();
    },
  );

  server.get(
    '/notifications',
    {
      config: { access: 'user' },
      schema: { querystring: notificationQuerySchema, response: { 200: notificationListSchema } },
    },
    (request) => getNotificationList(context, getCaller(request), request.query.cursor),
  );
}

import type { FastifyRequest } from 'fastify';

import { noContentSchema } from '@bunchline/core/contract/common.ts';
import {
  liveRiderListSchema,
  shareParamsSchema,
  shareUpdateSchema,
} from '@bunchline/core/contract/livePositions.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import type { Share } from './queries.ts';
import { endShare, listTeammates, updateShare } from './service.ts';

/** Every rider fetches the list every few seconds, so its cost delays the other requests. */
const RIDER_LIST_OPTIONS = {
  // Each position was validated when it was stored.
  serializerCompiler: () => JSON.stringify,
  // Setting up a gzip stream costs more than compressing a team's list.
  compress: { syncThreshold: 32 * 1024, zlibOptions: { level: 1 } },
};

function getShare(request: Pick<FastifyRequest, 'caller'>, shareId: string): Share {
  const { userId, teamId } = getTeamCaller(request);
  return { shareId, userId, teamId, sessionId: getCaller(request).sessionId };
}

export function registerLivePositionEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/live-positions',
    {
      config: { access: 'rider' },
      schema: {
        description: 'The latest position of each teammate who is sharing, without the caller.',
        response: { 200: liveRiderListSchema },
      },
      ...RIDER_LIST_OPTIONS,
    },
    async (request) => ({ items: await listTeammates(context, getTeamCaller(request)) }),
  );

  server.put(
    '/live-positions/:shareId',
    {
      config: { access: 'rider' },
      schema: {
        description:
          "Replaces the caller's position, unless the share has ended. Replies as GET /live-positions.",
        params: shareParamsSchema,
        body: shareUpdateSchema,
        response: { 200: liveRiderListSchema },
      },
      ...RIDER_LIST_OPTIONS,
    },
    async (request) => {
      const share = getShare(request, request.params.shareId);
      return { items: await updateShare(context, share, request.body.position) };
    },
  );

  server.delete(
    '/live-positions/:shareId',
    {
      config: { access: 'rider' },
      schema: {
        description: "Ends the caller's share and deletes its position.",
        params: shareParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await endShare(context, getShare(request, request.params.shareId));
      return reply.status(204).send();
    },
  );
}

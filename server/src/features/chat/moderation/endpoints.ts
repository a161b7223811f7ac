import { createListSchema, noContentSchema } from '@bunchline/core/contract/common.ts';
import { messageParamsSchema } from '@bunchline/core/contract/messages.ts';
import {
  blockSchema,
  reportMessageRequestSchema,
  reportParamsSchema,
  reportSchema,
} from '@bunchline/core/contract/moderation.ts';
import { teamParamsSchema } from '@bunchline/core/contract/teams.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { listBlocks, listReports } from './queries.ts';
import { blockMember, dismissReport, reportMessage, unblockMember } from './service.ts';

export function registerModerationEndpoints(server: HttpServer, context: ServerContext): void {
  server.put(
    '/messages/:messageId/report',
    {
      config: { access: 'rider' },
      schema: {
        params: messageParamsSchema,
        body: reportMessageRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await reportMessage(context, getTeamCaller(request), request.params.messageId, request.body);
      return reply.status(204).send();
    },
  );

  server.get(
    '/teams/:teamId/reports',
    {
      config: { access: 'admin' },
      schema: { params: teamParamsSchema, response: { 200: createListSchema(reportSchema) } },
    },
    async (request) => ({ items: await listReports(context.database, request.params.teamId) }),
  );

  server.delete(
    '/teams/:teamId/reports/:reportId',
    {
      config: { access: 'admin' },
      schema: { params: reportParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await dismissReport(context, getTeamCaller(request), request.params.reportId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/blocks',
    { config: { access: 'user' }, schema: { response: { 200: createListSchema(blockSchema) } } },
    async (request) => ({ items: await listBlocks(context.database, getCaller(request).userId) }),
  );

  server.put(
    '/blocks/:userId',
    {
      config: { access: 'rider' },
      schema: { params: blockSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await blockMember(context, getTeamCaller(request), request.params.userId);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/blocks/:userId',
    {
      config: { access: 'user' },
      schema: { params: blockSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await unblockMember(context, getCaller(request).userId, request.params.userId);
      return reply.status(204).send();
    },
  );
}

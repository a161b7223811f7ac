import { chatParamsSchema } from '@bunchline/core/contract/chats.ts';
import { createListSchema, noContentSchema } from '@bunchline/core/contract/common.ts';
import {
  changesQuerySchema,
  editMessageRequestSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageParamsSchema,
  messageSchema,
  messageViewSchema,
} from '@bunchline/core/contract/messages.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import { NotFoundError } from '#server/errors.ts';
import { findChat, requireChatMember } from '#server/features/chat/queries.ts';
import { listViews } from '#server/features/chat/views/queries.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { deleteMessage, editMessage } from './change.ts';
import { findVisibleMessage, getChangePage, getMessagePage } from './queries.ts';

export function registerMessageEndpoints(server: HttpServer, context: ServerContext): void {
  const { database } = context;

  server.get(
    '/chats/:chatId/messages',
    {
      config: { access: 'rider' },
      schema: {
        params: chatParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async (request) => {
      const { userId } = getCaller(request);
      const chat = requireChatMember(await findChat(database, request.params.chatId), userId);
      return getMessagePage(database, chat, request.query);
    },
  );

  server.get(
    '/chats/:chatId/changes',
    {
      config: { access: 'rider' },
      schema: {
        params: chatParamsSchema,
        querystring: changesQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async (request) => {
      const { userId } = getCaller(request);
      const chat = requireChatMember(await findChat(database, request.params.chatId), userId);
      return getChangePage(database, chat, request.query.cursor);
    },
  );

  server.patch(
    '/messages/:messageId',
    {
      config: { access: 'rider' },
      schema: {
        params: messageParamsSchema,
        body: editMessageRequestSchema,
        response: { 200: messageSchema },
      },
    },
    (request) =>
      editMessage(context, getCaller(request).userId, request.params.messageId, request.body),
  );

  server.delete(
    '/messages/:messageId',
    {
      config: { access: 'rider' },
      schema: { params: messageParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteMessage(context, getTeamCaller(request), request.params.messageId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/messages/:messageId/views',
    {
      config: { access: 'rider' },
      schema: {
        params: messageParamsSchema,
        response: { 200: createListSchema(messageViewSchema) },
      },
    },
    async (request) => {
      const { messageId } = request.params;
      if (!(await findVisibleMessage(database, getCaller(request).userId, { id: messageId }))) {
        throw new NotFoundError('Message');
      }
      return { items: await listViews(database, messageId) };
    },
  );
}

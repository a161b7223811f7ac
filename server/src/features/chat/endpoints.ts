import {
  addGroupMembersRequestSchema,
  chatMemberParamsSchema,
  chatParamsSchema,
  chatSchema,
  createGroupParamsSchema,
  createGroupRequestSchema,
  directChatParamsSchema,
  muteChatRequestSchema,
  readPositionRequestSchema,
  renameGroupRequestSchema,
} from '@bunchline/core/contract/chats.ts';
import { createListSchema, noContentSchema } from '@bunchline/core/contract/common.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { listChats } from './chatList.ts';
import { registerMediaEndpoints } from './media/endpoints.ts';
import { registerMessageEndpoints } from './messages/endpoints.ts';
import { registerModerationEndpoints } from './moderation/endpoints.ts';
import {
  addGroupMembers,
  createDirectChat,
  createGroup,
  markChatRead,
  removeGroupMember,
  renameGroup,
  setChatMuted,
} from './service.ts';

export function registerChatEndpoints(server: HttpServer, context: ServerContext): void {
  registerMessageEndpoints(server, context);
  registerMediaEndpoints(server, context);
  registerModerationEndpoints(server, context);

  server.get(
    '/chats',
    { config: { access: 'user' }, schema: { response: { 200: createListSchema(chatSchema) } } },
    async (request) => ({
      items: getCaller(request).teamId
        ? await listChats(context.database, getTeamCaller(request))
        : [],
    }),
  );

  server.put(
    '/chats/:chatId',
    {
      config: { access: 'rider' },
      schema: {
        params: createGroupParamsSchema,
        body: createGroupRequestSchema,
        response: { 200: chatSchema },
      },
    },
    (request) => createGroup(context, getTeamCaller(request), request.params.chatId, request.body),
  );

  server.put(
    '/direct-chats/:userId',
    {
      config: { access: 'rider' },
      schema: { params: directChatParamsSchema, response: { 200: chatSchema } },
    },
    (request) => createDirectChat(context, getTeamCaller(request), request.params.userId),
  );

  server.patch(
    '/chats/:chatId',
    {
      config: { access: 'rider' },
      schema: {
        params: chatParamsSchema,
        body: renameGroupRequestSchema,
        response: { 200: chatSchema },
      },
    },
    (request) =>
      renameGroup(context, getTeamCaller(request), request.params.chatId, request.body.name),
  );

  server.post(
    '/chats/:chatId/members',
    {
      config: { access: 'rider' },
      schema: {
        params: chatParamsSchema,
        body: addGroupMembersRequestSchema,
        response: { 200: chatSchema },
      },
    },
    (request) =>
      addGroupMembers(
        context,
        getTeamCaller(request),
        request.params.chatId,
        request.body.memberIds,
      ),
  );

  server.delete(
    '/chats/:chatId/members/:userId',
    {
      config: { access: 'rider' },
      schema: { params: chatMemberParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      const { chatId, userId } = request.params;
      await removeGroupMember(context, getTeamCaller(request), chatId, userId);
      return reply.status(204).send();
    },
  );

  server.put(
    '/chats/:chatId/mute',
    {
      config: { access: 'rider' },
      schema: {
        params: chatParamsSchema,
        body: muteChatRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getCaller(request);
      await setChatMuted(context, userId, request.params.chatId, request.body.muted);
      return reply.status(204).send();
    },
  );

  server.put(
    '/chats/:chatId/read-position',
    {
      config: { access: 'rider' },
      schema: {
        params: chatParamsSchema,
        body: readPositionRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getCaller(request);
      await markChatRead(context, userId, request.params.chatId, request.body.sequenceNumber);
      return reply.status(204).send();
    },
  );
}

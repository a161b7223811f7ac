import { createListSchema, noContentSchema } from '@bunchline/core/contract/common.ts';
import {
  changeRoleRequestSchema,
  createTeamRequestSchema,
  joinTeamRequestSchema,
  memberParamsSchema,
  memberSchema,
  membershipSchema,
  teamParamsSchema,
  teamSchema,
} from '@bunchline/core/contract/teams.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { renderInvitePage } from './invitePage.ts';
import { getTeam, listMembers } from './queries.ts';
import { changeRole, createTeam, joinTeam, regenerateInviteCode, removeMember } from './service.ts';

export function registerTeamEndpoints(server: HttpServer, context: ServerContext): void {
  server.post(
    '/teams',
    {
      config: { access: 'user' },
      schema: { body: createTeamRequestSchema, response: { 201: teamSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createTeam(context, getCaller(request).userId, request.body)),
  );

  server.post(
    '/memberships',
    {
      config: { access: 'user' },
      schema: { body: joinTeamRequestSchema, response: { 201: membershipSchema } },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(await joinTeam(context, getCaller(request).userId, request.body.inviteCode)),
  );

  // The code is not looked up, so the page reveals nothing about any team.
  server.get(
    '/join/:inviteCode',
    { config: { access: 'public' }, schema: { params: joinTeamRequestSchema } },
    (request, reply) =>
      reply.type('text/html; charset=utf-8').send(renderInvitePage(request.params.inviteCode)),
  );

  server.get(
    '/teams/:teamId',
    {
      config: { access: 'rider' },
      schema: { params: teamParamsSchema, response: { 200: teamSchema } },
    },
    (request) => getTeam(context.database, getTeamCaller(request)),
  );

  server.post(
    '/teams/:teamId/invite-code',
    {
      config: { access: 'admin' },
      schema: { params: teamParamsSchema, response: { 200: teamSchema } },
    },
    (request) => regenerateInviteCode(context, getTeamCaller(request)),
  );

  server.get(
    '/teams/:teamId/members',
    {
      config: { access: 'rider' },
      schema: { params: teamParamsSchema, response: { 200: createListSchema(memberSchema) } },
    },
    async (request) => ({ items: await listMembers(context.database, getTeamCaller(request)) }),
  );

  server.patch(
    '/teams/:teamId/members/:userId',
    {
      config: { access: 'admin' },
      schema: {
        params: memberParamsSchema,
        body: changeRoleRequestSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      changeRole(context, getTeamCaller(request), request.params.userId, request.body.role),
  );

  server.delete(
    '/teams/:teamId/members/:userId',
    {
      config: { access: 'rider' },
      schema: { params: memberParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await removeMember(context, getTeamCaller(request), request.params.userId);
      return reply.status(204).send();
    },
  );
}

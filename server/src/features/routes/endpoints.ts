import { z } from 'zod';

import { idSchema, noContentSchema, pageQuerySchema } from '@bunchline/core/contract/common.ts';
import {
  importRouteQuerySchema,
  MAX_ROUTE_FILE_BYTES,
  routePageSchema,
  routeSchema,
  routeUpdateSchema,
} from '@bunchline/core/contract/routes.ts';
import { getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';
import { readUploadedFile } from '#server/http/readUploadedFile.ts';

import { getRoute, listRoutes } from './queries.ts';
import { deleteRoute, exportRouteGpx, importRoute, renameRoute } from './service.ts';

const params = z.object({ routeId: idSchema });

export function registerRouteEndpoints(server: HttpServer, context: ServerContext): void {
  server.put(
    '/routes/:routeId',
    {
      config: { access: 'rider' },
      schema: {
        description: 'The multipart field file is GPX of at most 10 MB and 50,000 points.',
        consumes: ['multipart/form-data'],
        params,
        querystring: importRouteQuerySchema,
        response: { 200: routeSchema },
      },
    },
    async (request) => {
      const file = await readUploadedFile(request, MAX_ROUTE_FILE_BYTES, 'route_too_large');
      return importRoute(context, getTeamCaller(request), request.params.routeId, {
        bytes: file.bytes,
        fileName: request.query.fileName ?? file.fileName,
      });
    },
  );

  server.get(
    '/routes',
    {
      config: { access: 'rider' },
      schema: { querystring: pageQuerySchema, response: { 200: routePageSchema } },
    },
    (request) => listRoutes(context.database, getTeamCaller(request).teamId, request.query),
  );

  server.get(
    '/routes/:routeId',
    { config: { access: 'rider' }, schema: { params, response: { 200: routeSchema } } },
    (request) => {
      const { teamId } = getTeamCaller(request);
      return getRoute(context.database, { id: request.params.routeId, teamId });
    },
  );

  server.patch(
    '/routes/:routeId',
    {
      config: { access: 'rider' },
      schema: { params, body: routeUpdateSchema, response: { 200: routeSchema } },
    },
    (request) =>
      renameRoute(context, getTeamCaller(request), request.params.routeId, request.body.name),
  );

  server.delete(
    '/routes/:routeId',
    { config: { access: 'rider' }, schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteRoute(context, getTeamCaller(request), request.params.routeId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/routes/:routeId/gpx',
    { config: { access: 'rider' }, schema: { params } },
    async (request, reply) => {
      const { teamId } = getTeamCaller(request);
      const gpx = await exportRouteGpx(context, { id: request.params.routeId, teamId });
      return reply.type('application/gpx+xml').send(gpx);
    },
  );
}

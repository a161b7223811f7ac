import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { idSchema } from '@bunchline/core/contract/common.ts';
import {
  importResultPageSchema,
  importResultQuerySchema,
  MAX_IMPORT_BYTES,
  rideImportListSchema,
  rideImportReportSchema,
  rideImportSchema,
  uploadRideImportQuerySchema,
} from '@bunchline/core/contract/rideImports.ts';
import { getCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';
import { openUploadedFile } from '#server/http/readUploadedFile.ts';

import {
  getImport,
  getActivityPage,
  listImports,
  listResults,
  type ImportKey,
} from './reportQueries.ts';
import { requireUploadCapacity, startImport } from './service.ts';

const params = z.object({ importId: idSchema });

function getImportKey(
  request: Pick<FastifyRequest, 'caller'> & { params: z.infer<typeof params> },
): ImportKey {
  return { id: request.params.importId, userId: getCaller(request).userId };
}

export function registerRideImportEndpoints(server: HttpServer, context: ServerContext): void {
  const { database } = context;

  server.put(
    '/ride-imports/:importId',
    {
      config: { access: 'user' },
      schema: {
        description: 'The field file holds FIT, TCX or GPX, plain or gzipped, or a ZIP of those.',
        consumes: ['multipart/form-data'],
        params,
        querystring: uploadRideImportQuerySchema,
        response: { 202: rideImportSchema },
      },
    },
    async (request, reply) => {
      const key = getImportKey(request);
      await requireUploadCapacity(context, key.userId, Number(request.headers['content-length']));
      const part = await openUploadedFile(request, MAX_IMPORT_BYTES);
      await startImport(context, { ...key, ...request.query }, part);
      return reply.status(202).send(await getImport(database, key));
    },
  );

  server.get(
    '/ride-imports',
    { config: { access: 'user' }, schema: { response: { 200: rideImportListSchema } } },
    async (request) => ({
      items: await listImports(database, { userId: getCaller(request).userId }),
    }),
  );

  server.get(
    '/ride-imports/:importId',
    { config: { access: 'user' }, schema: { params, response: { 200: rideImportReportSchema } } },
    async (request) => {
      const rideImport = await getImport(database, getImportKey(request));
      return { ...rideImport, results: await listResults(database, rideImport.id) };
    },
  );

  server.get(
    '/ride-imports/:importId/activities',
    {
      config: { access: 'user' },
      schema: {
        description: 'The results in pages, without those whose reason is not_an_activity.',
        params,
        querystring: importResultQuerySchema,
        response: { 200: importResultPageSchema },
      },
    },
    async (request) => {
      const rideImport = await getImport(database, getImportKey(request));
      return getActivityPage(database, rideImport.id, request.query);
    },
  );
}

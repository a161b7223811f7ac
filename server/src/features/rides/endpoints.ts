import type { FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { idSchema, noContentSchema, pageQuerySchema } from '@bunchline/core/contract/common.ts';
import {
  MAX_RIDE_BODY_BYTES,
  ridePageSchema,
  rideRecalculationRequestSchema,
  rideRecalculationSchema,
  rideSchema,
  rideSeriesSchema,
  rideUpdateSchema,
  saveRideRequestSchema,
} from '@bunchline/core/contract/rides.ts';
import { getCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { getRide, listRides, type RideKey } from './queries.ts';
import {
  deleteRide,
  exportRideGpx,
  loadRideSeries,
  recalculateRides,
  renameRide,
  saveRide,
} from './service.ts';

const params = z.object({ rideId: idSchema });
type RideParams = z.infer<typeof params>;

function getRideKey(request: Pick<FastifyRequest, 'caller'> & { params: RideParams }): RideKey {
  return { id: request.params.rideId, userId: getCaller(request).userId };
}

/** The body stays bytes here. A worker thread decompresses it and applies the declared schema. */
function registerUploadEndpoint(scope: HttpServer, context: ServerContext): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  scope.put<{ Params: RideParams; Body: Buffer | undefined }>(
    '/rides/:rideId',
    {
      config: { access: 'user' },
      bodyLimit: MAX_RIDE_BODY_BYTES,
      decompress: false,
      schema: {
        description: 'The body is JSON, plain or gzipped, of at most 32 MB after decompression.',
        params,
        body: saveRideRequestSchema,
        response: { 200: rideSchema },
      },
      validatorCompiler: (definition) =>
        definition.httpPart === 'body'
          ? () => true
          : validatorCompiler({ ...definition, schema: params }),
    },
    (request) => saveRide(context, getRideKey(request), request.body ?? Buffer.alloc(0)),
  );
}

export function registerRideEndpoints(server: HttpServer, context: ServerContext): void {
  // A plugin's content type parsers apply to its own endpoints only.
  server.register((scope: HttpServer, _options, done) => {
    registerUploadEndpoint(scope, context);
    done();
  });

  server.get(
    '/rides',
    {
      config: { access: 'user' },
      schema: { querystring: pageQuerySchema, response: { 200: ridePageSchema } },
    },
    (request) => listRides(context.database, getCaller(request).userId, request.query),
  );

  server.post(
    '/rides/recalculations',
    {
      config: { access: 'user' },
      schema: { body: rideRecalculationRequestSchema, response: { 200: rideRecalculationSchema } },
    },
    (request) => recalculateRides(context, getCaller(request).userId, request.body),
  );

  server.get(
    '/rides/:rideId',
    { config: { access: 'user' }, schema: { params, response: { 200: rideSchema } } },
    (request) => getRide(context.database, getRideKey(request)),
  );

  server.patch(
    '/rides/:rideId',
    {
      config: { access: 'user' },
      schema: { params, body: rideUpdateSchema, response: { 200: rideSchema } },
    },
    (request) => renameRide(context, getRideKey(request), request.body.title),
  );

  server.delete(
    '/rides/:rideId',
    { config: { access: 'user' }, schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteRide(context, getRideKey(request));
      return reply.status(204).send();
    },
  );

  server.get(
    '/rides/:rideId/series',
    { config: { access: 'user' }, schema: { params, response: { 200: rideSeriesSchema } } },
    (request) => loadRideSeries(context, getRideKey(request)),
  );

  server.get(
    '/rides/:rideId/gpx',
    { config: { access: 'user' }, schema: { params } },
    async (request, reply) => {
      const gpx = await exportRideGpx(context, getRideKey(request));
      return reply.type('application/gpx+xml').send(gpx);
    },
  );
}

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import type { Config } from '#server/config.ts';
import { NotFoundError } from '#server/errors.ts';

import { handleError } from './errorHandler.ts';
import { registerOpenApi } from './openApi.ts';

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export async function createHttpServer({
  config,
  logger,
}: {
  config: Config;
  logger: FastifyBaseLogger;
}): Promise<HttpServer> {
  const server = fastify({
    loggerInstance: logger,
    trustProxy: config.TRUST_PROXY,
    frameworkErrors: handleError,
  });
  // Many clients declare JSON on every request, and Fastify rejects an empty JSON body.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new NotFoundError('Endpoint');
  });

  await server.register(helmet);
  await server.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip', 'identity'] });
  await server.register(multipart);
  await registerOpenApi(server, config.PUBLIC_URL);
  return server.withTypeProvider<ZodTypeProvider>();
}

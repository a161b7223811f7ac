import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { convertServerError } from '#server/convertServerError.ts';
import { RequestError } from '#server/errors.ts';

function convertError(error: FastifyError, request: FastifyRequest): RequestError {
  if (error.statusCode === 413) {
    return new RequestError(
      413,
      'payload_too_large',
      `Request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new RequestError(error.statusCode, 'invalid_request', error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return convertServerError(error);
}

/** Replies to every error with `{code, message}`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const requestError = error instanceof RequestError ? error : convertError(error, request);
  if (requestError.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(requestError.retryAfterMs / 1000));
  }
  reply.status(requestError.statusCode).type('application/json').send(requestError.toResponse());
}

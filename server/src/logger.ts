import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

function serializeError({ code, stack, cause }: NodeJS.ErrnoException): object {
  return { code, stack, cause: cause instanceof Error ? serializeError(cause) : undefined };
}

/**
 * The serializers name the fields to keep. Query strings, headers and the extra fields of driver
 * errors can hold tokens, codes, message text or positions.
 */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          path: request.routeOptions.url,
        }),
        err: serializeError,
      },
    },
    destination,
  );
}

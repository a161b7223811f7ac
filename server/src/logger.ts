import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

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
        err: (error: NodeJS.ErrnoException) => ({ code: error.code, stack: error.stack }),
      },
    },
    destination,
  );
}

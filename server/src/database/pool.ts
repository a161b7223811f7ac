import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '#server/config.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
/** The operating system's default takes two hours to notice a dead LISTEN connection. */
const KEEP_ALIVE_DELAY_MS = 10_000;

// By default pg reads a date as a local-time instant and a bigint as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  { config, logger }: { config: Config; logger: Logger },
  maxConnectionCount: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });

  // The pool reports errors of idle clients only. An unhandled error of a checked-out client would
  // end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '#server/config.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
/** The operating system's default takes two hours to notice a dead LISTEN connection. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Below the app's request timeout, so that the app receives the error code. */
const QUERY_TIMEOUT_MS = 15_000;
/** Makes PostgreSQL release the locks of an instance that disappeared during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// By default pg reads a date as a local-time instant and a bigint as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

interface Dependencies {
  config: Config;
  logger: Logger;
}

export function createPool(
  { config, logger }: Dependencies,
  maxConnectionCount: number,
  clientConfig: pg.ClientConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...clientConfig,
  });

  // The pool reports errors of idle clients only. An unhandled error of a checked-out client would
  // end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** Creates a pool whose queries fail, instead of waiting, when PostgreSQL stops replying. */
export function createPoolWithTimeouts(
  dependencies: Dependencies,
  maxConnectionCount: number,
): pg.Pool {
  const pool = createPool(dependencies, maxConnectionCount, {
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // After query_timeout, a client still waits for the lost reply, and the pool would reuse it. pg
  // has no event for that, so every client that was in use for a comparable time is closed.
  const acquisitionTimesMs = new WeakMap<pg.PoolClient, number>();
  pool.on('acquire', (client) => acquisitionTimesMs.set(client, performance.now()));
  pool.on('release', (_error, client) => {
    const usageDurationMs = performance.now() - (acquisitionTimesMs.get(client) ?? 0);
    if (usageDurationMs > QUERY_TIMEOUT_MS / 2) {
      void client.end();
    }
  });
  return pool;
}

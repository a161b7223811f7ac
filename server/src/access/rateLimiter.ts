import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { RateLimitError } from '#server/errors.ts';

export interface RateLimit {
  /** What is counted, in the plural. It identifies the limit and appears in the error message. */
  name: string;
  maxCount: number;
  windowS: number;
}

/** Counts in PostgreSQL, so a limit holds across server instances. */
export interface RateLimiter {
  /** Throws a RateLimitError once `key` exceeds the limit. */
  consumeAttempt: (limit: RateLimit, key: string) => Promise<void>;
  /** A limit on failures consumes before each attempt and refunds after a success. */
  refundAttempt: (limit: RateLimit, key: string) => Promise<void>;
}

async function consumePoint(
  counter: RateLimiterAbstract,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await counter.consume(key);
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      const description = `${limit.maxCount} ${limit.name} in ${limit.windowS} s`;
      throw new RateLimitError(description, error.msBeforeNext);
    }
    throw error;
  }
}

/** Counts on this instance only, for events that are too frequent to cost a query each. */
export function createMemoryRateLimiter(limit: RateLimit): (key: string) => Promise<void> {
  const counter = new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowS });
  return (key) => consumePoint(counter, limit, key);
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  function createCounter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowS,
    });
  }

  return {
    consumeAttempt: (limit, key) => consumePoint(createCounter(limit), limit, key),
    async refundAttempt(limit, key) {
      await createCounter(limit).reward(key);
    },
  };
}

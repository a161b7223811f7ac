import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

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
    async consumeAttempt(limit, key) {
      try {
        await createCounter(limit).consume(key);
      } catch (error) {
        if (error instanceof RateLimiterRes) {
          const description = `${limit.maxCount} ${limit.name} in ${limit.windowS} s`;
          throw new RateLimitError(description, error.msBeforeNext);
        }
        throw error;
      }
    },
    async refundAttempt(limit, key) {
      await createCounter(limit).reward(key);
    },
  };
}

import { getErrorCode, isTransientError, NETWORK_ERROR_CODE } from '#mobile/lib/errors.ts';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** These say nothing about the entry itself, so they do not count towards `maxAttemptCount`. */
const UNCOUNTED_ERROR_CODES = [
  NETWORK_ERROR_CODE,
  'rate_limited',
  'invalid_session',
  'database_unavailable',
];

/**
 * Returns the delay before the next attempt, or null if the entry has failed.
 * `errors` holds the error of each attempt so far.
 */
export function getRetryDelayMs(errors: unknown[], maxAttemptCount = Infinity): number | null {
  const lastError = errors.at(-1);
  const countedErrors = errors.filter(
    (error) => !UNCOUNTED_ERROR_CODES.includes(getErrorCode(error)),
  );
  if (!isTransientError(lastError) || countedErrors.length >= maxAttemptCount) {
    return null;
  }
  return (
    lastError.retryAfterMs ??
    Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (errors.length - 1), MAX_RETRY_DELAY_MS)
  );
}

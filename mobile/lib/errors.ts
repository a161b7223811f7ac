interface AppErrorDetails {
  /** The HTTP status, if the server replied. */
  status?: number;
  retryAfterMs?: number;
}

/** The request did not reach the server, or its reply was lost. */
export const NETWORK_ERROR_CODE = 'network_error';

/** An expected failure, from the server or the phone. Its `code` selects the rider's wording. */
export class AppError extends Error {
  readonly code: string;
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(code: string, message: string, { status, retryAfterMs }: AppErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

const TRANSIENT_ERROR_CODES = [
  NETWORK_ERROR_CODE,
  'timeout',
  'rate_limited',
  'invalid_session',
  'internal_error',
  'database_unavailable',
  'storage_unavailable',
  'unexpected_response',
];

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Returns a handler for `catch` that turns these errors into null and rethrows any other. */
export function ignoreErrorCodes(...codes: string[]): (error: unknown) => null {
  return (error) => {
    if (!codes.includes(getErrorCode(error))) {
      throw error;
    }
    return null;
  };
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): error is AppError {
  return (
    error instanceof AppError &&
    (TRANSIENT_ERROR_CODES.includes(error.code) || (error.status ?? 0) >= 500)
  );
}

import type { ErrorResponse } from '@bunchline/core/contract/common.ts';

/** An error that is reported to the client. The app chooses the rider's wording from `code`. */
export class RequestError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, retryAfterMs: this.retryAfterMs };
  }
}

/** Also the reply for a resource that exists but that the caller may not see. */
export class NotFoundError extends RequestError {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} not found`);
  }
}

export class ForbiddenError extends RequestError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

export class RateLimitError extends RequestError {
  constructor(limitDescription: string, retryAfterMs: number) {
    super(429, 'rate_limited', `Exceeded the limit of ${limitDescription}`, retryAfterMs);
  }
}

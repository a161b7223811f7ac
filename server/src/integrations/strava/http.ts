import { isInteger, isSafeNumber, parse } from 'lossless-json';
import { z } from 'zod';

import { RequestError } from '#server/errors.ts';

/** Below the query timeout, because other queries wait for the lock of a token refresh. */
const REQUEST_TIMEOUT_MS = 10_000;
const MAX_ERROR_BODY_LENGTH = 1000;

/** None is 401, which would sign the rider out of the app. */
const STATUS_CODES = {
  strava_unavailable: 502,
  strava_application_refused: 502,
  strava_rate_limited: 503,
  strava_not_connected: 409,
  strava_reconnect_required: 409,
  strava_permission_missing: 409,
  strava_rejected: 422,
  strava_activity_deleted: 422,
};
type StravaErrorCode = keyof typeof STATUS_CODES;

export class StravaError extends RequestError {
  constructor(code: StravaErrorCode, message: string, retryAfterMs?: number) {
    super(STATUS_CODES[code], code, message, retryAfterMs);
  }
}

export function isStravaError(error: unknown, code: StravaErrorCode): error is StravaError {
  return error instanceof StravaError && error.code === code;
}

export interface StravaResponse {
  status: number;
  headers: Headers;
  /** Null unless the body is JSON. An integer above 2^53 is a string. */
  body: unknown;
}

/** Sends a request to the API as one athlete, and returns the body of a successful response. */
export type AthleteRequester = (path: string, init?: RequestInit) => Promise<unknown>;

export const stravaIdSchema = z.union([z.int(), z.string().regex(/^\d+$/)]).transform(String);

const faultSchema = z.object({
  errors: z.array(z.object({ resource: z.string().nullish(), field: z.string().nullish() })),
});

/** Returns null for invalid JSON. `JSON.parse` would round a 64-bit id. */
export function parseStravaJson(text: string): unknown {
  try {
    return parse(text, null, (digits) =>
      isInteger(digits) && !isSafeNumber(digits) ? digits : Number(digits),
    );
  } catch {
    return null;
  }
}

/** Resolves for every status, and throws if there is no response. */
export async function sendStravaRequest(url: string, init: RequestInit): Promise<StravaResponse> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const { status, headers } = response;
    return { status, headers, body: parseStravaJson(await response.text()) };
  } catch (error) {
    throw new StravaError('strava_unavailable', `No response from Strava: ${String(error)}`);
  }
}

function getErrorCode({ status, body }: StravaResponse): StravaErrorCode {
  if (status === 429) {
    return 'strava_rate_limited';
  }
  // An error that is not JSON comes from a proxy in front of Strava.
  if (status >= 500 || body === null) {
    return 'strava_unavailable';
  }
  const errors = faultSchema.safeParse(body).data?.errors ?? [];
  if (errors.some(({ resource }) => resource === 'Application')) {
    return 'strava_application_refused';
  }
  if (errors.some(({ resource }) => resource === 'RefreshToken')) {
    return 'strava_reconnect_required';
  }
  if (errors.some(({ field }) => field?.endsWith('_permission'))) {
    return 'strava_permission_missing';
  }
  return 'strava_rejected';
}

/** Throws a StravaError unless the response is a success. */
export function getSuccessBody(response: StravaResponse): unknown {
  if (response.status >= 300) {
    const details = JSON.stringify(response.body).slice(0, MAX_ERROR_BODY_LENGTH);
    const message = `Strava answered with status ${response.status}: ${details}`;
    throw new StravaError(getErrorCode(response), message);
  }
  return response.body;
}

export function parseStravaBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const { data, error } = schema.safeParse(body);
  if (error) {
    throw new StravaError('strava_unavailable', `Invalid reply from Strava: ${error.message}`);
  }
  return data;
}

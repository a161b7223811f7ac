import { milliseconds } from 'date-fns/milliseconds';

import { handleActivityList } from './activities.ts';
import { createFault } from './replies.ts';
import type { FakeAthlete, FakeState } from './state.ts';
import { handleUpload, handleUploadPoll } from './uploads.ts';

export const API_PATH = '/api/v3';

const WINDOWS_MS = [milliseconds({ minutes: 15 }), milliseconds({ days: 1 })];

/** The API requests with one of `methods` in the current quarter hour and UTC day. */
function countUsage({ clock, requests }: FakeState, methods: string[]): number[] {
  const nowMs = clock.getTimeMs();
  const apiRequests = requests.filter(
    ({ method, path }) => methods.includes(method) && path.startsWith(API_PATH),
  );
  return WINDOWS_MS.map((windowMs) => {
    const startMs = nowMs - (nowMs % windowMs);
    return apiRequests.filter(({ timeMs }) => timeMs >= startMs && timeMs <= nowMs).length;
  });
}

function exceedsLimits(usage: number[], limits: number[]): boolean {
  return usage.some((count, index) => count > (limits[index] ?? Infinity));
}

async function dispatchRequest(
  state: FakeState,
  athlete: FakeAthlete | undefined,
  request: Request,
): Promise<Response> {
  if (!athlete?.grant || athlete.grant.expiresAtMs <= state.clock.getTimeMs()) {
    return createFault(401, 'Athlete', 'access_token');
  }
  const { pathname, searchParams } = new URL(request.url);
  const endpoint = `${request.method} ${pathname.slice(API_PATH.length)}`;
  const scope = endpoint.includes('/uploads') ? 'activity:write' : 'activity:read';
  if (!athlete.grant.scopes.includes(scope)) {
    return createFault(401, 'AccessToken', `${scope}_permission`, 'missing');
  }

  if (endpoint === 'GET /athlete/activities') {
    return handleActivityList(state, athlete, searchParams);
  }
  if (endpoint === 'POST /uploads') {
    return handleUpload(state, athlete, await request.formData());
  }
  const uploadId = /^GET \/uploads\/(\d+)$/.exec(endpoint)?.[1];
  return uploadId
    ? handleUploadPoll(state, athlete, uploadId)
    : createFault(404, 'resource', 'path');
}

/** `athlete` owns the request's bearer token. */
export async function handleApiRequest(
  state: FakeState,
  athlete: FakeAthlete | undefined,
  request: Request,
): Promise<Response> {
  const { readLimits, rateLimitedAthleteId } = state.behaviour;
  const overallLimits = readLimits.map((limit) => limit * 2);
  const readUsage = countUsage(state, ['GET']);
  const overallUsage = countUsage(state, ['GET', 'POST']);
  const isLimited =
    athlete?.id === rateLimitedAthleteId ||
    exceedsLimits(overallUsage, overallLimits) ||
    (request.method === 'GET' && exceedsLimits(readUsage, readLimits));

  const response = isLimited
    ? createFault(429, 'Application', 'rate limit', 'exceeded')
    : await dispatchRequest(state, athlete, request);
  response.headers.set('x-ratelimit-limit', overallLimits.join());
  response.headers.set('x-ratelimit-usage', overallUsage.join());
  response.headers.set('x-readratelimit-limit', readLimits.join());
  response.headers.set('x-readratelimit-usage', readUsage.join());
  return response;
}

import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { StravaError, type StravaResponse } from '#server/integrations/strava/http.ts';
import { findResetTimeMs, getWindowEndMs } from '#server/integrations/strava/rateLimits.ts';

/** Refreshes stop at this fraction of a rate limit, which leaves the rest to uploads. */
const REFRESH_QUOTA_FRACTION = 0.75;

export type RequestPurpose = Tables['stravaSuspensions']['purpose'];
type Dependencies = Pick<ServerContext, 'clock' | 'database'>;

function createRateLimitError(retryAfterMs: number): StravaError {
  const message = `Requests to Strava are suspended for ${retryAfterMs} ms`;
  return new StravaError('strava_rate_limited', message, retryAfterMs);
}

async function suspendRequests(
  database: Database,
  purpose: RequestPurpose,
  endMs: number,
): Promise<void> {
  const endsAt = new Date(endMs);
  await database
    .insertInto('stravaSuspensions')
    .values({ purpose, endsAt })
    .onConflict((conflict) =>
      conflict
        .column('purpose')
        .doUpdateSet({ endsAt })
        .where('stravaSuspensions.endsAt', '<', endsAt),
    )
    .execute();
}

/** Throws `strava_rate_limited` while requests for `purpose` are suspended. */
export async function requireQuota(
  { clock, database }: Dependencies,
  purpose: RequestPurpose,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const suspension = await database
    .selectFrom('stravaSuspensions')
    .select('endsAt')
    .where('purpose', '=', purpose)
    .where('endsAt', '>', new Date(nowMs))
    .executeTakeFirst();
  if (suspension) {
    throw createRateLimitError(suspension.endsAt.getTime() - nowMs);
  }
}

/** Suspends requests on every instance as the usage demands. Throws `strava_rate_limited` for a 429. */
export async function recordQuotaUsage(
  { clock, database }: Dependencies,
  { status, headers }: StravaResponse,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const refreshResetMs = findResetTimeMs(headers, REFRESH_QUOTA_FRACTION, nowMs);
  if (refreshResetMs !== undefined) {
    await suspendRequests(database, 'refresh', refreshResetMs);
  }
  if (status === 429) {
    const resetMs = findResetTimeMs(headers, 1, nowMs) ?? getWindowEndMs(nowMs);
    await suspendRequests(database, 'refresh', resetMs);
    await suspendRequests(database, 'upload', resetMs);
    throw createRateLimitError(resetMs - nowMs);
  }
}

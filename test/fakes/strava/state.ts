import type { Clock } from '@bunchline/core/clock.ts';
import type { StravaTokens } from '@bunchline/server/integrations/strava/oauth.ts';

export const CLIENT_ID = '4711';
export const CLIENT_SECRET = 'fake-strava-client-secret';

/** Part of Strava's SummaryActivity. */
export interface FakeActivity extends Record<string, unknown> {
  id: bigint;
  name: string;
  start_date: string;
}

export interface FakeUpload {
  id: bigint;
  externalId: string;
  dataType: string;
  /** Decompressed. */
  content: Buffer;
  error: string | null;
  activityId: bigint | null;
}

export interface FakeAthlete {
  id: bigint;
  name: string;
  /** Null unless the athlete has authorized the application. */
  grant: (StravaTokens & { scopes: string[] }) | null;
  activities: FakeActivity[];
  uploads: FakeUpload[];
}

export interface FakeBehaviour {
  /** `unreachable` closes every connection, and `inactive` refuses the application. */
  outage: 'unreachable' | 'maintenance' | 'inactive' | null;
  /** A request takes effect at once, and its reply follows after this delay. */
  replyDelayMs: number;
  /** The most activities on one page, whatever `per_page` asks for. */
  maxPageSize: number;
  /** Per 15 minutes and per day. The overall limits are twice these. */
  readLimits: [number, number];
  /** This athlete's requests get a 429 whatever the usage. */
  rateLimitedAthleteId: bigint | null;
  /** Keeps every upload in the processing state. */
  isProcessingPaused: boolean;
  processingError: string | null;
  duplicateErrorFormat: 'text' | 'link' | 'withoutId';
  /** Answers the POST of a duplicate with 400, instead of reporting it in a poll. */
  rejectsDuplicatesAtOnce: boolean;
}

export const DEFAULT_BEHAVIOUR: FakeBehaviour = {
  outage: null,
  replyDelayMs: 0,
  maxPageSize: 200,
  readLimits: [1000, 10_000],
  rateLimitedAthleteId: null,
  isProcessingPaused: false,
  processingError: null,
  duplicateErrorFormat: 'text',
  rejectsDuplicatesAtOnce: false,
};

export interface FakeState {
  clock: Clock;
  behaviour: FakeBehaviour;
  athletes: FakeAthlete[];
  consentsByCode: Map<string, { athlete: FakeAthlete; scopes: string[] }>;
  /** Every request that reached the API or OAuth endpoints. */
  requests: { method: string; path: string; timeMs: number; athleteId: bigint | undefined }[];
}

// Starting from the time keeps ids unique across restarts of the development server.
let lastId = 2n ** 53n + BigInt(Date.now()) * 1000n + 1n;

/** An odd integer above 2^53, which a double cannot hold. */
export function generateId(): bigint {
  lastId += 2n;
  return lastId;
}

export function addAthlete(state: FakeState, overrides: Partial<FakeAthlete>): FakeAthlete {
  const athlete = {
    id: generateId(),
    name: '',
    grant: null,
    activities: [],
    uploads: [],
    ...overrides,
  };
  state.athletes.push(athlete);
  return athlete;
}

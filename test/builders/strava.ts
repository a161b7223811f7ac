import { randomUUID } from 'node:crypto';

import { generateId } from '#test/fakes/strava/state.ts';
import { requireSuccess, type HttpClient } from '#test/support/httpClient.ts';

export interface Consent {
  athleteName?: string;
  scopes?: string[];
  decision?: 'authorize' | 'cancel';
}

/** By default a 30 km ride of an hour, on 10 March 2027. */
export function buildActivity({ start_date = '2027-03-10T10:30:00Z', ...overrides } = {}) {
  return {
    id: generateId(),
    name: 'Lunch Ride',
    sport_type: 'Ride',
    start_date,
    start_date_local: start_date,
    distance: 30_000,
    moving_time: 3600,
    total_elevation_gain: 250,
    ...overrides,
  };
}

/** Submits the fake's consent page, follows the redirects and returns the app's URL. */
export async function submitConsent(
  server: { url: string },
  authorizationUrl: string,
  {
    athleteName = randomUUID(),
    scopes = ['activity:read', 'activity:write'],
    decision = 'authorize',
  }: Consent = {},
) {
  const form = new URLSearchParams({ athlete: athleteName, decision });
  scopes.forEach((scope) => form.append('scope', scope));
  const consentReply = await fetch(authorizationUrl, {
    method: 'POST',
    body: form.toString(),
    redirect: 'manual',
  });
  // A test server does not listen at its PUBLIC_URL.
  const { pathname, search } = new URL(consentReply.headers.get('location'));
  const callbackReply = await fetch(server.url + pathname + search, { redirect: 'manual' });
  return new URL(callbackReply.headers.get('location'));
}

/** Returns the parameters with which the consent page leads back to the app. */
export async function authorizeStrava(
  server: { url: string },
  user: HttpClient,
  consent?: Consent,
) {
  const { authorizationUrl } = await requireSuccess(user.post('/strava/authorizations'));
  return Object.fromEntries((await submitConsent(server, authorizationUrl, consent)).searchParams);
}

/** Connects through the API and returns the fake's athlete, if the fake is in this process. */
export async function connectStrava(
  server,
  user: HttpClient,
  {
    sharesTotals = false,
    athleteName = randomUUID(),
    ...consent
  }: Consent & { sharesTotals?: boolean } = {},
) {
  const callback = await authorizeStrava(server, user, { athleteName, ...consent });
  await requireSuccess(user.post('/strava/connection', callback));
  if (sharesTotals) {
    await requireSuccess(user.patch('/strava/connection', { sharesTotals }));
  }
  return server.strava?.findAthlete(athleteName);
}

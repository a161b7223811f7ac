import { APP_URL_PREFIX } from '@bunchline/core/contract/links.ts';
import { STRAVA_SCREEN_PATH, type StravaCallback } from '@bunchline/core/contract/strava.ts';
import { createStravaAuthorization, createStravaConnection } from '#mobile/lib/api/strava.ts';
import { AppError } from '#mobile/lib/errors.ts';

import type { AccountContext } from './account/accountContext.ts';

type Dependencies = Pick<AccountContext, 'api' | 'links' | 'native'>;

/** Android delivers a callback both to the auth session and as a link, and its state works once. */
const submittedStates = new Set<string>();

/** Resolves with false if the callback has been submitted before. */
export async function submitStravaCallback(
  { api }: Dependencies,
  { code, state = '', scope, error }: StravaCallback,
): Promise<boolean> {
  if (submittedStates.has(state)) {
    return false;
  }
  submittedStates.add(state);
  if (!code) {
    throw new AppError('strava_access_denied', `The callback has no code; error is ${error}`);
  }
  await createStravaConnection(api, { code, state, scope });
  return true;
}

/** Opens Strava's consent page. Resolves with false if the rider closes it. */
export async function authorizeStrava(dependencies: Dependencies): Promise<boolean> {
  const { api, links, native } = dependencies;
  const callback = await native.authSession.requestAuthorization({
    ...(await createStravaAuthorization(api)),
    returnUrl: APP_URL_PREFIX + STRAVA_SCREEN_PATH,
  });
  if (!callback) {
    return false;
  }
  // During Profile Setup, Android's link would wait and open the Strava screen afterwards.
  if (links.getState().pendingPath?.startsWith(STRAVA_SCREEN_PATH)) {
    links.setState({ pendingPath: null });
  }
  return submitStravaCallback(dependencies, callback);
}

import type { ServerContext } from '#server/context.ts';
import {
  getSuccessBody,
  sendStravaRequest,
  type AthleteRequester,
  type StravaResponse,
} from '#server/integrations/strava/http.ts';

import { getAccessToken } from './accessTokens.ts';
import { recordQuotaUsage, requireQuota, type RequestPurpose } from './quota.ts';

/** The requester keeps the user's tokens fresh and the application within its rate limits. */
export function createAthleteRequester(
  dependencies: Pick<ServerContext, 'config' | 'clock' | 'database' | 'broadcaster'>,
  userId: string,
  purpose: RequestPurpose,
): AthleteRequester {
  return async (path, init) => {
    async function sendWithToken(accessToken: string): Promise<StravaResponse> {
      const response = await sendStravaRequest(dependencies.config.STRAVA_API_URL + path, {
        ...init,
        headers: { authorization: `Bearer ${accessToken}` },
      });
      await recordQuotaUsage(dependencies, response);
      return response;
    }

    await requireQuota(dependencies, purpose);
    const response = await sendWithToken(await getAccessToken(dependencies, userId));
    if (response.status !== 401) {
      return getSuccessBody(response);
    }
    const newToken = await getAccessToken(dependencies, userId, { forcesRefresh: true });
    return getSuccessBody(await sendWithToken(newToken));
  };
}

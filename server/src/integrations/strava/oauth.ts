import { z } from 'zod';

import type { Config } from '#server/config.ts';
import { RequestError } from '#server/errors.ts';

import { getSuccessBody, parseStravaBody, sendStravaRequest, stravaIdSchema } from './http.ts';

export const REQUESTED_SCOPE = 'read,activity:read,activity:write';

export interface StravaTokens {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

export interface StravaGrant {
  tokens: StravaTokens;
  athleteId: string;
  athleteName: string;
  scope: string | undefined;
}

const tokenReplySchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
});

const grantReplySchema = tokenReplySchema.extend({
  scope: z.string().nullish(),
  athlete: z.object({
    id: stravaIdSchema,
    firstname: z.string().nullish(),
    lastname: z.string().nullish(),
  }),
});

export function isStravaEnabled(config: Config): boolean {
  return config.STRAVA_CLIENT_ID !== undefined;
}

export function getClientCredentials(config: Config): { clientId: string; clientSecret: string } {
  const { STRAVA_CLIENT_ID: clientId, STRAVA_CLIENT_SECRET: clientSecret } = config;
  if (clientId === undefined || clientSecret === undefined) {
    throw new RequestError(404, 'strava_disabled', 'STRAVA_CLIENT_ID is not set');
  }
  return { clientId, clientSecret };
}

export function getAuthorizationUrl(config: Config, redirectUri: string, state: string): string {
  const query = new URLSearchParams({
    client_id: getClientCredentials(config).clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    // Otherwise Strava skips the consent page for a rider who reconnects to change the scope.
    approval_prompt: 'force',
    scope: REQUESTED_SCOPE,
    state,
  });
  return `${config.STRAVA_OAUTH_URL}/authorize?${query.toString()}`;
}

async function requestTokens(config: Config, fields: Record<string, string>): Promise<unknown> {
  const { clientId, clientSecret } = getClientCredentials(config);
  const response = await sendStravaRequest(`${config.STRAVA_OAUTH_URL}/token`, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
  });
  return getSuccessBody(response);
}

function convertTokens(reply: z.infer<typeof tokenReplySchema>): StravaTokens {
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    expiresAtMs: reply.expires_at * 1000,
  };
}

export async function exchangeCode(config: Config, code: string): Promise<StravaGrant> {
  const body = await requestTokens(config, { grant_type: 'authorization_code', code });
  const { athlete, scope, ...tokenReply } = parseStravaBody(grantReplySchema, body);
  return {
    tokens: convertTokens(tokenReply),
    athleteId: athlete.id,
    athleteName: [athlete.firstname, athlete.lastname].join(' ').trim(),
    scope: scope ?? undefined,
  };
}

/** Strava invalidates `refreshToken` as soon as it returns a new one. */
export async function refreshTokens(config: Config, refreshToken: string): Promise<StravaTokens> {
  const body = await requestTokens(config, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  return convertTokens(parseStravaBody(tokenReplySchema, body));
}

export async function revokeToken(config: Config, refreshToken: string): Promise<void> {
  const { clientId, clientSecret } = getClientCredentials(config);
  const response = await sendStravaRequest(`${config.STRAVA_OAUTH_URL}/revoke`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
    body: new URLSearchParams({ token: refreshToken, token_type_hint: 'refresh_token' }),
  });
  getSuccessBody(response);
}

import { randomUUID } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import { CONSENT_PAGE } from './consentPage.ts';
import { createFault, createJsonReply } from './replies.ts';
import { addAthlete, CLIENT_ID, CLIENT_SECRET, type FakeAthlete, type FakeState } from './state.ts';

const TOKEN_LIFETIME_MS = milliseconds({ hours: 6 });
const RENEWAL_PERIOD_MS = milliseconds({ hours: 1 });
const SCOPES = ['read', 'activity:read', 'activity:read_all', 'activity:write'];

type Grant = NonNullable<FakeAthlete['grant']>;

/** Shows the consent page and handles its form. An unknown name signs up a new athlete. */
export async function handleAuthorize(state: FakeState, request: Request): Promise<Response> {
  const query = new URL(request.url).searchParams;
  const requestedScopes = query.get('scope')?.split(',') ?? [];
  if (query.get('client_id') !== CLIENT_ID) {
    return createFault(400, 'Application', 'client_id');
  }
  if (query.get('response_type') !== 'code') {
    return createFault(400, 'Authorize', 'response_type');
  }
  if (!requestedScopes.every((scope) => SCOPES.includes(scope))) {
    return createFault(400, 'Authorize', 'scope');
  }
  if (request.method === 'GET') {
    return new Response(CONSENT_PAGE, { headers: { 'content-type': 'text/html' } });
  }

  const form = new URLSearchParams(await request.text());
  const redirectUrl = new URL(query.get('redirect_uri') ?? '');
  redirectUrl.searchParams.set('state', query.get('state') ?? '');
  if (form.get('decision') !== 'authorize') {
    redirectUrl.searchParams.set('error', 'access_denied');
    return Response.redirect(redirectUrl, 302);
  }

  const name = form.get('athlete') ?? '';
  const athlete =
    state.athletes.find((other) => other.name === name) ?? addAthlete(state, { name });
  const scopes = requestedScopes.filter((scope) =>
    ['read', ...form.getAll('scope')].includes(scope),
  );
  const code = randomUUID();
  state.consentsByCode.set(code, { athlete, scopes });
  redirectUrl.searchParams.set('code', code);
  redirectUrl.searchParams.set('scope', scopes.join(','));
  return Response.redirect(redirectUrl, 302);
}

/** Invalidates the athlete's earlier tokens. */
function issueTokens({ clock }: FakeState, athlete: FakeAthlete, scopes: string[]): Grant {
  athlete.grant = {
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
    expiresAtMs: clock.getTimeMs() + TOKEN_LIFETIME_MS,
    scopes,
  };
  return athlete.grant;
}

function describeGrant({ clock }: FakeState, grant: Grant): object {
  return {
    token_type: 'Bearer',
    access_token: grant.accessToken,
    refresh_token: grant.refreshToken,
    expires_at: Math.floor(grant.expiresAtMs / 1000),
    expires_in: Math.floor((grant.expiresAtMs - clock.getTimeMs()) / 1000),
    scope: grant.scopes.join(' '),
  };
}

function exchangeCode(state: FakeState, code: string): Response {
  const consent = state.consentsByCode.get(code);
  if (!consent) {
    return createFault(400, 'RequestToken', 'code');
  }
  state.consentsByCode.delete(code);
  const { athlete, scopes } = consent;
  const [firstname, ...lastNames] = athlete.name.split(' ');
  return createJsonReply({
    ...describeGrant(state, issueTokens(state, athlete, scopes)),
    athlete: { id: athlete.id, firstname, lastname: lastNames.join(' ') },
  });
}

function refreshGrant(state: FakeState, refreshToken: string | null): Response {
  const athlete = state.athletes.find(({ grant }) => grant?.refreshToken === refreshToken);
  if (!athlete?.grant) {
    return createFault(400, 'RefreshToken', 'refresh_token');
  }
  const isRenewable = athlete.grant.expiresAtMs - state.clock.getTimeMs() <= RENEWAL_PERIOD_MS;
  const grant = isRenewable ? issueTokens(state, athlete, athlete.grant.scopes) : athlete.grant;
  return createJsonReply(describeGrant(state, grant));
}

export async function handleToken(state: FakeState, request: Request): Promise<Response> {
  const form = new URLSearchParams(await request.text());
  if (form.get('client_id') !== CLIENT_ID || form.get('client_secret') !== CLIENT_SECRET) {
    return createFault(400, 'Application', 'client_id');
  }
  switch (form.get('grant_type')) {
    case 'authorization_code':
      return exchangeCode(state, form.get('code') ?? '');
    case 'refresh_token':
      return refreshGrant(state, form.get('refresh_token'));
    default:
      return createFault(400, 'RequestToken', 'grant_type');
  }
}

export async function handleRevoke(state: FakeState, request: Request): Promise<Response> {
  if (request.headers.get('authorization') !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
    return createFault(401, 'Application', 'client_id');
  }
  const token = new URLSearchParams(await request.text()).get('token');
  for (const athlete of state.athletes) {
    if (athlete.grant?.refreshToken === token || athlete.grant?.accessToken === token) {
      athlete.grant = null;
    }
  }
  return new Response();
}

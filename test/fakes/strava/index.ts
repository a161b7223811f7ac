import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { Clock } from '@bunchline/core/clock.ts';

import { API_PATH, handleApiRequest } from './api.ts';
import { handleAuthorize, handleRevoke, handleToken } from './oauth.ts';
import { createFault } from './replies.ts';
import {
  addAthlete,
  CLIENT_ID,
  CLIENT_SECRET,
  DEFAULT_BEHAVIOUR,
  type FakeAthlete,
  type FakeBehaviour,
  type FakeState,
} from './state.ts';

export interface FakeStrava {
  /** The server settings that select this fake. */
  environment: Record<string, string>;
  addAthlete: (overrides: Partial<FakeAthlete>) => FakeAthlete;
  /** The returned object is live: a test reads and changes it. */
  findAthlete: (name: string) => FakeAthlete | undefined;
  listRequests: (pathPart: string) => FakeState['requests'];
  setBehaviour: (behaviour: Partial<FakeBehaviour>) => void;
  /** Restores the default behaviour and forgets the requests, which also resets the rate limits. */
  reset: () => void;
  stop: () => void;
}

async function createResponse(state: FakeState, request: Request): Promise<Response> {
  const path = new URL(request.url).pathname;
  const athlete = state.athletes.find(
    ({ grant }) => grant && request.headers.get('authorization') === `Bearer ${grant.accessToken}`,
  );
  const timeMs = state.clock.getTimeMs();
  state.requests.push({ method: request.method, path, timeMs, athleteId: athlete?.id });

  if (state.behaviour.outage === 'maintenance') {
    return new Response('<h1>Strava is temporarily unavailable</h1>', { status: 597 });
  }
  if (state.behaviour.outage === 'inactive') {
    return createFault(403, 'Application', 'Status', 'Inactive');
  }
  switch (path) {
    case '/oauth/authorize':
      return handleAuthorize(state, request);
    case '/oauth/token':
      return handleToken(state, request);
    case '/oauth/revoke':
      return handleRevoke(state, request);
    default:
      return handleApiRequest(state, athlete, request);
  }
}

async function handleRequest(
  state: FakeState,
  incoming: IncomingMessage,
  outgoing: ServerResponse,
): Promise<void> {
  if (state.behaviour.outage === 'unreachable') {
    outgoing.destroy();
    return;
  }
  const { replyDelayMs } = state.behaviour;
  const { authorization = '', 'content-type': contentType = '', host } = incoming.headers;
  const request = new Request(`http://${host}${incoming.url}`, {
    method: incoming.method,
    headers: { authorization, 'content-type': contentType },
    body: incoming.method === 'POST' ? await buffer(incoming) : undefined,
  });
  const response = await createResponse(state, request);
  await setTimeout(replyDelayMs, undefined, { ref: false });
  outgoing
    .writeHead(response.status, Object.fromEntries(response.headers))
    .end(await response.text());
}

/** Serves the part of Strava's API and OAuth endpoints that the server uses, on a free port. */
export async function startFakeStrava(clock: Clock, host = '127.0.0.1'): Promise<FakeStrava> {
  const state: FakeState = {
    clock,
    behaviour: DEFAULT_BEHAVIOUR,
    athletes: [],
    consentsByCode: new Map(),
    requests: [],
  };
  const server = createServer((incoming, outgoing) => {
    handleRequest(state, incoming, outgoing).catch((error: unknown) =>
      outgoing.writeHead(500).end(String(error)),
    );
  });
  await once(server.listen(0, host), 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;

  return {
    environment: {
      STRAVA_CLIENT_ID: CLIENT_ID,
      STRAVA_CLIENT_SECRET: CLIENT_SECRET,
      STRAVA_LEADERBOARD_ENABLED: 'true',
      STRAVA_API_URL: url + API_PATH,
      STRAVA_OAUTH_URL: `${url}/oauth`,
    },
    addAthlete: (overrides) => addAthlete(state, overrides),
    findAthlete: (name) => state.athletes.find((athlete) => athlete.name === name),
    listRequests: (pathPart) => state.requests.filter(({ path }) => path.includes(pathPart)),
    setBehaviour(behaviour) {
      state.behaviour = { ...state.behaviour, ...behaviour };
    },
    reset() {
      state.behaviour = DEFAULT_BEHAVIOUR;
      state.requests = [];
    },
    stop: () => server.close().closeAllConnections(),
  };
}

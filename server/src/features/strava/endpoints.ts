import { z } from 'zod';

import { idSchema, noContentSchema } from '@bunchline/core/contract/common.ts';
import { APP_URL_PREFIX } from '@bunchline/core/contract/links.ts';
import { rideSchema } from '@bunchline/core/contract/rides.ts';
import { leaderboardQuerySchema } from '@bunchline/core/contract/scoring.ts';
import {
  connectStravaRequestSchema,
  STRAVA_SCREEN_PATH,
  stravaAuthorizationSchema,
  stravaCallbackSchema,
  stravaConnectionUpdateSchema,
  stravaLeaderboardSchema,
  stravaPerformanceSchema,
  stravaStatusSchema,
} from '@bunchline/core/contract/strava.ts';
import { teamParamsSchema } from '@bunchline/core/contract/teams.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { RateLimit } from '#server/access/rateLimiter.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';
import { isStravaEnabled } from '#server/integrations/strava/oauth.ts';

import {
  CALLBACK_PATH,
  connectStrava,
  disconnectStrava,
  loadStravaStatus,
  setTotalsSharing,
  startAuthorization,
} from './connectionService.ts';
import { loadStravaLeaderboard } from './leaderboard.ts';
import { loadStravaPerformance } from './performance.ts';
import { requestUpload } from './uploadService.ts';
import { registerWebhookEndpoints } from './webhook.ts';

// All riders share the application's quota at Strava.
const AUTHORIZATION_LIMIT: RateLimit = {
  name: 'Strava authorizations',
  maxCount: 20,
  windowS: 900,
};
const UPLOAD_LIMIT: RateLimit = { name: 'manual Strava uploads', maxCount: 20, windowS: 900 };

function registerConnectionEndpoints(server: HttpServer, context: ServerContext): void {
  server.post(
    '/strava/authorizations',
    { config: { access: 'user' }, schema: { response: { 200: stravaAuthorizationSchema } } },
    async (request) => {
      const { userId } = getCaller(request);
      await context.rateLimiter.consumeAttempt(AUTHORIZATION_LIMIT, userId);
      return startAuthorization(context, userId);
    },
  );

  // Exchanging the code here would attach the athlete to whoever forwarded them the consent link.
  server.get(
    CALLBACK_PATH,
    {
      config: { access: 'public' },
      schema: {
        description: "Redirects to the app, which posts the code with the rider's own session.",
        querystring: stravaCallbackSchema,
      },
    },
    (request, reply) => {
      const query = new URLSearchParams(request.query).toString();
      return reply.redirect(`${APP_URL_PREFIX}${STRAVA_SCREEN_PATH}?${query}`);
    },
  );

  server.post(
    '/strava/connection',
    {
      config: { access: 'user' },
      schema: { body: connectStravaRequestSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await connectStrava(context, getCaller(request).userId, request.body);
      return reply.status(204).send();
    },
  );

  server.patch(
    '/strava/connection',
    {
      config: { access: 'user' },
      schema: { body: stravaConnectionUpdateSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await setTotalsSharing(context, getCaller(request).userId, request.body.sharesTotals);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/strava/connection',
    { config: { access: 'user' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await disconnectStrava(context, getCaller(request).userId);
      return reply.status(204).send();
    },
  );
}

function registerActivityEndpoints(server: HttpServer, context: ServerContext): void {
  server.post(
    '/rides/:rideId/strava-upload',
    {
      config: { access: 'user' },
      schema: {
        description: 'Starts an upload, or retries a failed one.',
        params: z.object({ rideId: idSchema }),
        response: { 200: rideSchema },
      },
    },
    async (request) => {
      const { userId } = getCaller(request);
      await context.rateLimiter.consumeAttempt(UPLOAD_LIMIT, userId);
      return requestUpload(context, { id: request.params.rideId, userId });
    },
  );

  server.get(
    '/teams/:teamId/leaderboards/strava',
    {
      config: { access: 'rider' },
      schema: {
        params: teamParamsSchema,
        querystring: leaderboardQuerySchema,
        response: { 200: stravaLeaderboardSchema },
      },
    },
    (request) => loadStravaLeaderboard(context, getTeamCaller(request), request.query.month),
  );

  server.get(
    '/strava/performance',
    { config: { access: 'user' }, schema: { response: { 200: stravaPerformanceSchema } } },
    (request) => loadStravaPerformance(context, getCaller(request).userId),
  );
}

/** Without a client id, only the status endpoint exists. */
export function registerStravaEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/strava/status',
    { config: { access: 'user' }, schema: { response: { 200: stravaStatusSchema } } },
    (request) => loadStravaStatus(context, getCaller(request).userId),
  );

  if (isStravaEnabled(context.config)) {
    registerConnectionEndpoints(server, context);
    registerActivityEndpoints(server, context);
    server.register((scope: HttpServer, _options, done) => {
      registerWebhookEndpoints(scope, context);
      done();
    });
  }
}

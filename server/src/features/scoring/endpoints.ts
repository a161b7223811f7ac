import { z } from 'zod';

import { idSchema } from '@bunchline/core/contract/common.ts';
import { userParamsSchema } from '@bunchline/core/contract/performance.ts';
import {
  leaderboardQuerySchema,
  pointsLeaderboardSchema,
  rideAchievementsSchema,
  userBadgesSchema,
} from '@bunchline/core/contract/scoring.ts';
import { teamParamsSchema } from '@bunchline/core/contract/teams.ts';
import { getCaller, getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { loadPointsLeaderboard, loadRideAchievements, loadUserBadges } from './service.ts';

export function registerScoringEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/users/:userId/badges',
    {
      config: { access: 'user' },
      schema: { params: userParamsSchema, response: { 200: userBadgesSchema } },
    },
    (request) => loadUserBadges(context, getCaller(request), request.params.userId),
  );

  server.get(
    '/rides/:rideId/achievements',
    {
      config: { access: 'user' },
      schema: { params: z.object({ rideId: idSchema }), response: { 200: rideAchievementsSchema } },
    },
    (request) =>
      loadRideAchievements(context, {
        id: request.params.rideId,
        userId: getCaller(request).userId,
      }),
  );

  server.get(
    '/teams/:teamId/leaderboards/points',
    {
      config: { access: 'rider' },
      schema: {
        params: teamParamsSchema,
        querystring: leaderboardQuerySchema,
        response: { 200: pointsLeaderboardSchema },
      },
    },
    (request) => loadPointsLeaderboard(context, getTeamCaller(request), request.query.month),
  );
}

import type { FastifyRequest } from 'fastify';

import { createListSchema, idSchema } from '@bunchline/core/contract/common.ts';
import {
  formHistorySchema,
  powerCurveSchema,
  rideStatisticsSchema,
  userParamsSchema,
  weekLoadSchema,
} from '@bunchline/core/contract/performance.ts';
import { getCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import { requireUserAccess } from '#server/features/teams/userAccess.ts';
import { getUserToday } from '#server/features/users/today.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { loadFormHistory } from './formQueries.ts';
import { loadPowerCurve } from './powerCurveQueries.ts';
import { getRideStatistics, listRecentRideStatistics, listWeekLoads } from './queries.ts';

type UserRequest = Pick<FastifyRequest, 'caller'> & { params: { userId: string } };

export function registerPerformanceEndpoints(server: HttpServer, context: ServerContext): void {
  const { database } = context;

  /** Returns `:userId` if the caller is that user or one of their coaches. */
  async function getAuthorizedUserId(request: UserRequest): Promise<string> {
    await requireUserAccess(database, getCaller(request), request.params.userId, 'coach');
    return request.params.userId;
  }

  server.get(
    '/users/:userId/form',
    {
      config: { access: 'user' },
      schema: { params: userParamsSchema, response: { 200: formHistorySchema } },
    },
    async (request) => loadFormHistory(context, await getAuthorizedUserId(request)),
  );

  server.get(
    '/users/:userId/power-curve',
    {
      config: { access: 'user' },
      schema: { params: userParamsSchema, response: { 200: powerCurveSchema } },
    },
    async (request) => {
      const userId = await getAuthorizedUserId(request);
      return loadPowerCurve(database, { userId, today: await getUserToday(context, userId) });
    },
  );

  server.get(
    '/users/:userId/weekly-load',
    {
      config: { access: 'user' },
      schema: { params: userParamsSchema, response: { 200: createListSchema(weekLoadSchema) } },
    },
    async (request) => {
      const userId = await getAuthorizedUserId(request);
      return { items: await listWeekLoads(database, userId, await getUserToday(context, userId)) };
    },
  );

  server.get(
    '/users/:userId/ride-statistics',
    {
      config: { access: 'user' },
      schema: {
        description: 'The ten latest rides, newest first.',
        params: userParamsSchema,
        response: { 200: createListSchema(rideStatisticsSchema) },
      },
    },
    async (request) => ({
      items: await listRecentRideStatistics(database, await getAuthorizedUserId(request)),
    }),
  );

  server.get(
    '/users/:userId/ride-statistics/:rideId',
    {
      config: { access: 'user' },
      schema: {
        params: userParamsSchema.extend({ rideId: idSchema }),
        response: { 200: rideStatisticsSchema },
      },
    },
    async (request) =>
      getRideStatistics(database, await getAuthorizedUserId(request), request.params.rideId),
  );
}

import { z } from 'zod';

import { idSchema, noContentSchema } from '@bunchline/core/contract/common.ts';
import {
  editablePlanSchema,
  planChangeSchema,
  riderWeekSchema,
  weekGridSchema,
  weekStartSchema,
  workoutLibrarySchema,
  workoutSchema,
} from '@bunchline/core/contract/plans.ts';
import { getTeamCaller } from '#server/access/httpAccess.ts';
import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

import { changePlans } from './changes.ts';
import { listGridRows } from './grid.ts';
import { deleteLibraryWorkout, listLibraryWorkouts, saveLibraryWorkout } from './library.ts';
import { getEditablePlan, getRiderWeek } from './weeks.ts';

const weekParams = z.object({ weekStart: weekStartSchema });
const planParams = weekParams.extend({ userId: idSchema });
const workoutParams = z.object({ workoutId: idSchema });

function registerLibraryEndpoints(server: HttpServer, context: ServerContext): void {
  server.get(
    '/workouts',
    { config: { access: 'rider' }, schema: { response: { 200: workoutLibrarySchema } } },
    async (request) => ({
      items: await listLibraryWorkouts(context.database, getTeamCaller(request).teamId),
    }),
  );

  server.put(
    '/workouts/:workoutId',
    {
      config: { access: 'coach' },
      schema: {
        params: workoutParams,
        body: workoutSchema.omit({ id: true }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const workout = { ...request.body, id: request.params.workoutId };
      await saveLibraryWorkout(context, getTeamCaller(request).teamId, workout);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/workouts/:workoutId',
    {
      config: { access: 'coach' },
      schema: { params: workoutParams, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteLibraryWorkout(context, getTeamCaller(request).teamId, request.params.workoutId);
      return reply.status(204).send();
    },
  );
}

export function registerPlanEndpoints(server: HttpServer, context: ServerContext): void {
  registerLibraryEndpoints(server, context);

  server.get(
    '/users/:userId/plans/:weekStart',
    {
      config: { access: 'rider' },
      schema: { params: planParams, response: { 200: riderWeekSchema } },
    },
    (request) => {
      const { userId, weekStart } = request.params;
      return getRiderWeek(context.database, getTeamCaller(request), userId, weekStart);
    },
  );

  server.get(
    '/users/:userId/plans/:weekStart/draft',
    {
      config: { access: 'coach' },
      schema: { params: planParams, response: { 200: editablePlanSchema } },
    },
    (request) => {
      const { userId, weekStart } = request.params;
      return getEditablePlan(context, getTeamCaller(request), userId, weekStart);
    },
  );

  server.get(
    '/plans/:weekStart',
    {
      config: { access: 'coach' },
      schema: { params: weekParams, response: { 200: weekGridSchema } },
    },
    async (request) => ({
      items: await listGridRows(context, getTeamCaller(request), request.params.weekStart),
    }),
  );

  server.put(
    '/plan-changes/:changeId',
    {
      config: { access: 'coach' },
      schema: {
        description: 'changeId becomes the revisionId of each changed plan.',
        params: z.object({ changeId: idSchema }),
        body: planChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await changePlans(context, getTeamCaller(request), request.params.changeId, request.body);
      return reply.status(204).send();
    },
  );
}

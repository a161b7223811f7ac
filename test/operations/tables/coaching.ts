import { randomUUID } from 'node:crypto';

import { getWeekStart } from '@bunchline/core/localDate.ts';
import { buildEventFields, createEvent, getDateFromToday } from '#test/builders/events.ts';
import {
  buildSegment,
  buildWorkout,
  fetchEditablePlan,
  publishPlan,
} from '#test/builders/plans.ts';
import { importRoute } from '#test/builders/routes.ts';
import type { OperationTable, RequestContext } from '#test/operations/operation.ts';
import {
  allowCoaches,
  allowCoachesOfAnyTeam,
  allowMembers,
  allowMembersOfAnyTeam,
  allowOwnerAndCoaches,
} from '#test/operations/statuses.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

const WEEK_START = getWeekStart(getDateFromToday(0));
const LIBRARY_WORKOUT = { title: 'Steady', note: '', segments: [buildSegment(600, 75)] };

async function prepareEventRequest({ coach }: RequestContext) {
  return { params: { eventId: (await createEvent(coach)).id } };
}

async function preparePlanRequest({ coach, owner }: RequestContext) {
  await publishPlan(coach, [owner], WEEK_START);
  return { params: { userId: owner.id, weekStart: WEEK_START } };
}

/** The note holds the team's id, so that a reply which discloses the workout can be recognised. */
async function prepareWorkoutRequest({ coach, teamId }: RequestContext) {
  const workoutId = randomUUID();
  await requireSuccess(coach.put(`/workouts/${workoutId}`, { ...LIBRARY_WORKOUT, note: teamId }));
  return { params: { workoutId } };
}

export const COACHING_OPERATIONS: OperationTable = {
  'GET /events': {
    expected: allowMembersOfAnyTeam(200),
    async prepare({ coach }) {
      await createEvent(coach);
      return { query: { cursor: getDateFromToday(30) } };
    },
  },
  'GET /events/:eventId': { expected: allowMembers(200), prepare: prepareEventRequest },
  'PUT /events/:eventId': {
    expected: allowCoachesOfAnyTeam(200),
    prepare: () => ({
      params: { eventId: randomUUID() },
      body: buildEventFields({ startTime: '09:30' }),
    }),
  },
  'PUT /events/:eventId that exists': {
    expected: allowCoaches(200),
    prepare: async (context) => ({
      ...(await prepareEventRequest(context)),
      body: buildEventFields(),
    }),
  },
  'PATCH /events/:eventId': {
    expected: allowCoaches(200),
    prepare: async (context) => ({
      ...(await prepareEventRequest(context)),
      body: buildEventFields({
        name: 'Hill Climb',
        routeId: (await importRoute(context.coach)).id,
      }),
    }),
  },
  'DELETE /events/:eventId': { expected: allowCoaches(204), prepare: prepareEventRequest },
  'PUT /events/:eventId/rsvp': {
    expected: allowMembers(200),
    prepare: async (context) => ({
      ...(await prepareEventRequest(context)),
      body: { status: 'going' },
    }),
  },

  'GET /users/:userId/plans/:weekStart': {
    expected: allowOwnerAndCoaches(200),
    prepare: preparePlanRequest,
  },
  'GET /users/:userId/plans/:weekStart/draft': {
    expected: allowCoaches(200),
    prepare: preparePlanRequest,
  },
  'GET /plans/:weekStart': {
    expected: allowCoachesOfAnyTeam(200),
    prepare: () => ({ params: { weekStart: WEEK_START } }),
  },
  'PUT /plan-changes/:changeId': {
    expected: allowCoaches(204),
    async prepare({ coach, owner }) {
      const { riderId, revisionId } = await fetchEditablePlan(coach, owner, WEEK_START);
      return {
        params: { changeId: randomUUID() },
        body: {
          weekStart: WEEK_START,
          action: { kind: 'set', status: 'published', workouts: [buildWorkout()] },
          plans: [{ riderId, revisionId }],
        },
      };
    },
  },

  'GET /workouts': {
    expected: allowMembersOfAnyTeam(200),
    async prepare(context) {
      await prepareWorkoutRequest(context);
    },
  },
  // A workout's id is unique within its team only, so another team's coach changes their own library.
  'PUT /workouts/:workoutId': {
    expected: allowCoachesOfAnyTeam(204),
    prepare: () => ({ params: { workoutId: randomUUID() }, body: LIBRARY_WORKOUT }),
  },
  'DELETE /workouts/:workoutId': {
    expected: allowCoachesOfAnyTeam(204),
    prepare: prepareWorkoutRequest,
  },

  'POST /suggestions': { expected: allowMembersOfAnyTeam(200) },
  'GET /suggestions/latest': {
    expected: allowMembersOfAnyTeam(200),
    async prepare({ caller }) {
      await requireSuccess(caller.post('/suggestions'));
    },
  },
};

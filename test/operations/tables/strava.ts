import { authorizeStrava, connectStrava } from '#test/builders/strava.ts';
import type { OperationTable, RequestContext } from '#test/operations/operation.ts';
import {
  allowEveryone,
  allowMembers,
  allowOwner,
  allowSignedIn,
} from '#test/operations/statuses.ts';

import { prepareRideRequest } from './rides.ts';

export const WEBHOOK_VERIFY_TOKEN = 'webhook-verify-token';

async function connectCaller({ server, caller }: RequestContext) {
  await connectStrava(server, caller);
}

export const STRAVA_OPERATIONS: OperationTable = {
  'GET /teams/:teamId/leaderboards/strava': {
    expected: allowMembers(200),
    async prepare({ server, owner, teamId }) {
      await connectStrava(server, owner, { sharesTotals: true });
      return { params: { teamId }, query: { month: '2026-03' } };
    },
  },
  'GET /strava/status': { expected: allowSignedIn(200) },
  'GET /strava/performance': { expected: allowSignedIn(200), prepare: connectCaller },
  'POST /rides/:rideId/strava-upload': {
    expected: allowOwner(200),
    async prepare(context) {
      await connectCaller(context);
      return prepareRideRequest(context);
    },
  },

  'POST /strava/authorizations': { expected: allowSignedIn(200) },
  'GET /strava/callback': {
    expected: allowEveryone(302),
    prepare: () => ({ query: { code: 'code', state: 'state', scope: 'read' } }),
  },
  'POST /strava/connection': {
    expected: allowSignedIn(204),
    prepare: async ({ server, caller }) => ({ body: await authorizeStrava(server, caller) }),
  },
  'PATCH /strava/connection': {
    expected: allowSignedIn(204),
    async prepare(context) {
      await connectCaller(context);
      return { body: { sharesTotals: true } };
    },
  },
  'DELETE /strava/connection': { expected: allowSignedIn(204), prepare: connectCaller },

  'GET /strava/webhook': {
    expected: allowEveryone(200),
    prepare: () => ({
      query: { 'hub.challenge': 'challenge', 'hub.verify_token': WEBHOOK_VERIFY_TOKEN },
    }),
  },
  'POST /strava/webhook': {
    expected: allowEveryone(200),
    prepare: async ({ server, owner }) => ({
      body: {
        subscription_id: 1,
        owner_id: String((await connectStrava(server, owner)).id),
        object_type: 'activity',
        aspect_type: 'update',
        updates: { type: 'Run' },
      },
    }),
  },
};

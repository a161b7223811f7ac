import { randomUUID } from 'node:crypto';

import { getMonth } from '@bunchline/core/localDate.ts';
import { getDateFromToday } from '#test/builders/events.ts';
import { buildLivePosition, createShare } from '#test/builders/livePositions.ts';
import { uploadImport } from '#test/builders/rideImports.ts';
import { buildRideRequest, saveRide } from '#test/builders/rides.ts';
import { buildGpx, importRoute, wrapGpx } from '#test/builders/routes.ts';
import type { OperationTable, RequestContext } from '#test/operations/operation.ts';
import {
  allowMembers,
  allowMembersOfAnyTeam,
  allowOwner,
  allowOwnerAndAdmins,
  allowOwnerAndCoaches,
  allowSignedIn,
} from '#test/operations/statuses.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

const RIDE_GPX = wrapGpx(`<trk><name>Morning</name><trkseg>
  <trkpt lat="45" lon="6"><ele>100</ele><time>2026-02-01T09:00:00Z</time></trkpt>
  <trkpt lat="45.001" lon="6"><ele>105</ele><time>2026-02-01T09:00:20Z</time></trkpt>
</trkseg></trk>`);

const buildPageQuery = () => ({ cursor: `${new Date().toISOString()}_${randomUUID()}`, limit: 50 });
const getOwnerRequest = ({ owner }: RequestContext) => ({ params: { userId: owner.id } });

export async function prepareRideRequest({ owner }: RequestContext) {
  return { params: { rideId: (await saveRide(owner, { uploadToStrava: false })).id } };
}

async function prepareImportRequest({ owner }: RequestContext) {
  return { params: { importId: (await requireSuccess(uploadImport(owner, RIDE_GPX))).id } };
}

async function prepareRouteRequest({ owner }: RequestContext) {
  return { params: { routeId: (await importRoute(owner)).id } };
}

export const RIDE_OPERATIONS: OperationTable = {
  'GET /rides': {
    expected: allowSignedIn(200),
    async prepare({ owner }) {
      await saveRide(owner);
      return { query: buildPageQuery() };
    },
  },
  'PUT /rides/:rideId': {
    expected: allowSignedIn(200),
    prepare: () => ({
      params: { rideId: randomUUID() },
      body: buildRideRequest({ title: 'Loop', workoutId: randomUUID(), uploadToStrava: true }),
    }),
  },
  'PUT /rides/:rideId that exists': {
    expected: allowOwner(200),
    prepare: async (context) => ({
      ...(await prepareRideRequest(context)),
      body: buildRideRequest({ samples: [{ t: 0 }] }),
    }),
  },
  'GET /rides/:rideId': { expected: allowOwner(200), prepare: prepareRideRequest },
  'GET /rides/:rideId/series': { expected: allowOwner(200), prepare: prepareRideRequest },
  'GET /rides/:rideId/gpx': { expected: allowOwner(200), prepare: prepareRideRequest },
  'GET /rides/:rideId/achievements': { expected: allowOwner(200), prepare: prepareRideRequest },
  'PATCH /rides/:rideId': {
    expected: allowOwner(200),
    prepare: async (context) => ({
      ...(await prepareRideRequest(context)),
      body: { title: 'Loop' },
    }),
  },
  'DELETE /rides/:rideId': { expected: allowOwner(204), prepare: prepareRideRequest },
  'POST /rides/recalculations': {
    expected: allowSignedIn(200),
    prepare: () => ({ body: { fromDate: '2026-03-01', toDate: '2026-03-31' } }),
  },

  'PUT /ride-imports/:importId': {
    expected: allowSignedIn(202),
    prepare: () => ({
      params: { importId: randomUUID() },
      query: { timeZone: 'Europe/Paris', fileName: 'Morning.gpx' },
      file: { name: 'ride.gpx', bytes: Buffer.from(RIDE_GPX) },
    }),
  },
  'GET /ride-imports': {
    expected: allowSignedIn(200),
    async prepare(context) {
      await prepareImportRequest(context);
    },
  },
  'GET /ride-imports/:importId': { expected: allowOwner(200), prepare: prepareImportRequest },
  'GET /ride-imports/:importId/activities': {
    expected: allowOwner(200),
    prepare: async (context) => ({
      ...(await prepareImportRequest(context)),
      query: { outcome: 'imported', cursor: 0 },
    }),
  },

  'GET /users/:userId/form': { expected: allowOwnerAndCoaches(200), prepare: getOwnerRequest },
  'GET /users/:userId/power-curve': {
    expected: allowOwnerAndCoaches(200),
    prepare: getOwnerRequest,
  },
  'GET /users/:userId/weekly-load': {
    expected: allowOwnerAndCoaches(200),
    prepare: getOwnerRequest,
  },
  'GET /users/:userId/ride-statistics': {
    expected: allowOwnerAndCoaches(200),
    prepare: getOwnerRequest,
  },
  'GET /users/:userId/ride-statistics/:rideId': {
    expected: allowOwnerAndCoaches(200),
    async prepare({ owner }) {
      const { id, duplicateOfId } = await saveRide(owner);
      return { params: { userId: owner.id, rideId: duplicateOfId ?? id } };
    },
  },
  'GET /users/:userId/badges': { expected: allowMembers(200), prepare: getOwnerRequest },
  'GET /teams/:teamId/leaderboards/points': {
    expected: allowMembers(200),
    prepare: ({ teamId }) => ({
      params: { teamId },
      query: { month: getMonth(getDateFromToday(-31)) },
    }),
  },

  'GET /routes': {
    expected: allowMembersOfAnyTeam(200),
    async prepare({ owner }) {
      await importRoute(owner);
      return { query: buildPageQuery() };
    },
  },
  'PUT /routes/:routeId': {
    expected: allowMembersOfAnyTeam(200),
    prepare: () => ({
      params: { routeId: randomUUID() },
      query: { fileName: 'Hill loop.gpx' },
      file: { name: 'route.gpx', bytes: Buffer.from(buildGpx({ name: '' })) },
    }),
  },
  'PUT /routes/:routeId that exists': {
    expected: allowMembers(200),
    prepare: async (context) => ({
      ...(await prepareRouteRequest(context)),
      file: { name: 'route.gpx', bytes: Buffer.from(buildGpx()) },
    }),
  },
  'GET /routes/:routeId': { expected: allowMembers(200), prepare: prepareRouteRequest },
  'GET /routes/:routeId/gpx': { expected: allowMembers(200), prepare: prepareRouteRequest },
  'PATCH /routes/:routeId': {
    expected: allowOwnerAndAdmins(200),
    prepare: async (context) => ({
      ...(await prepareRouteRequest(context)),
      body: { name: 'Col' },
    }),
  },
  'DELETE /routes/:routeId': { expected: allowOwnerAndAdmins(204), prepare: prepareRouteRequest },
  'DELETE /routes/:routeId of the caller': {
    expected: allowMembers(204),
    prepare: async ({ author }) => ({ params: { routeId: (await importRoute(author)).id } }),
  },

  'GET /live-positions': {
    expected: allowMembersOfAnyTeam(200),
    async prepare({ owner }) {
      await createShare(owner).sendPosition();
    },
  },
  'PUT /live-positions/:shareId': {
    expected: allowMembersOfAnyTeam(200),
    async prepare({ rider }) {
      await createShare(rider).sendPosition();
      const position = buildLivePosition(100, { eventId: randomUUID(), routeId: randomUUID() });
      return { params: { shareId: randomUUID() }, body: { position } };
    },
  },
  'DELETE /live-positions/:shareId': {
    expected: allowMembersOfAnyTeam(204),
    async prepare({ caller }) {
      const share = createShare(caller);
      await share.sendPosition();
      return { params: { shareId: share.path.split('/').at(-1) } };
    },
  },
};

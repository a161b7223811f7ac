import { setTimeout } from 'node:timers/promises';

import pg from 'pg';

import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { type Route, routeSchema } from '@bunchline/core/contract/routes.ts';
import { getPositionAt } from '@bunchline/core/geo/course.ts';
import { advanceAges, estimateRouteDistanceM } from '@bunchline/core/groupRide/liveRiders.ts';
import { getLocalDate } from '@bunchline/core/localDate.ts';
import { createSession } from '@bunchline/server/access/sessions.ts';
import { createDatabase, type Database } from '@bunchline/server/database/database.ts';
import { createShare } from '@bunchline/test/builders/livePositions.ts';
import {
  createHttpClient,
  type HttpClient,
  requireSuccess,
} from '@bunchline/test/support/httpClient.ts';
import {
  advanceTeammate,
  isInTunnel,
  type Motion,
  TEAMMATE_SCRIPTS,
  type TeammateScript,
} from '#dev/simulation/teammateScripts.ts';

const EVENT_NAME = 'Club run';
const STEP_S = 2;
const INITIAL_MOTION: Motion = { distanceM: 14_000, speedMs: 8 };

interface Teammate {
  userId: string;
  client: HttpClient;
  script: TeammateScript;
}

/** Moves the seeded event to today, because the database may have been seeded on an earlier day. */
function rescheduleEvent(
  database: Database,
): Promise<{ id: string; teamId: string; routeId: string | null } | undefined> {
  const seededTeamId = database.selectFrom('teams').select('id').orderBy('createdAt').limit(1);
  return database
    .updateTable('events')
    .set({ date: getLocalDate(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone) })
    .where('teamId', '=', seededTeamId)
    .where('name', '=', EVENT_NAME)
    .returning(['id', 'teamId', 'routeId'])
    .executeTakeFirst();
}

async function signInTeammates(
  database: Database,
  apiUrl: string,
  teamId: string,
): Promise<Teammate[]> {
  const members = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'email'])
    .where('teamId', '=', teamId)
    .execute();
  const teammates: Teammate[] = [];
  for (const { userId, email } of members) {
    const script = TEAMMATE_SCRIPTS.find((candidate) => candidate.email === email);
    if (script) {
      const token = await createSession({ database, clock: { getTimeMs: Date.now } }, userId);
      teammates.push({ userId, script, client: createHttpClient(apiUrl, token) });
    }
  }
  return teammates;
}

function findAppMotion(riders: LiveRider[], teammates: Teammate[], route: Route): Motion | null {
  const appRider = riders.find(
    ({ userId, routeId }) =>
      routeId === route.id && !teammates.some((teammate) => teammate.userId === userId),
  );
  const distanceM = appRider ? estimateRouteDistanceM(appRider) : null;
  return distanceM === null ? null : { distanceM, speedMs: appRider?.speedMs ?? 0 };
}

/** The group laps the course alone. Once an app shares a position on it, the group rides there. */
async function rideCourse(
  teammates: Teammate[],
  { eventId, route }: { eventId: string; route: Route },
  signal: AbortSignal,
): Promise<void> {
  const riders = teammates.map(({ script, client }) => ({
    script,
    share: createShare(client),
    distanceM: 0,
  }));
  let group = INITIAL_MOTION;
  let liveRiders: LiveRider[] = [];
  let isFollowingApp = false;

  for (let timeS = 0; !signal.aborted; timeS += STEP_S) {
    const appMotion = findAppMotion(liveRiders, teammates, route);
    if (appMotion && !isFollowingApp) {
      timeS = 0;
    }
    isFollowingApp = appMotion !== null;
    group = appMotion ?? {
      ...INITIAL_MOTION,
      distanceM: (group.distanceM + INITIAL_MOTION.speedMs * STEP_S) % route.distanceM,
    };

    for (const rider of riders.filter(({ script }) => !isInTunnel(script, timeS))) {
      const step = { timeS, stepS: STEP_S };
      const { distanceM, speedMs } = advanceTeammate(rider.script, rider.distanceM, group, step);
      rider.distanceM = distanceM;
      const position = {
        ...getPositionAt(route.points, distanceM),
        ageMs: 0,
        speedMs,
        eventId,
        routeId: route.id,
        routeDistanceM: distanceM,
      };
      // The request fails for a teammate whom the admin has removed. The others ride on.
      liveRiders = await rider.share.sendPosition(position).catch(() => liveRiders);
    }
    await setTimeout(STEP_S * 1000);
    liveRiders = advanceAges(liveRiders, STEP_S * 1000);
  }
}

/** Rides the seeded event through the API, unless it was deleted. Returns a function that stops. */
export async function startSimulatedTeammates(
  apiUrl: string,
  databaseUrl: string,
): Promise<() => void> {
  const database = createDatabase(new pg.Pool({ connectionString: databaseUrl, max: 1 }));
  const event = await rescheduleEvent(database);
  const teammates = event ? await signInTeammates(database, apiUrl, event.teamId) : [];
  await database.destroy();

  const controller = new AbortController();
  if (event?.routeId && teammates[0]) {
    const reply = teammates[0].client.get(`/routes/${event.routeId}`);
    const route = routeSchema.parse(await requireSuccess(reply));
    void rideCourse(teammates, { eventId: event.id, route }, controller.signal);
  }
  return () => controller.abort();
}

import assert from 'node:assert';

import { subDays } from 'date-fns/subDays';

import { routePageSchema } from '@bunchline/core/contract/routes.ts';
import type { Role } from '@bunchline/core/contract/teams.ts';
import { importRoute } from '@bunchline/test/builders/routes.ts';
import { requireSuccess, type HttpClient } from '@bunchline/test/support/httpClient.ts';
import { COURSE_STEP_M, generateCourse, type CoursePoint } from '#dev/simulation/generateCourse.ts';

import type { SeedContext, SeedTeam } from './context.ts';

interface Pass {
  summitM: number;
  /** The length of the climb, and of the descent. */
  lengthM: number;
  grade: number;
}

interface SeedRoute {
  name: string;
  owner: Role;
  ageDays: number;
  points: CoursePoint[];
}

function addPasses(points: CoursePoint[], passes: Pass[]): CoursePoint[] {
  return points.map((point, index) => {
    const gainsM = passes.map(
      ({ summitM, lengthM, grade }) =>
        grade * (lengthM - Math.abs(index * COURSE_STEP_M - summitM)),
    );
    return { ...point, ele: point.ele + Math.max(0, ...gainsM) };
  });
}

/** The first part of a much longer loop. */
function generateRoutePoints(seed: number, distanceM: number, hilliness: number): CoursePoint[] {
  const loop = generateCourse({ seed, distanceM: 3 * distanceM, hilliness });
  return loop.slice(0, distanceM / COURSE_STEP_M + 1);
}

function generateRoutes(): SeedRoute[] {
  const lap = addPasses(generateCourse({ seed: 12, distanceM: 7400, hilliness: 0.3 }), [
    { summitM: 4200, lengthM: 900, grade: 0.07 },
  ]);
  const timeTrialLeg = generateRoutePoints(21, 8050, 0.2);
  return [
    {
      name: 'Club run loop',
      owner: 'rider',
      ageDays: 2,
      // The loop that the simulated GPS rides.
      points: generateCourse({ seed: 1, distanceM: 60_000 }),
    },
    {
      name: 'Three cols and a café',
      owner: 'rider',
      ageDays: 6,
      points: addPasses(generateCourse({ seed: 9, distanceM: 104_000, hilliness: 0.9 }), [
        { summitM: 19_000, lengthM: 9000, grade: 0.058 },
        { summitM: 54_000, lengthM: 14_000, grade: 0.074 },
        { summitM: 87_000, lengthM: 6500, grade: 0.094 },
      ]),
    },
    {
      name: 'Spring road race, 8 laps',
      owner: 'coach',
      ageDays: 11,
      points: Array.from({ length: 8 }, () => lap).flat(),
    },
    {
      name: 'Club hill climb',
      owner: 'admin',
      ageDays: 24,
      points: addPasses(generateRoutePoints(5, 5200, 0.8), [
        { summitM: 5200, lengthM: 4900, grade: 0.072 },
      ]),
    },
    {
      name: 'Ten-mile time trial',
      owner: 'coach',
      ageDays: 38,
      points: [...timeTrialLeg, ...timeTrialLeg.toReversed()],
    },
    {
      name: 'Recovery spin by the lake',
      owner: 'admin',
      ageDays: 52,
      // Drawn in a planner that exports no elevation.
      points: generateCourse({ seed: 30, distanceM: 26_000 }).map((point) => ({
        ...point,
        ele: NaN,
      })),
    },
  ];
}

export async function seedRoutes({ clock }: SeedContext, team: SeedTeam): Promise<void> {
  const nowMs = clock.getTimeMs();
  for (const { name, owner, ageDays, points } of generateRoutes()) {
    clock.setTimeMs(subDays(nowMs, ageDays).getTime());
    await importRoute(team[owner].client, { name, segments: [points] });
  }
}

export async function getRouteId(client: HttpClient, name: string): Promise<string> {
  const { items } = routePageSchema.parse(await requireSuccess(client.get('/routes')));
  const route = items.find((candidate) => candidate.name === name);
  assert(route, `No route has the name ${name}`);
  return route.id;
}

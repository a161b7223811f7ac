import { describe, expect, it } from 'vitest';

import {
  buildFlatCourse,
  buildLine,
  followCourse,
  getMaxErrorM,
  getStatusChanges,
  simulatePositions,
} from '@bunchline/test/builders/routeRides.ts';

const STRAIGHT = '0,0 0,4000';
const LAP = '0,0 0,1000 1000,1000 1000,0';
const LOOP = `${LAP} 0,0`;
const THREE_LAPS = `${LAP} ${LAP} ${LOOP}`;
const OUT_AND_BACK = '0,0 0,3000 0,0';

function ridePath(routePath, riddenPath = routePath, options = {}) {
  const positions = simulatePositions(buildLine(riddenPath), options);
  return followCourse(buildFlatCourse(buildLine(routePath)), positions);
}

/** Follows the whole route, with the positions that `editPositions` returns. */
function rideWithEdit(path, editPositions) {
  const line = buildLine(path);
  return followCourse(buildFlatCourse(line), editPositions(simulatePositions(line)));
}

function rideWithoutSignal(path, fromM, toM) {
  return rideWithEdit(path, (positions) =>
    positions.filter(({ riddenM }) => riddenM <= fromM || riddenM >= toM),
  );
}

describe('following a route', () => {
  const shapes = [
    ['a loop', LOOP],
    ['three laps', THREE_LAPS],
    ['an out-and-back route', OUT_AND_BACK],
    ['hill repeats', '0,0 0,800 0,0 0,800 0,0 0,800'],
    ['a figure of eight', '0,0 1000,1000 1000,0 0,1000 0,0'],
    ['hairpins 25 m apart', '0,0 300,0 300,25 0,25 0,50 300,50 300,75 0,75'],
    ['forty laps of a velodrome', `${'0,0 0,85 40,85 40,0 '.repeat(40)}0,0`],
  ];

  it.each(shapes)('gives the distance to within 5 m on %s', (_name, path) => {
    expect(getMaxErrorM(ridePath(path))).toBeLessThan(5);
  });

  it.each(shapes)('does not jump on %s with 8 m of GPS noise', (_name, path) => {
    expect(getMaxErrorM(ridePath(path, path, { noiseM: 8 }))).toBeLessThan(60);
  });

  it('finishes after the last lap only', () => {
    const finish = ridePath(THREE_LAPS).find(({ status }) => status === 'finished');
    expect(finish.riddenM).toBeGreaterThan(11_950);
  });

  it('stays finished when the rider leaves the finish', () => {
    const history = ridePath(STRAIGHT, `${STRAIGHT} 2000,4000`);
    expect(getStatusChanges(history)).toEqual(['onRoute', 'finished']);
  });

  it('does not creep forward while the rider stands for an hour', () => {
    const history = ridePath(OUT_AND_BACK, '0,0 0,3.6', { speedMs: 0.001, noiseM: 8 });
    expect(getMaxErrorM(history)).toBeLessThan(40);
  });

  it('counts no distance between two segments', () => {
    const course = buildFlatCourse(buildLine('0,0 0,1000'), buildLine('0,2000 0,3000'));
    const history = followCourse(course, simulatePositions(buildLine('0,0 0,2500')));
    expect(history.at(-1).distanceM).toBeCloseTo(1500, -1);
  });
});

describe('joining', () => {
  it('is approaching, not off route, on the way to the start', () => {
    const history = ridePath(LOOP, '-2000,0 0,0 0,500');
    expect(getStatusChanges(history)).toEqual(['approaching', 'onRoute']);
  });

  it('starts on the first lap from 150 m behind the line', () => {
    expect(ridePath(THREE_LAPS, '150,0 0,0 0,500').at(-1).distanceM).toBeCloseTo(500, -1);
  });

  it("does not finish on the way to a loop's start along its last stretch", () => {
    const finish = ridePath(LOOP, `800,-500 800,0 ${LOOP}`).find(
      ({ status }) => status === 'finished',
    );
    expect(finish.riddenM).toBeGreaterThan(5250);
  });

  it.each([
    ['half of a loop', LOOP, '1000,1000 1000,0 0,0'],
    ['the last stretch of a one-way route', STRAIGHT, '0,3500 0,4000'],
  ])('finishes after %s', (_name, routePath, riddenPath) => {
    expect(ridePath(routePath, riddenPath).at(-1).status).toBe('finished');
  });

  it('joins the first lap in the middle of a circuit', () => {
    expect(ridePath(THREE_LAPS, '200,1000 600,1000').at(-1).distanceM).toBeCloseTo(1600, -1);
  });

  it.each([
    ['outward', '0,1000 0,1300', 1300],
    ['homeward', '0,1300 0,1000', 5000],
  ])("joins the %s leg by the rider's direction", (_leg, riddenPath, expectedM) => {
    expect(ridePath(OUT_AND_BACK, riddenPath).at(-1).distanceM).toBeCloseTo(expectedM, -1);
  });

  it('does not join by crossing the route', () => {
    expect(getStatusChanges(ridePath(STRAIGHT, '-500,1000 500,2000'))).toEqual(['approaching']);
  });
});

describe('leaving', () => {
  const DETOUR = `${LAP} 0,0 0,500 -500,500 -500,1500 500,1500 500,1000 900,1000`;

  it('is off route during a detour', () => {
    const history = ridePath(THREE_LAPS, DETOUR);
    expect(getStatusChanges(history)).toEqual(['onRoute', 'offRoute', 'onRoute']);
  });

  it('rejoins on the same lap', () => {
    expect(ridePath(THREE_LAPS, DETOUR).at(-1).distanceM).toBeCloseTo(5900, -1);
  });

  it('holds its position and status while the rider crosses a later part', () => {
    const history = ridePath(LOOP, '0,0 0,500 2000,500');
    expect(getStatusChanges(history)).toEqual(['onRoute', 'offRoute']);
    expect(history.at(-1).distanceM).toBeCloseTo(500, -1);
  });

  it('stays on route on a cycle path 40 m beside the road', () => {
    expect(getStatusChanges(ridePath(STRAIGHT, '0,0 40,100 40,3000'))).toEqual(['onRoute']);
  });

  it('goes off route once on a road that weaves around the 50 m limit', () => {
    const history = ridePath(STRAIGHT, '0,0 60,500 40,1000 60,1500 40,2000');
    expect(getStatusChanges(history)).toEqual(['onRoute', 'offRoute']);
  });
});

describe('turning round', () => {
  it('changes to the homeward leg after an early turn', () => {
    const history = ridePath(OUT_AND_BACK, '0,0 0,1500 0,1000');
    expect(getStatusChanges(history)).toEqual(['onRoute']);
    expect(history.at(-1).distanceM).toBeCloseTo(5000, -1);
  });

  it('stays on the outward leg when the rider goes back 200 m', () => {
    const history = ridePath(OUT_AND_BACK, '0,0 0,1500 0,1300 0,2000');
    expect(Math.max(...history.map(({ distanceM }) => distanceM))).toBeCloseTo(2000, -1);
  });

  it('reports the wrong way until the rider turns again', () => {
    const history = ridePath(STRAIGHT, '0,0 0,1500 0,1000 0,1400');
    expect(getStatusChanges(history)).toEqual(['onRoute', 'wrongWay', 'onRoute']);
  });

  it('keeps the lap when the rider goes back 600 m', () => {
    const history = ridePath(THREE_LAPS, `${LAP} 0,0 0,900 0,300 0,700`);
    expect(history.at(-1).distanceM).toBeCloseTo(4700, -1);
  });
});

describe('bad and missing fixes', () => {
  it('continues on the same lap with the first fix after a tunnel', () => {
    expect(getMaxErrorM(rideWithoutSignal(THREE_LAPS, 4500, 6000))).toBeLessThan(1);
  });

  it('keeps the lap after missing 70% of it', () => {
    const history = rideWithoutSignal(THREE_LAPS, 4500, 7300);
    expect(getMaxErrorM(history.filter(({ riddenM }) => riddenM > 7550))).toBeLessThan(1);
  });

  it('finds the homeward leg after missing the turn', () => {
    const history = rideWithoutSignal(OUT_AND_BACK, 2000, 3500);
    expect(getMaxErrorM(history.filter(({ riddenM }) => riddenM > 3800))).toBeLessThan(1);
  });

  it('ignores an outlier that lies further along the route', () => {
    const history = rideWithEdit(STRAIGHT, (positions) =>
      positions.with(100, { ...positions[100], lat: positions[200].lat }),
    );
    expect(getMaxErrorM(history)).toBeLessThan(25);
  });

  it('ignores a fix that arrives after a later one', () => {
    const history = rideWithEdit(STRAIGHT, (positions) => [
      ...positions.slice(0, 101),
      positions[50],
    ]);
    expect(history.at(-1).lastPosition.timeMs).toBe(100_000);
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildPoints } from '@bunchline/test/builders/routes.ts';

import { analyzeCourse } from './analyzeCourse.ts';
import { getCourseSegments, getPositionAt, getProfilePointAt } from './course.ts';
import { getDistanceM } from './haversine.ts';

const analyzeLine = (options) => analyzeCourse([buildPoints(options)]);

/** A road made of sections of `[lengthM, gradePct]`. */
function analyzeSections(...sections: [number, number][]) {
  function getElevationM(offsetM) {
    let elevationM = 500;
    let remainingM = offsetM;
    for (const [lengthM, gradePct] of sections) {
      elevationM += (Math.min(lengthM, Math.max(remainingM, 0)) * gradePct) / 100;
      remainingM -= lengthM;
    }
    return elevationM;
  }
  const distanceM = sections.reduce((sumM, [lengthM]) => sumM + lengthM, 0);
  return analyzeLine({ distanceM, getElevationM });
}

describe('elevation', () => {
  test('a constant slope keeps its whole ascent and its gradient', () => {
    expect(analyzeSections([2000, 5])).toMatchObject({ ascentM: 100, maxGradePct: 5 });
  });

  test('a flat road that alternates by 2 m gains less than 10 m', () => {
    const getElevationM = (offsetM) => (offsetM % 20 === 0 ? 100 : 102);

    expect(analyzeLine({ distanceM: 10_000, getElevationM }).ascentM).toBeLessThan(10);
  });

  test('ascent does not depend on the spacing of the points', () => {
    const getElevationM = (offsetM) => 30 * Math.sin(offsetM / 400);
    const dense = analyzeLine({ distanceM: 10_000, stepM: 2, getElevationM });
    const sparse = analyzeLine({ distanceM: 10_000, stepM: 50, getElevationM });

    expect(sparse.ascentM / dense.ascentM).toBeCloseTo(1, 2);
  });

  test('the gradient is clamped to 30%', () => {
    expect(analyzeSections([1000, 45]).maxGradePct).toBe(30);
  });

  test('a course below 100 m has the gradient of its whole length', () => {
    expect(analyzeSections([40, 10]).maxGradePct).toBe(10);
  });

  test('a descent has no ascent and no uphill gradient', () => {
    expect(analyzeSections([2000, -6])).toMatchObject({ ascentM: 0, maxGradePct: 0 });
  });

  test.each([NaN, -32_768, 1e308])('an elevation of %d is interpolated', (elevationM) => {
    const getElevationM = (offsetM) => (offsetM % 1000 === 0 ? offsetM / 20 : elevationM);

    expect(analyzeLine({ getElevationM })).toMatchObject({ ascentM: 100, maxGradePct: 5 });
  });

  test('one elevation is no elevation data', () => {
    const course = analyzeLine({ getElevationM: (offsetM) => (offsetM === 0 ? 100 : NaN) });

    expect(course).toMatchObject({ ascentM: null, maxGradePct: null, profile: null, climbs: [] });
  });

  test('the profile gives the ascent up to any distance', () => {
    const { profile } = analyzeSections([10_000, 4], [10_000, -4], [10_000, 2]);

    expect(getProfilePointAt(profile, 25_000).ascentM).toBeCloseTo(500, -1);
  });
});

describe('segments', () => {
  const valley = buildPoints({ getElevationM: () => 100 });
  const plateau = valley.map((point) => ({ ...point, lon: 7, ele: 900 }));

  test('no distance, ascent or gradient joins them', () => {
    expect(analyzeCourse([valley, plateau])).toMatchObject({
      distanceM: 4000,
      ascentM: 0,
      maxGradePct: 0,
      climbs: [],
    });
  });

  test('no line joins them', () => {
    const segments = getCourseSegments(analyzeCourse([valley, plateau]));

    expect(segments.map((segment) => segment.map(({ lon }) => lon))).toEqual([
      [6, 6],
      [7, 7],
    ]);
  });

  test('one without elevations is level with its neighbour', () => {
    const { profile } = analyzeCourse([buildPoints({ getElevationM: () => NaN }), plateau]);

    expect(profile[0].elevationM).toBe(900);
  });

  test('a very short one does not set the maximum gradient', () => {
    const noise = buildPoints({ distanceM: 10, getElevationM: (offsetM) => 0.3 * offsetM });

    expect(analyzeCourse([buildPoints(), noise]).maxGradePct).toBe(5);
  });

  test('a climb continues across them', () => {
    expect(analyzeCourse([buildPoints(), buildPoints()]).climbs).toHaveLength(1);
  });
});

describe('climbs', () => {
  test('a climb has its start, length and average gradient', () => {
    const { climbs } = analyzeSections([3000, 0], [5000, 7], [3000, -5]);

    expect(climbs).toMatchObject([
      {
        startM: expect.closeTo(3000, -2),
        lengthM: expect.closeTo(5000, -2),
        avgGradePct: expect.closeTo(7, 1),
      },
    ]);
  });

  test('a short level section does not split a climb', () => {
    expect(analyzeSections([2000, 7], [400, 0], [2000, 7]).climbs).toHaveLength(1);
  });

  test('a descent separates two climbs', () => {
    expect(analyzeSections([2000, 7], [1000, -5], [2000, 7]).climbs).toHaveLength(2);
  });

  test('a shallow approach is not part of the climb', () => {
    expect(analyzeSections([20_000, 2], [1000, 9]).climbs[0].lengthM).toBeCloseTo(1000, -2);
  });

  test('a ramp of less than 30 m is no climb', () => {
    expect(analyzeSections([1000, 0], [400, 6], [1000, 0]).climbs).toEqual([]);
  });
});

describe('the simplified line', () => {
  test('keeps the turning points of hill repeats', () => {
    const road = buildPoints({ distanceM: 800 });
    const { points } = analyzeCourse([[...road, ...road.toReversed(), ...road]]);

    expect(points.map(({ distanceM }) => distanceM)).toEqual([0, 800, 1600, 2400]);
  });

  test('has at most 5,000 points for a zigzag of 50,000', () => {
    const zigzag = buildPoints({ distanceM: 499_990 }).map((point, index) => ({
      ...point,
      lon: 6 + (index % 2) * 0.001,
    }));

    expect(analyzeCourse([zigzag]).points.length).toBeLessThanOrEqual(5000);
  });

  test('puts each point of the file within toleranceM at its own distance', () => {
    const offset = fc.integer({ min: 0, max: 300 }).map((value) => value / 1e5);
    const point = fc.record({ lat: offset, lon: offset, ele: fc.constant(NaN) });
    fc.assert(
      fc.property(fc.array(point, { minLength: 1, maxLength: 600, size: 'max' }), (walk) => {
        const rawPoints = [{ lat: -0.001, lon: 0, ele: NaN }, ...walk];
        const { points, toleranceM } = analyzeCourse([rawPoints]);
        let distanceM = 0;
        const errorsM = walk.map((position, index) => {
          distanceM += getDistanceM(rawPoints[index], position);
          return getDistanceM(position, getPositionAt(points, distanceM));
        });

        // The line's distances are rounded to 0.1 m.
        expect(Math.max(...errorsM)).toBeLessThan(toleranceM + 0.1);
      }),
    );
  });
});

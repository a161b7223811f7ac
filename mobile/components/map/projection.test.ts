import { getDistanceM } from '@bunchline/core/geo/haversine.ts';

import {
  createPathData,
  fitCamera,
  getMetresPerPoint,
  projectPosition,
  unprojectPoint,
  ZOOM_RANGE,
} from './projection.ts';

const start = { lat: 45, lon: 6 };
const finish = { lat: 45.02, lon: 6.01 };
const camera = { center: start, zoom: 12 };

it('unprojects a projected position', () => {
  expect(unprojectPoint(projectPosition(finish, camera), camera)).toEqual({
    lat: expect.closeTo(finish.lat, 8),
    lon: expect.closeTo(finish.lon, 8),
  });
});

it('has a scale that agrees with the great-circle distance', () => {
  const { x, y } = projectPosition(finish, camera);

  expect(Math.hypot(x, y) * getMetresPerPoint(camera)).toBeCloseTo(getDistanceM(start, finish), -1);
});

it('fits a northbound track to the height, with north up', () => {
  const fittedCamera = fitCamera([start, finish], 300, 200);

  expect(projectPosition(start, fittedCamera).y).toBeCloseTo(100);
  expect(projectPosition(finish, fittedCamera).y).toBeCloseTo(-100);
});

it('fits a track across the antimeridian', () => {
  const { center } = fitCamera(
    [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.97 },
    ],
    300,
    200,
  );

  expect(center.lon).toBeCloseTo(-179.99);
});

it('fits a single position at the maximum zoom', () => {
  expect(fitCamera([start], 300, 200).zoom).toBe(ZOOM_RANGE.max);
});

it('does not join segments in a path', () => {
  const pathData = createPathData(
    [
      [start, finish],
      [finish, start],
    ],
    camera,
  );

  expect(pathData.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

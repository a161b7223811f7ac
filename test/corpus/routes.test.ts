import { describe, expect, test } from 'vitest';

import { EARTH_RADIUS_M } from '@bunchline/core/geo/haversine.ts';
import { uploadRouteFile } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

import { readCorpusFile } from './corpusFiles.ts';

const { gpx: entries, gpxEarthRadiusM } = JSON.parse(readCorpusFile('expected.json').toString());
const hasDistance = (entry) => entry.distanceWithinSegmentsM >= 1;

const { admin } = await createTeam(await startServerForFile());
const uploadFile = async (content) =>
  (await uploadRouteFile(admin, content, { fileName: 'Unnamed.gpx' })).body;

describe.each(entries.filter(hasDistance))('$file', (expected) => {
  test('has the name, point count and distance that gpxpy reads', async () => {
    const route = await uploadFile(readCorpusFile(expected.file));

    const expectedDistanceM = (expected.distanceWithinSegmentsM * EARTH_RADIUS_M) / gpxEarthRadiusM;
    expect(route).toMatchObject({
      name: expected.name ?? 'Unnamed',
      pointCount: expected.pointCount,
    });
    expect(Math.abs(route.distanceM / expectedDistanceM - 1)).toBeLessThan(0.001);
  });

  test('is the same route after an export and an import', async () => {
    const { id, name, pointCount, distanceM, ascentM } = await uploadFile(
      readCorpusFile(expected.file),
    );

    expect(await uploadFile((await admin.get(`/routes/${id}/gpx`)).body)).toMatchObject({
      name,
      pointCount,
      distanceM: expect.closeTo(distanceM, -1),
      ascentM: ascentM === null ? null : expect.closeTo(ascentM, -1),
    });
  });
});

test.each([
  ['gpx/gpsbabel-1.0-waypoints-only.gpx', 'waypoints_only'],
  ['gpx/osmand-single-point.gpx', 'no_distance'],
  ['gpx/wahoo-via-ridewithgps-empty-ele.gpx', 'no_distance'],
])('%s is rejected as %s', async (file, expectedCode) => {
  expect((await uploadFile(readCorpusFile(file))).code).toBe(expectedCode);
});

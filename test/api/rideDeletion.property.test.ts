import fc from 'fast-check';
import { expect, test } from 'vitest';

import { saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const NOW_MS = Date.parse('2027-03-28T18:00:00Z');
/** Longer than any generated ride, since deleting one of two overlapping rides deletes both. */
const START_INTERVAL_MS = 12 * 3600 * 1000;

const server = await startServerForFile();

/** Mostly in the last four weeks, and otherwise also outside the 90 days. */
const arbitraryRide = fc.record({
  startIndex: fc.oneof({ arbitrary: fc.nat(55), weight: 3 }, fc.nat(400)),
  durationS: fc.integer({ min: 1, max: 5000 }),
  speedMs: fc.nat(35),
  climbRateMPerHour: fc.nat(2000),
  powerW: fc.option(fc.nat(600), { nil: undefined }),
  hr: fc.option(fc.integer({ min: 80, max: 190 }), { nil: undefined }),
});
const arbitraryRides = fc.uniqueArray(fc.noBias(arbitraryRide), {
  minLength: 1,
  maxLength: 6,
  selector: ({ startIndex }) => startIndex,
});

function saveGeneratedRide(user, { startIndex, climbRateMPerHour, ...phase }) {
  return saveRide(user, {
    startedAt: new Date(NOW_MS - startIndex * START_INTERVAL_MS).toISOString(),
    samples: buildSamples({
      ...phase,
      getReadings: (t) => ({ altM: (t * climbRateMPerHour) / 3600 }),
    }),
  });
}

function fetchDerivedData({ id, admin }) {
  const paths = [
    '/me',
    `/teams/${id}/leaderboards/points`,
    ...['form', 'power-curve', 'weekly-load', 'badges', 'ride-statistics'].map(
      (name) => `/users/${admin.id}/${name}`,
    ),
  ];
  return Promise.all(paths.map((path) => requireSuccess(admin.get(path))));
}

test('saving and then deleting any ride restores form, bests, points, level and badges', async () => {
  server.clock.setTimeMs(NOW_MS);

  await fc.assert(
    fc.asyncProperty(arbitraryRides, async ([addedRide, ...otherRides]) => {
      const team = await createTeam(server, { admin: { ftpW: 250, restHr: 50, maxHr: 190 } });
      await Promise.all(otherRides.map((ride) => saveGeneratedRide(team.admin, ride)));
      const expected = await fetchDerivedData(team);

      const { id } = await saveGeneratedRide(team.admin, addedRide);
      expect(await fetchDerivedData(team)).not.toEqual(expected);
      await requireSuccess(team.admin.delete(`/rides/${id}`));

      expect(await fetchDerivedData(team)).toEqual(expected);
    }),
    { numRuns: 30 },
  );
}, 120_000);

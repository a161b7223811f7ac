import { expect, test } from 'vitest';

import { importRide, runImport } from '#test/builders/rideImports.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

import { readCorpusFile } from './corpusFiles.ts';
import { getErrorPct, replays } from './replays.ts';

const server = await startServerForFile();

const activities = await Promise.all(
  replays.map(async ({ name, session }) => {
    const user = await signInUser(server, { ftpW: session.thresholdPowerW });
    const content = readCorpusFile(`fit/${name}.fit`);
    return { name, session, user, content, ride: await importRide(user, content) };
  }),
);

test.each(activities)('$name has a timer time within 1% of the head unit', ({ ride, session }) => {
  const errorPct = getErrorPct({ ride: { timerS: ride.durationS }, session }, 'timerS');

  expect(errorPct).toBeLessThanOrEqual(1);
});

test.each(activities.filter(({ session }) => session.npW))(
  '$name has an NP within 2.5% of the head unit',
  (activity) => {
    expect(getErrorPct(activity, 'npW')).toBeLessThanOrEqual(2.5);
  },
);

test.each(activities.filter(({ session }) => session.thresholdPowerW))(
  '$name has a TSS within 4.5% of the head unit',
  (activity) => {
    expect(getErrorPct(activity, 'tss')).toBeLessThanOrEqual(4.5);
  },
);

test.each(activities)('$name has the distance and ascent of the head unit', ({ ride, session }) => {
  expect(ride).toMatchObject({
    distanceM: expect.closeTo(session.distanceM, 0),
    ascentM: session.ascentM ?? 0,
  });
});

test.each(activities)(
  'the first half of $name is reported as truncated',
  async ({ user, content }) => {
    const [result] = await runImport(user, content.subarray(0, content.length / 2));

    expect(result).toMatchObject({ outcome: 'failed', reason: 'file_truncated' });
  },
);

test.each([
  ['strava-power-hr', 'imported', null],
  ['wahoo-via-ridewithgps-empty-ele', 'imported', null],
  ['namespace-prefixed-elements', 'imported', null],
  ['garmin-connect-empty-rte', 'skipped', 'other_sport'],
  ['strava-route', 'skipped', 'planned_route'],
  ['osmand-single-point', 'skipped', 'no_records'],
])('%s.gpx is %s', async (name, outcome, reason) => {
  const results = await runImport(await signInUser(server), readCorpusFile(`gpx/${name}.gpx`));

  expect(results).toMatchObject([{ outcome, reason }]);
});

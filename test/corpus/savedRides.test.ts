import { expect, test } from 'vitest';

import { saveRide } from '#test/builders/rides.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

import { getErrorPct, getMedianAscentErrorPct, replays } from './replays.ts';

const server = await startServerForFile();

const savedReplays = await Promise.all(
  replays.map(async (replay) => {
    const user = await signInUser(server, { ftpW: replay.session.thresholdPowerW });
    const ride = await saveRide(user, {
      startedAt: replay.startedAt,
      samples: replay.loadSamples(),
    });
    return { ...replay, ride };
  }),
);

test.each(savedReplays.filter(({ session }) => session.npW))(
  '$name has an NP within 2.5% of the head unit',
  (replay) => {
    expect(getErrorPct(replay, 'npW')).toBeLessThanOrEqual(2.5);
  },
);

test.each(savedReplays.filter(({ session }) => session.thresholdPowerW))(
  '$name has a TSS within 4.5% of the head unit',
  (replay) => {
    expect(getErrorPct(replay, 'tss')).toBeLessThanOrEqual(4.5);
  },
);

test.each(savedReplays.filter(({ computed }) => computed.fixCount > 0))(
  '$name has a distance within 5% of the head unit',
  (replay) => {
    expect(getErrorPct(replay, 'distanceM')).toBeLessThanOrEqual(5);
  },
);

test.each(savedReplays.filter(({ computed }) => computed.powerCurveW))(
  '$name has the reference power curve',
  ({ ride, computed }) => {
    const expected = Object.entries(computed.powerCurveW).map(([durationS, watts]) => ({
      durationS: Number(durationS),
      watts: Math.round(watts),
    }));
    expect(ride.powerBests).toEqual(expected);
  },
);

test('the median ascent error is at most 15% on the rides that climb 100 m', () => {
  expect(getMedianAscentErrorPct(savedReplays)).toBeLessThanOrEqual(15);
});

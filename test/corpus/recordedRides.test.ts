import { expect, test } from 'vitest';

import { saveRide } from '#test/builders/rides.ts';
import { signInUser } from '#test/builders/users.ts';
import { startRecordingPipeline } from '#test/support/recordingPipeline.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

import { getErrorPct, getMedianAscentErrorPct, replays } from './replays.ts';

const server = await startServerForFile();

/** Plays `replay` as raw fixes and Bluetooth bytes, then saves what the app recorded. */
async function recordReplay(replay) {
  const pipeline = await startRecordingPipeline(Date.parse(replay.startedAt));
  for (const sample of replay.loadSamples()) {
    await pipeline.playSample(sample);
  }
  const { startedAt, samples } = (await pipeline.stopRide()).stoppedRide;
  const user = await signInUser(server, { ftpW: replay.session.thresholdPowerW });
  const ride = await saveRide(user, { startedAt, samples });
  return { ...replay, liveTotals: pipeline.recorder.getTotals(), ride };
}

const recordedReplays = await Promise.all(replays.map(recordReplay));

test.each(recordedReplays)(
  "$name has live totals equal to the server's",
  ({ liveTotals, ride }) => {
    const { durationS, movingS, elapsedS, distanceM } = liveTotals;

    expect(ride).toMatchObject({
      durationS,
      movingS,
      elapsedS,
      distanceM: expect.closeTo(distanceM, 0),
    });
  },
);

test('the median ascent error is at most 15% on the rides that climb 100 m', () => {
  expect(getMedianAscentErrorPct(recordedReplays)).toBeLessThanOrEqual(15);
});

test.each([
  ['npW', 2.5],
  ['tss', 4.5],
  ['distanceM', 5],
])('garmin-edge810-continuous has %s within %d%% of the head unit', (field, maxErrorPct) => {
  const replay = recordedReplays.find(({ name }) => name === 'garmin-edge810-continuous');

  expect(getErrorPct(replay, field)).toBeLessThanOrEqual(maxErrorPct);
});

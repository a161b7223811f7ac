import fc from 'fast-check';

import { hasPosition } from '@bunchline/core/rides/samples.ts';
import { createHeadlessPhone } from '#test/support/app/headlessPhone.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let phone, recording;
beforeEach(async () => {
  phone = await createHeadlessPhone(server);
  recording = await phone.getRecording();
});

test('a ride of 40 km, a 50 min break without the app and 30 km more is one ride', async () => {
  await recording.startRide();
  await phone.rideFor(4000, { batchSize: 10 });
  await recording.pauseRide();

  recording = await phone.restartProcess(50 * 60_000);
  expect(recording.store.getState()).toMatchObject({ status: 'interrupted', canResume: true });
  await recording.resumeRide();
  await phone.rideFor(3000, { batchSize: 10 });

  expect(recording.store.getState()).toMatchObject({
    distanceM: expect.closeTo(70_000, -2),
    durationS: 7000,
    unpausedMs: 7_000_000,
  });
});

test('ending the process at any moment loses at most 10 s', async () => {
  const pedalFor = await phone.pairSensors();
  const legArbitrary = fc.record({
    input: fc.constantFrom('fixes', 'sensors'),
    durationS: fc.integer({ min: 1, max: 45 }),
  });
  const processArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(
      fc.array(processArbitrary, { minLength: 1, maxLength: 3 }),
      async (processes) => {
        await recording.discardRide();
        await recording.startRide();
        for (const legs of processes) {
          await recording.resumeRide();
          let expectedDurationS = recording.store.getState().durationS;
          for (const { input, durationS } of legs) {
            await (input === 'fixes' ? phone.rideFor(durationS) : pedalFor(durationS));
            expectedDurationS += durationS;
          }

          recording = await phone.restartProcess(60_000);

          const samples = await phone.stopAndGetSamples();
          const filledSamples = samples.filter((sample) => hasPosition(sample) || sample.powerW);
          expect(filledSamples.length).toBeGreaterThanOrEqual(expectedDurationS - 10);
          expect(samples.length).toBeLessThanOrEqual(expectedDurationS);
        }
      },
    ),
    { numRuns: 40 },
  );
});

describe('after a minute of riding', () => {
  beforeEach(async () => {
    await recording.startRide();
    await phone.rideFor(60);
  });

  test('an interruption is notified once, however often the process starts', async () => {
    await phone.restartProcess();
    await phone.restartProcess();

    expect(phone.native.notifications.history).toMatchObject([
      { title: 'Your ride was interrupted', path: 'ride' },
    ]);
  });

  test('resuming removes the notification', async () => {
    recording = await phone.restartProcess();

    await recording.resumeRide();

    expect(phone.native.notifications.visibleNotifications).toEqual([]);
  });

  test('fixes do not resume the ride while the rider is being asked', async () => {
    await phone.restartProcess();

    await phone.rideFor(3);

    expect((await phone.getState()).status).toBe('interrupted');
  });

  test('a saved ride is not offered again', async () => {
    await recording.stopRide();
    await recording.saveRide(null);

    await phone.restartProcess();

    expect((await phone.getState()).status).toBe('idle');
  });

  test('a ride whose process ended during Save can be saved again but not extended', async () => {
    const { rides } = await phone.getAccount();
    await recording.stopRide();
    await new Promise((resolve) => {
      jest.spyOn(rides, 'saveRide').mockImplementation(() => new Promise(() => resolve(null)));
      recording.saveRide(null);
    });

    await phone.restartProcess();

    expect(await phone.getState()).toMatchObject({ status: 'stopped', canResume: false });
  });

  describe('a process that the system restarts in the background', () => {
    beforeEach(() => phone.native.appState.setForeground(false));

    test('continues without a gap, even if it ends after every delivery', async () => {
      for (let deliveryCount = 0; deliveryCount < 5; deliveryCount += 1) {
        await phone.restartProcess();
        await phone.rideFor(3);
      }

      expect(await phone.getState()).toMatchObject({
        status: 'recording',
        durationS: 75,
        distanceM: expect.closeTo(740, 0),
      });
    });

    test('counts two minutes without fixes as a pause', async () => {
      await phone.restartProcess(120_000);
      await phone.rideFor(30);

      expect(await phone.getState()).toMatchObject({ status: 'recording', durationS: 90 });
    });

    test('ends the location updates after an hour, instead of continuing', async () => {
      await phone.restartProcess(3_600_000);
      await phone.rideFor(3);

      expect((await phone.getState()).status).toBe('interrupted');
      expect(phone.native.location.isUpdating).toBe(false);
    });
  });
});

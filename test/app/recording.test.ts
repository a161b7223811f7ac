import { MAX_RIDE_ELAPSED_S } from '@bunchline/core/contract/rides.ts';
import { userSchema } from '@bunchline/core/contract/users.ts';
import { hasPosition } from '@bunchline/core/rides/samples.ts';
import { SIMULATED_SENSORS } from '@bunchline/dev/simulation/simulatedSensors.ts';
import { buildFix } from '#test/builders/recording.ts';
import { signInUser } from '#test/builders/users.ts';
import { createHeadlessPhone } from '#test/support/app/headlessPhone.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { pairTestSensors } from '#test/support/sensors.ts';

const server = setUpServerProcess();

let phone, native, recording;
beforeEach(async () => {
  phone = await createHeadlessPhone(server);
  native = phone.native;
  recording = await phone.getRecording();
});

describe('with the screen off', () => {
  test('a ride without location records its sensors, under a foreground service', async () => {
    native.location.access = 'denied';
    const pedalFor = await phone.pairSensors();
    await recording.startRide();
    native.appState.setForeground(false);

    await pedalFor(600);

    expect(native.notifications.foregroundService).not.toBeNull();
    const samples = await phone.stopAndGetSamples();
    expect(samples.map((sample) => sample.powerW)).toEqual(Array(600).fill(200));
    expect(recording.store.getState().distanceM).toBeCloseTo(6000, -2);
  });

  test('a ride with neither permission starts no service and records its time', async () => {
    native.location.access = 'denied';
    native.bluetooth.setStatus('denied');
    await recording.startRide();
    native.appState.setForeground(false);

    phone.clock.advanceTime(600_000);
    native.appState.setForeground(true);

    expect(await phone.getState()).toMatchObject({ durationS: 600, isBackgroundBlocked: true });
    expect(native.notifications.foregroundService).toBeNull();
  });

  test('fixes drive the reconnection of a sensor', async () => {
    await phone.pairSensors();
    await recording.startRide();
    native.appState.setForeground(false);
    const peripherals = Object.values(SIMULATED_SENSORS).map((sensor) => ({
      ...sensor,
      types: [sensor.type],
    }));
    peripherals.forEach((peripheral) =>
      native.bluetooth.addPeripheral({ ...peripheral, rejectsConnections: true }),
    );
    await phone.rideFor(30);

    peripherals.forEach(native.bluetooth.addPeripheral);
    await phone.rideFor(6);

    expect(native.bluetooth.isConnected(SIMULATED_SENSORS.power.deviceId)).toBe(true);
  });
});

test('an indoor ride leaves GPS off', async () => {
  recording.settings.setState({ isIndoor: true });
  await recording.startRide();

  expect(native.location.isUpdating).toBe(false);
  expect(native.notifications.foregroundService).not.toBeNull();
});

test('allowing location during a ride starts GPS on the return to the app', async () => {
  native.location.access = 'denied';
  await recording.startRide();

  native.location.access = 'whileInUse';
  native.appState.setForeground(true);
  await new Promise(setImmediate);

  expect(native.location.isUpdating).toBe(true);
  expect(native.notifications.foregroundService).toBeNull();
});

test('location updates run through a pause and end at Stop', async () => {
  await recording.startRide();
  await recording.pauseRide();
  expect(native.location.isUpdating).toBe(true);

  await recording.stopRide();
  expect(native.location.isUpdating).toBe(false);
});

test('the location task ends its own updates when no ride is active', async () => {
  native.location.isUpdating = true;

  await phone.rideFor(3);

  expect(native.location.isUpdating).toBe(false);
});

test('unchanged sensor counters read 0 after 3 s, and auto-pause follows', async () => {
  const { sensors } = await phone.getAccount();
  const sendReadings = await pairTestSensors(sensors, native.bluetooth, ['speedCadence']);
  function sendFor(durationS, readings) {
    for (let second = 0; second < durationS; second += 1) {
      phone.clock.advanceTime(1000);
      sendReadings({ timeMs: phone.clock.getTimeMs(), ...readings });
    }
  }
  await recording.startRide();
  sendFor(30, { cad: 90, speedMs: 28 / 3.6 });

  sendFor(3, { cad: 0, speedMs: 0 });
  expect(recording.store.getState()).toMatchObject({ status: 'recording', speedMs: 0 });

  sendFor(5, { cad: 0, speedMs: 0 });
  expect(recording.store.getState().status).toBe('autoPaused');
});

test('a late fix does not replace the latest position', async () => {
  const startedAtMs = phone.clock.getTimeMs();
  await recording.startRide();
  await phone.rideFor(30);
  const { latestFix } = recording.store.getState();

  await native.location.deliverFixes([buildFix(startedAtMs + 900, 10)]);

  expect(recording.store.getState().latestFix).toBe(latestFix);
});

describe('a fix that arrives 4 s after its timestamp', () => {
  beforeEach(async () => {
    await recording.startRide();
    phone.clock.advanceTime(10_000);
    await native.location.deliverFixes([buildFix(phone.clock.getTimeMs() - 4000, 0)]);
  });

  test('supplies the live speed', () => {
    expect(recording.store.getState().speedMs).toBe(10);
  });

  test('supplies no live speed 3 s after its arrival', async () => {
    phone.clock.advanceTime(3000);
    await native.location.deliverFixes([]);

    expect(recording.store.getState().speedMs).toBeNull();
  });
});

test('a second Start keeps the first ride', async () => {
  await recording.startRide();
  await phone.rideFor(30);

  await recording.startRide();

  expect(recording.store.getState().durationS).toBe(30);
});

test('a ride left paused stops for good at the elapsed time limit', async () => {
  await recording.startRide();
  await phone.rideFor(30);
  await recording.pauseRide();

  phone.clock.advanceTime(MAX_RIDE_ELAPSED_S * 1000);
  await phone.rideFor(1);

  expect(await phone.getState()).toMatchObject({
    status: 'stopped',
    canResume: false,
    durationS: 30,
  });
});

describe('when storage is full', () => {
  beforeEach(async () => {
    await recording.startRide();
    native.sqlite.setDiskFull(true);
    await phone.rideFor(60);
  });
  afterEach(() => {
    native.crashReporter.errors.length = 0;
  });

  test('the rider is told once', () => {
    expect(recording.store.getState().hasStorageError).toBe(true);
    expect(native.notifications.history).toMatchObject([
      { title: 'Your phone can’t store this ride' },
    ]);
  });

  test('the next successful write stores everything that was kept in memory', async () => {
    native.sqlite.setDiskFull(false);
    await phone.rideFor(3);
    expect(recording.store.getState().hasStorageError).toBe(false);

    await phone.restartProcess();
    expect((await phone.stopAndGetSamples()).filter(hasPosition)).toHaveLength(63);
  });

  test('Save fails and keeps the ride', async () => {
    await recording.stopRide();

    await expect(recording.saveRide(null)).rejects.toThrow('full');

    await recording.resumeRide();
    expect(recording.store.getState()).toMatchObject({ status: 'recording', durationS: 60 });
  });
});

describe('the session', () => {
  beforeEach(async () => {
    await recording.startRide();
    await phone.rideFor(30);
  });

  test('a 401 does not stop the recording', async () => {
    await phone.user.delete('/auth/sessions/current');
    const { api } = await phone.getAccount();
    await expect(api.requestJson('/me', userSchema)).rejects.toMatchObject({ status: 401 });

    await phone.rideFor(30);

    expect(phone.getServices().session.store.getState().status).toBe('signedOut');
    expect(await phone.getState()).toMatchObject({ status: 'recording', durationS: 60 });
  });

  test('signing out ends the location updates and keeps the ride for the next sign-in', async () => {
    const nextSession = await signInUser(server, { email: phone.user.email });

    await phone.getServices().session.signOut();
    expect(native.location.isUpdating).toBe(false);

    await phone.storeSession(nextSession);
    expect(await phone.getState()).toMatchObject({ status: 'stopped', durationS: 30 });
  });

  test('another account on the phone does not see the ride', async () => {
    await phone.storeSession(await signInUser(server));

    expect((await phone.getState()).status).toBe('idle');
  });
});

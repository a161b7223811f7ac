import type { RideSample } from '@bunchline/core/contract/rides.ts';
import { EMPTY_SELECTION } from '@bunchline/core/recorder/rideGuide.ts';
import { hasPosition } from '@bunchline/core/rides/samples.ts';
import { createFix } from '@bunchline/dev/simulation/createFix.ts';
import { createKeyValueStore } from '@bunchline/mobile/lib/database/keyValueStore.ts';
import { createLocalDatabase } from '@bunchline/mobile/lib/database/localDatabase.ts';
import { accountMigrations } from '@bunchline/mobile/lib/database/migrations/index.ts';
import { AccountLifecycle } from '@bunchline/mobile/lib/services/account/lifecycle.ts';
import { createActiveRide } from '@bunchline/mobile/lib/services/recording/activeRide.ts';
import { createActiveRideStore } from '@bunchline/mobile/lib/services/recording/activeRideStore.ts';
import { createLocationAccessStore } from '@bunchline/mobile/lib/services/recording/locationAccess.ts';
import { createRideInputs } from '@bunchline/mobile/lib/services/recording/rideInputs.ts';
import { loadSensorService } from '@bunchline/mobile/lib/services/sensors/sensorService.ts';
import { createFakeClock } from '#test/fakes/clock.ts';
import { createFakeAppState } from '#test/fakes/device/appState.ts';
import { createFakeBluetooth } from '#test/fakes/device/bluetooth.ts';
import { FakeLocation } from '#test/fakes/device/location.ts';
import { FakeNotifications } from '#test/fakes/device/notifications.ts';
import { createInMemorySqlite } from '#test/fakes/device/sqlite.ts';

import { pairTestSensors } from './sensors.ts';

/**
 * Starts a ride on the app's recording code, from raw fixes and Bluetooth bytes to SQLite. It runs
 * in plain Node, where the rest of the app cannot be imported.
 */
export async function startRecordingPipeline(startedAtMs: number, selection = EMPTY_SELECTION) {
  const clock = createFakeClock();
  clock.setTimeMs(startedAtMs);
  const database = createLocalDatabase(createInMemorySqlite(), 'account.db', accountMigrations);
  const context: any = {
    clock,
    database,
    deviceStorage: createKeyValueStore(database, 'device'),
    lifecycle: new AccountLifecycle(),
    native: {
      appState: createFakeAppState(),
      bluetooth: createFakeBluetooth(),
      location: new FakeLocation(),
      notifications: new FakeNotifications(),
    },
    reportError(error: unknown) {
      throw error;
    },
  };
  const sensors = await loadSensorService(context);
  const sendReadings = await pairTestSensors(sensors, context.native.bluetooth);
  const activeRide = createActiveRideStore(context);
  const locationAccess = createLocationAccessStore(context.native.location);
  const inputs = createRideInputs(context, activeRide, sensors, locationAccess);

  const details = { id: 'ride', timeZone: 'UTC', isIndoor: false };
  const ride = createActiveRide(details, selection, startedAtMs);
  activeRide.setRide(ride);
  await inputs.commitChange();

  return {
    database,
    recorder: ride.recorder,

    /** Delivers one second of input. A gap in `t` since the last call becomes a manual pause. */
    async playSample(sample: RideSample) {
      const timeMs = startedAtMs + sample.t * 1000;
      if (timeMs > clock.getTimeMs()) {
        ride.recorder.pauseAt(clock.getTimeMs());
        ride.recorder.resumeAt(timeMs);
        clock.setTimeMs(timeMs);
      }
      sendReadings({ ...sample, timeMs });
      clock.advanceTime(1000);
      await inputs.handleFixes(hasPosition(sample) ? [createFix(sample, timeMs)] : []);
    },

    async stopRide() {
      ride.phase = 'stopped';
      await inputs.commitChange();
      await context.lifecycle.emitClose();
      return activeRide.store.getState();
    },
  };
}

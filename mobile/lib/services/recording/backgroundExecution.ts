import { Mutex } from 'async-mutex';

import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';
import type { SensorService } from '#mobile/lib/services/sensors/sensorService.ts';

import { canReceiveFixes, type LocationAccessStore } from './locationAccess.ts';
import { createRideNotification } from './rideNotifications.ts';

/**
 * Keeps the process running while the screen is off: with location updates, or else as a Bluetooth
 * app. Both functions are idempotent and never reject.
 */
interface BackgroundExecution {
  /** Call it in the foreground. Resolves with false if neither mechanism is available. */
  startExecution: (isIndoor: boolean) => Promise<boolean>;
  stopExecution: () => Promise<void>;
}

export function createBackgroundExecution(
  { native, reportError }: Pick<DeviceContext, 'native' | 'reportError'>,
  sensors: Pick<SensorService, 'hasPermission'>,
  locationAccess: LocationAccessStore,
): BackgroundExecution {
  const { location, notifications } = native;
  const mutex = new Mutex();
  let mechanism: 'location' | 'bluetooth' | null = null;

  async function startBestMechanism(isIndoor: boolean): Promise<void> {
    const canUseLocation = !isIndoor && canReceiveFixes(await locationAccess.refreshAccess());
    if (canUseLocation && mechanism !== 'location') {
      await location.startUpdates(createRideNotification('recording'));
      mechanism = 'location';
      await notifications.stopForegroundService();
    } else if (mechanism === null && (await sensors.hasPermission())) {
      await notifications.startForegroundService(createRideNotification('recording'));
      mechanism = 'bluetooth';
    }
  }

  /** Ignores `mechanism`, because location updates can be left over from an earlier process. */
  async function stopBothMechanisms(): Promise<void> {
    mechanism = null;
    await Promise.all([location.stopUpdates(), notifications.stopForegroundService()]);
  }

  return {
    startExecution: (isIndoor) =>
      mutex.runExclusive(async () => {
        await startBestMechanism(isIndoor).catch(reportError);
        return mechanism !== null;
      }),
    stopExecution: () => mutex.runExclusive(stopBothMechanisms).catch(reportError),
  };
}

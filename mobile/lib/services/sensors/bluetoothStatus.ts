import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';

import type { SensorStore } from './sensorStore.ts';

interface StatusTracker {
  /** Idempotent. The first call shows the permission prompt on iOS. */
  startTracking: () => void;
  stopTracking: () => void;
  requestPermission: () => Promise<void>;
}

/** Keeps `bluetoothStatus` in `store` current. */
export function createStatusTracker(
  { native, reportError }: Pick<DeviceContext, 'native' | 'reportError'>,
  store: SensorStore,
): StatusTracker {
  let subscriptions: Unsubscribe[] | undefined;

  function refreshStatus(): void {
    native.bluetooth
      .getStatus()
      .then((bluetoothStatus) => store.setState({ bluetoothStatus }))
      .catch(reportError);
  }

  function startTracking(): void {
    if (!subscriptions) {
      subscriptions = [
        native.bluetooth.subscribeToStatusChanges(refreshStatus),
        // Android sends no event when the rider grants the permission in system settings.
        native.appState.subscribe(refreshStatus),
      ];
      refreshStatus();
    }
  }

  return {
    startTracking,
    stopTracking: () => subscriptions?.forEach((unsubscribe) => unsubscribe()),
    async requestPermission() {
      await native.bluetooth.requestPermission();
      startTracking();
      refreshStatus();
    },
  };
}

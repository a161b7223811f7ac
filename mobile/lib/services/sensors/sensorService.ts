import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

import { createStatusTracker } from './bluetoothStatus.ts';
import { createSensorConnections, type SensorConnections } from './sensorConnections.ts';
import { startSensorScan } from './sensorScan.ts';
import { loadSensorSettings, type SensorSettingsStore } from './sensorSettings.ts';
import { createSensorStore, type SensorStore } from './sensorStore.ts';

const DEADLINE_CHECK_INTERVAL_MS = 1000;

/** Connections outlast their last holder by this long, so that changing screens drops none. */
const IDLE_TIMEOUT_MS = 15_000;

export interface SensorService extends Pick<SensorConnections, 'subscribeToReadings'> {
  store: SensorStore;
  settings: SensorSettingsStore;
  /** Keeps the paired sensors connected until the returned function is called. */
  acquireConnections: () => Unsubscribe;
  /**
   * Retries failed connections and expires silent readings. Android stops JS timers in the
   * background, so call it for every event that still arrives there.
   */
  checkDeadlines: (timeMs: number) => void;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<void>;
  /** Requires a `bluetoothStatus` of 'ready'. */
  startScan: () => Unsubscribe;
}

export async function loadSensorService(
  context: Pick<AccountContext, 'native' | 'clock' | 'deviceStorage' | 'lifecycle' | 'reportError'>,
): Promise<SensorService> {
  const { clock, deviceStorage, lifecycle } = context;
  const { bluetooth } = context.native;
  const store = createSensorStore();
  const settings = await loadSensorSettings(deviceStorage);
  const statusTracker = createStatusTracker(context, store);
  const connections = createSensorConnections({ bluetooth, clock }, store, settings);

  const holders = new Set<symbol>();
  let lastReleaseAtMs = 0;
  let isActive = false;

  function updateConnections(): void {
    const sensors = isActive ? settings.getState().pairedSensors : [];
    // A rider without sensors is never asked for the Bluetooth permission.
    if (sensors.length > 0) {
      statusTracker.startTracking();
    }
    connections.setSensors(store.getState().bluetoothStatus === 'ready' ? sensors : []);
  }

  function setActive(nextIsActive: boolean): void {
    isActive = nextIsActive;
    updateConnections();
  }

  function checkIdleTimeout(timeMs: number): void {
    if (isActive && holders.size === 0 && Math.abs(timeMs - lastReleaseAtMs) >= IDLE_TIMEOUT_MS) {
      setActive(false);
    }
  }

  function checkDeadlines(timeMs: number): void {
    checkIdleTimeout(timeMs);
    if (isActive) {
      connections.checkDeadlines(timeMs);
    }
  }

  connections.subscribeToReadings(({ timeMs }) => checkIdleTimeout(timeMs));
  settings.subscribe(updateConnections);
  store.subscribe((state, previousState) => {
    if (state.bluetoothStatus !== previousState.bluetoothStatus) {
      updateConnections();
    }
  });
  lifecycle.onSyncStart(() => {
    const timer = setInterval(() => checkDeadlines(clock.getTimeMs()), DEADLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  });
  lifecycle.onClose(() => {
    setActive(false);
    statusTracker.stopTracking();
  });

  return {
    store,
    settings,
    subscribeToReadings: connections.subscribeToReadings,
    acquireConnections() {
      const holder = Symbol();
      holders.add(holder);
      setActive(true);
      return () => {
        holders.delete(holder);
        lastReleaseAtMs = clock.getTimeMs();
      };
    },
    checkDeadlines,
    hasPermission: bluetooth.hasPermission,
    requestPermission: statusTracker.requestPermission,
    startScan: () => startSensorScan(bluetooth, store),
  };
}

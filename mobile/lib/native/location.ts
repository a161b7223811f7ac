import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix } from '@bunchline/core/recorder/fix.ts';
import { LIGHT_COLORS } from '#mobile/constants/palette.ts';

import type { Unsubscribe } from './subscription.ts';

/** `servicesOff` is the phone's own location switch; the others are this app's permission. */
export type LocationAccess =
  'servicesOff' | 'undetermined' | 'denied' | 'approximate' | 'whileInUse' | 'always';

export interface LocationAdapter {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's prompt, unless the user has already decided. */
  requestForegroundAccess: () => Promise<void>;
  requestBackgroundAccess: () => Promise<void>;
  /** Works in the foreground only, and on iOS has another altitude datum: never record from it. */
  watchFixes: (listener: (fix: Fix) => void) => Promise<Unsubscribe>;

  /** Call it at module scope: a delivery that finds no task defined ends the updates. */
  defineTask: (handleFixes: (fixes: Fix[]) => Promise<void>) => void;
  /**
   * Delivers fixes to the task until `stopUpdates`, also after the process has ended. Android shows
   * `notification` meanwhile, and rejects a call from the background.
   */
  startUpdates: (notification: { title: string; body: string }) => Promise<void>;
  stopUpdates: () => Promise<void>;
}

const TASK_NAME = 'ride-location';

/** Android runs each delivery as a job under a quota. A batch keeps all of its fixes. */
const ANDROID_BATCH_INTERVAL_MS = 3000;

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function convertToFix({ timestamp, coords }: Location.LocationObject): Fix {
  // iOS marks an invalid altitude with a negative accuracy.
  const hasAltitude = (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altM: hasAltitude ? coords.altitude : null,
    speedMs: coords.speed,
  };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) {
    // Android reports an expired one-time permission as denied, although it will prompt again.
    return canAskAgain ? 'undetermined' : 'denied';
  }
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    return 'approximate';
  }
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

export const locationAdapter: LocationAdapter = {
  getAccess,
  async requestForegroundAccess() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundAccess() {
    await Location.requestBackgroundPermissionsAsync();
  },
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => listener(convertToFix(location)),
    );
    return () => subscription.remove();
  },

  defineTask(handleFixes) {
    // An event with an error, such as a lost signal, has no locations.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      ({ data }) => handleFixes(data?.locations?.map(convertToFix) ?? []),
    );
  },
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      // The native default is true, although the documentation says false.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
      deferredUpdatesDistance: 0,
      deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: LIGHT_COLORS.primary,
        killServiceOnDestroy: false,
      },
    }),
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

import type { Environment } from '#mobile/config/environment.ts';

import { appStateAdapter } from './appState.ts';
import { audioAdapter } from './audio.ts';
import { authSessionAdapter } from './authSession.ts';
import { bluetoothAdapter } from './bluetooth.ts';
import { createConnectivityAdapter } from './connectivity.ts';
import { startCrashReporter } from './crashReporter.ts';
import { cueAdapter } from './cues.ts';
import { dateTimePickerAdapter } from './dateTimePicker.tsx';
import { dialogAdapter } from './dialogs.ts';
import { fileAdapter } from './files.ts';
import type { NativeAdapters } from './index.ts';
import { locationAdapter } from './location.ts';
import { createMapAdapter } from './map.tsx';
import { createNotificationAdapter } from './notifications.ts';
import { photoAdapter } from './photos.ts';
import { secureStorageAdapter } from './secureStorage.ts';
import { sqliteAdapter } from './sqlite.ts';
import { systemAdapter } from './system.ts';

/** Creates the real adapters and starts crash reporting. */
export function createDeviceAdapters(environment: Environment): NativeAdapters {
  return {
    appState: appStateAdapter,
    audio: audioAdapter,
    authSession: authSessionAdapter,
    bluetooth: bluetoothAdapter,
    connectivity: createConnectivityAdapter(),
    crashReporter: startCrashReporter(environment.bugsnag?.apiKey),
    cues: cueAdapter,
    dateTimePicker: dateTimePickerAdapter,
    dialogs: dialogAdapter,
    files: fileAdapter,
    location: locationAdapter,
    map: createMapAdapter(environment.hasGoogleMapsKey),
    notifications: createNotificationAdapter(),
    photos: photoAdapter,
    secureStorage: secureStorageAdapter,
    sqlite: sqliteAdapter,
    system: systemAdapter,
  };
}

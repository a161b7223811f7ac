import { createFakeAppState } from './appState.ts';
import { createFakeBluetooth } from './bluetooth.ts';
import { createFakeConnectivity } from './connectivity.ts';
import { createFakeCrashReporter } from './crashReporter.ts';
import { createFakeDialogs } from './dialogs.ts';
import { FakeLocation } from './location.ts';
import { FakeNotifications } from './notifications.ts';
import { createFakeSecureStorage } from './secureStorage.ts';
import { createInMemorySqlite } from './sqlite.ts';
import { createFakeSystem } from './system.ts';

/** The adapters of one phone. What they store outlives a restart of the app. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    bluetooth: createFakeBluetooth(),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    dialogs: createFakeDialogs(),
    location: new FakeLocation(),
    notifications: new FakeNotifications(),
    secureStorage: createFakeSecureStorage(),
    sqlite: createInMemorySqlite(),
    system: createFakeSystem(),
  };
}

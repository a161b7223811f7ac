import { appStateAdapter } from '@bunchline/mobile/lib/native/appState.ts';
import { createConnectivityAdapter } from '@bunchline/mobile/lib/native/connectivity.ts';
import { sqliteAdapter } from '@bunchline/mobile/lib/native/sqlite.ts';
import type { HostAdapters } from '#dev/app/createDevRoot.tsx';

import { browserDialogs } from './dialogs.tsx';
import { createBrowserNotifications } from './notifications.ts';
import { browserSecureStorage } from './secureStorage.ts';
import { browserSystem } from './system.ts';

/** The phone's adapters where they work in a browser, and stand-ins for the others. */
export function createBrowserAdapters(): HostAdapters {
  return {
    appState: appStateAdapter,
    connectivity: createConnectivityAdapter(),
    crashReporter: { reportError: console.error },
    dialogs: browserDialogs,
    notifications: createBrowserNotifications(),
    secureStorage: browserSecureStorage,
    sqlite: sqliteAdapter,
    system: browserSystem,
  };
}

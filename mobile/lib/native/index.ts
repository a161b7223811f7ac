import type { AppStateAdapter } from './appState.ts';
import type { BluetoothAdapter } from './bluetooth.ts';
import type { ConnectivityAdapter } from './connectivity.ts';
import type { CrashReporter } from './crashReporter.ts';
import type { DialogAdapter } from './dialogs.ts';
import type { LocationAdapter } from './location.ts';
import type { NotificationAdapter } from './notifications.ts';
import type { SecureStorageAdapter } from './secureStorage.ts';
import type { SqliteAdapter } from './sqlite.ts';
import type { SystemAdapter } from './system.ts';

/** The device capabilities that an entry point passes to the app. */
export interface NativeAdapters {
  appState: AppStateAdapter;
  bluetooth: BluetoothAdapter;
  connectivity: ConnectivityAdapter;
  crashReporter: CrashReporter;
  dialogs: DialogAdapter;
  location: LocationAdapter;
  notifications: NotificationAdapter;
  secureStorage: SecureStorageAdapter;
  sqlite: SqliteAdapter;
  system: SystemAdapter;
}

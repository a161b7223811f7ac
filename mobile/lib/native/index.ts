import type { AppStateAdapter } from './appState.ts';
import type { AudioAdapter } from './audio.ts';
import type { AuthSessionAdapter } from './authSession.ts';
import type { BluetoothAdapter } from './bluetooth.ts';
import type { ConnectivityAdapter } from './connectivity.ts';
import type { CrashReporter } from './crashReporter.ts';
import type { CueAdapter } from './cues.ts';
import type { DateTimePickerAdapter } from './dateTimePicker.tsx';
import type { DialogAdapter } from './dialogs.ts';
import type { FileAdapter } from './files.ts';
import type { LocationAdapter } from './location.ts';
import type { MapAdapter } from './map.tsx';
import type { NotificationAdapter } from './notifications.ts';
import type { PhotoAdapter } from './photos.ts';
import type { SecureStorageAdapter } from './secureStorage.ts';
import type { SqliteAdapter } from './sqlite.ts';
import type { SystemAdapter } from './system.ts';

/** The device capabilities that an entry point passes to the app. */
export interface NativeAdapters {
  appState: AppStateAdapter;
  audio: AudioAdapter;
  authSession: AuthSessionAdapter;
  bluetooth: BluetoothAdapter;
  connectivity: ConnectivityAdapter;
  crashReporter: CrashReporter;
  cues: CueAdapter;
  dateTimePicker: DateTimePickerAdapter;
  dialogs: DialogAdapter;
  files: FileAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationAdapter;
  photos: PhotoAdapter;
  secureStorage: SecureStorageAdapter;
  sqlite: SqliteAdapter;
  system: SystemAdapter;
}

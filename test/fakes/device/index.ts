import { createFakeAppState } from './appState.ts';
import { FakeAudio } from './audio.ts';
import { createFakeAuthSession } from './authSession.ts';
import { createFakeBluetooth } from './bluetooth.ts';
import { createFakeConnectivity } from './connectivity.ts';
import { createFakeCrashReporter } from './crashReporter.ts';
import { FakeCues } from './cues.ts';
import { fakeDateTimePicker } from './dateTimePicker.ts';
import { createFakeDialogs } from './dialogs.ts';
import { FakeFiles } from './files.ts';
import { FakeLocation } from './location.ts';
import { FakeMap } from './map.ts';
import { FakeNotifications } from './notifications.ts';
import { FakePhotos } from './photos.ts';
import { createFakeSecureStorage } from './secureStorage.ts';
import { createInMemorySqlite } from './sqlite.ts';
import { createFakeSystem } from './system.ts';

/** The adapters of one phone. What they store outlives a restart of the app. */
export function createFakeAdapters() {
  const files = new FakeFiles();
  return {
    appState: createFakeAppState(),
    audio: new FakeAudio(files),
    authSession: createFakeAuthSession(),
    bluetooth: createFakeBluetooth(),
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    cues: new FakeCues(),
    dateTimePicker: fakeDateTimePicker,
    dialogs: createFakeDialogs(),
    files,
    location: new FakeLocation(),
    map: new FakeMap(),
    notifications: new FakeNotifications(),
    photos: new FakePhotos(files),
    secureStorage: createFakeSecureStorage(),
    sqlite: createInMemorySqlite(),
    system: createFakeSystem(),
  };
}

import { appStateAdapter } from '@bunchline/mobile/lib/native/appState.ts';
import { createConnectivityAdapter } from '@bunchline/mobile/lib/native/connectivity.ts';
import { cueAdapter } from '@bunchline/mobile/lib/native/cues.ts';
import { photoAdapter } from '@bunchline/mobile/lib/native/photos.ts';
import { sqliteAdapter } from '@bunchline/mobile/lib/native/sqlite.ts';
import type { HostAdapters } from '#dev/app/createDevRoot.tsx';

import { browserAudio } from './audio.ts';
import { browserAuthSession } from './authSession.ts';
import { browserDateTimePicker } from './dateTimePicker.tsx';
import { browserDialogs } from './dialogs.tsx';
import { browserFiles } from './files.ts';
import { createBrowserNotifications } from './notifications.ts';
import { browserSecureStorage } from './secureStorage.ts';
import { browserSystem } from './system.ts';

const plainMap = { TileMap: null };

/** The phone's adapters where they work in a browser, and stand-ins for the others. */
export function createBrowserAdapters(): HostAdapters {
  return {
    appState: appStateAdapter,
    audio: browserAudio,
    authSession: browserAuthSession,
    connectivity: createConnectivityAdapter(),
    crashReporter: { reportError: console.error },
    cues: cueAdapter,
    dateTimePicker: browserDateTimePicker,
    dialogs: browserDialogs,
    files: browserFiles,
    map: plainMap,
    notifications: createBrowserNotifications(),
    photos: photoAdapter,
    secureStorage: browserSecureStorage,
    sqlite: sqliteAdapter,
    system: browserSystem,
  };
}

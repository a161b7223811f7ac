import type { Clock } from '@bunchline/core/clock.ts';
import type { ThemePreference } from '#mobile/constants/theme.ts';
import { createKeyValueStore, type KeyValueStore } from '#mobile/lib/database/keyValueStore.ts';
import { createLocalDatabase } from '#mobile/lib/database/localDatabase.ts';
import { deviceMigrations } from '#mobile/lib/database/migrations/index.ts';
import { AppError } from '#mobile/lib/errors.ts';
import type { NativeAdapters } from '#mobile/lib/native/index.ts';
import { createLinkStore, type LinkStore } from '#mobile/lib/stores/links.ts';
import { createPersistedStore, type PersistedStore } from '#mobile/lib/stores/persistedStore.ts';

/** What an entry point passes to the app. */
export interface AppDependencies {
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  native: NativeAdapters;
}

interface Preferences {
  theme: ThemePreference;
}

/** What belongs to the phone, whoever is signed in. */
export interface DeviceContext extends AppDependencies {
  deviceStorage: KeyValueStore;
  preferences: PersistedStore<Preferences>;
  links: LinkStore;
  /** Sends an unexpected error to the crash reporter. An AppError is expected and is dropped. */
  reportError: (error: unknown) => void;
}

export function createDeviceContext(dependencies: AppDependencies): DeviceContext {
  const { sqlite, crashReporter } = dependencies.native;
  const deviceStorage = createKeyValueStore(
    createLocalDatabase(sqlite, 'device.db', deviceMigrations),
    'device',
  );
  return {
    ...dependencies,
    deviceStorage,
    preferences: createPersistedStore<Preferences>(deviceStorage, 'preferences', {
      theme: 'system',
    }),
    links: createLinkStore(),
    reportError(error) {
      if (!(error instanceof AppError)) {
        crashReporter.reportError(error);
      }
    },
  };
}

import type { ComponentType, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '@bunchline/mobile/App.tsx';
import type { Environment } from '@bunchline/mobile/config/environment.ts';
import type { NativeAdapters } from '@bunchline/mobile/lib/native/index.ts';
import { createAppServices } from '@bunchline/mobile/lib/services/appServices.ts';
import { ThemeProvider } from '@bunchline/mobile/providers/ThemeProvider.tsx';

import { DevMenu } from './DevMenu.tsx';
import { TestLoginPicker } from './TestLoginPicker.tsx';

/** The production app with the development menu, and any `overlay`, drawn over it. */
export function createDevRoot(
  { apiUrl, appVersion }: Environment,
  native: NativeAdapters,
  overlay?: ReactNode,
): ComponentType {
  const services = createAppServices({
    apiUrl,
    appVersion,
    clock: { getTimeMs: Date.now },
    native,
  });

  return function DevRoot() {
    const themePreference = useStore(services.preferences, (preferences) => preferences.theme);
    return (
      <SafeAreaProvider>
        <App services={services} />
        <ThemeProvider preference={themePreference}>
          <DevMenu>
            {(closeMenu) => <TestLoginPicker services={services} onSignedIn={closeMenu} />}
          </DevMenu>
          {overlay}
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}

import './lib/i18n/index.ts';

import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/layout/ErrorBoundary.tsx';
import { ToastProvider } from './components/ui/Toast.tsx';
import { ServicesContext } from './lib/hooks/useServices.ts';
import { startAppServices, type AppServices } from './lib/services/appServices.ts';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import { ThemeProvider } from './providers/ThemeProvider.tsx';

export function App({ services }: { services: AppServices }): ReactNode {
  const themePreference = useStore(services.preferences, (preferences) => preferences.theme);
  useEffect(() => startAppServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider preference={themePreference}>
              <ErrorBoundary onError={services.native.crashReporter.reportError}>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

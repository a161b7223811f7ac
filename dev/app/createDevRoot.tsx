import type { ComponentType, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '@bunchline/mobile/App.tsx';
import type { Environment } from '@bunchline/mobile/config/environment.ts';
import type { NativeAdapters } from '@bunchline/mobile/lib/native/index.ts';
import { createAppServices } from '@bunchline/mobile/lib/services/appServices.ts';
import { ThemeProvider } from '@bunchline/mobile/providers/ThemeProvider.tsx';

import { DevMenu } from './DevMenu.tsx';
import { createDefaultPlayer, followRecording } from './rideSimulation.ts';
import { createSimulatedBluetooth } from './simulatedBluetooth.ts';
import { createSimulatedLocation } from './simulatedLocation.ts';
import { SimulationControls } from './SimulationControls.tsx';
import { TestLoginPicker } from './TestLoginPicker.tsx';

/** The adapters that the phone or browser supplies. GPS and sensors are simulated on both. */
export type HostAdapters = Omit<NativeAdapters, 'bluetooth' | 'location'>;

/** The production app with the development menu, and any `overlay`, drawn over it. */
export function createDevRoot(
  { apiUrl, appVersion }: Environment,
  hostAdapters: HostAdapters,
  overlay?: ReactNode,
): ComponentType {
  const player = createDefaultPlayer();
  const native = {
    ...hostAdapters,
    bluetooth: createSimulatedBluetooth(player),
    location: createSimulatedLocation(player),
  };
  const services = createAppServices({ apiUrl, appVersion, clock: player.clock, native });
  const simulationSettings = followRecording(player, services);

  return function DevRoot() {
    const themePreference = useStore(services.preferences, (preferences) => preferences.theme);
    return (
      <SafeAreaProvider>
        <App services={services} />
        <ThemeProvider preference={themePreference}>
          <DevMenu>
            {(closeMenu) => (
              <>
                <TestLoginPicker services={services} onSignedIn={closeMenu} />
                <SimulationControls player={player} settings={simulationSettings} />
              </>
            )}
          </DevMenu>
          {overlay}
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}

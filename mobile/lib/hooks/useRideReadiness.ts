import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Fix } from '@bunchline/core/recorder/fix.ts';
import type { LocationAccess } from '#mobile/lib/native/location.ts';
import { canReceiveFixes } from '#mobile/lib/services/recording/locationAccess.ts';

import { useAccount } from './useAccount.ts';
import { useIsScreenVisible } from './useIsScreenVisible.ts';

/** Android's quick settings switch location on without the app leaving the foreground. */
const ACCESS_POLL_INTERVAL_MS = 2000;

/** Read again whenever the rider returns to the screen, as from the system's settings. */
export function useLocationAccess(): LocationAccess | null {
  const { recording, reportError } = useAccount();
  const access = useStore(recording.locationAccess);
  const isVisible = useIsScreenVisible();
  const isPolled = access === 'servicesOff';

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const refreshAccess = (): void =>
      void recording.locationAccess.refreshAccess().catch(reportError);
    refreshAccess();
    const interval = isPolled ? setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [isPolled, isVisible, recording, reportError]);

  return access;
}

/** The latest fix outside a ride. The receiver runs only while the screen is visible. */
export function useWatchedFix(access: LocationAccess | null): Fix | null {
  const { native, reportError } = useAccount();
  const [fix, setFix] = useState<Fix | null>(null);
  const isWatching = useIsScreenVisible() && canReceiveFixes(access);

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const subscription = native.location.watchFixes(setFix).catch(reportError);
    return () => {
      void subscription.then((unsubscribe) => unsubscribe?.());
      setFix(null);
    };
  }, [isWatching, native, reportError]);

  return fix;
}

export function useHasBatteryOptimization(): boolean {
  const { native, reportError } = useAccount();
  const [isEnabled, setIsEnabled] = useState(false);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible) {
      native.notifications.isBatteryOptimizationEnabled().then(setIsEnabled, reportError);
    }
  }, [isVisible, native, reportError]);

  return isEnabled;
}

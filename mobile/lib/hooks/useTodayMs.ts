import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices.ts';

/** The start of today. It is read on each render and whenever the app returns to the foreground. */
export function useTodayMs(): number {
  const { clock, native } = useServices();
  return useSyncExternalStore(native.appState.subscribe, () =>
    startOfDay(clock.getTimeMs()).getTime(),
  );
}

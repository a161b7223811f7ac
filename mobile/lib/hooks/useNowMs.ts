import { useEffect, useState } from 'react';

import { useServices } from './useServices.ts';

const DEFAULT_INTERVAL_MS = 60_000;

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNowMs(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock, native } = useServices();
  const [nowMs, setNowMs] = useState(clock.getTimeMs);

  useEffect(() => {
    const refreshTime = (): void => setNowMs(clock.getTimeMs());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = native.appState.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs, native]);

  return nowMs;
}

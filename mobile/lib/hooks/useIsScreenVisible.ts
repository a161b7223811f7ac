import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices.ts';

/** Whether the screen has the navigator's focus and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appState } = useServices().native;
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  return useIsFocused() && isForeground;
}

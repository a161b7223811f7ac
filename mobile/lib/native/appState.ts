import { AppState } from 'react-native';

import type { Unsubscribe } from './subscription.ts';

export interface AppStateAdapter {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export const appStateAdapter: AppStateAdapter = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

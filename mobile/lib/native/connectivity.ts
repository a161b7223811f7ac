import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from './subscription.ts';

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export function createConnectivityAdapter(): ConnectivityAdapter {
  // The reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

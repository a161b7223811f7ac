import { createStore } from 'zustand';

export function createFakeConnectivity() {
  const store = createStore<boolean>(() => true);
  return {
    setOnline: store.setState,
    subscribe(listener: (isOnline: boolean) => void) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}

import { createStore } from 'zustand';

export function createFakeAppState() {
  const store = createStore<boolean>(() => true);
  return {
    isForeground: store.getState,
    setForeground: store.setState,
    subscribe: store.subscribe,
  };
}

import { createStore, type StoreApi } from 'zustand';

interface LinkState {
  /** A screen's linking path. It waits here until the screen is reachable, as after sign-in. */
  pendingPath: string | null;
  /** A file from another app. It waits here until the rider is signed in and has a team. */
  pendingFileUrl: string | null;
}

export interface LinkStore extends StoreApi<LinkState> {
  /** Opens a screen from outside React, for a deep link or a notification tap. */
  openPath: (path: string) => void;
}

export function createLinkStore(): LinkStore {
  const store = createStore<LinkState>(() => ({ pendingPath: null, pendingFileUrl: null }));
  return { ...store, openPath: (pendingPath) => store.setState({ pendingPath }) };
}

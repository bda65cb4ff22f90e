import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreRegistry } from './storeRegistry';

type ConnectionStore = StoreApi<{ isOnline: boolean }>;

/** `isOnline` is true while the state is unknown. */
export function createConnectionStore({ services }: StoreRegistry): ConnectionStore {
  const store = createStore(() => ({ isOnline: true }));
  services.watchConnection((isOnline) => store.setState({ isOnline }));
  return store;
}

/** Resolves on the next change to online. */
export function waitForReconnection(store: ConnectionStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ isOnline }) => {
      if (!isOnline) return;
      unsubscribe();
      resolve();
    });
  });
}

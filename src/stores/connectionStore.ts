import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreRegistry } from './storeRegistry';
import { waitForUpdate } from './waitForUpdate';

type ConnectionStore = StoreApi<{ isOnline: boolean }>;

/** `isOnline` is true while the state is unknown. */
export function createConnectionStore({ services }: StoreRegistry): ConnectionStore {
  const store = createStore(() => ({ isOnline: true }));
  services.watchConnection((isOnline) => store.setState({ isOnline }));
  return store;
}

/** Resolves on the next change to online. */
export function waitForReconnection(store: ConnectionStore): Promise<void> {
  return waitForUpdate(store, ({ isOnline }) => isOnline);
}

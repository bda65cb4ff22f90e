import type { Services } from '@/services/platform/services';

export type StoreFactory<Store> = (registry: StoreRegistry) => Store;

/** Builds each store from the services on first use, so unused features cost nothing at launch. */
export interface StoreRegistry {
  services: Services;
  resolve: <Store>(factory: StoreFactory<Store>) => Store;
  /**
   * Drops every later write and connection event, so that a pending save cannot bring deleted data
   * back and a request that waits for a connection is never sent.
   */
  close: () => void;
}

export function createStoreRegistry(services: Services): StoreRegistry {
  const { keyValueStore, fileStore, secretStore, notifier } = services;
  const stores = new Map<StoreFactory<unknown>, unknown>();
  let isClosed = false;

  async function runIfOpen(write: () => Promise<void>): Promise<void> {
    if (!isClosed) await write();
  }

  const registry: StoreRegistry = {
    services: {
      ...services,
      watchConnection: (listener) =>
        services.watchConnection((isOnline) => {
          if (!isClosed) listener(isOnline);
        }),
      keyValueStore: {
        ...keyValueStore,
        setItem: (key, value) => runIfOpen(() => keyValueStore.setItem(key, value)),
        multiSet: (entries) => runIfOpen(() => keyValueStore.multiSet(entries)),
      },
      fileStore: {
        ...fileStore,
        writeFile: (path, bytes) => runIfOpen(() => fileStore.writeFile(path, bytes)),
      },
      secretStore: {
        ...secretStore,
        setSecret: (name, value) => runIfOpen(() => secretStore.setSecret(name, value)),
      },
      notifier: {
        ...notifier,
        schedule: async (notification) =>
          isClosed ? notification.id : notifier.schedule(notification),
      },
    },
    resolve<Store>(factory: StoreFactory<Store>) {
      if (!stores.has(factory)) stores.set(factory, factory(registry));
      return stores.get(factory) as Store;
    },
    close() {
      isClosed = true;
    },
  };
  return registry;
}

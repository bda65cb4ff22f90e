import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { type AppRuntime, AppRuntimeContext } from '@/hooks/useStores';
import type { Services } from '@/services/platform/services';
import { deleteLocalData } from '@/services/storage/deleteLocalData';
import { createProfileStore } from '@/stores/profileStore';
import { createSessionStore } from '@/stores/sessionStore';
import { createStoreRegistry, type StoreRegistry } from '@/stores/storeRegistry';

function startStores(services: Services): StoreRegistry {
  const registry = createStoreRegistry(services);
  registry.resolve(createProfileStore).subscribe(({ value: profile }) => {
    // The iOS keychain outlives a reinstall. Loading the session deletes a token left there.
    if (!profile.disclaimerAcceptedAt) registry.resolve(createSessionStore);
  });
  return registry;
}

export function RuntimeProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [{ registry, resetCount }, setStores] = useState(() => ({
    registry: startStores(services),
    resetCount: 0,
  }));
  const runtime = useMemo<AppRuntime>(
    () => ({
      registry,
      async resetApp() {
        registry.close();
        try {
          await deleteLocalData(services);
        } finally {
          setStores({ registry: startStores(services), resetCount: resetCount + 1 });
        }
      },
    }),
    [registry, resetCount, services],
  );
  return (
    <AppRuntimeContext key={resetCount} value={runtime}>
      {children}
    </AppRuntimeContext>
  );
}

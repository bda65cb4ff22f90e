import { loadAsync as loadFonts } from 'expo-font';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { FONT_ASSETS } from '@/constants/typography';
import { type AppRuntime, AppRuntimeContext } from '@/hooks/useStores';
import { clearCacheAtLaunch } from '@/services/media/pickerSession';
import type { Services } from '@/services/platform/services';
import { deleteLocalData } from '@/services/storage/deleteLocalData';
import { createAppLockSettingsStore } from '@/stores/appLockSettingsStore';
import { createAttachmentQueue } from '@/stores/attachmentQueue';
import { createCaseStore } from '@/stores/caseStore';
import { createProfileStore } from '@/stores/profileStore';
import { createSessionStore } from '@/stores/sessionStore';
import { createStoreRegistry, type StoreRegistry } from '@/stores/storeRegistry';

/** Starts the reads that Home needs, so that they overlap the first render. */
function startStores(services: Services): StoreRegistry {
  // `useIsLaunchReady` waits for the fonts and handles a failure.
  loadFonts(FONT_ASSETS).catch(() => undefined);
  const registry = createStoreRegistry(services);
  registry.resolve(createAppLockSettingsStore);
  registry.resolve(createProfileStore).subscribe(({ value: profile }) => {
    // The iOS keychain outlives a reinstall. Loading the session deletes a token left there.
    if (!profile.disclaimerAcceptedAt) registry.resolve(createSessionStore);
  });
  registry.resolve(createCaseStore);
  registry.resolve(createAttachmentQueue);
  // After a failure the files stay in the private cache until the next launch.
  clearCacheAtLaunch(services).catch(() => undefined);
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

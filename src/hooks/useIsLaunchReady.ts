import { createStore, type StoreApi } from 'zustand/vanilla';

import { FONT_ASSETS } from '@/constants/typography';
import { TRANSLATION_LOADERS } from '@/i18n/i18n';
import { DAILY_CARD_LOADERS } from '@/services/content/dailyCards';
import { createAppLockSettingsStore } from '@/stores/appLockSettingsStore';
import { createCaseStore } from '@/stores/caseStore';
import { createProfileStore } from '@/stores/profileStore';
import type { LoadStatus } from '@/stores/recordStore';
import type { StoreRegistry } from '@/stores/storeRegistry';
import { waitForUpdate } from '@/stores/waitForUpdate';

import { preloadValue } from './useLazyValue';
import { useAppStore } from './useStores';

/** Resolves after a failed load too. */
async function waitUntilLoaded(store: StoreApi<{ status: LoadStatus }>): Promise<void> {
  if (store.getState().status !== 'loading') return;
  await waitForUpdate(store, ({ status }) => status !== 'loading');
}

async function loadLocalizedText(registry: StoreRegistry): Promise<void> {
  const profileStore = registry.resolve(createProfileStore);
  await waitUntilLoaded(profileStore);
  const { language } = profileStore.getState().value;
  await Promise.all([
    preloadValue(TRANSLATION_LOADERS[language]),
    preloadValue(DAILY_CARD_LOADERS[language]),
  ]);
}

/** Text falls back to the system font if a font fails. The screens report a failed read. */
function createLaunchStore(registry: StoreRegistry): StoreApi<{ isReady: boolean }> {
  const store = createStore(() => ({ isReady: false }));
  void Promise.allSettled([
    registry.services.loadFonts(FONT_ASSETS),
    loadLocalizedText(registry),
    waitUntilLoaded(registry.resolve(createAppLockSettingsStore)),
    waitUntilLoaded(registry.resolve(createCaseStore)),
  ]).then(() => store.setState({ isReady: true }));
  return store;
}

/** True once all of Home's data has loaded or failed, so that Home renders once. */
export function useIsLaunchReady(): boolean {
  return useAppStore(createLaunchStore, ({ isReady }) => isReady);
}

import type { CatalogueEntry } from '@arzi/core/guide/article';

import { useAppRuntime, useAppStore } from '@/hooks/useStores';
import type { InstalledPack } from '@/services/storage/packRepository';
import {
  createPackIndexStore,
  createPackStore,
  type PackDownload,
  type PackState,
} from '@/stores/packStore';

/** Undefined while the index is loading. */
export function useInstalledPacks(): InstalledPack[] | undefined {
  return useAppStore(createPackIndexStore, ({ status, value }) =>
    status === 'loading' ? undefined : value.packs,
  );
}

/** Whether the article's body is bundled, or is in any downloaded pack. */
export function useIsAvailableOffline({ id, packId }: CatalogueEntry): boolean {
  return useAppStore(
    createPackIndexStore,
    ({ value }) => !packId || value.packs.some(({ articleIds }) => articleIds.includes(id)),
  );
}

export function usePackDownload(packId: string): PackDownload | undefined {
  return useAppStore(createPackStore, (state) => state.downloads[packId]);
}

export function usePackActions(): Omit<PackState, 'downloads'> {
  return useAppRuntime().registry.resolve(createPackStore).getInitialState();
}

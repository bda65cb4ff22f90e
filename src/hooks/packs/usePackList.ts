import type { PackManifestEntry } from '@arzi/core/guide/pack';

import { useApiQuery } from '@/hooks/useApi';
import { fetchPackManifest } from '@/services/api/packs';
import { BUNDLED_PACK_MANIFEST } from '@/services/content/packManifest';

import { useInstalledPacks } from './usePacks';

export interface PackListItem {
  /** The installed version if there is one, otherwise the offered version. */
  pack: PackManifestEntry;
  isInstalled: boolean;
  update?: PackManifestEntry;
}

interface PackList {
  /** Undefined while the index of installed packs is loading. */
  items: PackListItem[] | undefined;
  hasUpdateCheckFailed: boolean;
  checkForUpdates: () => void;
}

/** The server's packs, or the bundled list until it answers, and every installed pack. */
export function usePackList(): PackList {
  const installedPacks = useInstalledPacks();
  const manifest = useApiQuery({
    queryKey: ['packManifest'],
    queryFn: fetchPackManifest,
    staleTime: 0,
  });
  const items = new Map<string, PackListItem>(
    (manifest.data ?? BUNDLED_PACK_MANIFEST).map((pack) => [pack.id, { pack, isInstalled: false }]),
  );
  for (const pack of installedPacks ?? []) {
    const offeredPack = items.get(pack.id)?.pack ?? pack;
    // The bundled list may be older than the installed pack, so its checksum proves nothing.
    const hasUpdate = manifest.data
      ? offeredPack.sha256 !== pack.sha256
      : offeredPack.version > pack.version;
    items.set(pack.id, { pack, isInstalled: true, update: hasUpdate ? offeredPack : undefined });
  }
  return {
    items: installedPacks && [...items.values()],
    hasUpdateCheckFailed: manifest.isError,
    checkForUpdates: () => void manifest.refetch(),
  };
}

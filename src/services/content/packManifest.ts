import manifest from '@arzi/content/packs/manifest.json';
import type { PackManifestEntry } from '@arzi/core/guide/pack';

/** The packs that existed when the app was built, listed until the server answers. */
export const BUNDLED_PACK_MANIFEST = manifest as PackManifestEntry[];

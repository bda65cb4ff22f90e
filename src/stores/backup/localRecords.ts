import { computeFingerprint } from '@arzi/core/fingerprint';

import type { LoadedCases } from '@/services/storage/caseRepository';
import { DAMAGED_KEY_PREFIX } from '@/services/storage/recordRepository';
import { createCaseStore } from '@/stores/caseStore';
import type { StoreRegistry } from '@/stores/storeRegistry';

/** Rejects after a failed load, which would otherwise look like a device without cases. */
export async function loadCases(registry: StoreRegistry): Promise<LoadedCases> {
  const { getState } = registry.resolve(createCaseStore);
  if (getState().status !== 'ready') await getState().reload();
  if (getState().status !== 'ready') throw new Error('The case store failed to load');
  return getState();
}

/** Where unreadable `text` is kept without replacing anything. Equal text gets an equal key. */
export function getDamagedKey(key: string, text: string): string {
  return key.startsWith(DAMAGED_KEY_PREFIX)
    ? key
    : `${DAMAGED_KEY_PREFIX}${key}:${computeFingerprint(text)}`;
}

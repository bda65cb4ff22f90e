import { z } from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

export const LOCK_DELAY_MINUTES = [0, 1, 5] as const;

const appLockSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** How long the app may stay in the background before it locks. */
  delayMinutes: z.literal(LOCK_DELAY_MINUTES),
});

export type AppLockSettings = z.infer<typeof appLockSettingsSchema>;

export function createAppLockSettingsStore({
  services,
}: StoreRegistry): StoreApi<RecordState<AppLockSettings>> {
  return createRecordStore<AppLockSettings>(services.keyValueStore, {
    key: 'appLock',
    schemaVersion: 1,
    schema: appLockSettingsSchema,
    createDefault: () => ({ isEnabled: false, delayMinutes: 0 }),
  });
}

/** Settings that cannot be read count as enabled: unlocking needs nothing from them. */
export function isLockEnabled(state: RecordState<AppLockSettings>): boolean {
  return state.value.isEnabled || state.status === 'failed' || state.unreadableReason !== undefined;
}

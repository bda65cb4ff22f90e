import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

/** The accounts that the server may have deleted and whose data may still be on the device. */
export function createPendingDeletionStore({
  services,
}: StoreRegistry): StoreApi<RecordState<{ userIds: string[] }>> {
  return createRecordStore(services.keyValueStore, {
    key: 'pendingDeletions',
    schemaVersion: 1,
    schema: z.object({ userIds: z.array(z.string()) }),
    createDefault: () => ({ userIds: [] }),
  });
}

import { type BackupStatus, backupStatusSchema } from '@arzi/core/backup/backupStatus';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from '@/stores/recordStore';
import type { StoreRegistry } from '@/stores/storeRegistry';

export function createBackupStatusStore({
  services,
}: StoreRegistry): StoreApi<RecordState<BackupStatus>> {
  return createRecordStore(services.keyValueStore, {
    key: 'backupStatus',
    schemaVersion: 1,
    schema: backupStatusSchema,
    createDefault: () => ({}),
  });
}

import type { RouteTable } from '@/navigation/routeTable';

export type BackupParamList = { Backup: undefined; Restore: undefined };

export const BACKUP_ROUTES: RouteTable<BackupParamList> = {
  Backup: { path: 'backup' },
  Restore: { path: 'restore' },
};

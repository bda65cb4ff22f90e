import type { RouteTable } from '@/navigation/routeTable';

export type BackupParamList = { Backup: undefined; Restore: undefined };

export const BACKUP_ROUTES: RouteTable<BackupParamList> = {
  Backup: { path: 'backup', load: () => import('@/screens/backup/BackupScreen') },
  Restore: { path: 'restore', load: () => import('@/screens/backup/RestoreScreen') },
};

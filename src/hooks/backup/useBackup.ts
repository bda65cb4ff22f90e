import { createBackupKey } from '@arzi/core/backup/backupKey';
import { useState } from 'react';

import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppRuntime } from '@/hooks/useStores';
import { expoCryptography } from '@/services/platform/expoCryptography';
import { createBackupStatusStore } from '@/stores/backup/backupStatusStore';
import { type BackupReport, shareBackup } from '@/stores/backup/shareBackup';

import { type BackupTask, useBackupTask } from './useBackupTask';

interface Backup extends Omit<BackupTask, 'runTask'> {
  /** Present once the share sheet has closed. */
  report: BackupReport | undefined;
  /** Without a passphrase the file is not encrypted. */
  createBackup: (passphrase: string | undefined) => Promise<void>;
  /** The share sheet reports no outcome, so a backup counts only when the user confirms it. */
  confirmSaved: (report: BackupReport) => Promise<boolean>;
}

export function useBackup(): Backup {
  const { registry } = useAppRuntime();
  const reportSave = useReportedSave();
  const { runTask, ...taskState } = useBackupTask();
  const [report, setReport] = useState<BackupReport>();
  return {
    ...taskState,
    report,
    createBackup: (passphrase) =>
      runTask(async (startPhase) => {
        setReport(undefined);
        const key = await createBackupKey(expoCryptography, {
          passphrase,
          onProgress: startPhase('locking'),
        });
        setReport(await shareBackup(registry, key, startPhase('writing')));
      }),
    confirmSaved({ createdAt }) {
      const { update } = registry.resolve(createBackupStatusStore).getState();
      return reportSave(update(() => ({ lastBackupAt: createdAt })));
    },
  };
}

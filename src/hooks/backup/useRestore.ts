import { unlockBackup } from '@arzi/core/backup/backupKey';
import { isEncrypted, readHeader } from '@arzi/core/backup/header';
import type { MergePlan, Resolution } from '@arzi/core/backup/mergePlan';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime } from '@/hooks/useStores';
import { expoCryptography } from '@/services/platform/expoCryptography';
import type { PickedFile } from '@/services/platform/fileExchange';
import { loadCases } from '@/stores/backup/localRecords';
import { restoreBackup } from '@/stores/backup/restoreBackup';
import { validateBackup, type ValidatedBackup } from '@/stores/backup/validateBackup';

import { type BackupTask, type PhaseStarter, useBackupTask } from './useBackupTask';

type RestoreStep =
  | { name: 'choice' }
  | { name: 'passphrase'; file: PickedFile }
  | { name: 'preview'; backup: ValidatedBackup }
  | { name: 'result'; plan: MergePlan };

interface Restore extends Omit<BackupTask, 'runTask'> {
  step: RestoreStep;
  chooseFile: () => Promise<void>;
  unlockFile: (file: PickedFile, passphrase: string) => Promise<void>;
  applyBackup: (
    backup: ValidatedBackup,
    resolutions: ReadonlyMap<string, Resolution>,
  ) => Promise<void>;
}

export function useRestore(): Restore {
  const { t } = useTranslation('backup');
  const { registry } = useAppRuntime();
  const { runTask, ...taskState } = useBackupTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'choice' });
  const [pickedFile, setPickedFile] = useState<PickedFile>();

  useEffect(() => pickedFile?.discard, [pickedFile]);

  async function openFile(
    startPhase: PhaseStarter,
    file: PickedFile,
    passphrase?: string,
  ): Promise<void> {
    const header = await readHeader(file);
    if (isEncrypted(header) && passphrase === undefined)
      return setStep({ name: 'passphrase', file });
    const key = await unlockBackup(expoCryptography, header, {
      passphrase,
      onProgress: startPhase('unlocking'),
    });
    const backup = await validateBackup(registry, file, key, startPhase('validating'));
    await loadCases(registry);
    setStep({ name: 'preview', backup });
  }

  function formatCopyTitle({ title, authorityName }: CaseRecord): string {
    return t('restore.copyTitle', { title: title || authorityName }).trim();
  }

  return {
    ...taskState,
    step,
    chooseFile: () =>
      runTask(async (startPhase) => {
        startPhase('opening');
        // Storage and chat apps assign various types to an unknown extension.
        const file = await registry.services.fileExchange.pickFile(['*/*']);
        if (!file) return;
        setPickedFile(file);
        setStep({ name: 'choice' });
        await openFile(startPhase, file);
      }),
    unlockFile: (file, passphrase) =>
      runTask((startPhase) => openFile(startPhase, file, passphrase)),
    applyBackup: (backup, resolutions) =>
      runTask(async (startPhase) => {
        const plan = await restoreBackup(
          registry,
          backup,
          { resolutions, formatCopyTitle },
          startPhase('restoring'),
        );
        setStep({ name: 'result', plan });
      }),
  };
}

import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreChoice } from '@/components/backup/RestoreChoice';
import { RestorePassphrase } from '@/components/backup/RestorePassphrase';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { RestoreResult } from '@/components/backup/RestoreResult';
import { useRestore } from '@/hooks/backup/useRestore';
import { showToast } from '@/services/toast';

export default function RestoreScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const { step, progress, fault, chooseFile, unlockFile, applyBackup } = useRestore();
  const isWrongPassphrase = fault === 'wrongPassphrase';
  const failure =
    fault && !isWrongPassphrase ? t(`fault.${fault}`, { returnObjects: true }) : undefined;
  const status = { progress, failure };
  usePreventRemove(progress?.phase === 'restoring', () => showToast('error', t('restore.wait')));

  switch (step.name) {
    case 'choice':
      return <RestoreChoice {...status} onChoose={() => void chooseFile()} />;
    case 'passphrase':
      return (
        <RestorePassphrase
          {...status}
          fileName={step.file.name}
          isWrong={isWrongPassphrase}
          onSubmit={(passphrase) => void unlockFile(step.file, passphrase)}
          onChoose={() => void chooseFile()}
        />
      );
    case 'preview':
      return (
        <RestorePreview
          {...status}
          backup={step.backup}
          onRestore={(resolutions) => void applyBackup(step.backup, resolutions)}
        />
      );
    case 'result':
      return <RestoreResult plan={step.plan} />;
  }
}

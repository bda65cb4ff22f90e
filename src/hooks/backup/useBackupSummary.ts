import { filterChangedCases } from '@arzi/core/backup/backupStatus';
import { useTranslation } from 'react-i18next';

import { useDateText } from '@/hooks/useDateText';
import { useRecord } from '@/hooks/useRecord';
import { useAppStore } from '@/hooks/useStores';
import { createBackupStatusStore } from '@/stores/backup/backupStatusStore';
import { createCaseStore } from '@/stores/caseStore';

/** When the last backup was made, and how many cases it lacks. */
export function useBackupSummary(): { lastBackupText: string; changesText: string | undefined } {
  const { t } = useTranslation('backup');
  const { formatTimestamp } = useDateText();
  const { value: status } = useRecord(createBackupStatusStore);
  const cases = useAppStore(createCaseStore, (state) => state.cases);
  const count = filterChangedCases([...cases.values()], status).length;
  return {
    lastBackupText: status.lastBackupAt
      ? t('status.last', { time: formatTimestamp(status.lastBackupAt) })
      : t('status.never'),
    changesText: count > 0 ? t('status.changes', { count }) : undefined,
  };
}

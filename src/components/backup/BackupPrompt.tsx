import { isBackupPromptDue } from '@arzi/core/backup/backupStatus';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CalendarDate } from '@arzi/core/dates/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';
import { useReportedSave } from '@/hooks/useReportedSave';
import { createBackupStatusStore } from '@/stores/backup/backupStatusStore';

interface BackupPromptProps {
  records: readonly CaseRecord[];
  today: CalendarDate;
}

export function BackupPrompt({ records, today }: BackupPromptProps): ReactElement | null {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const reportSave = useReportedSave();
  const { status, value, update } = useRecord(createBackupStatusStore);
  if (status !== 'ready' || !isBackupPromptDue(records, value, today)) return null;

  function dismissPrompt(): void {
    const promptDismissedAt = new Date().toISOString();
    void reportSave(update((latest) => ({ ...latest, promptDismissedAt })));
  }

  return (
    <InlineNotice
      icon="save-outline"
      title={t('prompt.title')}
      message={t('prompt.message')}
      actions={[
        { label: t('prompt.accept'), onPress: () => navigation.navigate('Backup') },
        { label: t('prompt.dismiss'), onPress: dismissPrompt },
      ]}
    />
  );
}

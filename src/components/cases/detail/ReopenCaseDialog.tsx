import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { reopenCase } from '@arzi/core/cases/updateCase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';
import { useStatusText } from '@/hooks/cases/useStatusText';

export function ReopenCaseDialog({
  record,
  onClose,
}: {
  record: CaseRecord;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('cases');
  const describeStatus = useStatusText();
  const applyUpdate = useCaseUpdate(record.id);
  return (
    <ConfirmDialog
      icon="arrow-undo-outline"
      tone="primary"
      title={t('reopen.title')}
      message={t('reopen.message', {
        status: describeStatus(getStatus(reopenCase(record)), record.direction),
      })}
      confirmLabel={t('reopen.confirm')}
      onClose={onClose}
      onConfirm={() => void applyUpdate(reopenCase)}
    />
  );
}

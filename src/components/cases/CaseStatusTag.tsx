import { type CaseStatus, getStatus, getWholeTransfers } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/ui/StatusTag';
import type { Tone } from '@/constants/theme';

export const STATUS_TONES: Record<CaseStatus, Tone> = {
  draft: 'neutral',
  filed: 'blue',
  replied: 'cyan',
  firstAppeal: 'violet',
  secondAppeal: 'violet',
  closed: 'neutral',
};

export function CaseStatusTag({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('cases');
  const status = getStatus(record);

  function getLabel(): string {
    if (record.direction === 'outgoing') return t(`status.${status}`);
    if (status === 'replied') return t('incomingStatus.answered');
    if (status !== 'filed') return t(`status.${status}`);
    return t(`incomingStatus.${getWholeTransfers(record).length > 0 ? 'transferred' : 'received'}`);
  }

  return <StatusTag icon="dot" label={getLabel()} tone={STATUS_TONES[status]} />;
}

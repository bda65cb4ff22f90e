import { type CaseStatus, getStatus, getWholeTransfers } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/ui/StatusTag';
import type { Tone } from '@/constants/theme';
import { useStatusText } from '@/hooks/cases/useStatusText';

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
  const describeStatus = useStatusText();
  const isTransferred =
    record.direction === 'incoming' && status === 'filed' && getWholeTransfers(record).length > 0;
  const label = isTransferred
    ? t('incomingStatus.transferred')
    : describeStatus(status, record.direction);
  return <StatusTag icon="dot" label={label} tone={STATUS_TONES[status]} />;
}

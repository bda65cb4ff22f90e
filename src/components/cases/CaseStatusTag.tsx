import type { CaseStatus } from '@arzi/core/cases/caseFacts';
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

export function CaseStatusTag({ status }: { status: CaseStatus }): ReactElement {
  const { t } = useTranslation('cases');
  return <StatusTag icon="dot" label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { findLastEvent } from '@arzi/core/cases/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { FeeVerdict } from './FeeVerdict';

/** The verdict on the latest demand made to the user, with a link to its details. */
export function CaseFeeCheck({ record }: { record: CaseRecord }): ReactElement | null {
  const { t } = useTranslation('appeals');
  const navigation = useAppNavigation();
  const demand = findLastEvent(record, 'feeDemanded');
  if (!demand || record.direction === 'incoming') return null;
  const action = {
    label: t('feeCheck.open'),
    onPress: () => navigation.navigate('FeeCheck', { caseId: record.id }),
  };
  return <FeeVerdict record={record} demand={demand} actions={[action]} />;
}

import type { CaseStatus } from '@arzi/core/cases/caseFacts';
import type { CaseDirection } from '@arzi/core/cases/caseSchema';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a status from the applicant's side or the officer's. */
export function useStatusText(): (status: CaseStatus, direction: CaseDirection) => string {
  const { t } = useTranslation('cases');
  return (status, direction) => {
    if (direction === 'incoming' && status === 'filed') return t('incomingStatus.received');
    if (direction === 'incoming' && status === 'replied') return t('incomingStatus.answered');
    return t(`status.${status}`);
  };
}

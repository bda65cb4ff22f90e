import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { hasDate } from '@arzi/core/deadlines/deadline';
import type { NextStepFacts } from '@arzi/core/deadlines/nextStepActions';
import { formatRupees } from '@arzi/core/letters/formatRupees';
import { useTranslation } from 'react-i18next';

import { useDateText } from '@/hooks/useDateText';

export function useNextStepText(): (
  step: NextStepFacts,
  now: LocalDateTime,
) => { headline: string; description: string } {
  const { t } = useTranslation('nextStep');
  const { formatDateTime } = useDateText();
  return ({ kind, deadline, availableFrom, penalty }, now) => {
    const dates = {
      date: hasDate(deadline) ? formatDateTime(deadline, now) : undefined,
      availableFrom: availableFrom && formatDateTime({ date: availableFrom }, now),
    };
    const sentences = [
      t(`step.${kind}.description`, dates),
      penalty && t('penalty', { amount: formatRupees(penalty.amountInr) }),
      deadline?.isEstimate && t('estimate'),
    ];
    return {
      headline: t(`step.${kind}.headline`, dates),
      description: sentences.filter(Boolean).join(' '),
    };
  };
}

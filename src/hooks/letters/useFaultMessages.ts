import { formatDate } from '@arzi/core/dates/formatDate';
import { isTimingFault } from '@arzi/core/letters/appealFaults';
import type { LetterFault } from '@arzi/core/letters/letterDefinitions';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';

export type FaultMessages = Partial<Record<LetterFault['code'], string>>;

/** Returns a function that translates faults, keyed by their codes. */
export function useFaultMessages(): (faults: LetterFault[]) => FaultMessages {
  const { t } = useTranslation('letters');
  const language = useLanguage();

  function getMessage(fault: LetterFault): string {
    if (fault.code === 'unfilledBlank')
      return t('fault.unfilledBlank', { labels: fault.labels.join(', ') });
    if ('limit' in fault)
      return t(`fault.${fault.code}`, { total: fault.count, limit: fault.limit });
    if (!isTimingFault(fault)) return t(`fault.${fault.code}`);
    return fault.date
      ? t(`fault.${fault.code}`, { date: formatDate(fault.date, language) })
      : t(`missingStep.${fault.code}`);
  }

  return (faults) => Object.fromEntries(faults.map((fault) => [fault.code, getMessage(fault)]));
}

import type { CaseDirection } from '@arzi/core/cases/caseSchema';
import { REQUEST_EVENT_TYPES } from '@arzi/core/cases/eventRules';
import type { EventType } from '@arzi/core/cases/eventSchema';
import type { EventFault } from '@arzi/core/cases/validateEvent';
import { formatDate } from '@arzi/core/dates/formatDate';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';

interface EventText {
  /** `date` and `reference` label the editor's fields; `action` labels a button that adds the event. */
  getEventText: (
    type: EventType,
    part: 'title' | 'description' | 'date' | 'reference' | 'action',
  ) => string;
  describeFault: (fault: EventFault) => string;
}

/** Words events from the applicant's side or, for an incoming case, from the officer's. */
export function useEventText(direction: CaseDirection): EventText {
  const { t } = useTranslation('events');
  const language = useLanguage();

  const getEventText: EventText['getEventText'] = (type, part) => {
    const requestType = REQUEST_EVENT_TYPES.find((candidate) => candidate === type);
    return direction === 'incoming' && requestType && requestType !== 'filed'
      ? t(`incoming.${requestType}.${part}`)
      : t(`type.${type}.${part}`);
  };

  return {
    getEventText,
    describeFault({ code, field, type, date, otherType, otherDate }) {
      if (field === 'amountInr') return t('fault.invalidAmount');
      if (!date) return t('fault.dateRequired');
      if (code === 'inFuture' && field === 'time') return t('fault.timeInFuture');
      return t(`fault.${code}`, {
        event: getEventText(type, 'title'),
        date: formatDate(date, language),
        otherEvent: otherType && getEventText(otherType, 'title'),
        otherDate: otherDate && formatDate(otherDate, language),
      });
    },
  };
}

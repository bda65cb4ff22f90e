import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { type Deadline, hasDate } from '@arzi/core/deadlines/deadline';
import { getTimeLeft, getUrgency, hasPassed } from '@arzi/core/deadlines/timeLeft';
import { useTranslation } from 'react-i18next';

import { useDateText } from '@/hooks/useDateText';

interface DeadlineText {
  /** "Reply due" or "Reply was due", for use beside a date. */
  formatLabel: (deadline: Deadline, now: LocalDateTime) => string;
  /** "Reply due 11 Jan". */
  formatSummary: (deadline: Deadline, now: LocalDateTime) => string;
  /** "3 days left", "5 hours overdue", "Paused". */
  formatTimeLeft: (deadline: Deadline, now: LocalDateTime) => string;
}

export function useDeadlineText(): DeadlineText {
  const { t } = useTranslation('deadlines');
  const { formatDateTime } = useDateText();

  return {
    formatLabel(deadline, now) {
      const text = t(`kind.${deadline.kind}.${hasPassed(deadline, now) ? 'passed' : 'due'}`);
      return deadline.isEstimate ? t('estimate', { text }) : text;
    },
    formatSummary(deadline, now) {
      if (!hasDate(deadline)) return t('pausedSummary');
      return t(`kind.${deadline.kind}.${hasPassed(deadline, now) ? 'passedOn' : 'dueOn'}`, {
        date: formatDateTime(deadline, now),
      });
    },
    formatTimeLeft(deadline, now) {
      if (!hasDate(deadline)) return t('paused');
      if (getUrgency(deadline, now) === 'elapsed') return t('elapsed');
      const { unit, count, isPast } = getTimeLeft(deadline, now);
      if (count === 0) return t(deadline.kind === 'hearing' ? 'today' : 'dueToday');
      return t(`${isPast ? 'overdue' : 'left'}.${unit}`, { count });
    },
  };
}

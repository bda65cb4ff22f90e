import type { AgendaEntry } from '@arzi/core/agenda/agenda';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { findCurrentDeadline } from '@arzi/core/deadlines/openDeadlines';
import { useTranslation } from 'react-i18next';

import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';

/** Returns a formatter that gives "Reply due" or "Reminder: Reply due 1 May". */
export function useAgendaLabel(now: LocalDateTime): (entry: AgendaEntry) => string {
  const { t } = useTranslation('agenda');
  const { formatLabel, formatSummary } = useDeadlineText();
  return (entry) => {
    if (entry.category !== 'reminder') return formatLabel(entry.deadline, now);
    const { label, target } = entry.reminder;
    const deadline =
      target.type === 'deadline' && findCurrentDeadline(entry.record, target.kind, now);
    const subject = label || (deadline && formatSummary(deadline, now));
    return subject ? t('reminderAbout', { subject }) : t('reminder');
  };
}

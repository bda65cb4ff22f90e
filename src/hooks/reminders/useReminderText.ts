import { formatDate } from '@arzi/core/dates/formatDate';
import type { Reminder } from '@arzi/core/reminders/reminderSchema';
import type { ReminderState } from '@arzi/core/reminders/reminderState';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';

interface ReminderText {
  getTitle: (reminder: Pick<Reminder, 'target' | 'label'>) => string;
  /** The lead time and the due date, or the reason that there is no date. */
  describeSchedule: (reminder: Pick<Reminder, 'leadDays'>, state: ReminderState) => string;
}

export function useReminderText(): ReminderText {
  const { t } = useTranslation(['reminders', 'deadlines']);
  const language = useLanguage();
  return {
    getTitle: ({ target, label }) =>
      label ||
      (target.type === 'deadline' ? t(`deadlines:kind.${target.kind}.name`) : t('defaultTitle')),
    describeSchedule({ leadDays }, state) {
      if (!state.dueAt) return t(`schedule.${state.status}`);
      const date = formatDate(state.dueAt.date, language, 'dayMonth');
      return leadDays
        ? t('schedule.before', { count: leadDays, date })
        : t('schedule.sameDay', { date });
    },
  };
}

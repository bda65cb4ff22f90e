import { formatDate } from '@arzi/core/dates/formatDate';
import type { ReminderEntry } from '@arzi/core/reminders/listReminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import type { Action } from '@/components/ui/TextButton';
import { useReminderText } from '@/hooks/reminders/useReminderText';
import { useLanguage } from '@/hooks/useLanguage';

export interface DueReminders {
  dueCount: number;
  latestDue: ReminderEntry;
}

interface DueNoticeProps extends DueReminders {
  /** The title of the latest due reminder's case, on a screen that does not show it otherwise. */
  caseTitle?: string;
  actions: Action[];
}

export function DueNotice({
  dueCount,
  latestDue,
  caseTitle,
  actions,
}: DueNoticeProps): ReactElement | null {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const { getTitle } = useReminderText();
  if (!latestDue.state.dueAt) return null;
  const detail = t('banner.detail', {
    title: getTitle(latestDue.reminder),
    date: formatDate(latestDue.state.dueAt.date, language, 'dayMonth'),
  });
  return (
    <InlineNotice
      tone="amber"
      icon="notifications"
      title={t('banner.due', { count: dueCount })}
      message={caseTitle ? `${caseTitle} · ${detail}` : detail}
      actions={actions}
    />
  );
}

import { toInstant } from '@arzi/core/dates/calendarDate';
import { formatDateTime } from '@arzi/core/dates/formatDate';
import type { Language } from '@arzi/core/language';
import type { NotificationItem, PlannedNotification } from '@arzi/core/reminders/notificationPlan';
import type { TFunction } from 'i18next';

import type { LocalNotification } from '@/services/platform/notifier';

export interface NotificationWording {
  t: TFunction<['reminders', 'deadlines']>;
  language: Language;
}

function describeItem(
  { deadlineKind, dueAt, deadlineTime, leadDays }: NotificationItem,
  { t, language }: NotificationWording,
): string {
  return t('notification.item', {
    subject: deadlineKind ? t(`deadlines:kind.${deadlineKind}.name`) : t('defaultTitle'),
    timeLeft: leadDays ? t('notification.daysLeft', { count: leadDays }) : t('notification.today'),
    date: formatDateTime({ date: dueAt.date, time: deadlineTime }, language, 'dayMonth'),
  });
}

/** Names the kind of deadline and the days left, and nothing that the user typed. */
export function describeNotification(
  planned: PlannedNotification,
  wording: NotificationWording,
): LocalNotification {
  const { t } = wording;
  const delivery = {
    id: planned.id,
    firesAt: toInstant(planned.firesAt.date, planned.firesAt.time),
    channelName: t('notification.channel'),
  };
  if (planned.type === 'openApp') {
    return { ...delivery, title: t('notification.openAppTitle'), body: t('notification.openApp') };
  }
  const lines = [...new Set(planned.items.map((item) => describeItem(item, wording)))];
  const [title = '', ...otherLines] = lines;
  const body = [...otherLines, t('notification.openCase')].join('\n');
  return { ...delivery, title, body, caseId: planned.caseId };
}

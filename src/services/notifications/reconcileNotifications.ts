import { toLocalDateTime } from '@arzi/core/dates/calendarDate';
import {
  getNotificationOwnerId,
  MAX_NOTIFICATION_COUNT,
  planNotifications,
} from '@arzi/core/reminders/notificationPlan';

import type { Notifier } from '@/services/platform/notifier';
import type { LoadedCases } from '@/services/storage/caseRepository';

import { describeNotification, type NotificationWording } from './describeNotification';

interface ReconcileInput extends LoadedCases {
  wording: NotificationWording;
  isPermitted: boolean;
  /** The serialised content last scheduled, by id; updated in place. An empty map reschedules all. */
  contentCache: Map<string, string>;
}

/** Makes the device's notifications match `cases`. Resolves to whether every call succeeded. */
export async function reconcileNotifications(
  notifier: Notifier,
  { cases, unreadableCases, wording, isPermitted, contentCache }: ReconcileInput,
): Promise<boolean> {
  let hasSucceeded = true;
  // One rejected call must not stop the remaining ones.
  const recordFailure = (): void => void (hasSucceeded = false);
  const isUnreadable = (id: string): boolean => unreadableCases.has(getNotificationOwnerId(id));

  const scheduledIds = await notifier.listScheduledIds();
  const capacity = Math.max(MAX_NOTIFICATION_COUNT - scheduledIds.filter(isUnreadable).length, 1);
  const plan = planNotifications([...cases.values()], toLocalDateTime(new Date()), capacity);
  const expectedIds = new Set(plan.map(({ id }) => id));

  // Cancelling first keeps the total within the platform's limit.
  for (const id of scheduledIds) {
    if (!expectedIds.has(id) && !isUnreadable(id)) await notifier.cancel(id).catch(recordFailure);
  }
  for (const planned of isPermitted ? plan : []) {
    const notification = describeNotification(planned, wording);
    const content = JSON.stringify(notification);
    if (scheduledIds.includes(planned.id) && contentCache.get(planned.id) === content) continue;
    await notifier
      .schedule(notification)
      .then((id) => contentCache.set(id, content), recordFailure);
  }
  for (const id of await notifier.listPresentedIds()) {
    const hasOwner = cases.has(getNotificationOwnerId(id)) || isUnreadable(id);
    if (!hasOwner) await notifier.dismiss(id).catch(recordFailure);
  }
  return hasSucceeded;
}

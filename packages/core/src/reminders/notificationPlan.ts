import type { CaseRecord } from '../cases/caseSchema';
import { compareDates, type LocalDateTime } from '../dates/calendarDate';
import type { DeadlineKind } from '../deadlines/deadlineKinds';
import type { LeadDays } from './reminderSchema';
import { getReminderState } from './reminderState';

/** iOS keeps 64 pending notifications. */
export const MAX_NOTIFICATION_COUNT = 60;

/** What a notification may say. It holds no case text, because it shows on the lock screen. */
export interface NotificationItem {
  reminderId: string;
  /** Absent for a reminder with a fixed date. */
  deadlineKind?: DeadlineKind;
  dueAt: LocalDateTime;
  /** The days left when the notification fires. */
  leadDays: LeadDays;
}

export interface CaseNotification {
  type: 'case';
  id: string;
  caseId: string;
  firesAt: LocalDateTime;
  /** Most urgent first. */
  items: NotificationItem[];
}

/** Asks the user to open the app, which then schedules the notifications that did not fit. */
export interface OpenAppNotification {
  type: 'openApp';
  id: string;
  firesAt: LocalDateTime;
}

export type PlannedNotification = CaseNotification | OpenAppNotification;

function createNotificationId(prefix: string, firesAt: LocalDateTime): string {
  return `${prefix}@${firesAt.date}T${firesAt.time}`;
}

function planCaseNotifications(record: CaseRecord, now: LocalDateTime): CaseNotification[] {
  const notifications = new Map<string, CaseNotification>();
  for (const reminder of record.reminders) {
    const { status, firesAt, dueAt } = getReminderState(record, reminder, now);
    if (status !== 'upcoming') continue;
    const { target, leadDays } = reminder;
    const deadlineKind = target.type === 'deadline' ? target.kind : undefined;
    const id = createNotificationId(record.id, firesAt);
    const items = [
      ...(notifications.get(id)?.items ?? []),
      { reminderId: reminder.id, deadlineKind, dueAt, leadDays },
    ].sort((left, right) => left.leadDays - right.leadDays);
    notifications.set(id, { type: 'case', id, caseId: record.id, firesAt, items });
  }
  return [...notifications.values()];
}

/**
 * The notifications that should be scheduled at `now`, soonest first. When they exceed the limit,
 * the last entry is an `openApp` notification at the time of the first one left out.
 */
export function planNotifications(
  records: readonly CaseRecord[],
  now: LocalDateTime,
): PlannedNotification[] {
  const notifications = records
    .flatMap((record) => planCaseNotifications(record, now))
    .sort(
      (left, right) =>
        compareDates(left.firesAt.date, right.firesAt.date) ||
        compareDates(left.firesAt.time, right.firesAt.time) ||
        (left.id < right.id ? -1 : 1),
    );
  const firesAt = notifications[MAX_NOTIFICATION_COUNT - 1]?.firesAt;
  if (!firesAt || notifications.length === MAX_NOTIFICATION_COUNT) return notifications;
  return [
    ...notifications.slice(0, MAX_NOTIFICATION_COUNT - 1),
    { type: 'openApp', id: createNotificationId('openApp', firesAt), firesAt },
  ];
}

import type { CaseRecord } from '../cases/caseSchema';
import { compareDateTimes, type LocalDateTime, type TimeOfDay } from '../dates/calendarDate';
import type { DeadlineKind } from '../deadlines/deadlineKinds';
import { getCurrentDeadlines } from '../deadlines/openDeadlines';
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
  /** Present when the deadline itself has a time of day. */
  deadlineTime?: TimeOfDay;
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

/** The id of the case that a notification belongs to; `openApp` for the overflow notification. */
export function getNotificationOwnerId(notificationId: string): string {
  return notificationId.slice(0, notificationId.lastIndexOf('@'));
}

function planCaseNotifications(record: CaseRecord, now: LocalDateTime): CaseNotification[] {
  const notifications = new Map<string, CaseNotification>();
  for (const reminder of record.reminders) {
    const { target, leadDays } = reminder;
    const deadlineKind = target.type === 'deadline' ? target.kind : undefined;
    // Every hearing is planned now, because the app may not be opened between two of them.
    const deadlines = deadlineKind
      ? getCurrentDeadlines(record, now).filter(({ kind }) => kind === deadlineKind)
      : [undefined];
    for (const deadline of deadlines) {
      const { status, firesAt, dueAt } = getReminderState(record, reminder, now, deadline);
      if (status !== 'upcoming') continue;
      const id = createNotificationId(record.id, firesAt);
      const items = [
        ...(notifications.get(id)?.items ?? []),
        { reminderId: reminder.id, deadlineKind, dueAt, deadlineTime: deadline?.time, leadDays },
      ].sort((left, right) => left.leadDays - right.leadDays);
      notifications.set(id, { type: 'case', id, caseId: record.id, firesAt, items });
    }
  }
  return [...notifications.values()];
}

/**
 * The notifications that should be scheduled at `now`, soonest first. When they exceed `maxCount`,
 * the last entry is an `openApp` notification at the time of the first one left out.
 */
export function planNotifications(
  records: readonly CaseRecord[],
  now: LocalDateTime,
  maxCount = MAX_NOTIFICATION_COUNT,
): PlannedNotification[] {
  const notifications = records
    .flatMap((record) => planCaseNotifications(record, now))
    .sort(
      (left, right) =>
        compareDateTimes(left.firesAt, right.firesAt) || (left.id < right.id ? -1 : 1),
    );
  const firesAt = notifications[maxCount - 1]?.firesAt;
  if (!firesAt || notifications.length === maxCount) return notifications;
  return [
    ...notifications.slice(0, maxCount - 1),
    { type: 'openApp', id: createNotificationId('openApp', firesAt), firesAt },
  ];
}

/** Whether a case was deleted or its notifications changed. Only changed records are planned. */
export function affectsNotifications(
  previousCases: ReadonlyMap<string, CaseRecord>,
  cases: ReadonlyMap<string, CaseRecord>,
  now: LocalDateTime,
): boolean {
  const serializePlan = (record: CaseRecord | undefined): string =>
    JSON.stringify(record ? planCaseNotifications(record, now) : []);
  let retainedCount = 0;
  for (const record of cases.values()) {
    const previous = previousCases.get(record.id);
    if (previous) retainedCount += 1;
    if (previous !== record && serializePlan(previous) !== serializePlan(record)) return true;
  }
  return retainedCount < previousCases.size;
}

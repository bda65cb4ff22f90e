import type { CaseRecord } from '../cases/caseSchema';
import {
  addCalendarDays,
  type CalendarDate,
  type LocalDateTime,
  type TimeOfDay,
} from '../dates/calendarDate';
import type { DeadlineKind } from '../deadlines/deadlineKinds';
import type { LeadDays, Reminder } from './reminderSchema';
import { DEFAULT_REMINDER_TIME, suggestReminders } from './suggestReminders';

const DEFAULT_DAY_OFFSET = 7;

export interface ReminderValues {
  target: DeadlineKind | 'fixed';
  /** Used only when `target` is `fixed`. */
  date: CalendarDate;
  time: TimeOfDay;
  leadDays: LeadDays;
  label: string;
}

/** Without `existing`, the values are those of the first suggested reminder, if there is one. */
export function toReminderValues(
  record: CaseRecord,
  existing: Reminder | undefined,
  now: LocalDateTime,
): ReminderValues {
  const source = existing ?? suggestReminders(record, now)[0];
  const target = source?.target;
  return {
    target: target?.type === 'deadline' ? target.kind : 'fixed',
    date: target?.type === 'fixed' ? target.date : addCalendarDays(now.date, DEFAULT_DAY_OFFSET),
    time: source?.time ?? DEFAULT_REMINDER_TIME,
    leadDays: source?.leadDays ?? 1,
    label: source?.label ?? '',
  };
}

export function createReminder(
  id: string,
  { target, date, time, leadDays, label }: ReminderValues,
): Reminder {
  return {
    id,
    target: target === 'fixed' ? { type: 'fixed', date } : { type: 'deadline', kind: target },
    time,
    leadDays,
    label: label.trim() || undefined,
  };
}

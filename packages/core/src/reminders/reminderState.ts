import { getStatus } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { saveReminder } from '../cases/updateCase';
import {
  addCalendarDays,
  type CalendarDate,
  compareDateTimes,
  type LocalDateTime,
} from '../dates/calendarDate';
import type { Deadline } from '../deadlines/deadline';
import { findCurrentDeadline } from '../deadlines/openDeadlines';
import type { LeadDays, Reminder } from './reminderSchema';

export type ReminderState =
  /** `due`: the firing time has come and the user has not marked the reminder done. */
  | { status: 'upcoming' | 'due' | 'done'; dueAt: LocalDateTime; firesAt: LocalDateTime }
  /** `ended`: the deadline is met or the case is closed. `paused`: the deadline has no date. */
  | { status: 'ended' | 'paused'; dueAt?: undefined; firesAt?: undefined };

export type ReminderStatus = ReminderState['status'];

export type ReminderFault =
  { code: 'firingTimePassed'; firesAt: LocalDateTime } | { code: 'deadlineEnded' };

/** By lead time and due date. Thousands of reminders share a few hundred dates. */
const firingDateCache: Record<LeadDays, Record<CalendarDate, CalendarDate>> = {
  0: {},
  1: {},
  3: {},
  7: {},
};

function getFiringDate(dueDate: CalendarDate, leadDays: LeadDays): CalendarDate {
  return (firingDateCache[leadDays][dueDate] ??= addCalendarDays(dueDate, -leadDays));
}

/** `deadline` selects one of several deadlines of the reminder's kind; the default is the earliest. */
export function getReminderState(
  record: CaseRecord,
  reminder: Omit<Reminder, 'id'>,
  now: LocalDateTime,
  deadline?: Deadline,
): ReminderState {
  const { target, time, leadDays, doneForDate } = reminder;
  const due: Pick<Deadline, 'date' | 'time'> | undefined =
    target.type === 'fixed' ? target : (deadline ?? findCurrentDeadline(record, target.kind, now));
  if (!due || getStatus(record) === 'closed') return { status: 'ended' };
  if (!due.date) return { status: 'paused' };

  const dueAt = { date: due.date, time: due.time ?? time };
  // On the day itself, a reminder never fires after a deadline that has a time.
  const firingTime = leadDays === 0 && dueAt.time < time ? dueAt.time : time;
  const firesAt = { date: getFiringDate(due.date, leadDays), time: firingTime };
  if (doneForDate === due.date) return { status: 'done', dueAt, firesAt };
  const isUpcoming = compareDateTimes(firesAt, now) > 0;
  return { status: isUpcoming ? 'upcoming' : 'due', dueAt, firesAt };
}

/** The reminders that the in-app banner shows. */
export function getDueReminders(record: CaseRecord, now: LocalDateTime): Reminder[] {
  return record.reminders.filter(
    (reminder) => getReminderState(record, reminder, now).status === 'due',
  );
}

export function setReminderDone(
  record: CaseRecord,
  reminderId: string,
  isDone: boolean,
  now: LocalDateTime,
): CaseRecord {
  const reminder = record.reminders.find(({ id }) => id === reminderId);
  if (!reminder) return record;
  const doneForDate = isDone ? getReminderState(record, reminder, now).dueAt?.date : undefined;
  return saveReminder(record, { ...reminder, doneForDate });
}

/** Reports a reminder that would never produce a notification. */
export function validateReminder(
  record: CaseRecord,
  reminder: Omit<Reminder, 'id'>,
  now: LocalDateTime,
): ReminderFault[] {
  const state = getReminderState(record, reminder, now);
  if (state.status === 'due') return [{ code: 'firingTimePassed', firesAt: state.firesAt }];
  return state.status === 'ended' ? [{ code: 'deadlineEnded' }] : [];
}

import type { CaseRecord } from '../cases/caseSchema';
import {
  type CalendarDate,
  compareDates,
  type LocalDateTime,
  type TimeOfDay,
} from '../dates/calendarDate';
import { type DatedDeadline, hasDate } from '../deadlines/deadline';
import { getCurrentDeadlines } from '../deadlines/openDeadlines';
import { hasPassed } from '../deadlines/timeLeft';
import type { Reminder } from '../reminders/reminderSchema';
import { getReminderState } from '../reminders/reminderState';

export const AGENDA_CATEGORIES = ['deadline', 'hearing', 'reminder'] as const;

export type AgendaCategory = (typeof AGENDA_CATEGORIES)[number];

export type AgendaEntry = {
  /** Does not change when the date moves. */
  id: string;
  record: CaseRecord;
  date: CalendarDate;
  time?: TimeOfDay;
} & (
  | { category: 'deadline' | 'hearing'; deadline: DatedDeadline }
  | { category: 'reminder'; reminder: Reminder }
);

export interface Agenda {
  /** Soonest first. */
  upcoming: AgendaEntry[];
  /** Most recently missed first. */
  overdue: AgendaEntry[];
}

/**
 * A projected appeal window is omitted until the deadline that it runs from is missed: an earlier
 * reply would end the window earlier than the projected date. Once the window has ended too, it
 * replaces that deadline, so that one silence is overdue once.
 */
function listRunningDeadlines(record: CaseRecord, now: LocalDateTime): DatedDeadline[] {
  const deadlines = getCurrentDeadlines(record, now)
    .filter(hasDate)
    .filter(({ isProjection, working }) => !isProjection || hasPassed(working.start, now));
  const replacedKinds = deadlines
    .filter((deadline) => deadline.isProjection && hasPassed(deadline, now))
    .map(({ working }) => working.start.source);
  return deadlines.filter(({ kind }) => !replacedKinds.includes(kind));
}

export function hasUpcomingDeadline(record: CaseRecord, now: LocalDateTime): boolean {
  return listRunningDeadlines(record, now).some((deadline) => !hasPassed(deadline, now));
}

function listDeadlineEntries(record: CaseRecord, now: LocalDateTime): AgendaEntry[] {
  return listRunningDeadlines(record, now).map((deadline) => {
    const { kind, date, time, working } = deadline;
    const isHearing = kind === 'hearing';
    const id = `${record.id}.${kind}${isHearing ? `.${working.start.eventId}` : ''}`;
    return { id, record, date, time, category: isHearing ? 'hearing' : 'deadline', deadline };
  });
}

/**
 * A fixed reminder is listed on its due date until it is done. A deadline's reminder is listed on
 * its firing date until that day ends, since the deadline has its own entry.
 */
function listReminderEntries(record: CaseRecord, now: LocalDateTime): AgendaEntry[] {
  return record.reminders.flatMap((reminder) => {
    const state = getReminderState(record, reminder, now);
    if (state.status !== 'upcoming' && state.status !== 'due') return [];
    const isFixed = reminder.target.type === 'fixed';
    if (!isFixed && state.firesAt.date < now.date) return [];
    const { date, time } = isFixed ? state.dueAt : state.firesAt;
    const id = `${record.id}.reminder.${reminder.id}`;
    return { id, record, date, time, category: 'reminder', reminder };
  });
}

export function isEntryOverdue(entry: AgendaEntry, now: LocalDateTime): boolean {
  return entry.category === 'reminder' ? entry.date < now.date : hasPassed(entry, now);
}

/** Within a day: dates with a time, then all-day deadlines, then reminders. */
function compareWithinDay(left: AgendaEntry, right: AgendaEntry): number {
  return (
    Number(left.category === 'reminder') - Number(right.category === 'reminder') ||
    compareDates(left.time ?? '24:00', right.time ?? '24:00')
  );
}

function sortEntries(entries: AgendaEntry[], direction: 1 | -1): AgendaEntry[] {
  return entries.sort(
    (left, right) =>
      direction * compareDates(left.date, right.date) || compareWithinDay(left, right),
  );
}

export function buildAgenda(records: readonly CaseRecord[], now: LocalDateTime): Agenda {
  const entries = records.flatMap((record) => [
    ...listDeadlineEntries(record, now),
    ...listReminderEntries(record, now),
  ]);
  const upcoming = entries.filter((entry) => !isEntryOverdue(entry, now));
  const overdue = entries.filter((entry) => isEntryOverdue(entry, now));
  return { upcoming: sortEntries(upcoming, 1), overdue: sortEntries(overdue, -1) };
}

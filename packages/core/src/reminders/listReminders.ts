import type { CaseRecord } from '../cases/caseSchema';
import { compareDateTimes, type LocalDateTime } from '../dates/calendarDate';
import type { Reminder } from './reminderSchema';
import { getReminderState, type ReminderState, type ReminderStatus } from './reminderState';

export interface ReminderEntry {
  record: CaseRecord;
  reminder: Reminder;
  state: ReminderState;
}

const STATUS_RANKS: Record<ReminderStatus, number> = {
  due: 0,
  upcoming: 1,
  paused: 2,
  done: 3,
  ended: 4,
};

function compareStates(left: ReminderState, right: ReminderState): number {
  if (left.status !== right.status) return STATUS_RANKS[left.status] - STATUS_RANKS[right.status];
  if (!left.firesAt || !right.firesAt) return 0;
  const order = compareDateTimes(left.firesAt, right.firesAt);
  return left.status === 'upcoming' ? order : -order;
}

/** By status, due first. Upcoming reminders are soonest first, and the others latest first. */
export function listReminders(records: readonly CaseRecord[], now: LocalDateTime): ReminderEntry[] {
  return records
    .flatMap((record) =>
      record.reminders.map((reminder) => ({
        record,
        reminder,
        state: getReminderState(record, reminder, now),
      })),
    )
    .sort((left, right) => compareStates(left.state, right.state));
}

export interface ReminderSummary {
  dueCount: number;
  /** The due reminder that fired last. */
  latestDue?: ReminderEntry;
  hasUpcoming: boolean;
}

/** One pass without sorting, because Home calls it for every case. */
export function summarizeReminders(
  records: Iterable<CaseRecord>,
  now: LocalDateTime,
): ReminderSummary {
  const summary: ReminderSummary = { dueCount: 0, hasUpcoming: false };
  for (const record of records) {
    for (const reminder of record.reminders) {
      const state = getReminderState(record, reminder, now);
      if (state.status === 'upcoming' || state.status === 'paused') summary.hasUpcoming = true;
      if (state.status !== 'due') continue;
      summary.dueCount += 1;
      if (!summary.latestDue || compareStates(state, summary.latestDue.state) < 0) {
        summary.latestDue = { record, reminder, state };
      }
    }
  }
  return summary;
}

import { getStatus } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { addCalendarDays, type LocalDateTime } from '../dates/calendarDate';
import { getPrimaryDeadline } from '../deadlines/openDeadlines';
import { DUE_SOON_DAY_COUNT, hasPassed } from '../deadlines/timeLeft';

export const CASE_URGENCIES = ['overdue', 'dueSoon', 'onTrack', 'noDeadline'] as const;

/** The state of the deadline on a case's row. `dueSoon` includes today. */
export type CaseUrgency = (typeof CASE_URGENCIES)[number];

export interface UrgencySummary {
  openCount: number;
  dueTodayCount: number;
  counts: Record<CaseUrgency, number>;
}

/** The classifier compares strings only, and returns undefined for a closed case. */
export function createUrgencyClassifier(
  now: LocalDateTime,
): (record: CaseRecord) => CaseUrgency | undefined {
  const lastDueSoonDate = addCalendarDays(now.date, DUE_SOON_DAY_COUNT);
  return (record) => {
    const deadline = getPrimaryDeadline(record, now);
    if (!deadline) return getStatus(record) === 'closed' ? undefined : 'noDeadline';
    if (hasPassed(deadline, now)) return 'overdue';
    return deadline.date <= lastDueSoonDate ? 'dueSoon' : 'onTrack';
  };
}

export function summarizeUrgency(
  records: readonly CaseRecord[],
  now: LocalDateTime,
): UrgencySummary {
  const classifyCase = createUrgencyClassifier(now);
  const counts = { overdue: 0, dueSoon: 0, onTrack: 0, noDeadline: 0 };
  const summary = { openCount: 0, dueTodayCount: 0, counts };
  for (const record of records) {
    const urgency = classifyCase(record);
    if (!urgency) continue;
    counts[urgency] += 1;
    summary.openCount += 1;
    if (urgency === 'dueSoon' && getPrimaryDeadline(record, now)?.date === now.date) {
      summary.dueTodayCount += 1;
    }
  }
  return summary;
}

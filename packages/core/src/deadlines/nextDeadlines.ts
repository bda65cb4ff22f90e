import type { CaseRecord } from '../cases/caseSchema';
import type { LocalDateTime } from '../dates/calendarDate';
import type { DatedDeadline } from './deadline';
import { getPrimaryDeadline } from './openDeadlines';
import { hasPassed } from './timeLeft';

const NEXT_DEADLINE_COUNT = 3;

export interface CaseDeadline {
  record: CaseRecord;
  deadline: DatedDeadline;
}

export interface NextDeadlines {
  /** In date order. */
  entries: CaseDeadline[];
  omittedOverdueCount: number;
}

/**
 * The most recently missed deadline and the soonest upcoming ones. Older missed deadlines only fill
 * spare rows, so that a backlog never hides a date that can still be met. `sortedRecords` is in the
 * order of `sortByNextDeadline`.
 */
export function selectNextDeadlines(
  sortedRecords: readonly CaseRecord[],
  now: LocalDateTime,
): NextDeadlines {
  const entries: CaseDeadline[] = [];
  for (const record of sortedRecords) {
    const deadline = getPrimaryDeadline(record, now);
    if (deadline) entries.push({ record, deadline });
  }
  const overdueCount = entries.filter(({ deadline }) => hasPassed(deadline, now)).length;
  const startIndex = Math.max(Math.min(overdueCount - 1, entries.length - NEXT_DEADLINE_COUNT), 0);
  return {
    entries: entries.slice(startIndex, startIndex + NEXT_DEADLINE_COUNT),
    omittedOverdueCount: startIndex,
  };
}

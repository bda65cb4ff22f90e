import { type CaseStatus, getCaseFacts, getStatus } from '../cases/caseFacts';
import type { AuthorityLevel, CaseRecord } from '../cases/caseSchema';
import type { CalendarDate, LocalDateTime } from '../dates/calendarDate';
import { getPrimaryDeadline } from '../deadlines/openDeadlines';
import { type CaseUrgency, createUrgencyClassifier } from './caseUrgency';

export const CASE_DATE_FIELDS = ['filedOn', 'replyOn', 'dueOn'] as const;

export interface CaseFilter {
  status: CaseStatus | 'all';
  urgency: CaseUrgency | 'all';
  level: AuthorityLevel | 'all';
  dateField: (typeof CASE_DATE_FIELDS)[number];
  /** Inclusive bounds on `dateField`; the empty string is unbounded. */
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const EMPTY_FILTER: CaseFilter = {
  status: 'all',
  urgency: 'all',
  level: 'all',
  dateField: 'filedOn',
  startDate: '',
  endDate: '',
};

export function isFilterEmpty({ status, urgency, level, startDate, endDate }: CaseFilter): boolean {
  return [status, urgency, level].every((value) => value === 'all') && !startDate && !endDate;
}

/** Keeps the order of `records`. A date range excludes the cases that lack that date. */
export function filterCases(
  records: readonly CaseRecord[],
  filter: CaseFilter,
  now: LocalDateTime,
): readonly CaseRecord[] {
  if (isFilterEmpty(filter)) return records;
  const { status, urgency, level, dateField, startDate, endDate } = filter;
  const classifyCase = createUrgencyClassifier(now);

  function isInRange(record: CaseRecord): boolean {
    if (!startDate && !endDate) return true;
    const date =
      dateField === 'dueOn'
        ? getPrimaryDeadline(record, now)?.date
        : getCaseFacts(record)[dateField];
    return date !== undefined && date >= startDate && (!endDate || date <= endDate);
  }

  return records.filter(
    (record) =>
      (status === 'all' || getStatus(record) === status) &&
      (level === 'all' || record.level === level) &&
      (urgency === 'all' || classifyCase(record) === urgency) &&
      isInRange(record),
  );
}

export function listOpenCases(records: readonly CaseRecord[]): CaseRecord[] {
  return records.filter((record) => getStatus(record) !== 'closed');
}

import { getStatus, getWholeTransfers } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { memoizeByCase } from '../cases/memoizeByCase';
import { findFirstEvent } from '../cases/timeline';
import { compareDates, type LocalDateTime } from '../dates/calendarDate';
import {
  calculateDecisionDeadline,
  calculateFirstAppealDeadline,
  calculateSecondAppealDeadline,
} from './appealDeadlines';
import { hasDate, type DatedDeadline, type Deadline } from './deadline';
import type { DeadlineKind } from './deadlineKinds';
import { calculateOfficerDuties } from './officerDuties';
import { getHearingAndComplianceDates } from './orderDates';
import { calculateReplyDeadline } from './replyDeadline';
import { hasPassed } from './timeLeft';

function findPendingDecision(record: CaseRecord): Deadline | undefined {
  return findFirstEvent(record, 'firstAppealDecided')
    ? undefined
    : calculateDecisionDeadline(record);
}

function getApplicantDeadlines(record: CaseRecord): (Deadline | undefined)[] {
  switch (getStatus(record)) {
    case 'filed': {
      const reply = calculateReplyDeadline(record);
      return [reply, calculateFirstAppealDeadline(record, reply)];
    }
    case 'replied':
      return [calculateFirstAppealDeadline(record)];
    case 'firstAppeal':
      return [findPendingDecision(record), calculateSecondAppealDeadline(record)];
    default:
      return [];
  }
}

/** The windows for appealing are the applicant's, so an incoming case does not list them. */
function getOfficerDeadlines(record: CaseRecord): (Deadline | undefined)[] {
  const isAnswered = findFirstEvent(record, 'replied') ?? getWholeTransfers(record)[0];
  return [
    ...(isAnswered ? [] : [calculateReplyDeadline(record), ...calculateOfficerDuties(record)]),
    getStatus(record) === 'firstAppeal' ? findPendingDecision(record) : undefined,
  ];
}

/** A paused reply first, then by date. Independent of the current time, and cached per record. */
export const getOpenDeadlines = memoizeByCase((record): readonly Deadline[] => {
  if (getStatus(record) === 'closed') return [];
  const getDeadlines =
    record.direction === 'outgoing' ? getApplicantDeadlines : getOfficerDeadlines;
  return [...getDeadlines(record), ...getHearingAndComplianceDates(record)]
    .filter((deadline) => deadline !== undefined)
    .sort((left, right) => compareDates(left.date ?? '', right.date ?? ''));
});

/** The open deadlines without the optional ones that have elapsed, such as a past hearing. */
export function getCurrentDeadlines(record: CaseRecord, now: LocalDateTime): Deadline[] {
  return getOpenDeadlines(record).filter(
    (deadline) => !(deadline.isOptional && hasPassed(deadline, now)),
  );
}

export function findCurrentDeadline(
  record: CaseRecord,
  kind: DeadlineKind,
  now: LocalDateTime,
): Deadline | undefined {
  return getCurrentDeadlines(record, now).find((deadline) => deadline.kind === kind);
}

/**
 * The deadline that a list row shows and sorts by: the earliest that is not a projection. An
 * officer's optional duties are skipped, since most requests need no transfer or notice.
 */
export function getPrimaryDeadline(
  record: CaseRecord,
  now: LocalDateTime,
): DatedDeadline | undefined {
  return getCurrentDeadlines(record, now)
    .filter(hasDate)
    .find(({ kind, isOptional, isProjection }) => {
      const isOptionalDuty = isOptional && record.direction === 'incoming' && kind !== 'hearing';
      return !isProjection && !isOptionalDuty;
    });
}

/** The applicant's time to appeal, once the office has missed the primary deadline. */
export function findNoResponseAppealDeadline(
  record: CaseRecord,
  now: LocalDateTime,
): Deadline | undefined {
  const primary = getPrimaryDeadline(record, now);
  if (record.direction === 'incoming' || !primary || !hasPassed(primary, now)) return undefined;
  return getOpenDeadlines(record).find(({ isProjection }) => isProjection);
}

/** Earliest primary deadline first, then cases without one, then closed cases; ties by recency. */
export function sortByNextDeadline(
  records: readonly CaseRecord[],
  now: LocalDateTime,
): CaseRecord[] {
  return records
    .map((record) => {
      const deadline = getPrimaryDeadline(record, now);
      const rank = deadline ? 0 : getStatus(record) === 'closed' ? 2 : 1;
      return {
        record,
        rank,
        dueAt: deadline ? `${deadline.date}T${deadline.time ?? '24:00'}` : '',
      };
    })
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        compareDates(left.dueAt, right.dueAt) ||
        compareDates(right.record.updatedAt, left.record.updatedAt),
    )
    .map(({ record }) => record);
}

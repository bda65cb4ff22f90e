import { findFiling, getCaseFacts, getWholeTransfers } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent, EventOf } from '../cases/eventSchema';
import { filterEvents, findFirstEvent, findLastEvent } from '../cases/timeline';
import { countDaysBetween, type LocalDateTime } from '../dates/calendarDate';
import { createDeadline, createStart, createStep, type DatedDeadline } from './deadline';
import { PENALTY } from './periods';
import { calculateReplyDeadline } from './replyDeadline';

export interface PossiblePenalty {
  lateDayCount: number;
  amountInr: number;
}

/** The outstanding deadlines of an unanswered incoming request, other than the reply. */
export function calculateOfficerDuties(record: CaseRecord): DatedDeadline[] {
  const receipt = findLastEvent(record, 'received') ?? findFiling(record);
  if (!receipt) return [];
  const createDuty = (
    kind: 'transfer' | 'thirdPartyNotice' | 'representation',
    event: CaseEvent,
  ): DatedDeadline => createDeadline(record, kind, createStart(event), [createStep(kind)]);

  const duties: DatedDeadline[] = [];
  if (!findFirstEvent(record, 'transferred')) {
    duties.push({ ...createDuty('transfer', receipt), isOptional: true });
  }
  const notice = findLastEvent(record, 'thirdPartyNoticeSent', 'thirdPartyNoticeReceived');
  const noticeCount = filterEvents(record, 'thirdPartyNoticeSent').length;
  if (!notice) {
    duties.push({ ...createDuty('thirdPartyNotice', receipt), isOptional: !record.thirdParty });
  } else if (filterEvents(record, 'representationReceived').length < noticeCount) {
    const isEstimate = notice.type === 'thirdPartyNoticeSent';
    duties.push({ ...createDuty('representation', notice), isOptional: true, isEstimate });
  }
  return duties;
}

/** The oldest s.11(1) notice that no notice of the decision (s.11(3)) has followed. */
export function findUndecidedNotice(
  record: CaseRecord,
): EventOf<'thirdPartyNoticeSent'> | undefined {
  const notices = filterEvents(record, 'thirdPartyNoticeSent');
  const decisions = filterEvents(record, 'thirdPartyDecisionSent');
  if (decisions.length >= notices.length) return undefined;
  const informedNames = decisions.map(({ recipientName }) => recipientName);
  return (
    notices.find(({ recipientName }) => !informedNames.includes(recipientName)) ?? notices.at(-1)
  );
}

/** The most that s.20(1) allows for the delay up to the reply, the officer's transfer or `now`. */
export function calculatePossiblePenalty(
  record: CaseRecord,
  now: LocalDateTime,
): PossiblePenalty | undefined {
  const dueDate = calculateReplyDeadline(record)?.date;
  if (!dueDate) return undefined;
  const [endDate = now.date] = [
    getCaseFacts(record).replyOn,
    record.direction === 'incoming' ? getWholeTransfers(record)[0]?.date : undefined,
    findFirstEvent(record, 'closed')?.date,
  ].sort();
  const lateDayCount = countDaysBetween(dueDate, endDate);
  if (lateDayCount <= 0) return undefined;
  return { lateDayCount, amountInr: Math.min(lateDayCount * PENALTY.dailyInr, PENALTY.maximumInr) };
}

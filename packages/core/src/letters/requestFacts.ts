import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent, EventOf } from '../cases/eventSchema';
import { findFirstEvent, findLastEvent, getDispatchDate } from '../cases/timeline';
import { countDaysBetween, type CalendarDate, type LocalDateTime } from '../dates/calendarDate';
import type { DatedDeadline, Deadline } from '../deadlines/deadline';
import { calculateReplyDeadline, getLateFeeDemands } from '../deadlines/replyDeadline';
import { hasPassed } from '../deadlines/timeLeft';

/** What the timeline showed on the date of a letter. */
export interface RequestFacts {
  /** The date of filing, or today before filing. */
  date: CalendarDate;
  /** The case without events after `date`. */
  record: CaseRecord;
  reply?: EventOf<'replied'>;
  feeDemand?: EventOf<'feeDemanded'>;
  replyDeadline?: Deadline;
  /** No decision was dispatched in time, so the information is free (s.7(6)). */
  isTimeLimitMissed: boolean;
  isFeeDemandLate: boolean;
  /** No fee is payable at all, under s.7(5) or s.7(6). */
  isFree: boolean;
}

export interface Delay {
  dueDate: CalendarDate;
  dayCount: number;
}

export interface AppealFacts extends RequestFacts {
  /** Present when the appeal is past its own deadline. */
  delay?: Delay;
}

export function getRequestFacts(
  currentRecord: CaseRecord,
  now: LocalDateTime,
  date = now.date,
): RequestFacts {
  const events = currentRecord.events.filter((event) => event.date <= date);
  const record = { ...currentRecord, events };
  const replyDeadline = calculateReplyDeadline(record);
  const firstReply = findFirstEvent(record, 'replied');
  // A reply has no time of day, so one dispatched on the due date counts as timely.
  const decidedAt = firstReply
    ? { date: getDispatchDate(firstReply), time: '00:00' }
    : { date, time: date === now.date ? now.time : '23:59' };
  const isTimeLimitMissed = hasPassed(replyDeadline, decidedAt);
  const isFeeDemandLate = getLateFeeDemands(record).length > 0;
  return {
    date,
    record,
    reply: findLastEvent(record, 'replied'),
    feeDemand: findLastEvent(record, 'feeDemanded'),
    replyDeadline,
    isTimeLimitMissed,
    isFeeDemandLate,
    isFree: record.draft.bpl || isTimeLimitMissed || isFeeDemandLate,
  };
}

export function calculateDelay(
  deadline: DatedDeadline | undefined,
  date: CalendarDate,
): Delay | undefined {
  if (!deadline || date <= deadline.date) return undefined;
  return { dueDate: deadline.date, dayCount: countDaysBetween(deadline.date, date) };
}

/** The facts for the letter that `filing` sent, whose own sending is not one of them. */
export function getFactsBeforeFiling(
  record: CaseRecord,
  now: LocalDateTime,
  filing: CaseEvent | undefined,
): RequestFacts {
  const events = record.events.filter((event) => event !== filing);
  return getRequestFacts({ ...record, events }, now, filing?.date);
}

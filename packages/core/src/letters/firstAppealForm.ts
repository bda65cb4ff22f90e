import { getCaseFacts } from '../cases/caseFacts';
import type { CaseRecord, FirstAppealForm } from '../cases/caseSchema';
import type { EventOf } from '../cases/eventSchema';
import { findFirstEvent, findLastEvent, getDispatchDate } from '../cases/timeline';
import { validateApplicant, type DraftFault } from '../cases/validateText';
import { countDaysBetween, type CalendarDate, type LocalDateTime } from '../dates/calendarDate';
import { calculateFirstAppealDeadline, isFirstAppealPremature } from '../deadlines/appealDeadlines';
import type { Deadline } from '../deadlines/deadline';
import { calculateReplyDeadline, getLateFeeDemands } from '../deadlines/replyDeadline';
import { hasPassed } from '../deadlines/timeLeft';
import { APPEAL_GROUNDS, type AppealGround } from './appealGrounds';

/** What the timeline showed on the date of the appeal. */
export interface AppealFacts {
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
  /** Present when the appeal is past its own deadline. */
  delay?: { dueDate: CalendarDate; dayCount: number };
}

export type FirstAppealFault =
  | DraftFault
  | { code: 'groundRequired' | 'delayReasonRequired' }
  | { code: 'prematureAppeal'; replyDate?: CalendarDate };

interface GroundRule {
  section: string;
  isSuggested: (facts: AppealFacts) => boolean;
}

export const GROUND_RULES: Record<AppealGround, GroundRule> = {
  noReply: {
    section: '7(2)',
    isSuggested: ({ reply, isTimeLimitMissed }) => !reply && isTimeLimitMissed,
  },
  incomplete: {
    section: '7(1)',
    isSuggested: ({ reply }) => reply !== undefined && !isRefusal(reply),
  },
  refused: { section: '7(8)', isSuggested: ({ reply }) => reply !== undefined && isRefusal(reply) },
  fee: {
    section: '7(5)',
    isSuggested: ({ feeDemand, isFeeDemandLate, record, replyDeadline }) =>
      feeDemand !== undefined &&
      (isFeeDemandLate || record.draft.bpl || replyDeadline?.working.pause !== undefined),
  },
};

function isRefusal({ outcome }: EventOf<'replied'>): boolean {
  return outcome === 'refused' || outcome === 'returned';
}

export function getAppealFacts(currentRecord: CaseRecord, now: LocalDateTime): AppealFacts {
  const date = getCaseFacts(currentRecord).appealFiledOn ?? now.date;
  const events = currentRecord.events.filter((event) => event.date <= date);
  const record = { ...currentRecord, events };
  const replyDeadline = calculateReplyDeadline(record);
  const firstReply = findFirstEvent(record, 'replied');
  // A reply has no time of day, so one dispatched on the due date counts as timely.
  const decidedAt = firstReply
    ? { date: getDispatchDate(firstReply), time: '00:00' }
    : { date, time: date === now.date ? now.time : '23:59' };
  const dueDate = calculateFirstAppealDeadline(record, replyDeadline)?.date ?? date;
  return {
    date,
    record,
    reply: findLastEvent(record, 'replied'),
    feeDemand: findLastEvent(record, 'feeDemanded'),
    replyDeadline,
    isTimeLimitMissed: hasPassed(replyDeadline, decidedAt),
    isFeeDemandLate: getLateFeeDemands(record).length > 0,
    delay: date > dueDate ? { dueDate, dayCount: countDaysBetween(dueDate, date) } : undefined,
  };
}

export function suggestAppealGrounds(record: CaseRecord, now: LocalDateTime): AppealGround[] {
  const facts = getAppealFacts(record, now);
  return APPEAL_GROUNDS.filter((ground) => GROUND_RULES[ground].isSuggested(facts));
}

/** The user's choice in table order or, until they choose, the suggestion. */
export function getAppealGrounds(record: CaseRecord, now: LocalDateTime): AppealGround[] {
  const grounds = record.firstAppealForm?.grounds ?? suggestAppealGrounds(record, now);
  return APPEAL_GROUNDS.filter((ground) => grounds.includes(ground));
}

/** The stored form, or the initial one. */
export function getFirstAppealForm(record: CaseRecord): FirstAppealForm {
  return (
    record.firstAppealForm ?? {
      language: record.draft.language,
      officerDesignation: '',
      officeAddress: '',
      additionalGrounds: '',
      additionalRelief: '',
      additionalEnclosures: '',
      requestsHearing: false,
      delayReason: '',
      feeInstrumentNumber: '',
    }
  );
}

export function updateFirstAppealForm(
  record: CaseRecord,
  changes: Partial<FirstAppealForm>,
): CaseRecord {
  return { ...record, firstAppealForm: { ...getFirstAppealForm(record), ...changes } };
}

export function validateFirstAppealExport(
  record: CaseRecord,
  now: LocalDateTime,
): FirstAppealFault[] {
  const { delay, replyDeadline } = getAppealFacts(record, now);
  const faults: FirstAppealFault[] = [];
  if (isFirstAppealPremature(record, now)) {
    faults.push({ code: 'prematureAppeal', replyDate: replyDeadline?.date ?? undefined });
  }
  const { additionalGrounds, delayReason } = getFirstAppealForm(record);
  if (getAppealGrounds(record, now).length === 0 && !additionalGrounds.trim()) {
    faults.push({ code: 'groundRequired' });
  }
  if (delay && !delayReason.trim()) faults.push({ code: 'delayReasonRequired' });
  return [...faults, ...validateApplicant(record)];
}

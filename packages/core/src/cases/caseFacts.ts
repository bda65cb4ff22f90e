import type { CalendarDate } from '../dates/calendarDate';
import type { CaseRecord, Question } from './caseSchema';
import type { CaseEvent, EventOf } from './eventSchema';
import { memoizeByCase } from './memoizeByCase';
import {
  filterEvents,
  findFirstEvent,
  findLastEvent,
  getDispatchDate,
  getTimeline,
} from './timeline';

export const CASE_STATUSES = [
  'draft',
  'filed',
  'replied',
  'firstAppeal',
  'secondAppeal',
  'closed',
] as const;

export type CaseStatus = (typeof CASE_STATUSES)[number];

export interface CaseFacts {
  status: CaseStatus;
  filedOn?: CalendarDate;
  replyOn?: CalendarDate;
  appealFiledOn?: CalendarDate;
}

export type NumberedQuestion = Question & { number: number };

export interface Office {
  name: string;
  address: string;
  referenceNumber?: string;
}

/** Without `filed`, the first `received` counts as filing. */
export function findFiling(record: CaseRecord): EventOf<'filed' | 'received'> | undefined {
  return findFirstEvent(record, 'filed') ?? findFirstEvent(record, 'received');
}

export function isPartialTransfer(event: CaseEvent): boolean {
  return event.type === 'transferred' && event.isPartial === true;
}

export function getWholeTransfers(record: CaseRecord): EventOf<'transferred'>[] {
  return filterEvents(record, 'transferred').filter((transfer) => !transfer.isPartial);
}

/** The office that held the request until `transfer`. */
export function findTransferringOffice(
  record: CaseRecord,
  transfer: CaseEvent,
): string | undefined {
  const timeline = getTimeline(record);
  const previousTransfer = getWholeTransfers(record).findLast(
    (candidate) => timeline.indexOf(candidate) < timeline.indexOf(transfer),
  );
  return previousTransfer ? previousTransfer.officeName : record.authorityName;
}

/** Whether a second appeal is filed and not returned. On one date, the counts decide. */
function isSecondAppealFiled(record: CaseRecord): boolean {
  const filings = filterEvents(record, 'secondAppealFiled');
  const filedOn = filings.at(-1)?.date;
  if (!filedOn) return false;
  const returns = filterEvents(record, 'secondAppealReturned');
  const returnedOn = returns.at(-1)?.date ?? '';
  return filedOn === returnedOn ? filings.length > returns.length : filedOn > returnedOn;
}

/** The registry's return of the latest second appeal. */
export function findSecondAppealReturn(record: CaseRecord): CaseEvent | undefined {
  const event = findLastEvent(record, 'secondAppealFiled', 'secondAppealReturned');
  return event?.type === 'secondAppealReturned' ? event : undefined;
}

/** The Commission's order on the second appeal. An earlier order decided a complaint. */
export function findCommissionOrder(record: CaseRecord): CaseEvent | undefined {
  const event = findLastEvent(record, 'secondAppealFiled', 'secondAppealDecided');
  return event?.type === 'secondAppealDecided' ? event : undefined;
}

/**
 * A first-appeal order made after any Commission order on the latest second appeal is a new
 * decision, appealable under s.19(3).
 */
export function isDecidedOnRemand(record: CaseRecord): boolean {
  const filing = findLastEvent(record, 'secondAppealFiled');
  const order = findLastEvent(record, 'firstAppealDecided');
  if (!filing || !order) return false;
  return filterEvents(record, 'secondAppealDecided').some(
    (remand) => remand.date >= filing.date && getDispatchDate(remand) < getDispatchDate(order),
  );
}

function deriveStatus(record: CaseRecord, dates: Omit<CaseFacts, 'status'>): CaseStatus {
  if (findFirstEvent(record, 'closed')) return 'closed';
  if (isSecondAppealFiled(record) && !isDecidedOnRemand(record)) return 'secondAppeal';
  if (dates.appealFiledOn) return 'firstAppeal';
  if (dates.replyOn) return 'replied';
  return dates.filedOn ? 'filed' : 'draft';
}

export const getCaseFacts = memoizeByCase((record): CaseFacts => {
  const dates = {
    filedOn: findFiling(record)?.date,
    replyOn: findFirstEvent(record, 'replied')?.date,
    appealFiledOn: findFirstEvent(record, 'firstAppealFiled')?.date,
  };
  return { status: deriveStatus(record, dates), ...dates };
});

export function getStatus(record: CaseRecord): CaseStatus {
  return getCaseFacts(record).status;
}

export function isUnfiledRequest(record: CaseRecord): boolean {
  return record.direction === 'outgoing' && getStatus(record) === 'draft';
}

/** `IN` for a central authority. Undefined, never `IN`, for a state case with no state chosen. */
export function getJurisdictionCode(
  record: Pick<CaseRecord, 'level' | 'stateCode'>,
): string | undefined {
  return record.level === 'central' ? 'IN' : record.stateCode;
}

/** Every question of the request; an empty field in the form is not a question. */
export function getRequestQuestions(record: {
  draft: { questions: Question[] };
}): NumberedQuestion[] {
  return record.draft.questions
    .filter((question) => question.text.trim())
    .map((question, index) => ({ ...question, number: question.number ?? index + 1 }));
}

/** The questions that this case covers. A part of a split request keeps their original numbers. */
export function getQuestions(record: { draft: { questions: Question[] } }): NumberedQuestion[] {
  return getRequestQuestions(record).filter((question) => !question.isInOtherPart);
}

/**
 * Whether the applicant's review of the only reply marks a question as not answered. With several
 * replies the outcomes may describe an earlier one, so they are ignored.
 */
export function isReplyDisputed(record: CaseRecord): boolean {
  const outcomes = record.direction === 'outgoing' && record.questionOutcomes;
  if (!outcomes || filterEvents(record, 'replied').length !== 1) return false;
  return getQuestions(record).some(({ id }) => (outcomes[id]?.status ?? 'answered') !== 'answered');
}

/** The office that holds the request after any transfers, with the number that it assigned. */
export function getCurrentOffice(record: CaseRecord): Office {
  const transfer = record.direction === 'outgoing' ? getWholeTransfers(record).at(-1) : undefined;
  const arrival = transfer ?? findFiling(record);
  const receipts = filterEvents(record, 'received').filter(
    (receipt) => arrival && receipt.date >= arrival.date,
  );
  const assignment = record.assignment?.transferId === transfer?.id ? record.assignment : undefined;
  const authorityName = transfer ? transfer.officeName : record.authorityName;
  const address = transfer ? transfer.officeAddress : record.draft.officeAddress;
  return {
    name: [assignment?.unitName.trim(), authorityName].filter(Boolean).join(', '),
    address: assignment?.address.trim() || (address ?? ''),
    referenceNumber: [arrival, ...receipts, transfer, assignment]
      .map((event) => event?.referenceNumber?.trim())
      .findLast(Boolean),
  };
}

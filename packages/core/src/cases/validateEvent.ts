import type { CalendarDate, LocalDateTime } from '../dates/calendarDate';
import { isFirstAppealPremature } from '../deadlines/appealDeadlines';
import { calculateReplyDeadline } from '../deadlines/replyDeadline';
import { findFiling } from './caseFacts';
import type { CaseRecord } from './caseSchema';
import { EVENT_RULES } from './eventRules';
import { caseEventSchema, type CaseEvent, type EventType } from './eventSchema';
import { findDuplicate } from './findDuplicate';
import { findFirstEvent, getDispatchDate } from './timeline';
import { removeEvent, saveEvent } from './updateCase';

const ACT_COMMENCEMENT_DATE = '2005-10-12';

/** Each comment names the fault's `otherDate`. */
export type EventFaultCode =
  | 'invalidValue' // none; the field is not a real date, time or amount
  | 'beforeAct' // the Act's commencement
  | 'inFuture' // today
  | 'letterAfterReceipt' // the date of receipt
  | 'complianceBeforeOrder' // the date of the order
  | 'duplicate' // the other event of the same type
  | 'missingPrerequisite' // none; `otherType` is the missing event
  | 'beforePrerequisite' // the event of `otherType`
  | 'prematureAppeal'; // the reply deadline

export type EventField = 'date' | 'time' | 'letterDate' | 'complianceDate' | 'amountInr';

export interface EventFault {
  code: EventFaultCode;
  /** The event at fault, which after an edit or removal can differ from the changed one. */
  eventId: string;
  type: EventType;
  field: EventField;
  date: CalendarDate;
  otherType?: EventType;
  otherDate?: CalendarDate;
}

type FaultDetails = Pick<EventFault, 'code'> & Partial<EventFault>;

function createFault(event: CaseEvent, details: FaultDetails): EventFault {
  return { eventId: event.id, type: event.type, field: 'date', date: event.date, ...details };
}

function getDispatchField(event: CaseEvent): Pick<EventFault, 'field' | 'date'> {
  const date = getDispatchDate(event);
  return { field: date === event.date ? 'date' : 'letterDate', date };
}

function findDateFault(event: CaseEvent, now: LocalDateTime): FaultDetails | undefined {
  const dispatch = getDispatchField(event);
  if (event.type !== 'hearingScheduled') {
    if (event.date > now.date) return { code: 'inFuture', otherDate: now.date };
    if (event.date === now.date && 'time' in event && event.time && event.time > now.time) {
      return { code: 'inFuture', field: 'time', otherDate: now.date };
    }
  }
  if (dispatch.date > event.date) {
    return { code: 'letterAfterReceipt', ...dispatch, otherDate: event.date };
  }
  if (dispatch.date < ACT_COMMENCEMENT_DATE) {
    return { code: 'beforeAct', ...dispatch, otherDate: ACT_COMMENCEMENT_DATE };
  }
  const date = 'complianceDate' in event ? event.complianceDate : undefined;
  if (date && date < dispatch.date) {
    return {
      code: 'complianceBeforeOrder',
      field: 'complianceDate',
      date,
      otherDate: dispatch.date,
    };
  }
  return undefined;
}

/** The event that an event of `type` cannot precede. A receipt or a closure can stand without it. */
function findPredecessor(record: CaseRecord, type: EventType): CaseEvent | undefined {
  if (type === 'received') return findFirstEvent(record, 'filed');
  if (type === 'closed') return findFiling(record);
  return findFirstEvent(record, ...(EVENT_RULES[type].prerequisites ?? []));
}

function findSequenceFault(record: CaseRecord, event: CaseEvent): FaultDetails | undefined {
  const { prerequisites } = EVENT_RULES[event.type];
  const duplicate = findDuplicate(record, event);
  if (duplicate) return { code: 'duplicate', otherDate: duplicate.date };

  const predecessor = findPredecessor(record, event.type);
  if (prerequisites && !predecessor) {
    const otherType = prerequisites.find(
      (type) => (EVENT_RULES[type].direction ?? record.direction) === record.direction,
    );
    return { code: 'missingPrerequisite', otherType };
  }
  if (predecessor && getDispatchDate(event) < getDispatchDate(predecessor)) {
    return {
      code: 'beforePrerequisite',
      ...getDispatchField(event),
      otherType: predecessor.type,
      otherDate: getDispatchDate(predecessor),
    };
  }
  const endOfDay = { date: event.date, time: '23:59' };
  if (event.type === 'firstAppealFiled' && isFirstAppealPremature(record, endOfDay)) {
    const reply = calculateReplyDeadline(record);
    return { code: 'prematureAppeal', otherDate: reply?.date ?? reply?.working.pause?.demand.date };
  }
  return undefined;
}

/** The faults of `changed` that `record` does not have, so that an old fault blocks no edit. */
function findNewFaults(record: CaseRecord, changed: CaseRecord, now: LocalDateTime): EventFault[] {
  const findFaults = (version: CaseRecord): EventFault[] =>
    version.events.flatMap((event) =>
      [findDateFault(event, now), findSequenceFault(version, event)].flatMap((details) =>
        details ? createFault(event, details) : [],
      ),
    );
  const faults = findFaults(changed);
  if (faults.length === 0) return faults;
  const existingKeys = new Set(findFaults(record).map((fault) => JSON.stringify(fault)));
  return faults.filter((fault) => !existingKeys.has(JSON.stringify(fault)));
}

/** Checks adding `event`, or replacing the event that has its id. Its own faults hide others. */
export function validateEvent(
  record: CaseRecord,
  event: CaseEvent,
  now: LocalDateTime,
): EventFault[] {
  const issues = caseEventSchema.safeParse(event).error?.issues ?? [];
  const invalidFields = issues.map((issue) => issue.path[0] as EventField);
  if ('amountInr' in event && (event.amountInr ?? 0) < 0) invalidFields.push('amountInr');
  if (invalidFields.length > 0) {
    return invalidFields.map((field) => createFault(event, { code: 'invalidValue', field }));
  }
  const faults = findNewFaults(record, saveEvent(record, event), now);
  const ownFaults = faults.filter((fault) => fault.eventId === event.id);
  if (ownFaults.length > 0) return ownFaults;
  // A receipt or transfer learnt of after appealing is a fact, even if it makes the appeal early.
  const isEdit = record.events.some(({ id }) => id === event.id);
  return faults.filter((fault) => isEdit || fault.code !== 'prematureAppeal');
}

export function validateEventRemoval(
  record: CaseRecord,
  eventId: string,
  now: LocalDateTime,
): EventFault[] {
  return findNewFaults(record, removeEvent(record, eventId), now);
}

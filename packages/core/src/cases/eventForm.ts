import type { CalendarDate } from '../dates/calendarDate';
import { getCaseFacts } from './caseFacts';
import type { CaseRecord } from './caseSchema';
import type { CaseEvent, EventType } from './eventSchema';
import { parseRupees } from './parseRupees';

const EMPTY_VALUES = {
  date: '',
  time: '',
  method: '',
  outcome: '',
  letterDate: '',
  complianceDate: '',
  amountInr: '',
  officeName: '',
  officeAddress: '',
  isPartial: false,
  recipientName: '',
  referenceNumber: '',
  remarks: '',
};

/** An event as typed. An empty string is an absent value. */
export type EventFormValues = typeof EMPTY_VALUES;
export type EventFormField = keyof EventFormValues;

const ORDER_FIELDS = ['outcome', 'letterDate', 'complianceDate'] as const;

const SPECIFIC_FIELDS: Partial<Record<EventType, readonly EventFormField[]>> = {
  filed: ['time', 'method'],
  received: ['time'],
  transferred: ['time', 'officeName', 'officeAddress', 'isPartial'],
  assistanceRequested: ['recipientName'],
  thirdPartyNoticeSent: ['recipientName'],
  thirdPartyDecisionSent: ['recipientName'],
  feeDemanded: ['letterDate', 'amountInr'],
  feePaid: ['amountInr'],
  interimReplied: ['letterDate'],
  replied: ['outcome', 'letterDate'],
  hearingScheduled: ['time'],
  firstAppealDecided: ORDER_FIELDS,
  secondAppealDecided: ORDER_FIELDS,
};

/** In an incoming case the officer sends these letters, so they have no separate date of receipt. */
const OFFICER_LETTER_TYPES: readonly EventType[] = ['feeDemanded', 'interimReplied', 'replied'];

/** The fields that the editor asks for, in order. */
export function getEventFormFields(record: CaseRecord, type: EventType): EventFormField[] {
  const isOmitted: Partial<Record<EventFormField, boolean>> = {
    time: type !== 'hearingScheduled' && !record.lifeOrLiberty,
    letterDate: record.direction === 'incoming' && OFFICER_LETTER_TYPES.includes(type),
    referenceNumber: type === 'closed',
  };
  return (['date', ...(SPECIFIC_FIELDS[type] ?? []), 'referenceNumber', 'remarks'] as const).filter(
    (field) => !isOmitted[field],
  );
}

/** `today`, or an empty string where the user must enter the date. */
export function getDefaultEventDate(
  record: CaseRecord,
  type: EventType,
  today: CalendarDate,
): CalendarDate {
  // A delivery is usually looked up days later, and a default of today would restart the reply clock.
  const { filedOn = today } = getCaseFacts(record);
  return type === 'hearingScheduled' || (type === 'received' && filedOn < today) ? '' : today;
}

export function toEventFormValues(event: CaseEvent): EventFormValues {
  const entries = Object.entries(event)
    .filter(([field, value]) => field in EMPTY_VALUES && value !== undefined)
    .map(([field, value]) => [field, typeof value === 'number' ? String(value) : value] as const);
  return { ...EMPTY_VALUES, ...Object.fromEntries(entries) };
}

/** Sets the fields that the editor shows and keeps the rest. Check the result with `validateEvent`. */
export function applyEventForm(
  record: CaseRecord,
  event: CaseEvent,
  values: EventFormValues,
): CaseEvent {
  const entries = getEventFormFields(record, event.type).map((field) => {
    if (field === 'isPartial') return [field, values.isPartial || undefined] as const;
    const text = values[field].trim() || undefined;
    return [field, text && field === 'amountInr' ? parseRupees(text) : text] as const;
  });
  return { ...event, ...Object.fromEntries<unknown>(entries) };
}

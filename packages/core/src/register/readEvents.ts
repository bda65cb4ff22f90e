import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { findFirstEvent, getTimeline } from '../cases/timeline';
import { closeCase, saveEvent } from '../cases/updateCase';
import { type EventFaultCode, validateEvent } from '../cases/validateEvent';
import type { CalendarDate, LocalDateTime } from '../dates/calendarDate';
import { applyEventDetails, type DeadlineDetails } from './deadlineDetails';
import type { RowFault } from './faults';
import { type ColumnTarget, DATE_FIELD_EVENTS, DATE_FIELDS, type DateField } from './fields';
import { parseChoice } from './parseChoice';
import { findCitation, parseClauses } from './parseClauses';
import { parseDate } from './parseDate';
import { parseDisposal, toReplyOutcome } from './parseDisposal';

/** The cells of one row that have a value, by the target of their column. */
export type RowValues = Partial<Record<ColumnTarget, string>>;

type DateFault = Omit<Extract<RowFault, { field: unknown }>, 'rowNumber'>;

/** `prematureAppeal` is absent: a register omits the fee demand or urgency that allowed an appeal. */
const DATE_FAULT_CODES: Partial<Record<EventFaultCode, DateFault['code']>> = {
  invalidValue: 'invalidDate',
  inFuture: 'inFuture',
  beforeAct: 'beforeAct',
  beforePrerequisite: 'outOfOrder',
  missingPrerequisite: 'missingPrerequisite',
};

function buildEvent(
  record: CaseRecord,
  field: DateField,
  date: CalendarDate,
  values: RowValues,
): CaseEvent {
  const type = DATE_FIELD_EVENTS[field];
  const commonFields = { id: type, date };
  if (type !== 'transferred' && type !== 'replied') return { ...commonFields, type };
  const decision = [values.outcome, values.status].find(parseDisposal);
  const disposal = parseDisposal(decision);
  if (type === 'transferred') {
    const isPartial = disposal === 'partlyTransferred' || undefined;
    return { ...commonFields, type, officeName: values.transferredTo, isPartial };
  }
  if (disposal === 'interim') return { id: 'interimReplied', type: 'interimReplied', date };
  // An officer's register has one date of disposal, whether by reply or by transfer.
  const isTransfer = disposal === 'transferred' || disposal === 'partlyTransferred';
  if (isTransfer && record.direction === 'incoming' && !findFirstEvent(record, 'transferred')) {
    return buildEvent(record, 'transferredOn', date, values);
  }
  const isRefusal = disposal === 'refused' || disposal === 'partlySupplied';
  const clauses = values.clauses ?? (isRefusal ? findCitation(decision) : undefined);
  const refusalGrounds = clauses ? parseClauses(clauses) : undefined;
  return { ...commonFields, type, outcome: toReplyOutcome(disposal), refusalGrounds };
}

/** Reads a refusal from its own date column or, if they cite a section, from `remarks`. */
export function mergeRefusal(
  { refusedOn = '', ...values }: RowValues,
  remarks: string[],
): RowValues {
  if (parseDate(refusedOn).kind !== 'blank' && parseDate(values.replyOn ?? '').kind === 'blank') {
    return { outcome: 'refused', ...values, refusedOn, replyOn: refusedOn };
  }
  if (parseDisposal(values.status)) return values;
  const outcome = remarks.find((text) => findCitation(text) && parseDisposal(text) === 'refused');
  return { outcome, ...values };
}

/** Adds an event for each date in `values` to `blankRecord`, which has none. */
export function readEvents(
  blankRecord: CaseRecord,
  values: RowValues,
  details: DeadlineDetails,
  now: LocalDateTime,
): CaseRecord | DateFault {
  let record = blankRecord;
  for (const field of DATE_FIELDS) {
    const value = values[field];
    if (!value) continue;
    const parsed = parseDate(value);
    if (parsed.kind === 'blank') continue;
    // Without a notice, a payment is that of the application fee, and becomes a note.
    if (field === 'feePaidOn' && !findFirstEvent(record, 'feeDemanded')) continue;
    // A hearing affects no other deadline, so one that cannot be recorded becomes a note.
    if (parsed.kind !== 'date') {
      if (field === 'hearingOn') continue;
      return { code: 'invalidDate', field, value };
    }
    // An incoming case starts with its receipt.
    const isReceipt = field === 'filedOn' && record.direction === 'incoming';
    const event = applyEventDetails(
      buildEvent(record, isReceipt ? 'receivedOn' : field, parsed.date, values),
      details,
    );
    // The reference number is that of the office which holds the request.
    if (
      record.events.length === 0 ||
      (field === 'transferredOn' && record.direction === 'outgoing')
    ) {
      event.referenceNumber = values.referenceNumber;
    }
    const code = validateEvent(record, event, now)
      .map((fault) => DATE_FAULT_CODES[fault.code])
      .find(Boolean);
    if (!code) record = saveEvent(record, event);
    else if (field !== 'hearingOn') return { code, field, value };
  }
  const isClosed = parseChoice('status', values.status ?? '') === 'closed';
  const lastEvent = isClosed && !findFirstEvent(record, 'closed') && getTimeline(record).at(-1);
  return lastEvent ? closeCase(record, 'closed', lastEvent.date) : record;
}

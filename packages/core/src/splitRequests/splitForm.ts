import { getCurrentOffice, getQuestions, getStatus, isPartialTransfer } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { EventOf } from '../cases/eventSchema';
import { filterEvents } from '../cases/timeline';
import type { CalendarDate } from '../dates/calendarDate';
import { parseCount } from '../cases/parseCount';

export const MAX_ADDED_PART_COUNT = 200;

export interface PartValues {
  caseId: string;
  officeName: string;
  officeAddress: string;
  referenceNumber: string;
  questionIds: string[];
  /** An empty string when unknown. */
  receivedOn: CalendarDate;
}

export interface SplitValues {
  method: 'byQuestion' | 'byCount';
  /** Only a transfer to another public authority (s.6(3)) restarts the reply clock. */
  scope: 'sameAuthority' | 'otherAuthority';
  transferredOn: CalendarDate;
  parts: PartValues[];
  baseReferenceNumber: string;
  /** The highest suffix, as typed. */
  partCount: string;
}

export interface SplitFault {
  /** The field's path in `SplitValues`. */
  path: string;
  code:
    'officeRequired' | 'questionRequired' | 'referenceRequired' | 'invalidCount' | 'dateOutOfRange';
  earliestDate?: CalendarDate;
}

export function canSplitRequest(record: CaseRecord): boolean {
  return record.direction === 'outgoing' && !['draft', 'closed'].includes(getStatus(record));
}

/** The events that brought the request to the office that now holds it, oldest first. */
export function listArrivalEvents(
  record: CaseRecord,
): EventOf<'filed' | 'received' | 'transferred'>[] {
  return filterEvents(record, 'filed', 'received', 'transferred').filter(
    (event) => !isPartialTransfer(event),
  );
}

export function createPartValues(caseId: string): PartValues {
  return {
    caseId,
    officeName: '',
    officeAddress: '',
    referenceNumber: '',
    questionIds: [],
    receivedOn: '',
  };
}

export function createSplitValues(record: CaseRecord, firstPartId: string): SplitValues {
  return {
    method: 'byQuestion',
    // This default gives the earlier deadlines.
    scope: 'sameAuthority',
    transferredOn: '',
    parts: [createPartValues(firstPartId)],
    baseReferenceNumber: getCurrentOffice(record).referenceNumber ?? '',
    partCount: '',
  };
}

export function validateSplit(
  record: CaseRecord,
  values: SplitValues,
  today: CalendarDate,
): SplitFault[] {
  const faults: SplitFault[] = [];
  function checkDate(path: string, date: CalendarDate, earliestDate: CalendarDate): void {
    if (values.scope === 'otherAuthority' && (date < earliestDate || date > today)) {
      faults.push({ path, code: 'dateOutOfRange', earliestDate });
    }
  }
  checkDate('transferredOn', values.transferredOn, listArrivalEvents(record).at(-1)?.date ?? today);

  if (values.method === 'byCount') {
    const partCount = parseCount(values.partCount);
    if (!values.baseReferenceNumber.trim())
      faults.push({ path: 'baseReferenceNumber', code: 'referenceRequired' });
    if (!(partCount >= 1 && partCount <= MAX_ADDED_PART_COUNT))
      faults.push({ path: 'partCount', code: 'invalidCount' });
    return faults;
  }
  values.parts.forEach((part, index) => {
    const path = `parts.${index}`;
    if (!part.officeName.trim())
      faults.push({ path: `${path}.officeName`, code: 'officeRequired' });
    if (part.questionIds.length === 0 && getQuestions(record).length > 0) {
      faults.push({ path: `${path}.questionIds`, code: 'questionRequired' });
    }
    if (part.receivedOn)
      checkDate(`${path}.receivedOn`, part.receivedOn, values.transferredOn || part.receivedOn);
  });
  return faults;
}

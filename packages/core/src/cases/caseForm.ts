import type { CalendarDate, LocalDateTime } from '../dates/calendarDate';
import type { CaseFlag, CaseRecord } from './caseSchema';
import type { CaseEvent, FilingMethod, ReplyOutcome } from './eventSchema';
import { saveEvent, updateDraft } from './updateCase';
import { type EventFault, validateEvent } from './validateEvent';

export interface CaseDetails {
  title: string;
  authorityName: string;
  jurisdiction: Pick<CaseRecord, 'level' | 'stateCode'>;
  officeAddress: string;
  assignment?: CaseRecord['assignment'];
}

/** Adds the fields that are asked only for a new case. */
export interface CaseFormValues extends CaseDetails {
  flags: Record<CaseFlag, boolean>;
  /** An empty string for an event that has not happened. */
  dates: Record<'filed' | 'received' | 'replied', CalendarDate>;
  method: FilingMethod | '';
  referenceNumber: string;
  outcome: ReplyOutcome | '';
}

export function toCaseFormValues(record: CaseRecord): CaseFormValues {
  const { title, authorityName, level, stateCode, lifeOrLiberty, viaApio, thirdParty } = record;
  return {
    title,
    authorityName,
    jurisdiction: { level, stateCode },
    officeAddress: record.draft.officeAddress,
    assignment: record.assignment,
    flags: { lifeOrLiberty, viaApio, thirdParty },
    dates: { filed: '', received: '', replied: '' },
    method: '',
    referenceNumber: '',
    outcome: '',
  };
}

export function applyCaseDetails(record: CaseRecord, values: CaseDetails): CaseRecord {
  return {
    ...updateDraft(record, { officeAddress: values.officeAddress.trim() }),
    title: values.title.trim(),
    authorityName: values.authorityName.trim(),
    level: values.jurisdiction.level,
    stateCode: values.jurisdiction.stateCode,
    assignment: values.assignment,
  };
}

/** Fills the empty case `blankRecord` with a request that is already filed. */
export function buildFiledCase(
  blankRecord: CaseRecord,
  values: CaseFormValues,
  now: LocalDateTime,
): { record: CaseRecord; faults: EventFault[] } {
  const { dates } = values;
  const events: CaseEvent[] = [
    {
      id: `${blankRecord.id}-filed`,
      type: 'filed',
      date: dates.filed,
      method: values.method || undefined,
      referenceNumber: values.referenceNumber.trim() || undefined,
    },
    { id: `${blankRecord.id}-received`, type: 'received', date: dates.received },
    {
      id: `${blankRecord.id}-replied`,
      type: 'replied',
      date: dates.replied,
      outcome: values.outcome || undefined,
    },
  ];
  let record = { ...applyCaseDetails(blankRecord, values), ...values.flags };
  const faults: EventFault[] = [];
  for (const event of events.filter(({ type, date }) => date || type === 'filed')) {
    const [fault] = validateEvent(record, event, now);
    if (!fault) record = saveEvent(record, event);
    // The later events would only repeat that the filing is missing.
    else if (event.type === 'filed') return { record, faults: [fault] };
    else faults.push(fault);
  }
  return { record, faults };
}

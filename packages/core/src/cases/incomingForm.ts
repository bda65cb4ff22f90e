import type { CalendarDate, TimeOfDay } from '../dates/calendarDate';
import { getQuestions } from './caseFacts';
import {
  applyCaseDetails,
  type CaseDetails,
  type CaseFormValues,
  toCaseFormValues,
} from './caseForm';
import type { CaseRecord, Draft } from './caseSchema';
import type { EventOf } from './eventSchema';
import { formatQuestionList, parseQuestionList } from './parseQuestionList';
import { findFirstEvent } from './timeline';
import { saveEvent, saveNote, updateDraft } from './updateCase';

export interface IncomingValues
  extends
    CaseDetails,
    Pick<CaseFormValues, 'flags'>,
    Pick<Draft, 'applicantName' | 'address' | 'bpl'> {
  receivedOn: CalendarDate;
  receivedAt: TimeOfDay;
  registerNumber: string;
  questionList: string;
}

export function toIncomingValues(record: CaseRecord, today: CalendarDate): IncomingValues {
  const { title, authorityName, jurisdiction, officeAddress, flags } = toCaseFormValues(record);
  const { applicantName, address, bpl } = record.draft;
  const receipt = findFirstEvent(record, 'received');
  return {
    ...{ title, authorityName, jurisdiction, officeAddress, flags, applicantName, address, bpl },
    receivedOn: receipt?.date ?? today,
    receivedAt: receipt?.time ?? '',
    registerNumber: receipt?.referenceNumber ?? '',
    questionList: formatQuestionList(getQuestions(record)),
  };
}

/** Check the result with `validateEvent`. */
export function createReceipt(record: CaseRecord, values: IncomingValues): EventOf<'received'> {
  return {
    ...(findFirstEvent(record, 'received') ?? { id: `${record.id}-received`, type: 'received' }),
    date: values.receivedOn,
    time: values.receivedAt || undefined,
    referenceNumber: values.registerNumber.trim() || undefined,
  };
}

/** A question keeps its id, and so its answers, if its text or else its number is unchanged. */
function applyQuestionList(
  record: CaseRecord,
  list: string,
  createId: () => string,
  createdAt: string,
): CaseRecord {
  const previous = getQuestions(record);
  if (list === formatQuestionList(previous)) return record;
  const { preamble, questions: parsed } = parseQuestionList(list);
  const unmatched = new Set(previous);
  const questions = parsed.map(({ number, text }) => {
    const match =
      [...unmatched].find((question) => question.text === text) ??
      [...unmatched].find(
        (question) =>
          question.number === number && !parsed.some((other) => other.text === question.text),
      );
    if (match) unmatched.delete(match);
    return { id: match?.id ?? createId(), number, text };
  });
  const updated = updateDraft(record, { questions });
  return preamble ? saveNote(updated, { id: createId(), text: preamble, createdAt }) : updated;
}

export function applyIncomingValues(
  record: CaseRecord,
  values: IncomingValues,
  createId: () => string,
  savedAt: string,
): CaseRecord {
  const updated = updateDraft(
    { ...applyCaseDetails(record, values), ...values.flags },
    { applicantName: values.applicantName.trim(), address: values.address.trim(), bpl: values.bpl },
  );
  return saveEvent(
    applyQuestionList(updated, values.questionList, createId, savedAt),
    createReceipt(record, values),
  );
}

/** `values` as the form shows them after a save, or unchanged if a save would add a new note. */
export function normalizeIncomingValues(
  record: CaseRecord,
  values: IncomingValues,
): IncomingValues {
  const { preamble } = parseQuestionList(values.questionList);
  if (preamble && !record.notes.some(({ text }) => text === preamble)) return values;
  const updated = applyIncomingValues(record, values, () => 'unsaved', record.updatedAt);
  return toIncomingValues(updated, values.receivedOn);
}

import { listUnfilledLabels } from '../drafting/unfilledLabels';
import { BLANK } from '../letters/letter';
import { getQuestions } from './caseFacts';
import type { CaseRecord, Draft, DraftStep, Question } from './caseSchema';
import {
  countCharacters,
  MAX_NOTE_LENGTH,
  MAX_QUESTION_COUNT,
  MAX_QUESTION_LENGTH,
} from './limits';

interface LimitExcess {
  count: number;
  limit: number;
}

/** `step` is the wizard step that holds the field. */
export type DraftFault = { step: DraftStep } & (
  | { code: 'authorityRequired' | 'questionRequired' | 'applicantNameRequired' | 'addressRequired' }
  | { code: 'unfilledBlank'; labels: string[] }
  | ({ code: 'tooManyQuestions' } & LimitExcess)
  | ({ code: 'questionTooLong'; questionId: string } & LimitExcess)
);

export type NoteFault = { code: 'noteRequired' } | ({ code: 'noteTooLong' } & LimitExcess);

interface DraftFields extends Pick<CaseRecord, 'authorityName'> {
  draft: Pick<Draft, 'questions' | 'applicantName' | 'address'>;
}

export function validateQuestion({ id: questionId, text }: Question): DraftFault[] {
  const count = countCharacters(text);
  const limit = MAX_QUESTION_LENGTH;
  return count > limit ? [{ step: 2, code: 'questionTooLong', questionId, count, limit }] : [];
}

/** The faults that stop the wizard from advancing past their step. */
export function validateDraft(record: DraftFields): DraftFault[] {
  const faults: DraftFault[] = [];
  const questions = getQuestions(record);
  if (!record.authorityName.trim() || record.authorityName.includes(BLANK))
    faults.push({ step: 1, code: 'authorityRequired' });
  if (questions.length === 0) faults.push({ step: 2, code: 'questionRequired' });
  if (questions.length > MAX_QUESTION_COUNT) {
    const limit = MAX_QUESTION_COUNT;
    faults.push({ step: 2, code: 'tooManyQuestions', count: questions.length, limit });
  }
  return [...faults, ...questions.flatMap(validateQuestion)];
}

/** The name and address are needed only to export a letter. */
export function validateApplicant({ draft }: Pick<DraftFields, 'draft'>): DraftFault[] {
  const faults: DraftFault[] = [];
  if (!draft.applicantName.trim()) faults.push({ step: 3, code: 'applicantNameRequired' });
  if (!draft.address.trim()) faults.push({ step: 3, code: 'addressRequired' });
  return faults;
}

/** A template's blank may stay in a draft, but not in an exported `text`. */
export function validateBlanks(text: string): DraftFault[] {
  const labels = listUnfilledLabels(text);
  return labels.length > 0 ? [{ step: 2, code: 'unfilledBlank', labels }] : [];
}

export function validateRequestExport(record: DraftFields): DraftFault[] {
  const questionTexts = getQuestions(record).map(({ text }) => text);
  return [
    ...validateDraft(record),
    ...validateBlanks(questionTexts.join('\n')),
    ...validateApplicant(record),
  ];
}

export function validateNote(text: string): NoteFault[] {
  if (!text.trim()) return [{ code: 'noteRequired' }];
  const count = countCharacters(text);
  return count > MAX_NOTE_LENGTH ? [{ code: 'noteTooLong', count, limit: MAX_NOTE_LENGTH }] : [];
}

import { getQuestions } from '../cases/caseFacts';
import type { CaseRecord, Question } from '../cases/caseSchema';
import { updateDraft } from '../cases/updateCase';

/** The input of AI Check: the numbered questions and no other field of the case. */
export function formatQuestions(record: CaseRecord): string {
  return getQuestions(record)
    .map(({ text }, index) => `${index + 1}. ${text.trim()}`)
    .join('\n');
}

/** Keeps the existing questions, and rewinds the wizard so that the user reviews the new ones. */
export function appendQuestions(record: CaseRecord, questions: Question[]): CaseRecord {
  return updateDraft(record, {
    questions: [...getQuestions(record), ...questions],
    step: record.draft.step === 1 ? 1 : 2,
  });
}

import { getQuestions, type NumberedQuestion } from './caseFacts';
import type { CaseRecord, QuestionOutcome } from './caseSchema';
import { REFUSAL_GROUNDS, type RefusalGround } from './refusalGrounds';
import { filterEvents, findFirstEvent } from './timeline';

export interface ReviewedQuestion extends NumberedQuestion {
  outcome?: QuestionOutcome;
}

/** Outcomes describe a reply, so they are ignored while `record` has none. */
export function listReviewedQuestions(record: CaseRecord): ReviewedQuestion[] {
  const outcomes = findFirstEvent(record, 'replied') && record.questionOutcomes;
  return getQuestions(record).map((question) => ({
    ...question,
    outcome: outcomes?.[question.id],
  }));
}

export function setQuestionOutcome(
  record: CaseRecord,
  questionId: string,
  outcome: QuestionOutcome,
): CaseRecord {
  return { ...record, questionOutcomes: { ...record.questionOutcomes, [questionId]: outcome } };
}

/** Each ground cited in a reply or against a question, once, in the order of `REFUSAL_GROUNDS`. */
export function listCitedGrounds(record: CaseRecord): RefusalGround[] {
  const citedGrounds = [
    ...filterEvents(record, 'replied').flatMap((reply) => reply.refusalGrounds ?? []),
    ...listReviewedQuestions(record).flatMap(({ outcome }) =>
      outcome?.status === 'refused' ? outcome.grounds : [],
    ),
  ];
  return REFUSAL_GROUNDS.filter((ground) => citedGrounds.includes(ground));
}

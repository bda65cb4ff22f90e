import { getCaseFacts, getCurrentOffice } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { formatQuestionNumbers } from '../cases/formatQuestionNumbers';
import { listReviewedQuestions } from '../cases/questionOutcomes';
import { findFirstEvent } from '../cases/timeline';
import { formatDate } from '../dates/formatDate';
import { hasDate } from '../deadlines/deadline';
import type { Jurisdiction } from '../jurisdictions/jurisdiction';
import type { Language, Localized } from '../language';
import type { AppealGround } from './appealGrounds';
import { createParagraph, fillBlank, formatItemLabel, joinSentences, toLines } from './blocks';
import { describeFeePayment, type FeePayment, type FeeText } from './feePayment';
import type { AppealForm } from './formSchemas';
import type { LetterBlock, Optional } from './letter';
import type { AppealFacts, RequestFacts } from './requestFacts';
import { formatLetterDateTime } from './requestHistory';
import { isRefusal, type GroundOption } from './selectGrounds';
import { firstAppealEn, type FirstAppealWording } from './wording/firstAppeal.en';
import { firstAppealHi } from './wording/firstAppeal.hi';

/** The first appeal's wording, parts of which the later letters repeat. */
export const APPEAL_WORDING: Localized<FirstAppealWording> = {
  en: firstAppealEn,
  hi: firstAppealHi,
};

/** The inputs of a first or second appeal. */
export interface Appeal<Form extends AppealForm = AppealForm> extends AppealFacts {
  form: Form;
  grounds: GroundOption[];
  jurisdiction: Jurisdiction | undefined;
}

export function describeReference(record: CaseRecord, language: Language): string {
  const { filedOn } = getCaseFacts(record);
  const requestDate = fillBlank(filedOn && formatDate(filedOn, language));
  return APPEAL_WORDING[language].reference(requestDate, getCurrentOffice(record).referenceNumber);
}

export function describeMissedTimeLimit(
  { isTimeLimitMissed, reply, replyDeadline }: RequestFacts,
  language: Language,
): Optional<string> {
  if (!isTimeLimitMissed || !hasDate(replyDeadline)) return undefined;
  const { replyWasDue, noDecision } = APPEAL_WORDING[language];
  return joinSentences(
    replyWasDue(formatLetterDateTime(replyDeadline, language)),
    !reply && noDecision,
  );
}

/** The questions not marked as answered, under their numbers in the request; else the summary. */
export function createDisputedQuestions(
  record: CaseRecord,
  language: Language,
  formatLabel = formatItemLabel,
): Optional<LetterBlock>[] {
  const wording = APPEAL_WORDING[language];
  const questions = listReviewedQuestions(record);
  const answered = questions.filter(({ outcome }) => outcome?.status === 'answered');
  const disputed = questions.filter((question) => !answered.includes(question));
  if (disputed.length === 0) {
    const summary = questions.length === 0 && createParagraph(record.particulars?.requestSummary);
    return summary ? [summary] : [];
  }
  const items = disputed.map(({ number, text }) => ({
    label: formatLabel(number),
    text: toLines(text).join('\n'),
  }));
  const note = joinSentences(
    disputed.some(({ number }, index) => number !== index + 1) && wording.originalNumbers,
    answered.length > 0 && wording.answeredQuestions(formatQuestionNumbers(answered)),
  );
  return [{ type: 'list', items }, createParagraph(note)];
}

/** The disputed questions under `heading`, or nothing when there are none. */
export function createQuestionSection(
  heading: string,
  record: CaseRecord,
  language: Language,
): Optional<LetterBlock>[] {
  const blocks = createDisputedQuestions(record, language);
  return blocks.length > 0 ? [{ type: 'heading', text: heading }, ...blocks] : [];
}

export function listDelayStatements({ delay, form }: Appeal): string[] {
  if (!delay) return [];
  const wording = APPEAL_WORDING[form.language];
  return [
    wording.delay(formatDate(delay.dueDate, form.language), delay.dayCount),
    wording.delayReason(fillBlank(form.delayReason)),
  ];
}

/** The relief that follows from the grounds, at either stage. */
export function listGroundRelief({ record, form, grounds, isFree }: Appeal): Optional<string>[] {
  const { relief } = APPEAL_WORDING[form.language];
  const hasGround = (expected: AppealGround): boolean =>
    grounds.some(({ ground }) => ground === expected);
  const isPaid = findFirstEvent(record, 'feePaid') !== undefined;
  const questions = listReviewedQuestions(record);
  const isAnswered =
    questions.length > 0 && questions.every(({ outcome }) => outcome?.status === 'answered');
  return [
    grounds.some(({ ground }) => isRefusal(ground)) && relief.setAsideRefusal,
    hasGround('fee') && (isFree ? relief.setAsideFee : relief.recalculateFee),
    !isAnswered && (isFree ? relief.supplyFree : relief.supply),
    hasGround('notTraceable') && relief.traceRecord,
    isPaid && (isFree ? relief.refundFee : hasGround('fee') && relief.refundExcess),
  ];
}

/** Section 7(5) does not cover appeal fees, so a BPL appellant who chose a fee mode pays. */
export function describeAppealFee(
  { record, form }: Appeal,
  { amountInr, payee }: Pick<FeePayment, 'amountInr' | 'payee'>,
): FeeText {
  const { feeInstrumentNumber: instrumentNumber, language } = form;
  const mode = form.feeMode ?? undefined;
  const { feeName, bplAppealFee, unknownAppealFee } = APPEAL_WORDING[language];
  if (record.draft.bpl && !mode && amountInr !== 0) return { sentence: bplAppealFee };
  if (!mode && amountInr === null) return { sentence: unknownAppealFee };
  return describeFeePayment({ feeName, amountInr, payee, mode, instrumentNumber }, language);
}

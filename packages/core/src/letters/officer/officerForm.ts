import { getQuestions, type NumberedQuestion } from '../../cases/caseFacts';
import type { CaseRecord } from '../../cases/caseSchema';
import { REFUSAL_CLAUSES } from '../../cases/refusalGrounds';
import { filterEvents } from '../../cases/timeline';
import { OFFICER_LETTER_KINDS } from '../letterKinds';
import { discardLetterEdit } from '../savedLetters';
import { type Decision, EMPTY_OFFICE, type OfficerForm } from './officerSchema';

export type OfficerLetterKind = (typeof OFFICER_LETTER_KINDS)[number];

/** The letters that decide a request. */
export const DECISION_KINDS = ['reply', 'partialSupply', 'refusal'] as const;
type DecisionKind = (typeof DECISION_KINDS)[number];

const WHOLE_REQUEST_ID = 'request';

/** Section 11 is a procedure and s.7(9) concerns form, so neither supports a refusal. */
export const EXEMPTION_CLAUSES = REFUSAL_CLAUSES.filter(
  (clause) => clause !== '11' && clause !== '7(9)',
);

export type ExemptionClause = (typeof EXEMPTION_CLAUSES)[number];

export interface DecisionItem extends Decision {
  id: string;
  /** Absent for a decision on the whole request. */
  question?: NumberedQuestion;
  clauses: ExemptionClause[];
  textKind: 'answer' | 'reasons';
}

export function isOfficerLetterKind(kind: string): kind is OfficerLetterKind {
  return OFFICER_LETTER_KINDS.some((candidate) => candidate === kind);
}

export function isDecisionKind(kind: OfficerLetterKind): kind is DecisionKind {
  return DECISION_KINDS.some((candidate) => candidate === kind);
}

export function isAddressedToApplicant(
  kind: OfficerLetterKind,
): kind is DecisionKind | 'feeNotice' {
  return isDecisionKind(kind) || kind === 'feeNotice';
}

/** These letters print the applicant's name and address. */
export function namesApplicant(kind: OfficerLetterKind): boolean {
  return isAddressedToApplicant(kind) || kind === 'transfer';
}

export function canDemandFee(kind: OfficerLetterKind): boolean {
  return kind === 'feeNotice' || kind === 'partialSupply';
}

/** These letters state the right of appeal. */
export function isAppealableKind(kind: OfficerLetterKind): boolean {
  return isAddressedToApplicant(kind) || kind === 'thirdPartyDecision';
}

export function findUnsentForm(
  record: CaseRecord,
  kind: OfficerLetterKind,
): OfficerForm | undefined {
  const form = record.officerForms?.[kind];
  return record.events.some(({ id }) => id === form?.sentEventId) ? undefined : form;
}

/** The form of the letter in progress, or an empty one. */
export function getOfficerForm(record: CaseRecord, kind: OfficerLetterKind): OfficerForm {
  return (
    findUnsentForm(record, kind) ?? {
      language: record.draft.language,
      office: EMPTY_OFFICE,
      letterNumber: '',
      decisions: {},
      excludedQuestionIds: [],
      recipientName: '',
      recipientAddress: '',
      responseDate: '',
      pageCount: '',
      feePerPage: '',
      otherCharges: '',
      otherChargesCalculation: '',
      paymentInstructions: '',
      additionalText: '',
      enclosures: '',
    }
  );
}

/** Starting a letter drops the edit of the previous one, whose text is in `filedLetters`. */
export function updateOfficerForm(
  record: CaseRecord,
  kind: OfficerLetterKind,
  changes: Partial<OfficerForm>,
): CaseRecord {
  const form = { ...getOfficerForm(record, kind), ...changes };
  return {
    ...(findUnsentForm(record, kind) ? record : discardLetterEdit(record, kind)),
    officerForms: { ...record.officerForms, [kind]: form },
  };
}

/** The questions that the officer has not transferred. */
export function listHeldQuestions(record: CaseRecord): NumberedQuestion[] {
  const transferredIds = filterEvents(record, 'transferred').flatMap(
    ({ questionIds }) => questionIds ?? [],
  );
  return getQuestions(record).filter(({ id }) => !transferredIds.includes(id));
}

export function listSelectedQuestions(record: CaseRecord, form: OfficerForm): NumberedQuestion[] {
  return listHeldQuestions(record).filter(({ id }) => !form.excludedQuestionIds.includes(id));
}

/** A reply or partial supply has one decision for each held question; otherwise there is one in all. */
export function listDecisions(record: CaseRecord, kind: OfficerLetterKind): DecisionItem[] {
  if (!isDecisionKind(kind) && kind !== 'thirdPartyDecision') return [];
  const { decisions } = getOfficerForm(record, kind);
  const questions = kind === 'reply' || kind === 'partialSupply' ? listHeldQuestions(record) : [];
  const defaultAccess = (
    {
      reply: 'supplied',
      refusal: 'withheld',
      thirdPartyDecision: 'supplied',
      partialSupply: questions.length > 1 ? 'supplied' : 'severed',
    } as const
  )[kind];
  return (questions.length > 0 ? questions : [undefined]).map((question) => {
    const id = question?.id ?? WHOLE_REQUEST_ID;
    const { access = defaultAccess, text = '', clauses } = decisions[id] ?? {};
    return {
      id,
      question,
      access,
      text,
      textKind: access === 'supplied' && isDecisionKind(kind) ? 'answer' : 'reasons',
      clauses: EXEMPTION_CLAUSES.filter((clause) => clauses?.includes(clause)),
    };
  });
}

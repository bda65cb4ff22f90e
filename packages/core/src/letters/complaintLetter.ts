import { findFiling } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { findLastEvent } from '../cases/timeline';
import { validateApplicant } from '../cases/validateText';
import type { LocalDateTime } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import { findUnmetOrder } from '../deadlines/orderDates';
import { listFeeArguments } from './appealArguments';
import type { ApplicantFault } from './appealFaults';
import { COMPLAINT_GROUNDS, type ComplaintGround } from './appealGrounds';
import { APPEAL_WORDING, createQuestionSection, describeReference } from './appealParts';
import {
  createLetter,
  createParagraph,
  createSection,
  fillBlank,
  joinSentences,
  toLines,
} from './blocks';
import { describeChronology } from './chronology';
import {
  COMMISSION_WORDING,
  createCommissionAddress,
  createIndex,
  listDocuments,
} from './commissionParts';
import { COMMON_WORDING, createApplicantSignature, createSubject } from './commonParts';
import type { Letter, LetterOutline } from './letter';
import type { LetterContext } from './letterContext';
import { getLetterForm } from './letterForms';
import { getParticulars } from './particulars';
import { getFactsBeforeFiling, type RequestFacts } from './requestFacts';
import { isRefusal, selectGrounds } from './selectGrounds';

/** The latest complaint, unless a later filing, demand, reply or order gives cause for another. */
export function findComplaintFiling(record: CaseRecord): CaseEvent | undefined {
  const complaint = findLastEvent(record, 'complaintFiled');
  const cause = findLastEvent(record, 'filed', 'feeDemanded', 'replied', 'firstAppealDecided');
  return complaint && complaint.date >= (cause?.date ?? '') ? complaint : undefined;
}

function getComplaintFacts(record: CaseRecord, now: LocalDateTime): RequestFacts {
  return getFactsBeforeFiling(record, now, findComplaintFiling(record));
}

/** The clauses of s.18(1) that the user ticked or, where they made no choice, the case suggests. */
export function selectComplaintGrounds(record: CaseRecord, now: LocalDateTime): ComplaintGround[] {
  const facts = getComplaintFacts(record, now);
  const appealGrounds = selectGrounds(facts, {}).map(({ ground }) => ground);
  const complianceDate = findUnmetOrder(facts.record)?.complianceDate;
  const suggestions: Record<ComplaintGround, boolean> = {
    '18(1)(a)': !findFiling(facts.record),
    '18(1)(b)': appealGrounds.some(isRefusal),
    '18(1)(c)': facts.isTimeLimitMissed,
    '18(1)(d)': appealGrounds.includes('fee'),
    '18(1)(e)': appealGrounds.includes('incomplete') || appealGrounds.includes('unanswered'),
    '18(1)(f)': complianceDate !== undefined && complianceDate < facts.date,
  };
  const { groundChoices } = getLetterForm(record, 'complaint');
  return COMPLAINT_GROUNDS.filter((ground) => groundChoices[ground] ?? suggestions[ground]);
}

export function validateComplaintExport(record: CaseRecord, now: LocalDateTime): ApplicantFault[] {
  const hasGround =
    selectComplaintGrounds(record, now).length > 0 ||
    getLetterForm(record, 'complaint').additionalGrounds.trim();
  const faults = validateApplicant(record);
  return hasGround ? faults : [{ code: 'groundRequired' }, ...faults];
}

/** The relief omits disclosure, which the Commission cannot order on a complaint. */
export function outlineComplaint(record: CaseRecord, { now }: LetterContext): LetterOutline {
  const facts = getComplaintFacts(record, now);
  const form = getLetterForm(record, 'complaint');
  const { complaint, penalty } = COMMISSION_WORDING[form.language];
  const attemptDate = fillBlank(form.attemptedOn && formatDate(form.attemptedOn, form.language));
  return {
    facts: [
      !findFiling(facts.record) &&
        complaint.unacceptedRequest(attemptDate, fillBlank(record.authorityName)),
      ...describeChronology(facts, form.language),
    ],
    relief: [
      complaint.inquire,
      ...(form.requestsPenalty ? [penalty, complaint.discipline] : []),
      form.additionalRelief,
    ],
    enclosures: listDocuments(facts.record, form),
  };
}

export function buildComplaintLetter(record: CaseRecord, context: LetterContext): Letter {
  const { now, jurisdiction } = context;
  const facts = getComplaintFacts(record, now);
  const { language, additionalGrounds } = getLetterForm(record, 'complaint');
  const { complaint: wording, verification } = COMMISSION_WORDING[language];
  const { factsHeading, questionsHeading, reliefHeading } = APPEAL_WORDING[language];
  const outline = outlineComplaint(record, context);
  const details: Partial<Record<ComplaintGround, string>> = {
    '18(1)(d)': joinSentences(...listFeeArguments({ ...facts, jurisdiction }, language, true)),
    '18(1)(f)': findUnmetOrder(facts.record) && wording.unmetOrder,
  };
  const grounds = selectComplaintGrounds(record, now).map((ground) =>
    joinSentences(wording.grounds[ground], details[ground]),
  );
  return createLetter(language, [
    createCommissionAddress(record, jurisdiction, language),
    createSubject(wording.subject, language),
    findFiling(facts.record) && createParagraph(describeReference(facts.record, language)),
    createParagraph(COMMON_WORDING[language].salutation),
    createParagraph(
      wording.introduction(fillBlank(toLines(getParticulars(record).replyingPio).join(', '))),
    ),
    ...createSection(factsHeading, outline.facts),
    ...createQuestionSection(questionsHeading, facts.record, language),
    ...createSection(wording.groundsHeading, [...grounds, additionalGrounds]),
    ...createSection(reliefHeading, outline.relief),
    createParagraph(wording.reservedRights),
    createParagraph(verification(fillBlank(record.draft.applicantName))),
    createApplicantSignature(record.draft, facts.date, language),
    ...createIndex(outline.enclosures, language),
  ]);
}

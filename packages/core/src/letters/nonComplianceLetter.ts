import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { findLastEvent, getDispatchDate } from '../cases/timeline';
import { validateApplicant } from '../cases/validateText';
import type { LocalDateTime } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import { findUnmetOrder } from '../deadlines/orderDates';
import type { ApplicantFault } from './appealFaults';
import { APPEAL_WORDING, createQuestionSection, describeReference } from './appealParts';
import { createLetter, createParagraph, createSection, fillBlank, toLines } from './blocks';
import { describeChronology } from './chronology';
import { COMMISSION_WORDING, createCommissionAddress } from './commissionParts';
import { COMMON_WORDING, createApplicantSignature, createSubject } from './commonParts';
import type { Letter, LetterOutline } from './letter';
import type { LetterContext } from './letterContext';
import { getLetterForm } from './letterForms';
import { getParticulars } from './particulars';
import { getFactsBeforeFiling, type RequestFacts } from './requestFacts';

/** The letter sent about the latest order. */
export function findNonComplianceReport(record: CaseRecord): CaseEvent | undefined {
  const event = findLastEvent(
    record,
    'firstAppealDecided',
    'secondAppealDecided',
    'nonComplianceReported',
  );
  return event?.type === 'nonComplianceReported' ? event : undefined;
}

function getNonComplianceFacts(record: CaseRecord, now: LocalDateTime): RequestFacts {
  return getFactsBeforeFiling(record, now, findNonComplianceReport(record));
}

export function validateNonComplianceExport(
  currentRecord: CaseRecord,
  now: LocalDateTime,
): ApplicantFault[] {
  const { record } = getNonComplianceFacts(currentRecord, now);
  const order = findUnmetOrder(record);
  const date = order?.complianceDate;
  const faults = validateApplicant(record);
  return !order || (date && now.date <= date)
    ? [{ code: 'prematureNonCompliance', date }, ...faults]
    : faults;
}

export function outlineNonCompliance(record: CaseRecord, { now }: LetterContext): LetterOutline {
  const facts = getNonComplianceFacts(record, now);
  const form = getLetterForm(record, 'nonCompliance');
  const { nonCompliance: wording, documents, penalty } = COMMISSION_WORDING[form.language];
  const orderType = findUnmetOrder(facts.record)?.type ?? 'firstAppealDecided';
  return {
    facts: describeChronology(facts, form.language),
    relief: [
      wording.comply,
      orderType === 'secondAppealDecided' ? penalty : wording.reportOfficer,
      form.additionalRelief,
      wording.informMe,
    ],
    enclosures: [
      documents[orderType],
      APPEAL_WORDING[form.language].enclosures.filed,
      ...toLines(form.additionalEnclosures),
    ],
  };
}

/** Addressed to the authority that made the order. */
export function buildNonComplianceLetter(
  currentRecord: CaseRecord,
  context: LetterContext,
): Letter {
  const { record, date } = getNonComplianceFacts(currentRecord, context.now);
  const { language, additionalGrounds } = getLetterForm(record, 'nonCompliance');
  const common = COMMON_WORDING[language];
  const appeal = APPEAL_WORDING[language];
  const wording = COMMISSION_WORDING[language].nonCompliance;
  const order = findUnmetOrder(record);
  const isCommissionOrder = order?.type === 'secondAppealDecided';
  const orderDate = fillBlank(order && formatDate(getDispatchDate(order), language));
  const { appellateAuthority, replyingPio } = getParticulars(record);
  const outline = outlineNonCompliance(currentRecord, context);

  return createLetter(language, [
    isCommissionOrder
      ? createCommissionAddress(record, context.jurisdiction, language)
      : createParagraph(common.to, appeal.addressee, fillBlank(appellateAuthority)),
    createSubject(wording.subject(orderDate, order?.referenceNumber?.trim()), language),
    createParagraph(describeReference(record, language)),
    createParagraph(common.salutation),
    createParagraph(wording.introduction(orderDate)),
    ...createSection(appeal.factsHeading, [...outline.facts, additionalGrounds]),
    ...createQuestionSection(wording.questionsHeading, record, language),
    createParagraph(isCommissionOrder ? wording.bindingOrder : wording.reservedRights),
    ...createSection(appeal.reliefHeading, outline.relief),
    ...createSection(common.enclosuresHeading, outline.enclosures),
    createApplicantSignature(record.draft, date, language),
    createParagraph(wording.copyTo(fillBlank(toLines(replyingPio).join(', ')))),
  ]);
}

import { getCurrentOffice } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { REQUEST_EVENT_TYPES } from '../cases/eventRules';
import { filterEvents, findLastEvent } from '../cases/timeline';
import { formatDate } from '../dates/formatDate';
import { addSteps, createStep } from '../deadlines/deadline';
import { listArguments } from './appealArguments';
import {
  APPEAL_WORDING,
  createQuestionSection,
  describeAppealFee,
  describeMissedTimeLimit,
  describeReference,
  listDelayStatements,
  listGroundRelief,
  type Appeal,
} from './appealParts';
import { createLetter, createParagraph, createSection, fillBlank, toLines } from './blocks';
import { COMMON_WORDING, createApplicantSignature, createSubject } from './commonParts';
import type { FeeText } from './feePayment';
import { getFirstAppealFacts } from './firstAppealForm';
import type { FirstAppealForm } from './formSchemas';
import type { Letter, LetterOutline, Optional } from './letter';
import type { LetterContext } from './letterContext';
import { getLetterForm } from './letterForms';
import { describeRequestHistory } from './requestHistory';
import { selectGrounds } from './selectGrounds';

function createAppeal(
  record: CaseRecord,
  { now, jurisdiction }: LetterContext,
): Appeal<FirstAppealForm> {
  const facts = getFirstAppealFacts(record, now);
  const form = getLetterForm(record, 'firstAppeal');
  return { ...facts, form, jurisdiction, grounds: selectGrounds(facts, form.groundChoices) };
}

function describeFee(appeal: Appeal, { fees }: LetterContext): FeeText {
  return describeAppealFee(appeal, { amountInr: fees.firstAppealFeeInr, payee: fees.payee });
}

/** Within 30 days of the latest reply or fee demand, lateness is admitted only in the alternative. */
function describeLaterWindow({ record, date, delay, form }: Appeal): Optional<string> {
  const decision = findLastEvent(record, 'replied', 'feeDemanded');
  if (!delay || !decision) return undefined;
  const endDate = addSteps(decision.date, [createStep('firstAppeal')]);
  return (
    date <= endDate &&
    APPEAL_WORDING[form.language].laterWindow(
      formatDate(decision.date, form.language),
      formatDate(endDate, form.language),
    )
  );
}

export function outlineFirstAppeal(
  currentRecord: CaseRecord,
  context: LetterContext,
): LetterOutline {
  const appeal = createAppeal(currentRecord, context);
  const { record, form } = appeal;
  const { relief, enclosures } = APPEAL_WORDING[form.language];
  const events = filterEvents(record, ...REQUEST_EVENT_TYPES);
  return {
    facts: [
      ...describeRequestHistory(record, form.language),
      describeMissedTimeLimit(appeal, form.language),
    ],
    relief: [
      appeal.delay && relief.condone,
      ...listGroundRelief(appeal),
      form.additionalRelief,
      form.requestsHearing && relief.hearing,
      relief.decide,
    ],
    enclosures: [
      ...new Set([enclosures.filed, ...events.map(({ type }) => enclosures[type])]),
      record.draft.bpl && COMMON_WORDING[form.language].bplProof,
      describeFee(appeal, context).enclosure,
      ...toLines(form.additionalEnclosures),
    ],
  };
}

export function buildFirstAppealLetter(currentRecord: CaseRecord, context: LetterContext): Letter {
  const appeal = createAppeal(currentRecord, context);
  const { record, form } = appeal;
  const { language } = form;
  const common = COMMON_WORDING[language];
  const wording = APPEAL_WORDING[language];
  const office = getCurrentOffice(record);
  const outline = outlineFirstAppeal(currentRecord, context);

  return createLetter(language, [
    createParagraph(
      common.to,
      wording.addressee,
      form.officerDesignation,
      fillBlank(office.name),
      form.officeAddress.trim() || office.address,
    ),
    createSubject(wording.subject, language),
    createParagraph(describeReference(record, language)),
    createParagraph(common.salutation),
    createParagraph(wording.introduction),
    ...createSection(wording.factsHeading, outline.facts),
    ...createQuestionSection(wording.questionsHeading, record, language),
    ...createSection(wording.groundsHeading, listArguments(appeal)),
    ...createSection(wording.delayHeading, [
      describeLaterWindow(appeal),
      ...listDelayStatements(appeal),
    ]),
    ...createSection(wording.reliefHeading, outline.relief),
    createParagraph(describeFee(appeal, context).sentence),
    createParagraph(wording.verification),
    ...createSection(common.enclosuresHeading, outline.enclosures),
    createApplicantSignature(record.draft, appeal.date, language),
  ]);
}

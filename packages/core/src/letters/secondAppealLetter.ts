import { findSecondAppealReturn, getCaseFacts, getCurrentOffice } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { findFirstEvent, findLastEvent } from '../cases/timeline';
import { countDaysBetween } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import { calculateSecondAppealDeadline } from '../deadlines/appealDeadlines';
import { findUnmetOrder } from '../deadlines/orderDates';
import type { Localized } from '../language';
import { listArguments } from './appealArguments';
import {
  createDisputedQuestions,
  describeAppealFee,
  listDelayStatements,
  listGroundRelief,
  type Appeal,
} from './appealParts';
import {
  createLetter,
  createList,
  createParagraph,
  fillBlank,
  formatSubitemLabel,
  joinSentences,
} from './blocks';
import { describeChronology } from './chronology';
import {
  COMMISSION_WORDING,
  createCommissionAddress,
  createIndex,
  listDocuments,
} from './commissionParts';
import { createApplicantSignature, createSubject } from './commonParts';
import type { FeeText } from './feePayment';
import type { SecondAppealForm } from './formSchemas';
import type { Letter, LetterBlock, LetterOutline, Optional } from './letter';
import type { LetterContext } from './letterContext';
import { getLetterForm } from './letterForms';
import { getParticulars } from './particulars';
import { getEventValues } from './requestHistory';
import { getSecondAppealFacts } from './secondAppealForm';
import { selectGrounds } from './selectGrounds';
import { secondAppealEn, type SecondAppealWording } from './wording/secondAppeal.en';
import { secondAppealHi } from './wording/secondAppeal.hi';

const WORDING: Localized<SecondAppealWording> = { en: secondAppealEn, hi: secondAppealHi };

type SecondAppeal = Appeal<SecondAppealForm> & { wording: SecondAppealWording };
type AppendixField = [heading: string, ...blocks: Optional<LetterBlock>[]];

function createAppeal(record: CaseRecord, { now, jurisdiction }: LetterContext): SecondAppeal {
  const facts = getSecondAppealFacts(record, now);
  const form = getLetterForm(record, 'secondAppeal');
  const grounds = selectGrounds(facts, form.groundChoices);
  return { ...facts, form, jurisdiction, grounds, wording: WORDING[form.language] };
}

/** A jurisdiction's payee is the public authority's, so the Commission's is left blank. */
function describeFee(appeal: SecondAppeal): FeeText {
  return describeAppealFee(appeal, {
    amountInr: appeal.jurisdiction?.secondAppealFee.value ?? null,
    payee: null,
  });
}

function describeOrder({ record, date, form, wording }: SecondAppeal): string {
  const order = findLastEvent(record, 'firstAppealDecided');
  if (order) return wording.order(getEventValues(record, order, form.language));
  const { appealFiledOn } = getCaseFacts(record);
  return fillBlank(
    appealFiledOn &&
      wording.noOrder(
        formatDate(appealFiledOn, form.language),
        countDaysBetween(appealFiledOn, date),
      ),
  );
}

function listOrderGrounds({
  record,
  date,
  wording: { grounds },
}: SecondAppeal): Optional<string>[] {
  const order = findLastEvent(record, 'firstAppealDecided');
  if (!order) return [grounds.undecided];
  const isOverdue = findUnmetOrder(record) === order && (order.complianceDate ?? '') < date;
  return [order.outcome !== 'allowed' && grounds.adverseOrder, isOverdue && grounds.unmetOrder];
}

/** Until day 45 + 90 of an undecided first appeal, lateness is admitted only in the alternative. */
function describeLimitation(appeal: SecondAppeal): string {
  const { record, date, form, wording } = appeal;
  if (!appeal.delay) return wording.withinTime;
  const laterDate = calculateSecondAppealDeadline(record)?.working.laterReadingDate;
  return joinSentences(
    laterDate && date <= laterDate && wording.laterReading(formatDate(laterDate, form.language)),
    ...listDelayStatements(appeal),
  );
}

function listOtherInformation(appeal: SecondAppeal): Optional<string>[] {
  const { record, form, wording } = appeal;
  const returnedOn = findSecondAppealReturn(record)?.date;
  return [
    describeLimitation(appeal),
    returnedOn && wording.refiled(formatDate(returnedOn, form.language)),
    describeFee(appeal).sentence,
    form.requestsHearing && wording.videoHearing,
  ];
}

export function outlineSecondAppeal(record: CaseRecord, context: LetterContext): LetterOutline {
  const appeal = createAppeal(record, context);
  const { form, wording } = appeal;
  const loss = form.lossDescription.trim();
  return {
    facts: describeChronology(appeal, form.language),
    relief: [
      appeal.delay && wording.condone,
      listOrderGrounds(appeal).includes(wording.grounds.adverseOrder) && wording.setAsideOrder,
      ...listGroundRelief(appeal),
      form.requestsPenalty && COMMISSION_WORDING[form.language].penalty,
      loss && wording.compensation(loss),
      form.additionalRelief,
    ],
    enclosures: [...listDocuments(appeal.record, form), describeFee(appeal).enclosure],
  };
}

/** The eleven fields of the Appendix to the RTI Rules, 2012, in its order. */
function listAppendixFields(appeal: SecondAppeal, outline: LetterOutline): AppendixField[] {
  const { record, wording } = appeal;
  const { language } = appeal.form;
  const { fields } = wording;
  const parties = getParticulars(record);
  const { filedOn } = getCaseFacts(record);
  const requestDate = fillBlank(filedOn && formatDate(filedOn, language));
  const name = fillBlank(record.draft.applicantName);
  const isUndecided = !findFirstEvent(record, 'firstAppealDecided');
  const questions = createDisputedQuestions(record, language, formatSubitemLabel);
  return [
    [fields.appellant, createParagraph(name, fillBlank(record.draft.address))],
    [fields.addressedPio, createParagraph(fillBlank(parties.addressedPio))],
    [
      fields.replyingPio,
      createParagraph(
        (appeal.reply ?? appeal.feeDemand) ? fillBlank(parties.replyingPio) : wording.noReply,
      ),
    ],
    [
      fields.appellateAuthority,
      createParagraph(fillBlank(parties.appellateAuthority), isUndecided && wording.undecided),
    ],
    [
      fields.request,
      createParagraph(
        joinSentences(
          wording.request(requestDate, getCurrentOffice(record).referenceNumber),
          questions.length > 0 && wording.questionsIntroduction,
        ),
      ),
      ...questions,
    ],
    [fields.order, createParagraph(describeOrder(appeal))],
    [fields.facts, createList(outline.facts, formatSubitemLabel)],
    [fields.relief, createList(outline.relief, formatSubitemLabel)],
    [
      fields.grounds,
      createList([...listOrderGrounds(appeal), ...listArguments(appeal)], formatSubitemLabel),
    ],
    [fields.otherInformation, createList(listOtherInformation(appeal), formatSubitemLabel)],
    [fields.verification, createParagraph(COMMISSION_WORDING[language].verification(name))],
  ];
}

export function buildSecondAppealLetter(record: CaseRecord, context: LetterContext): Letter {
  const appeal = createAppeal(record, context);
  const { language } = appeal.form;
  const outline = outlineSecondAppeal(record, context);
  return createLetter(language, [
    createCommissionAddress(record, context.jurisdiction, language),
    createSubject(appeal.wording.subject, language),
    ...listAppendixFields(appeal, outline).flatMap(
      ([heading, ...blocks], index): Optional<LetterBlock>[] => [
        { type: 'heading', text: `${index + 1}. ${heading}:` },
        ...blocks,
      ],
    ),
    createApplicantSignature(record.draft, appeal.date, language),
    ...createIndex(outline.enclosures, language),
  ]);
}

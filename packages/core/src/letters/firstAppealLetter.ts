import { getCaseFacts, getCurrentOffice, getQuestions } from '../cases/caseFacts';
import type { CaseRecord, FirstAppealForm } from '../cases/caseSchema';
import { REQUEST_EVENT_TYPES } from '../cases/eventRules';
import { filterEvents } from '../cases/timeline';
import type { LocalDateTime } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import { hasDate } from '../deadlines/deadline';
import type { LetterFees } from '../jurisdictions/letterFees';
import type { Language, Localized } from '../language';
import type { AppealGround } from './appealGrounds';
import {
  createLetter,
  createParagraph,
  createSection,
  fillBlank,
  joinSentences,
  toLines,
  type Optional,
} from './blocks';
import {
  COMMON_WORDING,
  createApplicantSignature,
  createSubject,
  describeFeePayment,
  type FeeText,
  type LetterContext,
} from './commonParts';
import {
  getAppealFacts,
  getAppealGrounds,
  getFirstAppealForm,
  type AppealFacts,
} from './firstAppealForm';
import type { Letter } from './letter';
import { describeRequestHistory, formatDateAndTime } from './requestHistory';
import { firstAppealEn, type FirstAppealWording } from './wording/firstAppeal.en';
import { firstAppealHi } from './wording/firstAppeal.hi';

const WORDING: Localized<FirstAppealWording> = { en: firstAppealEn, hi: firstAppealHi };

interface Appeal extends AppealFacts {
  form: FirstAppealForm;
  grounds: AppealGround[];
  wording: FirstAppealWording;
  /** No fee is payable at all, under s.7(5) or s.7(6), so its amount is not the issue. */
  isFree: boolean;
}

function listFacts(appeal: Appeal): Optional<string>[] {
  const { record, form, wording, replyDeadline } = appeal;
  const dueDate = hasDate(replyDeadline) && formatDateAndTime(replyDeadline, form.language);
  return [
    ...describeRequestHistory(record, form.language),
    joinSentences(
      appeal.isTimeLimitMissed && dueDate && wording.replyWasDue(dueDate),
      appeal.isTimeLimitMissed && !appeal.reply && wording.noDecision,
    ),
  ];
}

function listGrounds(appeal: Appeal): Optional<string>[] {
  const { record, grounds, wording, isFeeDemandLate } = appeal;
  return [
    ...grounds.map((ground) => !(ground === 'fee' && appeal.isFree) && wording.grounds[ground]),
    record.draft.bpl && wording.bplFee,
    (appeal.isTimeLimitMissed || isFeeDemandLate) &&
      joinSentences(isFeeDemandLate && wording.lateFee, wording.freeInformation),
    record.lifeOrLiberty && wording.lifeOrLiberty,
    appeal.form.additionalGrounds,
  ];
}

function listDelayStatements({ delay, form, wording }: Appeal): string[] {
  if (!delay) return [];
  return [
    wording.delay(formatDate(delay.dueDate, form.language), delay.dayCount),
    wording.delayReason(fillBlank(form.delayReason)),
  ];
}

function listRelief({ record, form, grounds, wording, delay, isFree }: Appeal): Optional<string>[] {
  const { relief } = wording;
  return [
    delay && relief.condone,
    grounds.includes('refused') && relief.setAsideRefusal,
    grounds.includes('fee') && (isFree ? relief.setAsideFee : relief.recalculateFee),
    isFree ? relief.supplyFree : relief.supply,
    isFree && filterEvents(record, 'feePaid').length > 0 && relief.refundFee,
    form.additionalRelief,
    form.requestsHearing && relief.hearing,
    relief.decide,
  ];
}

function listEnclosures({ record, form, wording }: Appeal, fee: FeeText): Optional<string>[] {
  const types = filterEvents(record, ...REQUEST_EVENT_TYPES).map(({ type }) => type);
  return [
    ...new Set([wording.enclosures.filed, ...types.map((type) => wording.enclosures[type])]),
    record.draft.bpl && COMMON_WORDING[form.language].bplProof,
    fee.enclosure,
    ...toLines(form.additionalEnclosures),
  ];
}

/** Section 7(5) does not cover appeal fees, so a BPL appellant who chose a fee mode pays. */
function describeAppealFee({ record, form, wording }: Appeal, fees: LetterFees): FeeText {
  const { firstAppealFeeInr: amountInr, payee } = fees;
  const { feeMode: mode, feeInstrumentNumber: instrumentNumber, language } = form;
  if (record.draft.bpl && !mode && amountInr !== 0) return { sentence: wording.bplAppealFee };
  if (!mode && amountInr === null) return { sentence: wording.unknownAppealFee };
  const { feeName } = wording;
  return describeFeePayment({ feeName, amountInr, payee, mode, instrumentNumber }, language);
}

function createAppeal(record: CaseRecord, form: FirstAppealForm, now: LocalDateTime): Appeal {
  const facts = getAppealFacts(record, now);
  return {
    ...facts,
    form,
    wording: WORDING[form.language],
    isFree: record.draft.bpl || facts.isTimeLimitMissed || facts.isFeeDemandLate,
    grounds: getAppealGrounds(record, now),
  };
}

/** The parts that the letter takes from the case, in `language`, without the user's additions. */
export function outlineFirstAppeal(
  record: CaseRecord,
  { now, fees }: LetterContext,
  language: Language,
): Record<'facts' | 'relief' | 'enclosures', string[]> {
  const overrides = { language, additionalRelief: '', additionalEnclosures: '' };
  const appeal = createAppeal(record, { ...getFirstAppealForm(record), ...overrides }, now);
  return {
    facts: toLines(...listFacts(appeal)),
    relief: toLines(...listRelief(appeal)),
    enclosures: toLines(...listEnclosures(appeal, describeAppealFee(appeal, fees))),
  };
}

export function buildFirstAppealLetter(record: CaseRecord, { now, fees }: LetterContext): Letter {
  const form = getFirstAppealForm(record);
  const { language } = form;
  const common = COMMON_WORDING[language];
  const appeal = createAppeal(record, form, now);
  const { wording } = appeal;
  const office = getCurrentOffice(appeal.record);
  const { filedOn } = getCaseFacts(record);
  const requestDate = fillBlank(filedOn && formatDate(filedOn, language));
  const questions = getQuestions(record).map((question) => question.text);
  const fee = describeAppealFee(appeal, fees);

  return createLetter(language, [
    createParagraph(
      common.to,
      wording.addressee,
      form.officerDesignation,
      fillBlank(office.name),
      form.officeAddress.trim() || office.address,
    ),
    createSubject(wording.subject, language),
    createParagraph(wording.reference(requestDate, office.referenceNumber)),
    createParagraph(common.salutation),
    createParagraph(wording.introduction),
    ...createSection(wording.factsHeading, listFacts(appeal)),
    ...createSection(wording.questionsHeading, questions),
    ...createSection(wording.groundsHeading, listGrounds(appeal)),
    ...createSection(wording.delayHeading, listDelayStatements(appeal)),
    ...createSection(wording.reliefHeading, listRelief(appeal)),
    createParagraph(fee.sentence),
    createParagraph(wording.verification),
    ...createSection(common.enclosuresHeading, listEnclosures(appeal, fee)),
    createApplicantSignature(record.draft, appeal.date, language),
  ]);
}

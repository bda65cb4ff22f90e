import { getCaseFacts, getRequestQuestions } from '../cases/caseFacts';
import type { CaseRecord, Draft } from '../cases/caseSchema';
import type { LetterFees } from '../jurisdictions/letterFees';
import type { Localized } from '../language';
import { createLetter, createParagraph, createSection, fillBlank, joinSentences } from './blocks';
import { COMMON_WORDING, createApplicantSignature, createSubject } from './commonParts';
import { describeFeePayment, type FeeText } from './feePayment';
import { BLANK, type Letter } from './letter';
import type { LetterContext } from './letterContext';
import { requestEn, type RequestWording } from './wording/request.en';
import { requestHi } from './wording/request.hi';

const WORDING: Localized<RequestWording> = { en: requestEn, hi: requestHi };

const PIO_TITLE_PATTERN = /information officer|\b[cs]?a?pio\b|सूचना (पदा|अ)धिकारी/i;

/** A designation such as "Executive Engineer" follows the statutory title instead of replacing it. */
function getAddresseeTitles({ level, draft }: CaseRecord): string[] {
  if (PIO_TITLE_PATTERN.test(draft.pioDesignation)) return [draft.pioDesignation];
  const { centralPio, statePio } = COMMON_WORDING[draft.language];
  return [level === 'central' ? centralPio : statePio, draft.pioDesignation];
}

function describeApplicationFee(draft: Draft, fees: LetterFees): FeeText {
  const { language, feeMode: mode, feeInstrumentNumber: instrumentNumber } = draft;
  const { bplExemption, otherExemption, feeName } = WORDING[language];
  if (draft.bpl) return { sentence: bplExemption, enclosure: COMMON_WORDING[language].bplProof };
  if (mode === 'exempt') return { sentence: otherExemption };
  const { applicationFeeInr: amountInr, payee } = fees;
  return describeFeePayment({ feeName, amountInr, payee, mode, instrumentNumber }, language);
}

export function buildRequestLetter(record: CaseRecord, { now, fees }: LetterContext): Letter {
  const { draft, lifeOrLiberty } = record;
  const { language } = draft;
  const common = COMMON_WORDING[language];
  const wording = WORDING[language];
  const fee = describeApplicationFee(draft, fees);
  const questions = getRequestQuestions(record).map((question) => question.text);
  const urgency = `${wording.urgencyLabel} ${fillBlank(draft.lifeOrLibertyReason)}`;

  return createLetter(language, [
    createParagraph(
      common.to,
      ...getAddresseeTitles(record),
      fillBlank(record.authorityName),
      draft.officeAddress,
    ),
    createSubject(
      joinSentences(wording.subject, lifeOrLiberty && wording.urgentSubjectSuffix),
      language,
    ),
    createParagraph(common.salutation),
    createParagraph(wording.introduction),
    ...createSection(wording.questionsHeading, questions.length > 0 ? questions : [BLANK]),
    lifeOrLiberty && createParagraph(wording.lifeOrLiberty, urgency),
    createParagraph(fee.sentence),
    createParagraph(joinSentences(wording.transfer, wording.reply)),
    ...createSection(common.enclosuresHeading, [fee.enclosure]),
    createApplicantSignature(draft, getCaseFacts(record).filedOn ?? now.date, language),
  ]);
}

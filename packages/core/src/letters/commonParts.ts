import { getCurrentOffice } from '../cases/caseFacts';
import type { CaseRecord, Draft } from '../cases/caseSchema';
import type { PaymentMode } from '../cases/feeModes';
import type { CalendarDate, LocalDateTime } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import type { Jurisdiction } from '../jurisdictions/jurisdiction';
import { getLetterFees, type LetterFees } from '../jurisdictions/letterFees';
import { findCaseJurisdiction } from '../jurisdictions/officeJurisdiction';
import type { Language, Localized } from '../language';
import { fillBlank, joinSentences, toLines, type Optional } from './blocks';
import { formatRupees } from './formatRupees';
import { BLANK, type LetterBlock } from './letter';
import { commonEn, type CommonWording } from './wording/common.en';
import { commonHi } from './wording/common.hi';

export const COMMON_WORDING: Localized<CommonWording> = { en: commonEn, hi: commonHi };

/** What a letter needs besides its case. */
export interface LetterContext {
  now: LocalDateTime;
  fees: LetterFees;
  /** Absent for a state case with no state chosen. */
  jurisdiction?: Jurisdiction;
}

export function createLetterContext(
  record: CaseRecord,
  jurisdictions: readonly Jurisdiction[],
  now: LocalDateTime,
): LetterContext {
  const jurisdiction = findCaseJurisdiction(jurisdictions, record);
  return { now, jurisdiction, fees: getLetterFees(jurisdiction, getCurrentOffice(record).name) };
}

export interface FeePayment {
  feeName: string;
  amountInr: number | null;
  payee: Localized | null;
  mode: PaymentMode | undefined;
  instrumentNumber: string;
}

export interface FeeText {
  sentence?: string;
  enclosure?: string;
}

/** A fee of 0 is not mentioned. An unknown amount, payee, mode or number is left as a blank. */
export function describeFeePayment(payment: FeePayment, language: Language): FeeText {
  const { feeName, amountInr, mode } = payment;
  if (amountInr === 0) return {};
  const common = COMMON_WORDING[language];
  const wording = common.payments[mode ?? 'unspecified'];
  const number = fillBlank(payment.instrumentNumber);
  const amount = amountInr === null ? `₹${BLANK}` : formatRupees(amountInr);
  const values = { feeName, amount, number, payee: fillBlank(payment.payee?.[language]) };
  const transaction = mode === 'online' && number !== BLANK && common.transactionNumber(number);
  return {
    sentence: joinSentences(wording.sentence(values), transaction),
    enclosure: wording.enclosure?.(values),
  };
}

export function createSubject(subject: string, language: Language): LetterBlock {
  return { type: 'subject', text: `${COMMON_WORDING[language].subjectLabel} ${subject}` };
}

export function createSignature(
  signer: { lines: Optional<string>[]; place: string },
  date: CalendarDate,
  language: Language,
): LetterBlock {
  const { closing, placeLabel, dateLabel } = COMMON_WORDING[language];
  return {
    type: 'signature',
    closing,
    signerLines: toLines(...signer.lines),
    placeAndDateLines: toLines(
      `${placeLabel} ${fillBlank(signer.place)}`,
      `${dateLabel} ${formatDate(date, language)}`,
    ),
  };
}

export function createApplicantSignature(
  draft: Draft,
  date: CalendarDate,
  language: Language,
): LetterBlock {
  const { phoneLabel, emailLabel } = COMMON_WORDING[language];
  const lines = [
    fillBlank(draft.applicantName),
    fillBlank(draft.address),
    draft.phone.trim() && `${phoneLabel} ${draft.phone.trim()}`,
    draft.email.trim() && `${emailLabel} ${draft.email.trim()}`,
  ];
  return createSignature({ lines, place: draft.place }, date, language);
}

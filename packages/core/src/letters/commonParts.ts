import type { Draft } from '../cases/caseSchema';
import type { CalendarDate } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import type { Language, Localized } from '../language';
import { fillBlank, toLines } from './blocks';
import type { LetterBlock, Optional } from './letter';
import { commonEn, type CommonWording } from './wording/common.en';
import { commonHi } from './wording/common.hi';

export const COMMON_WORDING: Localized<CommonWording> = { en: commonEn, hi: commonHi };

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

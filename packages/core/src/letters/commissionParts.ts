import { findFiling } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { filterEvents, getDispatchDate } from '../cases/timeline';
import { formatDate } from '../dates/formatDate';
import type { Jurisdiction } from '../jurisdictions/jurisdiction';
import type { Language, Localized } from '../language';
import { APPEAL_WORDING } from './appealParts';
import { createParagraph, createSection, fillBlank, toLines } from './blocks';
import { COMMON_WORDING } from './commonParts';
import type { ComplaintForm, SecondAppealForm } from './formSchemas';
import type { LetterBlock, Optional } from './letter';
import { getParticulars } from './particulars';
import { commissionEn, type CommissionWording } from './wording/commission.en';
import { commissionHi } from './wording/commission.hi';

export const COMMISSION_WORDING: Localized<CommissionWording> = {
  en: commissionEn,
  hi: commissionHi,
};

/** Without a `jurisdiction` the name is a blank, never the central Commission's. */
export function createCommissionAddress(
  record: CaseRecord,
  jurisdiction: Jurisdiction | undefined,
  language: Language,
): Optional<LetterBlock> {
  return createParagraph(
    COMMON_WORDING[language].to,
    fillBlank(jurisdiction?.commissionName.value?.[language]),
    getParticulars(record).commissionAddress,
  );
}

/** The papers of the case, oldest first and each with its date, then the user's additions. */
export function listDocuments(
  record: CaseRecord,
  form: SecondAppealForm | ComplaintForm,
): Optional<string>[] {
  const { language } = form;
  const wording = COMMISSION_WORDING[language];
  const names = { ...APPEAL_WORDING[language].enclosures, ...wording.documents };
  const types = Object.keys(names) as (keyof typeof names)[];
  const filing = findFiling(record);
  return [
    !filing && wording.unfiledRequest,
    ...filterEvents(record, ...types).map((event) => {
      const name = event === filing ? names.filed : names[event.type];
      return `${name} (${formatDate(getDispatchDate(event), language)})`;
    }),
    record.draft.bpl && COMMON_WORDING[language].bplProof,
    ...toLines(form.additionalEnclosures),
    form.hasTranslations && wording.translations,
  ];
}

/** Page numbers are blanks, because they depend on the user's own papers. */
export function createIndex(documents: Optional<string>[], language: Language): LetterBlock[] {
  const { indexHeading, indexEntry } = COMMISSION_WORDING[language];
  return createSection(
    indexHeading,
    documents.map((name) => name && indexEntry(name)),
  );
}

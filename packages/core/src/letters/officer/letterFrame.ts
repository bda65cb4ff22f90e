import { findFiling, getCurrentOffice } from '../../cases/caseFacts';
import type { CaseRecord } from '../../cases/caseSchema';
import type { Language, Localized } from '../../language';
import { createLetter, createParagraph, createSection, fillBlank, toLines } from '../blocks';
import { COMMON_WORDING, createSignature, createSubject } from '../commonParts';
import type { Letter, LetterBlock, Optional } from '../letter';
import type { LetterContext } from '../letterContext';
import { formatLetterDateTime } from '../requestHistory';
import {
  type ExemptionClause,
  getOfficerForm,
  isAddressedToApplicant,
  isAppealableKind,
  type OfficerLetterKind,
} from './officerForm';
import type { OfficerForm } from './officerSchema';
import { officerEn, type OfficerWording } from './wording/officer.en';
import { officerHi } from './wording/officer.hi';

export const OFFICER_WORDING: Localized<OfficerWording> = { en: officerEn, hi: officerHi };

export interface OfficerLetterInput extends LetterContext {
  record: CaseRecord;
  form: OfficerForm;
  language: Language;
  wording: OfficerWording;
}

export interface LetterBody {
  addressee: Optional<string>[];
  blocks: Optional<LetterBlock>[];
  enclosure?: string;
  /** Printed under the signature. */
  copyTo?: Optional<string>[];
}

export type BodyBuilder = (input: OfficerLetterInput) => LetterBody;

export function describeExemptions(clauses: ExemptionClause[], wording: OfficerWording): string {
  return fillBlank(
    clauses.map((clause) => `${wording.section(clause)} (${wording.clauses[clause]})`).join('; '),
  );
}

function createAppealRights(
  { form: { office }, wording }: OfficerLetterInput,
  kind: OfficerLetterKind,
): Optional<LetterBlock>[] {
  if (!isAppealableKind(kind)) return [];
  const { appeal } = wording;
  return [
    { type: 'heading', text: appeal.heading },
    createParagraph(
      isAddressedToApplicant(kind) ? appeal.right(appeal.subjects[kind]) : appeal.thirdPartyRight,
    ),
    createParagraph(
      appeal.authority,
      fillBlank(office.appellateOfficer),
      fillBlank(office.appellateAddress),
      office.appellateContact,
    ),
  ];
}

/** Wraps a body in the letterhead, reference, right of appeal, enclosures and signature. */
export function buildOfficerLetter(
  record: CaseRecord,
  kind: OfficerLetterKind,
  context: LetterContext,
  buildBody: BodyBuilder,
): Letter {
  const form = getOfficerForm(record, kind);
  const { language, office } = form;
  const wording = OFFICER_WORDING[language];
  const common = COMMON_WORDING[language];
  const input = { ...context, record, form, language, wording };
  const { addressee, blocks, enclosure, copyTo = [] } = buildBody(input);
  const receipt = findFiling(record);
  const receivedOn = fillBlank(receipt && formatLetterDateTime(receipt, language));
  const lines = [
    ...new Set([
      fillBlank(office.officerName),
      office.officerDesignation.trim(),
      wording.pio[record.level],
      office.officerContact,
    ]),
  ];

  return createLetter(language, [
    createParagraph(
      fillBlank(record.authorityName),
      record.draft.officeAddress,
      `${wording.letterNumber} ${fillBlank(form.letterNumber)}`,
    ),
    createParagraph(common.to, ...addressee),
    createSubject(wording.subjects[kind], language),
    createParagraph(wording.reference(receivedOn, getCurrentOffice(record).referenceNumber)),
    createParagraph(common.salutation),
    ...blocks,
    createParagraph(form.additionalText),
    ...createAppealRights(input, kind),
    ...createSection(common.enclosuresHeading, [enclosure, ...toLines(form.enclosures)]),
    createSignature({ lines, place: office.place }, context.now.date, language),
    createParagraph(...copyTo),
  ]);
}

import type { CaseRecord } from '../../cases/caseSchema';
import type { LocalDateTime } from '../../dates/calendarDate';
import { normalizeText } from '../../search/text';
import { formatRupees } from '../formatRupees';
import { calculateFurtherFee, findFeeWaiver } from './furtherFee';
import { OFFICER_WORDING } from './letterFrame';
import {
  canDemandFee,
  findUnsentForm,
  getOfficerForm,
  isAddressedToApplicant,
  isAppealableKind,
  listDecisions,
  listHeldQuestions,
  listSelectedQuestions,
  namesApplicant,
  type OfficerLetterKind,
} from './officerForm';

export interface OfficerFault {
  code:
    | 'authorityRequired'
    | 'applicantNameRequired'
    | 'addressRequired'
    | 'officerNameRequired'
    | 'designationRequired'
    | 'appellateOfficerRequired'
    | 'appellateAddressRequired'
    | 'recipientRequired'
    | 'selectionRequired'
    | 'answerRequired'
    | 'reasonsRequired'
    | 'clauseRequired'
    | 'nothingWithheld'
    | 'nothingSupplied'
    | 'feeRequired'
    | 'invalidPageCount'
    | 'invalidFeePerPage'
    | 'invalidOtherCharges'
    | 'calculationRequired'
    | 'feeNoticeLate'
    | 'feeNoticeToBpl'
    | 'editOmitsReasons'
    | 'editOmitsAppealPeriod'
    | 'editOmitsAppellateAuthority'
    | 'editOmitsOfficer';
  /** The `DecisionItem` at fault. */
  decisionId?: string;
}

type Code = OfficerFault['code'];

export const FEE_WAIVER_FAULTS = {
  late: 'feeNoticeLate',
  belowPovertyLine: 'feeNoticeToBpl',
} as const;

/** Matched against normalised text. */
const APPEAL_PERIOD_PATTERN = /(?:\b30|thirty|तीस)\)? (?:\(\S+\) )?(?:days|दिन|दिवस)/;

function listFaults(
  isFaultyByCode: Partial<Record<Code, boolean>>,
  decisionId?: string,
): OfficerFault[] {
  return (Object.keys(isFaultyByCode) as Code[])
    .filter((code) => isFaultyByCode[code])
    .map((code) => ({ code, decisionId }));
}

function validateDecisions(record: CaseRecord, kind: OfficerLetterKind): OfficerFault[] {
  const decisions = listDecisions(record, kind);
  const isPartial = kind === 'partialSupply';
  return [
    ...decisions.flatMap(({ id, access, clauses, text, textKind }) =>
      listFaults(
        {
          clauseRequired: access !== 'supplied' && clauses.length === 0,
          [`${textKind}Required`]: !text.trim(),
        },
        id,
      ),
    ),
    ...listFaults({
      nothingWithheld: isPartial && decisions.every(({ access }) => access === 'supplied'),
      nothingSupplied: isPartial && decisions.every(({ access }) => access === 'withheld'),
    }),
  ];
}

function validateFee(
  record: CaseRecord,
  kind: OfficerLetterKind,
  now: LocalDateTime,
): OfficerFault[] {
  if (!canDemandFee(kind)) return [];
  const isNotice = kind === 'feeNotice';
  const waiver = findFeeWaiver(record, now);
  const form = getOfficerForm(record, kind);
  const fee = calculateFurtherFee(form);
  if (waiver) return isNotice ? [{ code: FEE_WAIVER_FAULTS[waiver] }] : [];
  return listFaults({
    invalidPageCount: Number.isNaN(fee.pageCount),
    invalidFeePerPage: Number.isNaN(fee.feePerPage),
    invalidOtherCharges: Number.isNaN(fee.otherCharges),
    calculationRequired: fee.otherCharges > 0 && !form.otherChargesCalculation.trim(),
    feeRequired: isNotice && fee.total === 0,
  });
}

function normalizePassage(text: string): string {
  return normalizeText(text)
    .replace(/[\s,.;:।]+/g, ' ')
    .trim();
}

/** An edited letter must still contain what s.7(3), s.7(8), s.10(2) and s.11(4) require. */
function validateEdit(record: CaseRecord, kind: OfficerLetterKind): OfficerFault[] {
  const edit = record.letterEdits[kind];
  const office = findUnsentForm(record, kind)?.office;
  if (!edit || !office || !isAppealableKind(kind) || kind === 'reply') return [];
  const editedText = normalizePassage(edit.text);
  const omitsPassage = (...passages: string[]): boolean =>
    passages.some((passage) => !editedText.includes(normalizePassage(passage)));
  const { section } = OFFICER_WORDING[edit.language];
  return listFaults({
    editOmitsReasons: listDecisions(record, kind).some(
      ({ access, text, textKind, clauses }) =>
        textKind === 'reasons' &&
        omitsPassage(text, ...(access === 'supplied' ? [] : clauses.map(section))),
    ),
    editOmitsAppealPeriod: !APPEAL_PERIOD_PATTERN.test(editedText),
    editOmitsAppellateAuthority: omitsPassage(
      `${office.appellateOfficer} ${office.appellateAddress}`,
    ),
    editOmitsOfficer:
      kind === 'partialSupply' && omitsPassage(office.officerName, office.officerDesignation),
  });
}

/** A waiver removes the fee from a generated partial supply, but not from an earlier edit of it. */
function validateEditedFee(
  record: CaseRecord,
  kind: OfficerLetterKind,
  now: LocalDateTime,
): OfficerFault[] {
  const waiver = kind === 'partialSupply' && findFeeWaiver(record, now);
  const { total } = calculateFurtherFee(getOfficerForm(record, kind));
  const demandsFee = total > 0 && record.letterEdits[kind]?.text.includes(formatRupees(total));
  return waiver && demandsFee ? [{ code: FEE_WAIVER_FAULTS[waiver] }] : [];
}

export function validateOfficerForm(
  record: CaseRecord,
  kind: OfficerLetterKind,
  now: LocalDateTime,
): OfficerFault[] {
  const form = getOfficerForm(record, kind);
  const { office } = form;
  const isAppealable = isAppealableKind(kind);
  return [
    ...validateDecisions(record, kind),
    ...validateFee(record, kind, now),
    ...listFaults({
      recipientRequired: !isAddressedToApplicant(kind) && !form.recipientName.trim(),
      selectionRequired:
        listHeldQuestions(record).length > 0 && listSelectedQuestions(record, form).length === 0,
      applicantNameRequired: namesApplicant(kind) && !record.draft.applicantName.trim(),
      addressRequired: namesApplicant(kind) && !record.draft.address.trim(),
      authorityRequired: !record.authorityName.trim(),
      officerNameRequired: !office.officerName.trim(),
      designationRequired: !office.officerDesignation.trim(),
      appellateOfficerRequired: isAppealable && !office.appellateOfficer.trim(),
      appellateAddressRequired: isAppealable && !office.appellateAddress.trim(),
    }),
  ];
}

export function validateOfficerExport(
  record: CaseRecord,
  kind: OfficerLetterKind,
  now: LocalDateTime,
): OfficerFault[] {
  return [
    ...validateOfficerForm(record, kind, now),
    ...validateEdit(record, kind),
    ...validateEditedFee(record, kind, now),
  ];
}

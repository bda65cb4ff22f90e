import { z } from 'zod/mini';

import type { CaseRecord, Draft } from '../../cases/caseSchema';
import { updateDraft } from '../../cases/updateCase';
import type { CalendarDate } from '../../dates/calendarDate';
import type { Jurisdiction } from '../../jurisdictions/jurisdiction';
import {
  findUnsentForm,
  getOfficerForm,
  type OfficerLetterKind,
  updateOfficerForm,
} from './officerForm';
import { type OfficeDetails, type OfficerForm, officerFormSchema } from './officerSchema';
import { suggestResponseDate, suggestThirdParty } from './referralLetters';

/** The preview sets the language, and the dispatch sets `sentEventId`. */
const editableFieldsSchema = z.omit(officerFormSchema, { language: true, sentEventId: true });

export type OfficerLetterValues = Omit<OfficerForm, 'language' | 'sentEventId'> &
  Pick<CaseRecord, 'authorityName'> &
  Pick<Draft, 'officeAddress' | 'applicantName' | 'address'>;

/** The unsent form or else a new one, prefilled from `office`, `jurisdiction` and the case. */
export function toOfficerLetterValues(
  record: CaseRecord,
  kind: OfficerLetterKind,
  office: OfficeDetails,
  jurisdiction: Jurisdiction | undefined,
  today: CalendarDate,
): OfficerLetterValues {
  const { officeAddress, applicantName, address } = record.draft;
  const fields = findUnsentForm(record, kind) ?? {
    ...getOfficerForm(record, kind),
    office,
    feePerPage: String(jurisdiction?.copyFeePerPage.value ?? ''),
    responseDate: suggestResponseDate(record, today),
    ...(kind === 'thirdPartyDecision' && suggestThirdParty(record)),
  };
  return {
    ...fields,
    authorityName: record.authorityName,
    officeAddress,
    applicantName,
    address,
  };
}

export function applyOfficerLetterValues(
  record: CaseRecord,
  kind: OfficerLetterKind,
  values: OfficerLetterValues,
): CaseRecord {
  const { authorityName, officeAddress, applicantName, address } = values;
  const updated = updateDraft(
    { ...record, authorityName },
    { officeAddress, applicantName, address },
  );
  // Parsing copies the nested values, which react-hook-form mutates.
  return updateOfficerForm(updated, kind, editableFieldsSchema.parse(values));
}

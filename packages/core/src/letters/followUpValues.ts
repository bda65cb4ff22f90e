import { type Applicant, pickApplicant } from '../cases/applicant';
import type { CaseRecord } from '../cases/caseSchema';
import { updateDraft } from '../cases/updateCase';
import type { ComplaintForm, FirstAppealForm, Particulars, SecondAppealForm } from './formSchemas';
import { type FollowUpKind, getLetterForm, updateLetterForm } from './letterForms';
import { getParticulars, updateParticulars } from './particulars';

/** The fields of every kind of follow-up. A form holds, and its screen reads, only its own kind's. */
export type FollowUpValues = Applicant &
  Omit<FirstAppealForm & SecondAppealForm & ComplaintForm, 'language'> & {
    particulars: Particulars;
  };

export function toFollowUpValues(
  record: CaseRecord,
  kind: FollowUpKind,
  rememberedApplicant: Applicant,
): FollowUpValues {
  const { language, ...fields } = getLetterForm(record, kind);
  const { draft } = record;
  const hasApplicant = draft.applicantName || draft.address || record[`${kind}Form`];
  // The BPL claim belongs to the request as it was filed, so it is never taken from another case.
  const applicant = hasApplicant
    ? pickApplicant(draft)
    : { ...rememberedApplicant, bpl: draft.bpl };
  const { requestSummary, ...parties } = getParticulars(record);
  // The parties are derived from the first appeal's fields, so a copy in that form would go stale.
  const particulars = { requestSummary, ...(kind !== 'firstAppeal' && parties) };
  return { ...fields, ...applicant, particulars } as FollowUpValues;
}

export function applyFollowUpValues(
  record: CaseRecord,
  kind: FollowUpKind,
  values: FollowUpValues,
): CaseRecord {
  const { applicantName, address, phone, email, place, bpl, particulars, ...fields } = values;
  const updated = updateLetterForm(updateDraft(record, pickApplicant(values)), kind, fields);
  return updateParticulars(updated, particulars);
}

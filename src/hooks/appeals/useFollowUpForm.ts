import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { updateDraft } from '@arzi/core/cases/updateCase';
import type {
  ComplaintForm,
  FirstAppealForm,
  Particulars,
  SecondAppealForm,
} from '@arzi/core/letters/formSchemas';
import { type FollowUpKind, getLetterForm, updateLetterForm } from '@arzi/core/letters/letterForms';
import { getParticulars, updateParticulars } from '@arzi/core/letters/particulars';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useRememberApplicant } from '@/hooks/letters/useRememberApplicant';
import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';
import { useFormChange } from '@/hooks/useFormChange';
import { type Applicant, pickApplicant } from '@/stores/applicantStore';

/** The fields of every kind of follow-up. A form holds, and its screen reads, only its own kind's. */
export type FollowUpValues = Applicant &
  Omit<FirstAppealForm & SecondAppealForm & ComplaintForm, 'language'> & {
    particulars: Particulars;
  };

interface FollowUpFormState {
  form: UseFormReturn<FollowUpValues>;
  autosave: Autosave<FollowUpValues>;
  /** The case with the form's values, whether or not they are stored yet. */
  record: CaseRecord;
}

function getInitialValues(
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

function applyValues(record: CaseRecord, kind: FollowUpKind, values: FollowUpValues): CaseRecord {
  const { applicantName, address, phone, email, place, bpl, particulars, ...fields } = values;
  const updated = updateLetterForm(updateDraft(record, pickApplicant(values)), kind, fields);
  return updateParticulars(updated, particulars);
}

export function useFollowUpForm(
  storedRecord: CaseRecord,
  kind: FollowUpKind,
  rememberedApplicant: Applicant,
): FollowUpFormState {
  const { updateCase } = useCaseActions();
  const [defaultValues] = useState(() => getInitialValues(storedRecord, kind, rememberedApplicant));
  const form = useForm({ defaultValues });
  const rememberApplicant = useRememberApplicant(defaultValues);
  const autosave = useAutosave(async (values: FollowUpValues) => {
    await updateCase(storedRecord.id, (record) => applyValues(record, kind, values));
    await rememberApplicant(values);
  });
  useFormChange(form, autosave.schedule);
  const values = useWatch({ control: form.control }) as FollowUpValues;
  return { form, autosave, record: applyValues(storedRecord, kind, values) };
}

import type { CaseRecord, FirstAppealForm } from '@arzi/core/cases/caseSchema';
import type { PaymentMode } from '@arzi/core/cases/feeModes';
import { updateDraft } from '@arzi/core/cases/updateCase';
import type { AppealGround } from '@arzi/core/letters/appealGrounds';
import { getFirstAppealForm, updateFirstAppealForm } from '@arzi/core/letters/firstAppealForm';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useRememberApplicant } from '@/hooks/letters/useRememberApplicant';
import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';
import { useFormChange } from '@/hooks/useFormChange';
import { type Applicant, pickApplicant } from '@/stores/applicantStore';

export type FirstAppealValues = Applicant &
  Omit<FirstAppealForm, 'language' | 'grounds' | 'feeMode'> & {
    /** Null until the user chooses; the grounds then follow the timeline. */
    grounds: AppealGround[] | null;
    feeMode: PaymentMode | null;
  };

interface FirstAppealFormState {
  form: UseFormReturn<FirstAppealValues>;
  autosave: Autosave<FirstAppealValues>;
  /** The case with the form's values, whether or not they are stored yet. */
  record: CaseRecord;
}

function getInitialValues(record: CaseRecord, rememberedApplicant: Applicant): FirstAppealValues {
  const { language, grounds = null, feeMode = null, ...fields } = getFirstAppealForm(record);
  const { draft } = record;
  const hasApplicant = draft.applicantName || draft.address || record.firstAppealForm;
  // The BPL claim belongs to the request as it was filed, so it is never taken from another case.
  const applicant = hasApplicant
    ? pickApplicant(draft)
    : { ...rememberedApplicant, bpl: draft.bpl };
  return { ...fields, ...applicant, grounds, feeMode };
}

function applyValues(record: CaseRecord, values: FirstAppealValues): CaseRecord {
  const { applicantName, address, phone, email, place, bpl, grounds, feeMode, ...fields } = values;
  return updateFirstAppealForm(updateDraft(record, pickApplicant(values)), {
    ...fields,
    grounds: grounds ?? undefined,
    feeMode: feeMode ?? undefined,
  });
}

export function useFirstAppealForm(
  storedRecord: CaseRecord,
  rememberedApplicant: Applicant,
): FirstAppealFormState {
  const { updateCase } = useCaseActions();
  const [defaultValues] = useState(() => getInitialValues(storedRecord, rememberedApplicant));
  const form = useForm({ defaultValues });
  const rememberApplicant = useRememberApplicant(defaultValues);
  const autosave = useAutosave(async (values: FirstAppealValues) => {
    await updateCase(storedRecord.id, (record) => applyValues(record, values));
    await rememberApplicant(values);
  });
  useFormChange(form, autosave.schedule);
  const values = useWatch({ control: form.control }) as FirstAppealValues;
  return { form, autosave, record: applyValues(storedRecord, values) };
}

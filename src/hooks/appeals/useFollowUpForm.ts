import type { Applicant } from '@arzi/core/cases/applicant';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import {
  applyFollowUpValues,
  type FollowUpValues,
  toFollowUpValues,
} from '@arzi/core/letters/followUpValues';
import type { FollowUpKind } from '@arzi/core/letters/letterForms';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useRememberApplicant } from '@/hooks/letters/useRememberApplicant';
import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';
import { useFormChange } from '@/hooks/useFormChange';

interface FollowUpFormState {
  form: UseFormReturn<FollowUpValues>;
  autosave: Autosave<FollowUpValues>;
  /** The case with the form's values, whether or not they are stored yet. */
  record: CaseRecord;
}

export function useFollowUpForm(
  storedRecord: CaseRecord,
  kind: FollowUpKind,
  rememberedApplicant: Applicant,
): FollowUpFormState {
  const { updateCase } = useCaseActions();
  const [defaultValues] = useState(() => toFollowUpValues(storedRecord, kind, rememberedApplicant));
  const form = useForm({ defaultValues });
  const rememberApplicant = useRememberApplicant(defaultValues);
  const autosave = useAutosave(async (values: FollowUpValues) => {
    await updateCase(storedRecord.id, (record) => applyFollowUpValues(record, kind, values));
    await rememberApplicant(values);
  });
  useFormChange(form, autosave.schedule);
  const values = useWatch({ control: form.control }) as FollowUpValues;
  return { form, autosave, record: applyFollowUpValues(storedRecord, kind, values) };
}

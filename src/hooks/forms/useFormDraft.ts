import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAutosave } from '@/hooks/useAutosave';
import { useCaseLoadStatus } from '@/hooks/useCase';
import { useFormChange } from '@/hooks/useFormChange';
import { useRecord } from '@/hooks/useRecord';
import { useAppRuntime } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';
import {
  createFormDraftStore,
  type FormDraftKey,
  isDraftSaved,
  removeFormDrafts,
} from '@/stores/formDraftStore';

interface FormDraftState {
  /** The form opened with the values of an earlier process. */
  isRestored: boolean;
  removeDraft: () => Promise<unknown>;
}

/**
 * Stores the form's values as they change, and restores them after the process was killed, unless
 * `areValuesSaved` finds that the edited record already holds them.
 */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  key: FormDraftKey | undefined,
  areValuesSaved: (values: Values) => boolean,
): FormDraftState {
  const { status, value, update } = useRecord(createFormDraftStore);
  const matchesKey = (draft: FormDraftKey): boolean =>
    draft.formName === key?.formName && draft.caseId === key.caseId;
  // A failed write is not reported here: the values stay on screen, and Save reports its own.
  const { schedule, flush } = useAutosave((values: Values | undefined) =>
    update((stored) => {
      const others = removeFormDrafts(stored, matchesKey);
      return key && values ? { drafts: [...others.drafts, { ...key, values }] } : others;
    }),
  );
  useFormChange(form, (values) => {
    const isDirty = JSON.stringify(values) !== JSON.stringify(form.formState.defaultValues);
    schedule(isDirty ? values : undefined);
  });

  const [initialDraft, setInitialDraft] = useState<{ values?: FieldValues }>();
  const caseStore = useAppRuntime().registry.resolve(createCaseStore);
  const isLoaded = ![status, useCaseLoadStatus()].includes('loading');
  if (!initialDraft && isLoaded) {
    const draft = value.drafts.find(matchesKey);
    const isUnsaved =
      draft &&
      !isDraftSaved(draft, caseStore.getState().cases) &&
      !areValuesSaved({ ...form.getValues(), ...draft.values });
    setInitialDraft(isUnsaved ? draft : {});
  }
  const restoreValues = useEffectEvent((values: FieldValues) =>
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true }),
  );
  useEffect(() => {
    if (initialDraft?.values) restoreValues(initialDraft.values);
  }, [initialDraft]);

  return {
    isRestored: initialDraft?.values !== undefined,
    removeDraft() {
      setInitialDraft({});
      schedule(undefined);
      return flush();
    },
  };
}

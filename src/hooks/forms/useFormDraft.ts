import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAutosave } from '@/hooks/useAutosave';
import { useCaseLoadStatus } from '@/hooks/useCase';
import { useFormChange } from '@/hooks/useFormChange';
import { useRecord } from '@/hooks/useRecord';
import { createFormDraftStore, type FormDraftKey, removeFormDrafts } from '@/stores/formDraftStore';

import { applyChangedValues, getChangedValues } from './changedValues';

export interface DraftOptions<Values> extends FormDraftKey {
  /**
   * Whether the cases already hold `draft`. A draft outlives its Save if the process is killed, or
   * a write fails, before its removal.
   */
  isSaved: (draft: FormDraftKey & { values: Values }) => boolean;
  /** Fields that an edit's draft holds even if unchanged, because their default depends on today. */
  retainedFields?: readonly string[];
}

interface FormDraftState {
  /** The form opened with the values of an earlier process. */
  isRestored: boolean;
  removeDraft: () => Promise<unknown>;
}

/** Stores the form's values as they change, and restores them after the process was killed. */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { isSaved, retainedFields = [], ...key }: DraftOptions<Values>,
): FormDraftState {
  const { status, value, update } = useRecord(createFormDraftStore);
  // An imported event's id equals its type, so its editor has the `formName` of a new event.
  const matchesForm = (draft: FormDraftKey): boolean =>
    draft.formName === key.formName &&
    draft.caseId === key.caseId &&
    Boolean(draft.createdId) === Boolean(key.createdId);
  // A failed write is not reported here: the values stay on screen, and Save reports its own.
  const { schedule, flush } = useAutosave((values: FieldValues | undefined) =>
    update((stored) => {
      const others = removeFormDrafts(stored, matchesForm);
      return values ? { drafts: [...others.drafts, { ...key, values }] } : others;
    }),
  );
  useFormChange(form, (values) => {
    const changedValues = getChangedValues(values, form.formState.defaultValues);
    const retainedValues = Object.fromEntries(retainedFields.map((name) => [name, values[name]]));
    // An edit omits unchanged fields, which would revert what another form saves in the meantime.
    const draftValues = key.createdId ? values : { ...retainedValues, ...changedValues };
    schedule(Object.keys(changedValues).length > 0 ? draftValues : undefined);
  });

  const [initialDraft, setInitialDraft] = useState<{ values?: Values; isSaved?: boolean }>();
  const isLoaded = ![status, useCaseLoadStatus()].includes('loading');
  if (!initialDraft && isLoaded) {
    const stored = value.drafts.find(matchesForm);
    const draft = stored && {
      ...stored,
      values: applyChangedValues(form.getValues(), stored.values),
    };
    setInitialDraft(draft && isSaved(draft) ? { isSaved: true } : { values: draft?.values });
  }
  const applyInitialDraft = useEffectEvent(() => {
    if (initialDraft?.values) form.reset(initialDraft.values, { keepDefaultValues: true });
    // Left in place, a saved draft would count as unsaved once its record changes.
    else if (initialDraft?.isSaved) schedule(undefined);
  });
  useEffect(() => applyInitialDraft(), [initialDraft]);

  return {
    isRestored: initialDraft?.values !== undefined,
    removeDraft() {
      setInitialDraft({});
      schedule(undefined);
      return flush();
    },
  };
}

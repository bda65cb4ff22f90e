import { useRef, useState } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
  useWatch,
} from 'react-hook-form';

import { useSaveErrorMessage } from '@/hooks/useReportedSave';

import { createResolver, type FieldMessage } from './createResolver';
import { type DraftOptions, useFormDraft } from './useFormDraft';

export interface EditorForm<Values extends FieldValues> {
  control: Control<Values>;
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** The form shows unsaved values from before the process was killed. */
  isRestored: boolean;
  discardChanges: () => void;
  /** The cause of the last failed write. */
  saveError: string | undefined;
  /** True from the moment of a successful write, before the next render. */
  isSaved: () => boolean;
  /** For a write that makes the typed values irrelevant, such as deleting what they edit. */
  markSaved: () => void;
  /** Runs `write` if the values are valid. Resolves to whether they were stored. */
  submit: (write: (values: Values) => Promise<void>) => Promise<boolean>;
}

interface EditorFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  validate: (values: Values) => FieldMessage[];
  draft: DraftOptions<Values>;
}

/** A form with a Save button. */
export function useEditorForm<Values extends FieldValues>({
  defaultValues,
  validate,
  draft,
}: EditorFormOptions<Values>): EditorForm<Values> {
  const getErrorMessage = useSaveErrorMessage();
  const [saveError, setSaveError] = useState<string>();
  const isSaved = useRef(false);
  const form = useForm<Values>({ defaultValues, resolver: createResolver(validate) });
  const { control, handleSubmit, formState } = form;
  const { isRestored, removeDraft } = useFormDraft(form, draft);
  return {
    control,
    values: useWatch({ control }) as Values,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    isRestored: isRestored && formState.isDirty,
    discardChanges() {
      form.reset();
      void removeDraft();
    },
    saveError,
    isSaved: () => isSaved.current,
    markSaved() {
      isSaved.current = true;
      void removeDraft();
    },
    async submit(write) {
      // A second tap while the screen closes must not save or navigate again.
      if (isSaved.current) return false;
      setSaveError(undefined);
      await handleSubmit(async (values) => {
        await write(values);
        isSaved.current = true;
        void removeDraft();
      })().catch((error) => setSaveError(getErrorMessage(error)));
      return isSaved.current;
    },
  };
}

import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { addNote } from '@arzi/core/cases/updateCase';
import { validateNote } from '@arzi/core/cases/validateText';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';

import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';

import { useCaseUpdate } from './useCaseUpdate';

interface NoteComposer {
  text: string;
  /** True after an attempt to add the current text. */
  isSubmitted: boolean;
  isSubmitting: boolean;
  autosave: Autosave<string>;
  changeText: (text: string) => void;
  submitNote: () => Promise<void>;
}

/** The new-note field. Its text is stored with the case as it is typed, valid or not. */
export function useNoteComposer(record: CaseRecord): NoteComposer {
  const { updateCase } = useCaseActions();
  const applyUpdate = useCaseUpdate(record.id);
  const { control, formState, getValues, setValue, handleSubmit, reset } = useForm({
    defaultValues: { text: record.pendingNoteText },
  });
  const autosave = useAutosave((pendingNoteText: string) =>
    updateCase(record.id, (latest) =>
      latest.pendingNoteText === pendingNoteText ? latest : { ...latest, pendingNoteText },
    ),
  );

  async function submitNote(): Promise<void> {
    let addedText: string | undefined;
    await handleSubmit(async ({ text }) => {
      if (validateNote(text).length > 0) return;
      const note = { id: randomUUID(), text: text.trim(), createdAt: new Date().toISOString() };
      if (await applyUpdate((latest) => addNote(latest, note))) addedText = text;
    })();
    if (addedText === undefined) return;
    // Keeps what was typed during the write, and supersedes a pending save of the added text.
    const remainingText = getValues('text').replace(addedText, '');
    reset({ text: remainingText });
    autosave.schedule(remainingText);
    await autosave.flush();
  }

  return {
    text: useWatch({ control, name: 'text' }),
    isSubmitted: formState.isSubmitted,
    isSubmitting: formState.isSubmitting,
    autosave,
    changeText(text) {
      setValue('text', text);
      autosave.schedule(text);
    },
    submitNote,
  };
}

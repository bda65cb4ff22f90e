import { useFormContext } from 'react-hook-form';

import { createEmptyQuestion, type DraftValues } from '@/hooks/wizard/draftValues';

/** Returns a function that appends those of `texts` that the form does not have yet. */
export function useAddQuestions(): (texts: string[], replacesExisting?: boolean) => void {
  const { getValues, setValue } = useFormContext<DraftValues>();
  return (texts, replacesExisting) => {
    const existing = getValues('questions').filter(({ text }) => !replacesExisting && text.trim());
    const added = texts
      .filter((text) => !existing.some((question) => question.text === text))
      .map((text) => ({ ...createEmptyQuestion(), text }));
    setValue('questions', [...existing, ...added]);
  };
}

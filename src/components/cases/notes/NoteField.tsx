import { MAX_NOTE_LENGTH } from '@arzi/core/cases/limits';
import { validateNote } from '@arzi/core/cases/validateText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledField, type LabeledFieldProps } from '@/components/ui/LabeledField';

/** A long note scrolls inside the field, so that its error and its button stay in view. */
const FIELD_HEIGHT = { minHeight: 96, maxHeight: 220 };

export function NoteField({
  isRequired,
  ...fieldProps
}: LabeledFieldProps & { isRequired: boolean }): ReactElement {
  const { t } = useTranslation('cases');
  const [fault] = validateNote(fieldProps.value);
  let error: string | undefined;
  if (fault?.code === 'noteTooLong')
    error = t('notes.noteTooLong', { length: fault.count, limit: fault.limit });
  else if (fault && isRequired) error = t('notes.noteRequired');
  return (
    <LabeledField
      {...fieldProps}
      multiline
      characterLimit={MAX_NOTE_LENGTH}
      error={error}
      style={FIELD_HEIGHT}
    />
  );
}

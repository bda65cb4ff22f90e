import type { Note } from '@arzi/core/cases/caseSchema';
import { saveNote } from '@arzi/core/cases/updateCase';
import { validateNote } from '@arzi/core/cases/validateText';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SaveFailureNotice, SaveIndicator } from '@/components/ui/SaveIndicator';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';

import { NoteField } from './NoteField';

/** Saves a note as it is edited. Empty or over-long text stays on screen and is not stored. */
export function NoteEditor({ caseId, note }: { caseId: string; note: Note }): ReactElement {
  const { t } = useTranslation(['cases', 'common']);
  const navigation = useAppNavigation();
  const { updateCase } = useCaseActions();
  const [originalText] = useState(note.text);
  const [text, setText] = useState(note.text);
  const autosave = useAutosave((validText: string) =>
    updateCase(caseId, (record) => saveNote(record, { ...note, text: validText })),
  );
  const isValid = validateNote(text).length === 0;

  function changeText(nextText: string): void {
    setText(nextText);
    if (validateNote(nextText).length === 0) autosave.schedule(nextText);
  }

  return (
    <Screen
      title={t('notes.edit')}
      trailing={<SaveIndicator status={isValid ? autosave.status : 'failed'} />}
      footer={
        <>
          <Button
            variant="outlined"
            label={t('common:action.undo')}
            disabled={text === originalText}
            onPress={() => changeText(originalText)}
          />
          <Button grow label={t('common:action.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <SaveFailureNotice autosave={autosave} />
      <NoteField
        isRequired
        autoFocus
        label={t('notes.text')}
        value={text}
        onChangeText={changeText}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={text !== note.text}
        canLeave={() => isValid && autosave.flush()}
      />
    </Screen>
  );
}

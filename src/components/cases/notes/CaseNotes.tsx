import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SaveFailureNotice } from '@/components/ui/SaveIndicator';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useNoteComposer } from '@/hooks/cases/useNoteComposer';

import { NoteCard } from './NoteCard';
import { NoteField } from './NoteField';

/** The Notes tab. It stays mounted while hidden, so that text which failed to save is kept. */
export function CaseNotes({
  record,
  isVisible,
}: {
  record: CaseRecord;
  isVisible: boolean;
}): ReactElement {
  const { t } = useTranslation('cases');
  const { text, isSubmitted, isSubmitting, autosave, changeText, submitNote } =
    useNoteComposer(record);
  return (
    <>
      <UnsavedChangesGuard
        hasUnsavedChanges={text !== record.pendingNoteText}
        canLeave={autosave.flush}
      />
      {isVisible && (
        <>
          <SurfaceCard>
            <NoteField
              label={t('notes.new')}
              placeholder={t('notes.placeholder')}
              hint={t('notes.hint')}
              isRequired={isSubmitted}
              value={text}
              onChangeText={changeText}
              onBlur={() => void autosave.flush()}
            />
            <SaveFailureNotice autosave={autosave} />
            <Button
              compact
              variant="tinted"
              icon="add"
              label={t('notes.add')}
              busy={isSubmitting}
              onPress={() => void submitNote()}
            />
          </SurfaceCard>
          {[...record.notes].reverse().map((note) => (
            <NoteCard key={note.id} caseId={record.id} note={note} />
          ))}
        </>
      )}
    </>
  );
}

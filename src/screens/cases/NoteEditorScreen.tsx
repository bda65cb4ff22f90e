import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { NoteEditor } from '@/components/cases/notes/NoteEditor';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function NoteEditorScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const { caseId, noteId } = useRouteParams<'NoteEditor'>();
  return (
    <CaseLoader caseId={caseId}>
      {(record) => {
        const note = record.notes.find(({ id }) => id === noteId);
        if (note) return <NoteEditor key={noteId} caseId={caseId} note={note} />;
        return (
          <Screen title={t('notes.edit')}>
            <EmptyPlaceholder icon="document-text-outline" title={t('notes.missing')} />
          </Screen>
        );
      }}
    </CaseLoader>
  );
}

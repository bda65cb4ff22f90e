import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useOutputNote } from '@/hooks/ai/useOutputNote';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { CaseSheet } from './CaseSheet';

export function SaveNoteButton({ output }: { output: string }): ReactElement {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  const { savedCaseId, saveToCase } = useOutputNote(output);
  const [isOpen, setIsOpen] = useState(false);

  if (savedCaseId) {
    const onPress = (): void =>
      navigation.navigate('CaseDetail', { caseId: savedCaseId, tab: 'notes' });
    return (
      <InlineNotice
        tone="green"
        icon="checkmark-circle"
        message={t('note.saved')}
        actions={[{ label: t('note.openCase'), onPress }]}
      />
    );
  }
  return (
    <>
      <Button icon="folder-outline" label={t('note.save')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CaseSheet
          onClose={() => setIsOpen(false)}
          onSelect={({ id }) => {
            setIsOpen(false);
            void saveToCase(id);
          }}
        />
      )}
    </>
  );
}

import type { LetterSource } from '@arzi/core/letters/currentLetter';
import { saveLetterEdit } from '@arzi/core/letters/savedLetters';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveScreen } from '@/components/ui/AutosaveScreen';
import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { LabeledField } from '@/components/ui/LabeledField';
import { useLetter } from '@/hooks/letters/useLetter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';

import { LetterDetail } from './LetterDetail';

export function LetterEditor(source: LetterSource): ReactElement {
  const { t } = useTranslation(['letters', 'common']);
  const navigation = useAppNavigation();
  const { updateCase } = useCaseActions();
  const { kind, generated, filing, text: initialText } = useLetter(source);
  const [text, setText] = useState(initialText);
  const autosave = useAutosave((editedText: string) =>
    updateCase(source.record.id, (record) => saveLetterEdit(record, kind, generated, editedText)),
  );
  if (filing) return <LetterDetail {...source} />;
  return (
    <AutosaveScreen
      autosave={autosave}
      leading="close"
      title={t('edit.header')}
      caption={t(`kind.${kind}.name`)}
      footer={<Button grow label={t('common:action.done')} onPress={() => navigation.goBack()} />}
    >
      <InlineNotice message={t('edit.hint')} />
      <LabeledField
        multiline
        scrollEnabled={false}
        label={t('edit.label')}
        hint={text.trim() ? undefined : t('edit.emptyHint')}
        value={text}
        onChangeText={(editedText) => {
          setText(editedText);
          autosave.schedule(editedText);
        }}
        onBlur={() => void autosave.flush()}
      />
    </AutosaveScreen>
  );
}

import type { Subject } from '@arzi/core/drafting/subject';
import { fillTemplate, findUnfilledBlanks } from '@arzi/core/drafting/template';
import type { Language } from '@arzi/core/language';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { HighlightedText } from '@/components/guide/HighlightedText';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useAddQuestions } from '@/hooks/drafting/useAddQuestions';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { loadTemplates } from '@/services/content/drafting';

import { BlankSheet } from './BlankSheet';
import type { OfficeFieldName } from './OfficeFields';

interface TemplateSheetProps {
  subject: Subject;
  letterLanguage: Language;
  officeFieldNames?: OfficeFieldName[];
  onUsed?: () => void;
  onClose: () => void;
}

/** A subject's blanks, above its questions as they will read. */
export function TemplateSheet({
  subject,
  letterLanguage,
  officeFieldNames,
  onUsed,
  onClose,
}: TemplateSheetProps): ReactElement {
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const { getValues } = useFormContext<DraftValues>();
  const addQuestions = useAddQuestions();
  const blankValues = useStore(useDraftSession(), (state) => state.blankValues);
  const { value: templates, ...loadState } = useLazyValue(loadTemplates);
  const [replacesExisting, setReplacesExisting] = useState(false);
  const template = templates?.find(({ subjectId }) => subjectId === subject.id);
  const questions = template ? fillTemplate(template, letterLanguage, blankValues) : [];

  function applyTemplate(): void {
    addQuestions(questions, replacesExisting);
    onClose();
    onUsed?.();
  }

  return (
    <BlankSheet
      title={subject.title[language]}
      caption={t('template.caption')}
      blanks={template?.blanks}
      loadState={loadState}
      officeFieldNames={officeFieldNames}
      submitAction={{ label: t('template.apply'), onPress: applyTemplate }}
      onClose={onClose}
    >
      {getValues('questions').some(({ text }) => text.trim()) && (
        <CheckboxRow
          label={t('template.replace')}
          description={t('template.replaceHint')}
          checked={replacesExisting}
          onChange={setReplacesExisting}
        />
      )}
      <GroupHeading title={t('template.preview')} />
      {questions.map((text, index) => (
        <HighlightedText
          key={index}
          color="onSurfaceVariant"
          text={`${index + 1}. ${text}`}
          findHighlights={findUnfilledBlanks}
        />
      ))}
    </BlankSheet>
  );
}

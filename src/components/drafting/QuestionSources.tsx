import { getRequestQuestions } from '@arzi/core/cases/caseFacts';
import type { Subject } from '@arzi/core/drafting/subject';
import type { Language } from '@arzi/core/language';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { runAfterOverlayCloses } from '@/components/ui/ActionSheet';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import { useAddQuestions } from '@/hooks/drafting/useAddQuestions';
import { useLanguage } from '@/hooks/useLanguage';
import type { DraftValues } from '@/hooks/wizard/draftValues';

import { CasePickerSheet } from './CasePickerSheet';
import { SourceLinks } from './SourceLinks';
import { SubjectSheet } from './SubjectSheet';
import { TemplateSheet } from './TemplateSheet';

/** Adds questions from a template or an earlier case. */
export function QuestionSources({ letterLanguage }: { letterLanguage: Language }): ReactElement {
  const { t } = useTranslation('drafting');
  const language = useLanguage();
  const addQuestions = useAddQuestions();
  const suggestedSubject = useStore(useDraftSession(), (state) => state.suggestion?.subject);
  const hasQuestions = useWatch({
    compute: ({ questions }: DraftValues) => questions.some(({ text }) => text.trim()),
  });
  const [openSheet, setOpenSheet] = useState<'subjects' | 'cases' | Subject>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      {suggestedSubject && !hasQuestions && (
        <InlineNotice
          icon="document-text"
          title={suggestedSubject.title[language]}
          actions={[{ label: t('template.offer'), onPress: () => setOpenSheet(suggestedSubject) }]}
        />
      )}
      <SourceLinks subjectsLabel={t('template.browse')} onOpen={setOpenSheet} />
      {openSheet === 'subjects' && (
        <SubjectSheet
          onSelect={(subject) => runAfterOverlayCloses(() => setOpenSheet(subject))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cases' && (
        <CasePickerSheet
          onSelect={(record) => addQuestions(getRequestQuestions(record).map(({ text }) => text))}
          onClose={closeSheet}
        />
      )}
      {typeof openSheet === 'object' && (
        <TemplateSheet subject={openSheet} letterLanguage={letterLanguage} onClose={closeSheet} />
      )}
    </>
  );
}

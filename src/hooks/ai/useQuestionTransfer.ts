import { appendQuestions } from '@arzi/core/ai/draftQuestions';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCase, useCaseActions } from '@/hooks/useCase';
import { useLanguage } from '@/hooks/useLanguage';
import { preloadValue } from '@/hooks/useLazyValue';
import { useRecord } from '@/hooks/useRecord';
import { useReportedSave } from '@/hooks/useReportedSave';
import { createRequestDraft } from '@/hooks/wizard/createRequestDraft';
import { loadJurisdictions } from '@/services/content/jurisdictions';
import { showToast } from '@/services/toast';
import { createApplicantStore } from '@/stores/applicantStore';

interface QuestionTransfer {
  /** The draft that has received the questions, while it exists. */
  targetCaseId: string | undefined;
  isSaving: boolean;
  /** Appends the questions to `target`, or to a new draft, and opens it in the wizard. */
  transferQuestions: (target?: CaseRecord) => void;
}

export function useQuestionTransfer(questionTexts: string[]): QuestionTransfer {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { value: rememberedApplicant } = useRecord(createApplicantStore);
  const { addCases, updateCase } = useCaseActions();
  const reportSave = useReportedSave();
  const [savedCaseId, setSavedCaseId] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function saveQuestions(target: CaseRecord | undefined): Promise<void> {
    const questions = questionTexts.map((text) => ({ id: randomUUID(), text }));
    const record =
      target ??
      createRequestDraft(await preloadValue(loadJurisdictions), rememberedApplicant, language);
    if (target) await updateCase(record.id, (latest) => appendQuestions(latest, questions));
    else await addCases([appendQuestions(record, questions)]);
    setSavedCaseId(record.id);
    showToast('success', t('questions.added', { count: questions.length }));
    navigation.navigate('DraftWizard', { caseId: record.id });
  }

  return {
    targetCaseId: useCase(savedCaseId)?.id,
    isSaving,
    transferQuestions(target) {
      setIsSaving(true);
      void reportSave(saveQuestions(target)).then(() => setIsSaving(false));
    },
  };
}

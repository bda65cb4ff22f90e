import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { findUnfinishedDraft } from '@arzi/core/cases/unfinishedDraft';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { useQuestionTransfer } from '@/hooks/ai/useQuestionTransfer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

import { CaseRow } from './CaseRow';

export function QuestionTransferButton({ questions }: { questions: string[] }): ReactElement {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  const cases = useAppStore(createCaseStore, (state) => state.cases);
  const { targetCaseId, isSaving, transferQuestions } = useQuestionTransfer(questions);
  const [offeredDraft, setOfferedDraft] = useState<CaseRecord>();

  function handlePress(): void {
    if (targetCaseId) return navigation.navigate('DraftWizard', { caseId: targetCaseId });
    const unfinishedDraft = findUnfinishedDraft(cases.values());
    if (unfinishedDraft) setOfferedDraft(unfinishedDraft);
    else transferQuestions();
  }

  function selectTarget(target?: CaseRecord): void {
    setOfferedDraft(undefined);
    transferQuestions(target);
  }

  return (
    <>
      <Button
        label={t(targetCaseId ? 'questions.open' : 'questions.use')}
        trailingIcon="arrow-forward"
        busy={isSaving}
        onPress={handlePress}
      />
      {offeredDraft && (
        <BottomSheet
          title={t('questions.title')}
          caption={t('questions.caption')}
          onClose={() => setOfferedDraft(undefined)}
        >
          <ListRow icon="add" title={t('questions.newDraft')} onPress={selectTarget} />
          <GroupHeading title={t('questions.unfinishedDraft')} />
          <CaseRow record={offeredDraft} onSelect={selectTarget} />
        </BottomSheet>
      )}
    </>
  );
}

import { listHeldQuestions } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuestionChecklist } from '@/components/cases/QuestionChecklist';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormField } from '@/components/ui/FormField';
import type { LetterFieldsProps } from '@/hooks/officer/useOfficerLetterForm';

interface RecipientFieldsProps extends LetterFieldsProps {
  kind: 'transfer' | 'thirdPartyNotice' | 'thirdPartyDecision' | 'assistanceRequest';
}

/** For a letter to someone other than the applicant: who gets it, and which questions it concerns. */
export function RecipientFields({
  control,
  record,
  kind,
  getError,
}: RecipientFieldsProps): ReactElement {
  const { t } = useTranslation('officer');
  const { value: excludedIds, onChange: setExcludedIds } = useController({
    control,
    name: 'excludedQuestionIds',
  }).field;
  const questions = listHeldQuestions(record);
  const invertSelection = (ids: string[]): string[] =>
    questions.map(({ id }) => id).filter((id) => !ids.includes(id));
  return (
    <>
      <FormField
        control={control}
        name="recipientName"
        label={t(`recipient.name.${kind}`)}
        error={getError('recipientRequired')}
        autoCapitalize="words"
      />
      <FormField
        multiline
        control={control}
        name="recipientAddress"
        label={t('recipient.address')}
        autoCapitalize="words"
      />
      <QuestionChecklist
        label={t(kind === 'transfer' ? 'recipient.transferredQuestions' : 'recipient.questions')}
        error={getError('selectionRequired')}
        questions={questions}
        selectedIds={invertSelection(excludedIds)}
        onChange={(selectedIds) => setExcludedIds(invertSelection(selectedIds))}
      />
      {kind === 'assistanceRequest' && (
        <FormDateField
          clearable
          control={control}
          name="responseDate"
          label={t('recipient.responseDate')}
          hint={t('recipient.responseDateHint')}
        />
      )}
    </>
  );
}

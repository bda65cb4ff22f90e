import { MAX_QUESTION_COUNT } from '@arzi/core/cases/limits';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { Language } from '@arzi/core/language';
import { memo, type ReactElement, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuestionSources } from '@/components/drafting/QuestionSources';
import { UnfilledBlanks } from '@/components/drafting/UnfilledBlanks';
import { WordLimitNotice } from '@/components/drafting/WordLimitNotice';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { createEmptyQuestion, type DraftValues } from '@/hooks/wizard/draftValues';
import { useDraftErrors } from '@/hooks/wizard/useDraftErrors';

import { QuestionField } from './QuestionField';
import { StepHeading } from './StepHeading';
import { UrgencyFields } from './UrgencyFields';

interface QuestionsStepProps {
  jurisdictions: readonly Jurisdiction[];
  letterLanguage: Language;
  showsErrors: boolean;
}

/** Memoised because the wizard renders on every save. */
export const QuestionsStep = memo(function QuestionsStep({
  jurisdictions,
  letterLanguage,
  showsErrors,
}: QuestionsStepProps): ReactElement {
  const { t } = useTranslation('wizard');
  const styles = useStyles();
  const { control, getValues } = useFormContext<DraftValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });
  const errors = useDraftErrors(showsErrors);
  const [removalIndex, setRemovalIndex] = useState<number>();
  const [isAdditionRefused, setIsAdditionRefused] = useState(false);
  const counts = { total: fields.length, limit: MAX_QUESTION_COUNT };

  function addQuestion(): void {
    if (fields.length >= MAX_QUESTION_COUNT) setIsAdditionRefused(true);
    else append(createEmptyQuestion(), { focusName: `questions.${fields.length}.text` });
  }

  function requestRemoval(index: number): void {
    setIsAdditionRefused(false);
    if (getValues(`questions.${index}.text`).trim()) setRemovalIndex(index);
    else remove(index);
  }

  return (
    <>
      <StepHeading title={t('questions.title')} caption={t('questions.caption')} />
      <QuestionSources letterLanguage={letterLanguage} />
      <ErrorText message={errors.unfilledBlank} />
      <UnfilledBlanks letterLanguage={letterLanguage} />
      {fields.map(({ id }, index) => (
        <QuestionField
          key={id}
          index={index}
          questionCount={fields.length}
          error={index === 0 ? errors.questionRequired : undefined}
          onMove={move}
          onRemove={requestRemoval}
        />
      ))}
      <WordLimitNotice jurisdictions={jurisdictions} />
      <ErrorText
        message={isAdditionRefused ? t('questions.limitReached', counts) : errors.tooManyQuestions}
      />
      <Touchable
        aria-label={t('questions.add')}
        accessibilityHint={t('questions.count', counts)}
        onPress={addQuestion}
        style={styles.addButton}
      >
        <Icon name="add" color="primary" />
        <AppText variant="bodyStrong" color="primary">
          {t('questions.add')}
        </AppText>
        <AppText variant="caption" color="onSurfaceMuted">
          {t('questions.count', counts)}
        </AppText>
      </Touchable>
      <UrgencyFields />
      {removalIndex !== undefined && (
        <ConfirmDialog
          title={t('questions.removal.title', { number: removalIndex + 1 })}
          message={t('questions.removal.message')}
          confirmLabel={t('questions.removal.confirm')}
          onConfirm={() => remove(removalIndex)}
          onClose={() => setRemovalIndex(undefined)}
        />
      )}
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));

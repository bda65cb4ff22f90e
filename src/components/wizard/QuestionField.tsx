import { MAX_QUESTION_LENGTH } from '@arzi/core/cases/limits';
import { validateQuestion } from '@arzi/core/cases/validateText';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WordingHints } from '@/components/drafting/WordingHints';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useFaultMessages } from '@/hooks/letters/useFaultMessages';
import type { DraftValues } from '@/hooks/wizard/draftValues';

interface QuestionFieldProps {
  index: number;
  questionCount: number;
  error: string | undefined;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

/** Subscribes to its own question only, so typing renders no other. */
export function QuestionField({
  index,
  questionCount,
  error,
  onMove,
  onRemove,
}: QuestionFieldProps): ReactElement {
  const { t } = useTranslation('wizard');
  const getMessages = useFaultMessages();
  const { control, getValues, setValue } = useFormContext<DraftValues>();
  const text = useWatch({ control, name: `questions.${index}.text`, exact: true });
  const id = getValues(`questions.${index}.id`);
  const number = index + 1;
  return (
    <>
      <FormField
        multiline
        scrollEnabled={false}
        control={control}
        name={`questions.${index}.text`}
        label={t('questions.label', { number })}
        placeholder={index === 0 ? t('questions.placeholder') : undefined}
        characterLimit={MAX_QUESTION_LENGTH}
        error={getMessages(validateQuestion({ id, text })).questionTooLong ?? error}
        accessory={
          questionCount > 1 && (
            <Row style={{ gap: 0, marginVertical: -SPACING.sm, marginRight: -SPACING.sm }}>
              <IconButton
                plain
                icon="arrow-up"
                label={t('questions.moveUp', { number })}
                disabled={index === 0}
                onPress={() => onMove(index, index - 1)}
              />
              <IconButton
                plain
                icon="arrow-down"
                label={t('questions.moveDown', { number })}
                disabled={number === questionCount}
                onPress={() => onMove(index, index + 1)}
              />
              <IconButton
                plain
                icon="trash-outline"
                label={t('questions.remove', { number })}
                onPress={() => onRemove(index)}
              />
            </Row>
          )
        }
      />
      <WordingHints
        questionId={id}
        text={text}
        onChangeText={(newText) => setValue(`questions.${index}.text`, newText)}
      />
    </>
  );
}

import type { NumberedQuestion } from '@arzi/core/cases/caseFacts';
import { createPartValues, type SplitValues } from '@arzi/core/splitRequests/splitForm';
import { randomUUID } from 'expo-crypto';
import { Fragment, type ReactElement } from 'react';
import { type Control, Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuestionChecklist } from '@/components/cases/QuestionChecklist';
import { FormDateField } from '@/components/forms/FormDateField';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';

interface PartFieldsProps {
  control: Control<SplitValues>;
  questions: readonly NumberedQuestion[];
  asksReceipt: boolean;
}

/** The offices that took over questions. */
export function PartFields({ control, questions, asksReceipt }: PartFieldsProps): ReactElement {
  const { t } = useTranslation('splitRequests');
  const { fields, append, remove } = useFieldArray({ control, name: 'parts' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <GroupHeading
            title={t('office.title', { number: index + 1 })}
            action={
              fields.length > 1
                ? { label: t('office.remove'), onPress: () => remove(index) }
                : undefined
            }
          />
          <FormField
            control={control}
            name={`parts.${index}.officeName`}
            label={t('office.name')}
            autoCapitalize="words"
          />
          <Controller
            control={control}
            name={`parts.${index}.questionIds`}
            render={({ field, fieldState }) => (
              <QuestionChecklist
                label={t('office.questions')}
                error={fieldState.error?.message}
                questions={questions}
                selectedIds={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormField
            control={control}
            name={`parts.${index}.referenceNumber`}
            label={t('office.reference')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormField
            multiline
            control={control}
            name={`parts.${index}.officeAddress`}
            label={t('office.address')}
            autoCapitalize="words"
          />
          {asksReceipt && (
            <FormDateField
              clearable
              control={control}
              name={`parts.${index}.receivedOn`}
              label={t('office.receivedOn')}
            />
          )}
        </Fragment>
      ))}
      <Button
        variant="tinted"
        icon="add"
        label={t('office.add')}
        onPress={() => append(createPartValues(randomUUID()))}
      />
    </>
  );
}

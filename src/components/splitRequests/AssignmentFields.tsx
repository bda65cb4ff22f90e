import type { CaseFormValues } from '@arzi/core/cases/caseForm';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { LabeledField } from '@/components/ui/LabeledField';

const FIELDS = [
  ['unitName', 'name'],
  ['referenceNumber', 'reference'],
  ['address', 'address'],
] as const;

/** Edits the office and number of a part that stayed within its public authority. */
export function AssignmentFields({ control }: { control: Control<CaseFormValues> }): ReactElement {
  const { t } = useTranslation('splitRequests');
  return (
    <>
      <GroupHeading title={t('assignment.title')} />
      {FIELDS.map(([name, labelKey]) => (
        <Controller
          key={name}
          control={control}
          name={`assignment.${name}`}
          render={({ field }) => (
            <LabeledField
              label={t(`office.${labelKey}`)}
              multiline={name === 'address'}
              value={field.value ?? ''}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
    </>
  );
}

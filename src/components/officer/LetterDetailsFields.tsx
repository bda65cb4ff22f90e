import { namesApplicant } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import type { LetterFieldsProps } from '@/hooks/officer/useOfficerLetterForm';

export function LetterDetailsFields({ control, kind, getError }: LetterFieldsProps): ReactElement {
  const { t } = useTranslation('officer');
  return (
    <>
      <GroupHeading title={t('details.title')} />
      <FormField
        control={control}
        name="letterNumber"
        label={t('details.letterNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        multiline
        control={control}
        name="additionalText"
        label={t('details.additionalText')}
      />
      <FormField multiline control={control} name="enclosures" label={t('details.enclosures')} />
      {namesApplicant(kind) && (
        <>
          <GroupHeading title={t('applicant.title')} />
          <FormField
            control={control}
            name="applicantName"
            label={t('applicant.name')}
            error={getError('applicantNameRequired')}
            autoCapitalize="words"
          />
          <FormField
            multiline
            control={control}
            name="address"
            label={t('applicant.address')}
            error={getError('addressRequired')}
            autoCapitalize="words"
          />
        </>
      )}
    </>
  );
}

import type { Applicant } from '@arzi/core/cases/applicant';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormField } from '@/components/ui/FormField';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { FaultMessages } from '@/hooks/letters/useFaultMessages';
import { getNextKeyProps } from '@/hooks/useFieldChain';

/** For a form whose values include an `Applicant`. The multiline address has no Next key. */
export function ApplicantFields({ errors }: { errors: FaultMessages }): ReactElement {
  const { t } = useTranslation('letters');
  const { control, setFocus } = useFormContext<Applicant>();
  return (
    <>
      <FormField
        {...getNextKeyProps(() => setFocus('place'))}
        control={control}
        name="applicantName"
        label={t('applicant.name')}
        error={errors.applicantNameRequired}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        {...getNextKeyProps(() => setFocus('address'))}
        control={control}
        name="place"
        label={t('applicant.place')}
        hint={t('applicant.placeHint')}
        autoCapitalize="words"
      />
      <FormField
        multiline
        control={control}
        name="address"
        label={t('applicant.address')}
        hint={t('applicant.addressHint')}
        error={errors.addressRequired}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormField
        {...getNextKeyProps(() => setFocus('email'))}
        control={control}
        name="phone"
        label={t('applicant.phone')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormField
        control={control}
        name="email"
        label={t('applicant.email')}
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RowGroup>
        <FormCheckbox
          control={control}
          name="bpl"
          label={t('applicant.bpl')}
          description={t('applicant.bplHint')}
        />
      </RowGroup>
    </>
  );
}

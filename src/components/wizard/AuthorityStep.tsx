import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { ComponentProps, ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthorityFinder } from '@/components/drafting/AuthorityFinder';
import { AuthorityNameField } from '@/components/drafting/AuthorityNameField';
import { FormField } from '@/components/ui/FormField';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { useDraftErrors } from '@/hooks/wizard/useDraftErrors';
import { useDraftJurisdiction } from '@/hooks/wizard/useDraftJurisdiction';
import { useFeeModeReset } from '@/hooks/wizard/useFeeModeReset';

import { type JurisdictionChoice, JurisdictionFields } from './JurisdictionFields';
import { StepHeading } from './StepHeading';

interface AuthorityStepProps extends ComponentProps<typeof AuthorityFinder> {
  jurisdictions: readonly Jurisdiction[];
  showsErrors: boolean;
}

export function AuthorityStep({
  jurisdictions,
  letterLanguage,
  showsErrors,
  ...finderProps
}: AuthorityStepProps): ReactElement {
  const { t } = useTranslation('wizard');
  const { control, setValue } = useFormContext<DraftValues>();
  const [level, stateCode] = useWatch({ control, name: ['level', 'stateCode'] });
  const errors = useDraftErrors(showsErrors);
  useFeeModeReset(useDraftJurisdiction(jurisdictions));

  function changeJurisdiction(choice: JurisdictionChoice): void {
    setValue('level', choice.level);
    setValue('stateCode', choice.stateCode ?? null);
  }

  return (
    <>
      <StepHeading title={t('authority.title')} caption={t('authority.caption')} />
      <AuthorityFinder {...finderProps} letterLanguage={letterLanguage} />
      <AuthorityNameField letterLanguage={letterLanguage} error={errors.authorityRequired} />
      <JurisdictionFields
        value={{ level, stateCode: stateCode ?? undefined }}
        onChange={changeJurisdiction}
      />
      <FormField
        multiline
        control={control}
        name="officeAddress"
        label={t('authority.address')}
        hint={t('authority.addressHint')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="pioDesignation"
        label={t('authority.designation')}
        hint={t('authority.designationHint')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="title"
        label={t('authority.caseTitle')}
        hint={t('authority.caseTitleHint')}
      />
    </>
  );
}

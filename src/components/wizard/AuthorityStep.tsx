import {
  findJurisdiction,
  getDefaultFeeMode,
  isFeeModeEstablished,
  type Jurisdiction,
} from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { useDraftErrors } from '@/hooks/wizard/useDraftErrors';

import { type JurisdictionChoice, JurisdictionFields } from './JurisdictionFields';
import { StepHeading } from './StepHeading';

interface AuthorityStepProps {
  jurisdictions: readonly Jurisdiction[];
  showsErrors: boolean;
}

export function AuthorityStep({ jurisdictions, showsErrors }: AuthorityStepProps): ReactElement {
  const { t } = useTranslation('wizard');
  const { control, getValues, setValue } = useFormContext<DraftValues>();
  const [level, stateCode] = useWatch({ control, name: ['level', 'stateCode'] });
  const errors = useDraftErrors(showsErrors);

  function changeJurisdiction(choice: JurisdictionChoice): void {
    setValue('level', choice.level);
    setValue('stateCode', choice.stateCode ?? null);
    const jurisdiction = findJurisdiction(jurisdictions, choice.level, choice.stateCode);
    const { feeMode, feeInstrumentNumber } = getValues();
    // A mode with a number has been paid for already, so it stays, and step 3 warns about it.
    if (feeMode && (feeInstrumentNumber || isFeeModeEstablished(jurisdiction, feeMode))) return;
    setValue('feeMode', getDefaultFeeMode(jurisdiction) ?? null);
  }

  return (
    <>
      <StepHeading title={t('authority.title')} caption={t('authority.caption')} />
      <FormField
        control={control}
        name="authorityName"
        label={t('authority.name')}
        placeholder={t('authority.namePlaceholder')}
        error={errors.authorityRequired}
        autoCapitalize="words"
      />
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

import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FeeFields } from '@/components/letters/FeeFields';
import { FeeRow } from '@/components/letters/FeeRow';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { FirstAppealValues } from '@/hooks/appeals/useFirstAppealForm';

/** Who decides the appeal, and the fee that they charge. */
export function AppellateAuthorityFields({
  jurisdiction,
}: {
  jurisdiction: Jurisdiction | undefined;
}): ReactElement {
  const { t } = useTranslation(['appeals', 'letters']);
  const { control } = useFormContext<FirstAppealValues>();
  const feeRule = jurisdiction?.firstAppealFee;
  return (
    <>
      <GroupHeading title={t('authority.title')} />
      <FormField
        control={control}
        name="officerDesignation"
        label={t('authority.designation')}
        hint={t('authority.designationHint')}
        autoCapitalize="words"
      />
      <FormField
        multiline
        control={control}
        name="officeAddress"
        label={t('authority.address')}
        hint={t('authority.addressHint')}
        autoCapitalize="words"
      />
      <GroupHeading title={t('letters:fee.title')} />
      <RowGroup>
        <FeeRow feeRule="firstAppealFee" rule={feeRule} />
      </RowGroup>
      {feeRule?.value !== 0 && <FeeFields jurisdiction={jurisdiction} />}
    </>
  );
}

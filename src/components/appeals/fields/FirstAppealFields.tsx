import { calculateFirstAppealDeadline } from '@arzi/core/deadlines/appealDeadlines';
import { getFirstAppealFacts } from '@arzi/core/letters/firstAppealForm';
import type { FollowUpValues } from '@arzi/core/letters/followUpValues';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppealContents } from '@/components/appeals/AppealContents';
import { AppealGrounds } from '@/components/appeals/AppealGrounds';
import type { FollowUpFieldsProps } from '@/components/appeals/FollowUpBuilder';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';

import { AppealFeeFields } from './AppealFeeFields';

export function FirstAppealFields(props: FollowUpFieldsProps): ReactElement {
  const { record, context } = props;
  const { t } = useTranslation('appeals');
  const { control } = useFormContext<FollowUpValues>();
  return (
    <>
      <AppealGrounds
        {...props}
        kind="firstAppeal"
        facts={getFirstAppealFacts(record, context.now)}
        deadline={calculateFirstAppealDeadline(record)}
      />
      <AppealContents kind="firstAppeal" record={record} context={context}>
        <RowGroup>
          <FormCheckbox control={control} name="requestsHearing" label={t('relief.hearing')} />
        </RowGroup>
      </AppealContents>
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
      <AppealFeeFields feeRule="firstAppealFee" jurisdiction={context.jurisdiction} />
    </>
  );
}

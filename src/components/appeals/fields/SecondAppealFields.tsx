import { calculateSecondAppealDeadline } from '@arzi/core/deadlines/appealDeadlines';
import type { FollowUpValues } from '@arzi/core/letters/followUpValues';
import { getSecondAppealFacts } from '@arzi/core/letters/secondAppealForm';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppealContents } from '@/components/appeals/AppealContents';
import { AppealGrounds } from '@/components/appeals/AppealGrounds';
import type { FollowUpFieldsProps } from '@/components/appeals/FollowUpBuilder';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormField } from '@/components/ui/FormField';
import { RowGroup } from '@/components/ui/SurfaceCard';

import { AppealFeeFields } from './AppealFeeFields';
import { PartyFields } from './PartyFields';

export function SecondAppealFields(props: FollowUpFieldsProps): ReactElement {
  const { record, context } = props;
  const { t } = useTranslation('appeals');
  const { control } = useFormContext<FollowUpValues>();
  const facts = getSecondAppealFacts(record, context.now);
  const hasReply = Boolean(facts.reply ?? facts.feeDemand);
  return (
    <>
      <AppealGrounds
        {...props}
        kind="secondAppeal"
        facts={facts}
        deadline={calculateSecondAppealDeadline(record)}
      />
      <AppealContents kind="secondAppeal" record={record} context={context}>
        <RowGroup>
          <FormCheckbox control={control} name="requestsHearing" label={t('relief.videoHearing')} />
        </RowGroup>
        <FormField
          multiline
          control={control}
          name="lossDescription"
          label={t('relief.loss')}
          hint={t('relief.lossHint')}
        />
      </AppealContents>
      <PartyFields
        parties={[
          'commissionAddress',
          'addressedPio',
          hasReply && 'replyingPio',
          'appellateAuthority',
        ]}
        jurisdiction={context.jurisdiction}
      />
      <AppealFeeFields feeRule="secondAppealFee" jurisdiction={context.jurisdiction} />
    </>
  );
}

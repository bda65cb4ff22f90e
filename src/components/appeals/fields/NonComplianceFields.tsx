import { formatDate } from '@arzi/core/dates/formatDate';
import { findCurrentDeadline } from '@arzi/core/deadlines/openDeadlines';
import { isAddressedToCommission } from '@arzi/core/letters/addressee';
import type { FollowUpValues } from '@arzi/core/letters/followUpValues';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppealContents } from '@/components/appeals/AppealContents';
import type { FollowUpFieldsProps } from '@/components/appeals/FollowUpBuilder';
import { ReplyReview } from '@/components/appeals/reply/ReplyReview';
import { FormField } from '@/components/ui/FormField';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useLanguage } from '@/hooks/useLanguage';

import { PartyFields } from './PartyFields';

export function NonComplianceFields({ record, context }: FollowUpFieldsProps): ReactElement {
  const { t } = useTranslation('appeals');
  const language = useLanguage();
  const { control } = useFormContext<FollowUpValues>();
  const appealDate = findCurrentDeadline(record, 'secondAppeal', context.now)?.date;
  const addressee = isAddressedToCommission(record, 'nonCompliance')
    ? 'commissionAddress'
    : 'appellateAuthority';
  return (
    <>
      <InlineNotice
        title={t(`nonCompliance.${addressee}`)}
        message={
          appealDate
            ? t('nonCompliance.appealDeadline', { date: formatDate(appealDate, language) })
            : undefined
        }
      />
      <AppealContents kind="nonCompliance" record={record} context={context} />
      <ReplyReview record={record} />
      <FormField
        multiline
        control={control}
        name="additionalGrounds"
        label={t('grounds.additional')}
        hint={t('nonCompliance.additionalHint')}
      />
      <PartyFields parties={[addressee, 'replyingPio']} jurisdiction={context.jurisdiction} />
    </>
  );
}

import { COMPLAINT_GROUNDS } from '@arzi/core/letters/appealGrounds';
import { selectComplaintGrounds } from '@arzi/core/letters/complaintLetter';
import { FOLLOW_UP_DEFINITIONS } from '@arzi/core/letters/followUpDefinitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppealContents } from '@/components/appeals/AppealContents';
import type { FollowUpFieldsProps } from '@/components/appeals/FollowUpBuilder';
import { GroundList } from '@/components/appeals/GroundList';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { LETTER_FORM_ROUTES } from '@/hooks/letters/useOpenLetter';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { PartyFields } from './PartyFields';

const APPEAL_KINDS = ['firstAppeal', 'secondAppeal'] as const;

export function ComplaintFields({ record, context, errors }: FollowUpFieldsProps): ReactElement {
  const { t } = useTranslation(['appeals', 'nextStep']);
  const navigation = useAppNavigation();
  const selectedGrounds = selectComplaintGrounds(record, context.now);
  const appealActions = APPEAL_KINDS.filter((kind) =>
    FOLLOW_UP_DEFINITIONS[kind].isApplicable(record, context.now),
  ).map((kind) => ({
    label: t(`nextStep:action.${kind}`),
    onPress: () => navigation.replace(LETTER_FORM_ROUTES[kind], { caseId: record.id }),
  }));
  return (
    <>
      <InlineNotice
        tone="amber"
        title={t('complaint.limit.title')}
        message={t('complaint.limit.message')}
        actions={appealActions.length > 0 ? appealActions : undefined}
      />
      <GroundList
        title={t('complaint.grounds')}
        error={errors.groundRequired}
        cards={COMPLAINT_GROUNDS.map((ground) => ({
          ground,
          isSelected: selectedGrounds.includes(ground),
          title: t(`ground.${ground}.title`),
          description: t(`ground.${ground}.description`),
          tags: [t('grounds.section', { section: ground })],
        }))}
      />
      <AppealContents kind="complaint" record={record} context={context} />
      <PartyFields
        parties={['commissionAddress', 'replyingPio']}
        jurisdiction={context.jurisdiction}
      />
    </>
  );
}

import type { DatedDeadline } from '@arzi/core/deadlines/deadline';
import { PERIODS } from '@arzi/core/deadlines/periods';
import { toLines } from '@arzi/core/letters/blocks';
import { FOLLOW_UP_DEFINITIONS } from '@arzi/core/letters/followUpDefinitions';
import type { FollowUpValues } from '@arzi/core/letters/followUpValues';
import { GROUND_RULES } from '@arzi/core/letters/groundRules';
import { getLetterForm } from '@arzi/core/letters/letterForms';
import type { AppealFacts } from '@arzi/core/letters/requestFacts';
import { listGroundOptions } from '@arzi/core/letters/selectGrounds';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReplyReview } from '@/components/appeals/reply/ReplyReview';
import { FormField } from '@/components/ui/FormField';
import { InlineNotice } from '@/components/ui/InlineNotice';

import { AppealDeadline } from './AppealDeadline';
import type { FollowUpFieldsProps } from './FollowUpBuilder';
import { GroundList } from './GroundList';
import { CaseFeeCheck } from './reply/CaseFeeCheck';

interface AppealGroundsProps extends FollowUpFieldsProps {
  kind: 'firstAppeal' | 'secondAppeal';
  facts: AppealFacts;
  deadline: DatedDeadline | undefined;
}

/** What both appeals begin with: the deadline, any delay, the review of the reply and the grounds. */
export function AppealGrounds({
  kind,
  record,
  facts,
  deadline,
  errors,
}: AppealGroundsProps): ReactElement {
  const { t } = useTranslation('appeals');
  const { control } = useFormContext<FollowUpValues>();
  const options = listGroundOptions(facts, getLetterForm(record, kind).groundChoices);
  const cards = [
    ...options.filter(({ isSuggested }) => isSuggested),
    ...options.filter(({ isSuggested }) => !isSuggested),
  ].map(({ ground, isSelected, questionNumbers }) => ({
    ground,
    isSelected,
    title: t(`ground.${ground}.title`),
    description: t(`ground.${ground}.description`),
    precedentId: GROUND_RULES[ground].precedentId,
    tags: toLines(
      questionNumbers.length > 0 &&
        t('grounds.questions', {
          count: questionNumbers.length,
          numbers: questionNumbers.join(', '),
        }),
      t('grounds.section', { section: GROUND_RULES[ground].section }),
    ),
  }));
  return (
    <>
      {deadline && !FOLLOW_UP_DEFINITIONS[kind].findFiling(record) && (
        <AppealDeadline caseId={record.id} deadline={deadline} />
      )}
      {facts.delay && (
        <>
          <InlineNotice
            tone="amber"
            title={t('delay.title', { count: facts.delay.dayCount })}
            message={t('delay.message', { section: PERIODS[kind].section })}
          />
          <FormField
            multiline
            control={control}
            name="delayReason"
            label={t('delay.reason')}
            hint={t('delay.reasonHint')}
            error={errors.delayReasonRequired}
          />
        </>
      )}
      <CaseFeeCheck record={facts.record} />
      <ReplyReview record={facts.record} />
      <GroundList title={t('grounds.title')} cards={cards} error={errors.groundRequired} />
    </>
  );
}

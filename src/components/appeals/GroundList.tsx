import type { AppealGround, ComplaintGround } from '@arzi/core/letters/appealGrounds';
import type { FollowUpValues } from '@arzi/core/letters/followUpValues';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorText } from '@/components/ui/ErrorText';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column } from '@/components/ui/Layout';

import { GroundCard, type GroundCardProps } from './GroundCard';

interface GroundListProps {
  title: string;
  cards: (GroundCardProps & { ground: AppealGround | ComplaintGround })[];
  error: string | undefined;
}

export function GroundList({ title, cards, error }: GroundListProps): ReactElement {
  const { t } = useTranslation('appeals');
  const { control } = useFormContext<FollowUpValues>();
  const { value: choices, onChange } = useController({ control, name: 'groundChoices' }).field;
  const total = cards.filter(({ isSelected }) => isSelected).length;
  return (
    <>
      <GroupHeading title={title} caption={t('grounds.selected', { total })} />
      <Column gap="sm">
        {cards.map(({ ground, ...card }) => (
          <GroundCard
            key={ground}
            {...card}
            onToggle={() => onChange({ ...choices, [ground]: !card.isSelected })}
          />
        ))}
        <ErrorText message={error} />
      </Column>
      <FormField
        multiline
        control={control}
        name="additionalGrounds"
        label={t('grounds.additional')}
        hint={t('grounds.additionalHint')}
      />
    </>
  );
}

import { FILING_METHODS, ORDER_OUTCOMES, REPLY_OUTCOMES } from '@arzi/core/cases/eventSchema';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';

interface ChoiceProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FilingMethodField<Values extends FieldValues>(
  props: ChoiceProps<Values>,
): ReactElement {
  const { t } = useTranslation('events');
  const { field } = useController(props);
  return (
    <SegmentedField
      label={t('field.method')}
      options={FILING_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function OutcomeField<Values extends FieldValues>({
  subject,
  ...props
}: ChoiceProps<Values> & { subject: 'reply' | 'order' }): ReactElement {
  const { t } = useTranslation('events');
  const { field } = useController(props);
  const label = t(`field.${subject}Outcome`);
  return (
    <FieldFrame label={label} hint={subject === 'reply' ? t('interimHint') : undefined}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {(subject === 'reply' ? REPLY_OUTCOMES : ORDER_OUTCOMES).map((outcome) => (
          <OptionCard
            key={outcome}
            label={t(`outcome.${outcome}`)}
            checked={field.value === outcome}
            onPress={() => field.onChange(outcome)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

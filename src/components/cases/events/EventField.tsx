import type { CaseDirection } from '@arzi/core/cases/caseSchema';
import type { EventFormField, EventFormValues } from '@arzi/core/cases/eventForm';
import type { EventType } from '@arzi/core/cases/eventSchema';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/forms/FormDateField';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FormField } from '@/components/ui/FormField';
import { useEventText } from '@/hooks/cases/useEventText';

import { FilingMethodField, OutcomeField } from './EventChoices';

interface EventFieldProps {
  control: Control<EventFormValues>;
  name: EventFormField;
  type: EventType;
  direction: CaseDirection;
}

export function EventField({ control, name, type, direction }: EventFieldProps): ReactElement {
  const { t } = useTranslation('events');
  const { getEventText } = useEventText(direction);
  if (name === 'isPartial') {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <CheckboxRow
            label={t('field.isPartial')}
            description={t('partialHint')}
            checked={field.value}
            onChange={field.onChange}
          />
        )}
      />
    );
  }
  const binding = { control, name };
  switch (name) {
    case 'date':
      return <FormDateField {...binding} label={getEventText(type, 'date')} />;
    case 'time':
      return <FormDateField {...binding} clearable mode="time" label={t('field.time')} />;
    case 'letterDate':
    case 'complianceDate':
      return <FormDateField {...binding} clearable label={t(`field.${name}`)} />;
    case 'method':
      return <FilingMethodField {...binding} />;
    case 'outcome':
      return <OutcomeField {...binding} subject={type === 'replied' ? 'reply' : 'order'} />;
    case 'amountInr':
      return <FormField {...binding} inputMode="decimal" label={t('field.amountInr')} />;
    case 'referenceNumber':
      return (
        <FormField
          {...binding}
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('optional', { label: getEventText(type, 'reference') })}
        />
      );
    case 'officeName':
    case 'recipientName':
      return <FormField {...binding} autoCapitalize="words" label={t(`field.${name}`)} />;
    case 'officeAddress':
    case 'remarks':
      return <FormField {...binding} multiline label={t(`field.${name}`)} />;
  }
}

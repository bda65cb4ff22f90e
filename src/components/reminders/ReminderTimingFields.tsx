import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReminderValues } from '@arzi/core/reminders/reminderForm';
import { LEAD_DAY_OPTIONS } from '@arzi/core/reminders/reminderSchema';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { DateField } from '@/components/ui/DateField';
import { TIMING_FIELDS } from '@/hooks/reminders/useReminderForm';

import { ReminderTargetOptions } from './ReminderTargetOptions';

interface ReminderTimingFieldsProps {
  record: CaseRecord;
  control: Control<ReminderValues>;
}

export function ReminderTimingFields({ record, control }: ReminderTimingFieldsProps): ReactElement {
  const { t } = useTranslation('reminders');
  // These fields are valid only in combination, so a change validates all of them again.
  const rules = { deps: [...TIMING_FIELDS] };
  const target = useController({ control, rules, name: 'target' });
  const date = useController({ control, rules, name: 'date' });
  const time = useController({ control, rules, name: 'time' });
  const leadDays = useController({ control, rules, name: 'leadDays' });
  return (
    <>
      <ReminderTargetOptions
        record={record}
        value={target.field.value}
        onChange={target.field.onChange}
      />
      {target.field.value === 'fixed' && (
        <DateField
          label={t('editor.date')}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
      )}
      <DateField
        mode="time"
        label={t('editor.time')}
        value={time.field.value}
        error={time.fieldState.error?.message}
        onChange={time.field.onChange}
      />
      <SegmentedField
        label={t('editor.lead')}
        error={leadDays.fieldState.error?.message}
        options={LEAD_DAY_OPTIONS.map((count) => ({
          value: count,
          label: count ? t('lead.days', { count }) : t('lead.sameDay'),
        }))}
        value={leadDays.field.value}
        onChange={leadDays.field.onChange}
      />
    </>
  );
}

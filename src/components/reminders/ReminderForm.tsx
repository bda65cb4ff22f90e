import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReminderValues } from '@arzi/core/reminders/reminderForm';
import { LEAD_DAY_OPTIONS, MAX_REMINDER_LABEL_LENGTH } from '@arzi/core/reminders/reminderSchema';
import { getReminderState } from '@arzi/core/reminders/reminderState';
import { type ReactElement, useEffect, useState } from 'react';
import { type PathValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderForm } from '@/hooks/reminders/useReminderForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { useNow } from '@/hooks/useNow';

import { ReminderTargetOptions } from './ReminderTargetOptions';

interface ReminderFormProps {
  record: CaseRecord;
  reminderId: string | undefined;
}

export function ReminderForm({ record, reminderId }: ReminderFormProps): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const now = useNow();
  const caseTitle = useCaseText(record).title;
  const { formatDateTime } = useDateText();
  const { storeReminder, deleteReminder } = useReminderActions(record.id);
  const [existing] = useState(() => record.reminders.find(({ id }) => id === reminderId));
  const [isFinished, setIsFinished] = useState(false);
  const { form, buildReminder } = useReminderForm(record, existing);
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const values = useWatch({ control: form.control }) as ReminderValues;
  const state = values.time ? getReminderState(record, buildReminder(values), now) : undefined;
  const submitForm = form.handleSubmit(async (validValues) =>
    setIsFinished(await storeReminder(buildReminder(validValues))),
  );

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  /** The timing fields are valid only in combination, so a change validates all of them again. */
  function setTiming<Name extends keyof ReminderValues>(
    name: Name,
    value: PathValue<ReminderValues, Name>,
  ): void {
    form.setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  return (
    <Screen
      title={t(existing ? 'editor.editTitle' : 'editor.newTitle')}
      caption={caseTitle}
      trailing={
        existing && (
          <IconButton
            icon="trash-outline"
            tone="red"
            label={t('editor.delete')}
            onPress={() => void deleteReminder(existing).then(setIsFinished)}
          />
        )
      }
      footer={
        <Button
          grow
          label={t('editor.save')}
          busy={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <ReminderTargetOptions
        record={record}
        value={values.target}
        onChange={(target) => setTiming('target', target)}
      />
      {values.target === 'fixed' && (
        <DateField
          label={t('editor.date')}
          value={values.date}
          error={errors.date?.message}
          onChange={(date) => setTiming('date', date)}
        />
      )}
      <DateField
        mode="time"
        label={t('editor.time')}
        value={values.time}
        error={errors.time?.message}
        onChange={(time) => setTiming('time', time)}
      />
      <SegmentedField
        label={t('editor.lead')}
        error={errors.leadDays?.message}
        options={LEAD_DAY_OPTIONS.map((count) => ({
          value: count,
          label: count ? t('lead.days', { count }) : t('lead.sameDay'),
        }))}
        value={values.leadDays}
        onChange={(leadDays) => setTiming('leadDays', leadDays)}
      />
      {state?.status === 'upcoming' && (
        <InlineNotice
          icon="notifications"
          message={t('editor.preview', { when: formatDateTime(state.firesAt) })}
        />
      )}
      <FormField
        control={form.control}
        name="label"
        label={t('editor.label')}
        hint={t('editor.labelHint')}
        characterLimit={MAX_REMINDER_LABEL_LENGTH}
      />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}

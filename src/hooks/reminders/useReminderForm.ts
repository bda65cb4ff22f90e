import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { countCharacters } from '@arzi/core/cases/limits';
import {
  createReminder,
  type ReminderValues,
  toReminderValues,
} from '@arzi/core/reminders/reminderForm';
import { MAX_REMINDER_LABEL_LENGTH, type Reminder } from '@arzi/core/reminders/reminderSchema';
import { validateReminder } from '@arzi/core/reminders/reminderState';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { areValuesEqual } from '@/hooks/forms/areValuesEqual';
import type { FieldMessage } from '@/hooks/forms/createResolver';
import { type EditorForm, useEditorForm } from '@/hooks/forms/useEditorForm';
import { useDateText } from '@/hooks/useDateText';
import { getNow } from '@/hooks/useNow';

export const TIMING_FIELDS = ['target', 'date', 'time', 'leadDays'] as const;

interface ReminderFormState {
  form: EditorForm<ReminderValues>;
  buildReminder: (values: ReminderValues) => Reminder;
}

export function useReminderForm(
  record: CaseRecord,
  existing: Reminder | undefined,
): ReminderFormState {
  const { t } = useTranslation('reminders');
  const { formatDateTime } = useDateText();
  const [id] = useState(() => existing?.id ?? randomUUID());
  const [defaultValues] = useState(() => toReminderValues(record, existing, getNow()));

  function keepsTiming(values: ReminderValues): boolean {
    return !!existing && TIMING_FIELDS.every((name) => values[name] === defaultValues[name]);
  }

  function buildReminder(values: ReminderValues): Reminder {
    const doneForDate = keepsTiming(values) ? existing?.doneForDate : undefined;
    return { ...createReminder(id, values), doneForDate };
  }

  function describeTimingFault(values: ReminderValues): string | undefined {
    // The note of a reminder that has already fired stays editable.
    if (keepsTiming(values)) return undefined;
    if (getStatus(record) === 'closed') return t('empty.closed');
    const [fault] = validateReminder(record, buildReminder(values), getNow());
    if (fault?.code !== 'firingTimePassed') return fault && t('editor.error.deadlineEnded');
    return t('editor.error.firingTimePassed', { when: formatDateTime(fault.firesAt) });
  }

  function validateValues(values: ReminderValues): FieldMessage[] {
    const errors: FieldMessage[] = [];
    if (values.target === 'fixed' && !values.date) {
      errors.push(['date', t('editor.error.dateMissing')]);
    }
    if (!values.time) errors.push(['time', t('editor.error.timeMissing')]);
    const timingMessage = errors.length === 0 && describeTimingFault(values);
    if (timingMessage) errors.push(['leadDays', timingMessage]);
    const length = countCharacters(values.label);
    const limit = MAX_REMINDER_LABEL_LENGTH;
    if (length > limit) errors.push(['label', t('editor.error.labelTooLong', { length, limit })]);
    return errors;
  }

  const form = useEditorForm<ReminderValues>({
    defaultValues,
    validate: validateValues,
    draft: {
      formName: existing ? `reminder:${id}` : 'reminder',
      caseId: record.id,
      createdId: existing ? undefined : id,
      retainedFields: ['date'],
      isSaved: ({ createdId, values }) =>
        existing
          ? areValuesEqual(toReminderValues(record, buildReminder(values), getNow()), defaultValues)
          : record.reminders.some((reminder) => reminder.id === createdId),
    },
  });
  return { form, buildReminder };
}

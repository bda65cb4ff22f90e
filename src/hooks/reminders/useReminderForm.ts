import { getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { countCharacters } from '@arzi/core/cases/limits';
import { addCalendarDays } from '@arzi/core/dates/calendarDate';
import type { DeadlineKind } from '@arzi/core/deadlines/deadlineKinds';
import {
  type LeadDays,
  MAX_REMINDER_LABEL_LENGTH,
  type Reminder,
} from '@arzi/core/reminders/reminderSchema';
import { validateReminder } from '@arzi/core/reminders/reminderState';
import { DEFAULT_REMINDER_TIME, suggestReminders } from '@arzi/core/reminders/suggestReminders';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDateText } from '@/hooks/useDateText';
import { getNow } from '@/hooks/useNow';

const DEFAULT_DAY_OFFSET = 7;
const TIMING_FIELDS = ['target', 'date', 'time', 'leadDays'] as const;

export interface ReminderValues {
  target: DeadlineKind | 'fixed';
  /** Used only when `target` is `fixed`. */
  date: string;
  time: string;
  leadDays: LeadDays;
  label: string;
}

interface ReminderFormState {
  form: UseFormReturn<ReminderValues>;
  buildReminder: (values: ReminderValues) => Reminder;
}

function getInitialValues(record: CaseRecord, existing: Reminder | undefined): ReminderValues {
  const now = getNow();
  const source = existing ?? suggestReminders(record, now)[0];
  const target = source?.target;
  return {
    target: target?.type === 'deadline' ? target.kind : 'fixed',
    date: target?.type === 'fixed' ? target.date : addCalendarDays(now.date, DEFAULT_DAY_OFFSET),
    time: source?.time ?? DEFAULT_REMINDER_TIME,
    leadDays: source?.leadDays ?? 1,
    label: source?.label ?? '',
  };
}

export function useReminderForm(
  record: CaseRecord,
  existing: Reminder | undefined,
): ReminderFormState {
  const { t } = useTranslation('reminders');
  const { formatDateTime } = useDateText();
  const [id] = useState(() => existing?.id ?? randomUUID());
  const [defaultValues] = useState(() => getInitialValues(record, existing));

  function keepsTiming(values: ReminderValues): boolean {
    return !!existing && TIMING_FIELDS.every((name) => values[name] === defaultValues[name]);
  }

  function buildReminder(values: ReminderValues): Reminder {
    const { target, date, time, leadDays, label } = values;
    return {
      id,
      target: target === 'fixed' ? { type: 'fixed', date } : { type: 'deadline', kind: target },
      time,
      leadDays,
      label: label.trim() || undefined,
      doneForDate: keepsTiming(values) ? existing?.doneForDate : undefined,
    };
  }

  function describeTimingFault(values: ReminderValues): string | undefined {
    // The note of a reminder that has already fired stays editable.
    if (keepsTiming(values)) return undefined;
    if (getStatus(record) === 'closed') return t('empty.closed');
    const [fault] = validateReminder(record, buildReminder(values), getNow());
    if (fault?.code !== 'firingTimePassed') return fault && t('editor.error.deadlineEnded');
    return t('editor.error.firingTimePassed', { when: formatDateTime(fault.firesAt) });
  }

  function findErrors(values: ReminderValues): FieldErrors<ReminderValues> {
    const errors: FieldErrors<ReminderValues> = {};
    function addError(name: keyof ReminderValues, message: string | undefined): void {
      if (message) errors[name] = { type: 'validate', message };
    }
    if (values.target === 'fixed' && !values.date) addError('date', t('editor.error.dateMissing'));
    if (!values.time) addError('time', t('editor.error.timeMissing'));
    if (!errors.date && !errors.time) addError('leadDays', describeTimingFault(values));
    const length = countCharacters(values.label);
    const limit = MAX_REMINDER_LABEL_LENGTH;
    if (length > limit) addError('label', t('editor.error.labelTooLong', { length, limit }));
    return errors;
  }

  const form = useForm<ReminderValues>({
    defaultValues,
    resolver(values) {
      const errors = findErrors(values);
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  return { form, buildReminder };
}

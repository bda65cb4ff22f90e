import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { saveReminder } from '@arzi/core/cases/updateCase';
import { MAX_REMINDER_LABEL_LENGTH, type Reminder } from '@arzi/core/reminders/reminderSchema';
import { getReminderState } from '@arzi/core/reminders/reminderState';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useDeliveryRequest } from '@/hooks/reminders/useDeliveryRequest';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderForm } from '@/hooks/reminders/useReminderForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';
import { useDateText } from '@/hooks/useDateText';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/services/toast';

import { ReminderTimingFields } from './ReminderTimingFields';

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
  const { updateCase } = useCaseActions();
  const { deleteReminder } = useReminderActions(record.id);
  const requestDelivery = useDeliveryRequest();
  const [existing] = useState(() => record.reminders.find(({ id }) => id === reminderId));
  const { form, buildReminder } = useReminderForm(record, existing);
  const { control, values } = form;
  const state = values.time ? getReminderState(record, buildReminder(values), now) : undefined;

  async function deleteAndClose(reminder: Reminder): Promise<void> {
    if (!(await deleteReminder(reminder))) return;
    form.markSaved();
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={t(existing ? 'editor.editTitle' : 'editor.newTitle')}
      caption={caseTitle}
      trailing={
        existing && (
          <IconButton
            icon="trash-outline"
            tone="red"
            label={t('editor.delete')}
            onPress={() => void deleteAndClose(existing)}
          />
        )
      }
      form={form}
      saveLabel={t('editor.save')}
      write={(validValues) =>
        updateCase(record.id, (latest) => saveReminder(latest, buildReminder(validValues)))
      }
      onSaved={() => {
        showToast('success', t('saved'));
        void requestDelivery();
        navigation.goBack();
      }}
    >
      <ReminderTimingFields record={record} control={control} />
      {state?.status === 'upcoming' && (
        <InlineNotice
          icon="notifications"
          message={t('editor.preview', { when: formatDateTime(state.firesAt) })}
        />
      )}
      <FormField
        control={control}
        name="label"
        label={t('editor.label')}
        hint={t('editor.labelHint')}
        characterLimit={MAX_REMINDER_LABEL_LENGTH}
      />
    </EditorScreen>
  );
}

import { removeReminder, saveReminder } from '@arzi/core/cases/updateCase';
import type { Reminder } from '@arzi/core/reminders/reminderSchema';
import { setReminderDone } from '@arzi/core/reminders/reminderState';
import { useTranslation } from 'react-i18next';

import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';
import { getNow } from '@/hooks/useNow';
import { showToast } from '@/services/toast';

import { useDeliveryRequest } from './useDeliveryRequest';

/** Each action reports a failed write to the user, and resolves to whether it was stored. */
interface ReminderActions {
  storeReminder: (reminder: Reminder) => Promise<boolean>;
  deleteReminder: (reminder: Reminder) => Promise<boolean>;
  setDone: (reminders: Reminder[], isDone: boolean) => Promise<boolean>;
}

export function useReminderActions(caseId: string): ReminderActions {
  const { t } = useTranslation(['reminders', 'common']);
  const applyUpdate = useCaseUpdate(caseId);
  const requestDelivery = useDeliveryRequest();

  function offerUndo(message: string, revertChange: () => Promise<boolean>): void {
    showToast('success', message, {
      label: t('common:action.undo'),
      onPress: () => void revertChange(),
    });
  }

  async function setDone(reminders: Reminder[], isDone: boolean): Promise<boolean> {
    const isStored = await applyUpdate((record) =>
      reminders.reduce((updated, { id }) => setReminderDone(updated, id, isDone, getNow()), record),
    );
    if (isStored && isDone) offerUndo(t('markedDone'), () => setDone(reminders, false));
    return isStored;
  }

  return {
    setDone,
    async storeReminder(reminder) {
      const isStored = await applyUpdate((record) => saveReminder(record, reminder));
      if (isStored) {
        showToast('success', t('saved'));
        void requestDelivery();
      }
      return isStored;
    },
    async deleteReminder(reminder) {
      const isStored = await applyUpdate((record) => removeReminder(record, reminder.id));
      if (isStored)
        offerUndo(t('deleted'), () => applyUpdate((record) => saveReminder(record, reminder)));
      return isStored;
    },
  };
}

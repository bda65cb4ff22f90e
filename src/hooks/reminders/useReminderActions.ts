import { removeReminder, saveReminder } from '@arzi/core/cases/updateCase';
import type { Reminder } from '@arzi/core/reminders/reminderSchema';
import { setReminderDone } from '@arzi/core/reminders/reminderState';
import { useTranslation } from 'react-i18next';

import { useCaseActions } from '@/hooks/useCase';
import { getNow } from '@/hooks/useNow';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useUndoOffer } from '@/hooks/useUndoOffer';

/** Each action reports a failed write to the user, and resolves to whether it was stored. */
interface ReminderActions {
  deleteReminder: (reminder: Reminder) => Promise<boolean>;
  setDone: (reminders: Reminder[], isDone: boolean) => Promise<boolean>;
}

export function useReminderActions(caseId: string): ReminderActions {
  const { t } = useTranslation('reminders');
  const { updateCase } = useCaseActions();
  const reportSave = useReportedSave();
  const offerUndo = useUndoOffer();

  function writeDoneState(reminders: Reminder[], isDone: boolean): Promise<void> {
    return updateCase(caseId, (record) =>
      reminders.reduce((updated, { id }) => setReminderDone(updated, id, isDone, getNow()), record),
    );
  }

  return {
    async setDone(reminders, isDone) {
      const isStored = await reportSave(writeDoneState(reminders, isDone));
      if (isStored && isDone) offerUndo(t('markedDone'), () => writeDoneState(reminders, false));
      return isStored;
    },
    async deleteReminder(reminder) {
      const isStored = await reportSave(
        updateCase(caseId, (record) => removeReminder(record, reminder.id)),
      );
      if (isStored) {
        offerUndo(t('deleted'), () =>
          updateCase(caseId, (record) => saveReminder(record, reminder)),
        );
      }
      return isStored;
    },
  };
}

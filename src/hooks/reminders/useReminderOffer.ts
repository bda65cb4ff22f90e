import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { DeadlineKind } from '@arzi/core/deadlines/deadlineKinds';
import { getReminderState, type ReminderState } from '@arzi/core/reminders/reminderState';
import {
  type SuggestedReminder,
  suggestReminders,
  suggestRemindersForChange,
} from '@arzi/core/reminders/suggestReminders';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getNow, useNow } from '@/hooks/useNow';

import { useDeliveryRequest } from './useDeliveryRequest';

export interface ReminderOfferState {
  options: { reminder: SuggestedReminder; state: ReminderState; isAccepted: boolean }[];
  setAccepted: (kind: DeadlineKind, isAccepted: boolean) => void;
  /** Apply it to the changed record, in the same write as the change. */
  addAcceptedReminders: (record: CaseRecord) => CaseRecord;
  /** Call it after the write succeeds. Does nothing if no reminder was accepted. */
  requestPermission: () => void;
}

/** Offers a reminder, accepted by default, for each deadline that `changed` adds to `previous`. */
export function useReminderOffer(
  previous: CaseRecord | undefined,
  changed: CaseRecord | undefined,
): ReminderOfferState {
  const now = useNow();
  const requestDelivery = useDeliveryRequest();
  const [choices, setChoices] = useState<Partial<Record<DeadlineKind, boolean>>>({});
  const options = changed
    ? suggestRemindersForChange(previous, changed, now).map((reminder) => ({
        reminder,
        state: getReminderState(changed, reminder, now),
        isAccepted: choices[reminder.target.kind] ?? true,
      }))
    : [];
  const acceptedKinds = options
    .filter(({ isAccepted }) => isAccepted)
    .map(({ reminder }) => reminder.target.kind);
  return {
    options,
    setAccepted: (kind, isAccepted) =>
      setChoices((current) => ({ ...current, [kind]: isAccepted })),
    addAcceptedReminders(record) {
      // Suggesting again from the stored record means that a repeated save adds no duplicate.
      const additions = suggestReminders(record, getNow())
        .filter(({ target }) => acceptedKinds.includes(target.kind))
        .map((reminder) => ({ ...reminder, id: randomUUID() }));
      return { ...record, reminders: [...record.reminders, ...additions] };
    },
    requestPermission() {
      if (acceptedKinds.length > 0) void requestDelivery();
    },
  };
}

import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { summarizeReminders } from '@arzi/core/reminders/listReminders';
import { getDueReminders } from '@arzi/core/reminders/reminderState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useNow } from '@/hooks/useNow';

import { DeliveryNotice } from './DeliveryNotice';
import { DueNotice } from './DueNotice';

/** A case's due reminders or else a delivery warning. Both would push the next step off screen. */
export function ReminderBanner({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('reminders');
  const now = useNow();
  const { setDone } = useReminderActions(record.id);
  const { dueCount, latestDue, hasUpcoming } = summarizeReminders([record], now);
  const doneAction = {
    label: t(dueCount > 1 ? 'markAllDone' : 'markDone'),
    onPress: () => void setDone(getDueReminders(record, now), true),
  };
  return (
    <>
      {latestDue && <DueNotice dueCount={dueCount} latestDue={latestDue} actions={[doneAction]} />}
      {!latestDue && hasUpcoming && <DeliveryNotice />}
    </>
  );
}

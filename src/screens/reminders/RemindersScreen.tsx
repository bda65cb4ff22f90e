import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingCases } from '@/components/cases/PendingCases';
import { ReminderList } from '@/components/reminders/ReminderList';
import { Screen } from '@/components/ui/Screen';
import { useCaseList } from '@/hooks/cases/useCaseList';

export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { status, records, now } = useCaseList();
  return (
    <Screen title={t('title')} scrollable={status !== 'ready'}>
      <PendingCases status={status} />
      {status === 'ready' && <ReminderList records={records} now={now} />}
    </Screen>
  );
}

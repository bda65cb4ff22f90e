import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueNotice, type DueReminders } from '@/components/reminders/DueNotice';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function HomeReminderBanner({ dueCount, latestDue }: DueReminders): ReactElement {
  const { record, reminder } = latestDue;
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const { title } = useCaseText(record);
  const { setDone } = useReminderActions(record.id);
  return (
    <DueNotice
      dueCount={dueCount}
      latestDue={latestDue}
      caseTitle={title}
      actions={[
        {
          label: t('openCase'),
          onPress: () => navigation.navigate('CaseDetail', { caseId: record.id }),
        },
        dueCount > 1
          ? { label: t('seeAll'), onPress: () => navigation.navigate('Reminders') }
          : { label: t('markDone'), onPress: () => void setDone([reminder], true) },
      ]}
    />
  );
}

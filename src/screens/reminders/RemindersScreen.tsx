import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderList } from '@/components/reminders/ReminderList';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCaseList } from '@/hooks/cases/useCaseList';
import { useCaseActions } from '@/hooks/useCase';

export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { status, records, now } = useCaseList();
  const { reload } = useCaseActions();
  return (
    <Screen title={t('title')} scrollable={status !== 'ready'}>
      {status === 'loading' && <SkeletonCards />}
      {status === 'failed' && <LoadFailure onRetry={() => void reload()} />}
      {status === 'ready' && <ReminderList records={records} now={now} />}
    </Screen>
  );
}

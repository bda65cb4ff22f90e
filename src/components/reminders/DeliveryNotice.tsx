import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useNotificationState } from '@/hooks/reminders/useNotificationState';
import { useServices } from '@/hooks/useStores';

/** Says why reminders will not arrive as notifications, and offers the remedy. */
export function DeliveryNotice(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { openSystemSettings } = useServices();
  const { fault, requestPermission, rescheduleAll } = useNotificationState();
  if (!fault) return null;
  const remedies = {
    denied: [],
    undetermined: [{ label: t('fault.allow'), onPress: () => void requestPermission() }],
    schedulingFailed: [{ label: t('common:action.retry'), onPress: () => void rescheduleAll() }],
  };
  return (
    <InlineNotice
      tone="amber"
      icon="notifications-off"
      title={t(fault === 'schedulingFailed' ? 'fault.failedTitle' : 'fault.offTitle')}
      message={t('fault.off')}
      actions={[
        ...remedies[fault],
        { label: t('common:action.openSettings'), onPress: () => void openSystemSettings() },
      ]}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useAppRuntime } from '@/hooks/useStores';
import { showToast } from '@/services/toast';
import { createNotificationStore } from '@/stores/notificationStore';

/**
 * Returns a function to call after saving a reminder. It requests the permission, and shows a
 * fault as a toast, because the case's own banner may be scrolled out of view.
 */
export function useDeliveryRequest(): () => Promise<void> {
  const { t } = useTranslation('reminders');
  const { registry } = useAppRuntime();
  return async () => {
    const store = registry.resolve(createNotificationStore);
    await store.getState().requestPermission();
    if (!store.getState().fault) return;
    showToast('reminder', t('fault.toast'), {
      label: t('fault.settings'),
      onPress: () => void registry.services.openSystemSettings(),
    });
  };
}

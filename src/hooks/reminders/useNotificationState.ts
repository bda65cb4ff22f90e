import { useAppStore } from '@/hooks/useStores';
import { createNotificationStore, type NotificationState } from '@/stores/notificationStore';

export function useNotificationState(): NotificationState {
  return useAppStore(createNotificationStore, (state) => state);
}

import { useNotifications } from '@/hooks/reminders/useNotifications';

/** A component of its own, so that the clock's ticks do not render the navigator. */
export function NotificationHost(): null {
  useNotifications();
  return null;
}

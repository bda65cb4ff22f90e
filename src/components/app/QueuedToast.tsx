import { useEffect } from 'react';

import { showQueuedToast } from '@/services/toast';

/** Shows the toast that was queued before the interface restarted. */
export function QueuedToast(): null {
  useEffect(() => showQueuedToast(), []);
  return null;
}

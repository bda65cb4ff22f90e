import { useEffect } from 'react';

import { useAppRuntime } from '@/hooks/useStores';
import { clearCacheAtLaunch } from '@/services/media/pickerSession';
import { createAttachmentQueue } from '@/stores/attachmentQueue';

/** Deletes the cached files and orphan attachments that the last run left. */
export function LaunchCleanup(): null {
  const { registry } = useAppRuntime();
  useEffect(() => {
    registry.resolve(createAttachmentQueue);
    // After a failure the files stay in the private cache until the next launch.
    clearCacheAtLaunch(registry.services).catch(() => undefined);
  }, [registry]);
  return null;
}

import type { Bytes } from '@arzi/core/attachments/byteSource';

import { showToast } from '@/services/toast';

import { usePendingTask } from './usePendingTask';
import { useServices } from './useStores';

interface FileSharing {
  isSharing: boolean;
  shareFile: (fileName: string, buildBytes: () => Bytes) => void;
}

/** Opens the share sheet with a generated file. A failure to build or share it shows `failureMessage`. */
export function useShareFile(mimeType: string, failureMessage: string): FileSharing {
  const { fileExchange } = useServices();
  const { pendingName, runTask } = usePendingTask();
  return {
    isSharing: pendingName !== undefined,
    shareFile: (fileName, buildBytes) =>
      runTask(
        fileName,
        async () => fileExchange.shareFile({ fileName, mimeType, chunks: [buildBytes()] }),
        () => showToast('error', failureMessage),
      ),
  };
}

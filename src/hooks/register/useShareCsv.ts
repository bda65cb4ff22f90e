import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useStores';
import { showToast } from '@/services/toast';

interface CsvSharing {
  isSharing: boolean;
  shareCsv: (fileName: string, buildBytes: () => Uint8Array<ArrayBuffer>) => Promise<void>;
}

export function useShareCsv(): CsvSharing {
  const { t } = useTranslation('register');
  const { fileExchange } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  return {
    isSharing,
    shareCsv: async (fileName, buildBytes) => {
      setIsSharing(true);
      try {
        await fileExchange.shareFile({ fileName, mimeType: 'text/csv', chunks: [buildBytes()] });
      } catch {
        showToast('error', t('shareFailure'));
      }
      setIsSharing(false);
    },
  };
}

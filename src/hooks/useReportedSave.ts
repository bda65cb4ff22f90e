import { useTranslation } from 'react-i18next';

import { WriteRefusedError } from '@/services/storage/storedRecord';
import { showToast } from '@/services/toast';

export function useSaveErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`save.error.${error instanceof WriteRefusedError ? error.reason : 'device'}`);
}

/** Returns a function that awaits a write, shows the cause if it fails, and resolves to its success. */
export function useReportedSave(): (write: Promise<unknown>) => Promise<boolean> {
  const getErrorMessage = useSaveErrorMessage();
  return async (write) => {
    try {
      await write;
      return true;
    } catch (error) {
      showToast('error', getErrorMessage(error));
      return false;
    }
  };
}

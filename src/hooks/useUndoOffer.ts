import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';

import { useSaveErrorMessage } from './useReportedSave';

type OfferUndo = (
  message: string,
  revertChange: () => Promise<void>,
  describeError?: (error: unknown) => string,
) => void;

/** Returns a function that shows `message` with Undo. A failure offers Undo's write again. */
export function useUndoOffer(): OfferUndo {
  const { t } = useTranslation();
  const getErrorMessage = useSaveErrorMessage();
  return (message, revertChange, describeError = getErrorMessage) => {
    function undoChange(): void {
      revertChange().catch((error: unknown) =>
        showToast('error', describeError(error), { label: t('action.retry'), onPress: undoChange }),
      );
    }
    showToast('success', message, { label: t('action.undo'), onPress: undoChange });
  };
}

import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';

/** Returns a function that copies `text` to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation('guide');
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    const outcome = isCopied ? 'success' : 'error';
    showToast(outcome, t(`copy.${outcome}`));
  };
}

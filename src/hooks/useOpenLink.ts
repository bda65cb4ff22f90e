import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';

/** Returns a function that opens a web address in the browser. It refuses every other scheme. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const reportFailure = (): void => showToast('error', t('linkFailure'));
  return (url) => {
    if (/^https?:\/\//i.test(url)) openURL(url).catch(reportFailure);
    else reportFailure();
  };
}

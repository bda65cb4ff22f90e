import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/useStores';
import type { AuthenticationResult } from '@/services/platform/deviceSecurity';
import { createAppLockStore } from '@/stores/appLockStore';

type Purpose = 'unlock' | 'enable' | 'disable';

/** Returns a function that opens the phone's biometric or passcode prompt. */
export function useAuthenticate(): (purpose: Purpose) => Promise<AuthenticationResult> {
  const { t } = useTranslation(['appLock', 'common']);
  const authenticate = useAppStore(createAppLockStore, (state) => state.authenticate);
  return (purpose) =>
    authenticate({ message: t(`prompt.${purpose}`), cancelLabel: t('common:action.cancel') });
}

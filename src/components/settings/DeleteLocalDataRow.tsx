import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/account/useAccountActions';
import { useAppRuntime } from '@/hooks/useStores';
import { queueToast } from '@/services/toast';

export function DeleteLocalDataRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { resetApp } = useAppRuntime();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeletion(): void {
    // Signing out revokes the token. If it fails, the reset still deletes the stored one.
    signOut
      .mutateAsync()
      .then(resetApp, resetApp)
      .catch(() => queueToast('error', t('data.deleteFailure')));
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="red"
        title={t('data.delete')}
        caption={t('data.deleteCaption')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('data.confirmTitle')}
          message={t('data.confirmMessage')}
          confirmLabel={t('data.confirm')}
          onClose={() => setIsConfirming(false)}
          onConfirm={handleDeletion}
        />
      )}
    </>
  );
}

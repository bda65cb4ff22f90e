import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAppRuntime } from '@/hooks/useStores';
import { showToast } from '@/services/toast';

export function DeleteLocalDataRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { resetApp } = useAppRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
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
          onConfirm={() => void resetApp().catch(() => showToast('error', t('data.deleteFailure')))}
        />
      )}
    </>
  );
}

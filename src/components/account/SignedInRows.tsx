import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useDeleteAccount, useSignOut } from '@/hooks/account/useAccountActions';
import { ApiError } from '@/services/api/apiError';
import type { Account } from '@/services/storage/sessionRepository';
import { showToast } from '@/services/toast';

export function SignedInRows({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  // Both actions unmount this component, after which the callbacks of `mutate` would not run.
  function handleSignOut(): void {
    signOut.mutateAsync().then(
      () => showToast('success', t('signOut.success')),
      () => showToast('error', t('signOut.failure')),
    );
  }

  function describeDeletionError(error: unknown): string {
    if (!(error instanceof ApiError)) return t('deletion.storageFailure');
    return t(error.code === 'unauthenticated' ? 'deletion.expired' : 'deletion.failure');
  }

  function handleDeletion(): void {
    deletion.mutateAsync(account.userId).then(
      (isLocalDataRemoved) =>
        isLocalDataRemoved
          ? showToast('success', t('deletion.success'))
          : showToast('error', t('deletion.localDataKept')),
      (error) => showToast('error', describeDeletionError(error)),
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="person-outline" title={account.email} caption={t('signedIn')} />
        <ListRow
          icon="log-out-outline"
          title={t('signOut.title')}
          caption={t('signOut.caption')}
          onPress={handleSignOut}
        />
        <ListRow
          icon="person-remove-outline"
          tone="red"
          title={t('deletion.title')}
          caption={t(deletion.isPending ? 'waiting' : 'deletion.caption')}
          onPress={deletion.isPending ? undefined : () => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          icon="person-remove-outline"
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('common:action.delete')}
          onClose={() => setIsConfirming(false)}
          onConfirm={handleDeletion}
        />
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useDeleteAccount, useSignOut } from '@/hooks/account/useAccountActions';
import { hasErrorCode } from '@/services/api/apiError';
import { showToast } from '@/services/toast';

export function SignedInRows({ email }: { email: string }): ReactElement {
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

  function handleDeletion(): void {
    deletion.mutateAsync().then(
      (isProgressDeleted) =>
        isProgressDeleted
          ? showToast('success', t('deletion.success'))
          : showToast('error', t('deletion.progressKept')),
      (error) =>
        showToast(
          'error',
          t(hasErrorCode(error, 'unauthenticated') ? 'deletion.expired' : 'deletion.failure'),
        ),
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="person-outline" title={email} caption={t('signedIn')} />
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useSession } from '@/hooks/account/useSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { SignedInRows } from './SignedInRows';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const { status, account } = useSession();
  return (
    <>
      <GroupHeading title={t('title')} />
      {account ? (
        <SignedInRows account={account} />
      ) : (
        <RowGroup>
          {status === 'loading' ? (
            <ListRow icon="person-outline" title={t('common:loading')} />
          ) : (
            <ListRow
              icon="log-in-outline"
              title={t('signIn')}
              caption={t('signInCaption')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

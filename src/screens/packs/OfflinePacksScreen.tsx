import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PackCard } from '@/components/packs/PackCard';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { usePackList } from '@/hooks/packs/usePackList';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function OfflinePacksScreen(): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const isOnline = useIsOnline();
  const { items, hasUpdateCheckFailed, checkForUpdates } = usePackList();
  return (
    <Screen title={t('title')} caption={t('caption')}>
      {!isOnline ? (
        <InlineNotice tone="amber" icon="cloud-offline-outline" message={t('offline')} />
      ) : hasUpdateCheckFailed ? (
        <InlineNotice
          tone="amber"
          message={t('updateCheckFailure')}
          actions={[{ label: t('common:action.retry'), onPress: checkForUpdates }]}
        />
      ) : (
        <InlineNotice message={t('introduction')} />
      )}
      {items ? items.map((item) => <PackCard key={item.pack.id} {...item} />) : <SkeletonCards />}
    </Screen>
  );
}

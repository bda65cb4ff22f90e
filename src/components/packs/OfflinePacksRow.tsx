import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useInstalledPacks } from '@/hooks/packs/usePacks';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** For use in a `RowGroup`. */
export function OfflinePacksRow(): ReactElement {
  const { t } = useTranslation('packs');
  const navigation = useAppNavigation();
  const count = useInstalledPacks()?.length;
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t('title')}
      caption={count ? t('downloadedCount', { count }) : t('caption')}
      onPress={() => navigation.navigate('OfflinePacks')}
    />
  );
}

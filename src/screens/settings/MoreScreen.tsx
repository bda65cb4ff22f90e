import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflinePacksRow } from '@/components/packs/OfflinePacksRow';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'guide', 'register', 'ai']);
  const navigation = useAppNavigation();
  return (
    <Screen title={t('more.title')} leading="close">
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('ai:title')}
          caption={t('ai:entry.more')}
          onPress={() => navigation.navigate('AiTools')}
        />
        <ListRow
          icon="bookmark-outline"
          title={t('guide:bookmarks.title')}
          caption={t('guide:bookmarks.caption')}
          onPress={() => navigation.navigate('Bookmarks')}
        />
        <OfflinePacksRow />
        <ListRow
          icon="swap-vertical-outline"
          title={t('register:title')}
          caption={t('register:caption')}
          onPress={() => navigation.navigate('Register')}
        />
        <ListRow
          icon="settings-outline"
          title={t('title')}
          caption={t('more.settingsCaption')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
    </Screen>
  );
}

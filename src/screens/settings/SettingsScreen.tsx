import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/account/AccountSection';
import { AppLockSection } from '@/components/appLock/AppLockSection';
import { BackupSection } from '@/components/backup/BackupSection';
import { DeleteLocalDataRow } from '@/components/settings/DeleteLocalDataRow';
import { PreferenceFields } from '@/components/settings/PreferenceFields';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen title={t('header')}>
      <GroupHeading title={t('preferences')} />
      <PreferenceFields />
      <BackupSection />
      <AccountSection />
      <AppLockSection />
      <GroupHeading title={t('data.title')} />
      <RowGroup>
        <DeleteLocalDataRow />
      </RowGroup>
      <GroupHeading title={t('common:appName')} />
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('disclaimer.title')}
          caption={t('disclaimer.caption')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          caption={t('about.caption')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function RestoreRow(): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="download-outline"
      title={t('restore.action')}
      caption={t('restore.actionCaption')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useBackupSummary } from '@/hooks/backup/useBackupSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { RestoreRow } from './RestoreRow';

export function BackupSection(): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const { lastBackupText, changesText } = useBackupSummary();
  return (
    <>
      <GroupHeading title={t('section.title')} />
      <RowGroup>
        <ListRow
          icon="save-outline"
          title={t('section.action')}
          caption={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        >
          {changesText && (
            <AppText variant="caption" tone="amber">
              {changesText}
            </AppText>
          )}
        </ListRow>
        <RestoreRow />
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          style={{ paddingVertical: SPACING.md }}
        >
          {t('section.onlyRecovery')}
        </AppText>
      </RowGroup>
    </>
  );
}

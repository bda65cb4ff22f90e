import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/services/toast';
import type { BackupReport } from '@/stores/backup/shareBackup';

interface BackupConfirmationProps {
  report: BackupReport;
  confirmSaved: (report: BackupReport) => Promise<boolean>;
  onRetry: () => void;
}

export function BackupConfirmation({
  report,
  confirmSaved,
  onRetry,
}: BackupConfirmationProps): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();

  async function finishBackup(): Promise<void> {
    if (!(await confirmSaved(report)) || !navigation.isFocused()) return;
    showToast('success', t('confirm.done'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('header')}
      footer={
        <>
          <Button grow variant="outlined" label={t('confirm.no')} onPress={onRetry} />
          <Button grow label={t('confirm.yes')} onPress={() => void finishBackup()} />
        </>
      }
    >
      <HeroPanel
        overline={t('confirm.overline')}
        headline={t('confirm.headline')}
        description={t('confirm.description')}
      />
      {report.omittedCount > 0 && (
        <InlineNotice tone="amber" message={t('confirm.omitted', { count: report.omittedCount })} />
      )}
      <RowGroup>
        <FactRow icon="document-outline" title={t('confirm.fileName')} text={report.fileName} />
        <FactRow
          icon="phone-portrait-outline"
          title={t('confirm.laterTitle')}
          text={t('confirm.laterText')}
        />
      </RowGroup>
    </Screen>
  );
}

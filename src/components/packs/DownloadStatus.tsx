import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, StackingRow } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { usePackActions, usePackDownload } from '@/hooks/packs/usePacks';

interface DownloadStatusProps {
  packId: string;
  /** The controls shown while no download runs. */
  children: ReactNode;
}

/** The progress of a running download, or the cause of the last failure above `children`. */
export function DownloadStatus({ packId, children }: DownloadStatusProps): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const download = usePackDownload(packId);
  const { cancelDownload } = usePackActions();
  if (!download || download.status === 'failed') {
    return (
      <Column gap="sm">
        <ErrorText message={download && t(`failure.${download.reason}`)} />
        {children}
      </Column>
    );
  }
  const label =
    download.status === 'waiting'
      ? t('waiting')
      : t('downloading', { percentage: Math.round(download.fraction * 100) });
  return (
    <StackingRow gap="lg">
      <Column grow gap="xs">
        <AppText variant="label" color="primary">
          {label}
        </AppText>
        <ProgressBar label={label} fraction={download.fraction} />
      </Column>
      <Button
        compact
        variant="outlined"
        label={t('common:action.cancel')}
        onPress={() => cancelDownload(packId)}
      />
    </StackingRow>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePackActions } from '@/hooks/packs/usePacks';

import { DownloadStatus } from './DownloadStatus';

export function DownloadPackButton({ packId }: { packId: string }): ReactElement {
  const { t } = useTranslation('packs');
  const { downloadPack } = usePackActions();
  return (
    <DownloadStatus packId={packId}>
      <Button
        variant="tinted"
        icon="cloud-download-outline"
        label={t('downloadPack')}
        onPress={() => void downloadPack(packId)}
      />
    </DownloadStatus>
  );
}

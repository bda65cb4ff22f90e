import { formatByteCount } from '@arzi/core/attachments/byteCount';
import type { PackManifestEntry } from '@arzi/core/guide/pack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { LeadingTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import type { PackListItem } from '@/hooks/packs/usePackList';
import { usePackActions } from '@/hooks/packs/usePacks';
import { useLanguage } from '@/hooks/useLanguage';
import { showToast } from '@/services/toast';

import { DownloadStatus } from './DownloadStatus';

function getDisplayValues({ sizeBytes, version }: PackManifestEntry): {
  size: string;
  version: string;
} {
  return {
    size: formatByteCount(sizeBytes),
    version: String(version).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1.$2.$3'),
  };
}

export function PackCard({ pack, isInstalled, update }: PackListItem): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const language = useLanguage();
  const { downloadPack, deletePack } = usePackActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = pack.title[language];
  const downloadLabel = t(update ? 'update' : 'download');
  return (
    <SurfaceCard testID={`pack-${pack.id}`}>
      <Row gap="md">
        {pack.kind === 'book' ? (
          <LeadingTile icon="book-outline" />
        ) : (
          <LeadingTile icon="reader-outline" tone="pink" />
        )}
        <Column grow>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted">
            {t('details', { count: pack.articleCount, ...getDisplayValues(pack) })}
          </AppText>
        </Column>
      </Row>
      <AppText variant="secondary" color="onSurfaceVariant">
        {pack.description[language]}
      </AppText>
      {update && (
        <Row>
          <StatusTag
            tone="amber"
            icon="arrow-up-circle"
            label={t('updateAvailable', getDisplayValues(update))}
          />
        </Row>
      )}
      <DownloadStatus packId={pack.id}>
        {(!isInstalled || update) && (
          <Button
            compact
            variant="tinted"
            icon="cloud-download-outline"
            label={downloadLabel}
            accessibilityLabel={`${downloadLabel}: ${title}`}
            onPress={() => void downloadPack(pack.id)}
          />
        )}
        {isInstalled && (
          <Row justify="space-between" wrap>
            <StatusTag tone="green" icon="checkmark-circle" label={t('downloaded')} />
            <TextButton
              tone="red"
              icon="trash-outline"
              label={t('common:action.delete')}
              accessibilityLabel={`${t('common:action.delete')}: ${title}`}
              onPress={() => setIsConfirming(true)}
            />
          </Row>
        )}
      </DownloadStatus>
      {isConfirming && (
        <ConfirmDialog
          title={t('deletion.title')}
          message={t('deletion.message', { title })}
          confirmLabel={t('common:action.delete')}
          onClose={() => setIsConfirming(false)}
          onConfirm={() =>
            void deletePack(pack.id).catch(() => showToast('error', t('deletion.failure')))
          }
        />
      )}
    </SurfaceCard>
  );
}

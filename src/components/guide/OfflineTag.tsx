import type { CatalogueEntry } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/ui/StatusTag';
import { useIsAvailableOffline } from '@/hooks/packs/usePacks';

export function OfflineTag({ entry }: { entry: CatalogueEntry }): ReactElement {
  const { t } = useTranslation('guide');
  const isAvailableOffline = useIsAvailableOffline(entry);
  return isAvailableOffline ? (
    <StatusTag tone="primary" icon="cloud-done-outline" label={t('article.offline')} />
  ) : (
    <StatusTag tone="neutral" icon="cloud-download-outline" label={t('article.notDownloaded')} />
  );
}

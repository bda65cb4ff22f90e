import type { CatalogueEntry } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useIsAvailableOffline } from '@/hooks/packs/usePacks';

import { DownloadPackButton } from './DownloadPackButton';

/** Offers the pack of an article that is being read online. */
export function PackOffer({ entry }: { entry: CatalogueEntry }): ReactElement | null {
  const { t } = useTranslation('packs');
  const isAvailableOffline = useIsAvailableOffline(entry);
  if (isAvailableOffline || !entry.packId) return null;
  return (
    <SurfaceCard>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('offer')}
      </AppText>
      <DownloadPackButton packId={entry.packId} />
    </SurfaceCard>
  );
}

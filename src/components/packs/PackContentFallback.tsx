import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { PackContent } from '@/hooks/packs/usePackContent';

import { DownloadPackButton } from './DownloadPackButton';

interface PackContentFallbackProps {
  packId: string;
  content: PackContent<unknown>;
}

/** Shown while `content` has no value: the loading state, or the cause with Download pack. */
export function PackContentFallback({
  packId,
  content: { failure, retry },
}: PackContentFallbackProps): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  if (!failure) return <SkeletonCards />;
  if (failure === 'storage') return <LoadFailure onRetry={retry} />;
  return (
    <SurfaceCard>
      <EmptyPlaceholder
        kind="failure"
        icon="cloud-offline-outline"
        title={t(`content.${failure}.title`)}
        message={t(`content.${failure}.message`)}
      />
      {failure === 'server' ? (
        <Button label={t('common:action.retry')} onPress={retry} />
      ) : (
        <DownloadPackButton packId={packId} />
      )}
    </SurfaceCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useLiveSearch } from '@/hooks/guide/useLiveSearch';
import { useOpenLink } from '@/hooks/useOpenLink';

/** The Live wiki group. It goes below the curated results, so that its arrival moves none of them. */
export function LiveResults({ query }: { query: string }): ReactElement | null {
  const { t } = useTranslation(['liveSearch', 'common']);
  const openLink = useOpenLink();
  const search = useLiveSearch(query);
  if (search.status === 'disabled') return null;
  if (search.status === 'failed')
    return (
      <InlineNotice
        tone="neutral"
        message={t('failed')}
        actions={[{ label: t('common:action.retry'), onPress: search.retry }]}
      />
    );
  return (
    <Column gap="sm">
      <GroupHeading title={t('title')} caption={t('notReviewed')} />
      {search.status !== 'ready' ? (
        <SkeletonCards count={1} />
      ) : search.results.length === 0 ? (
        <AppText variant="secondary" color="onSurfaceMuted">
          {t('empty')}
        </AppText>
      ) : (
        <RowGroup>
          {search.results.map(({ id, title, summary, url }) => (
            <ListRow
              key={id}
              role="link"
              icon="globe-outline"
              tone="neutral"
              title={title}
              onPress={() => openLink(url)}
            >
              <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={3}>
                {summary}
              </AppText>
            </ListRow>
          ))}
        </RowGroup>
      )}
    </Column>
  );
}

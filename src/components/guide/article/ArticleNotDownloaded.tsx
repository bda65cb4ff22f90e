import type { CatalogueEntry } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';

/** Shows the bundled summary of an article whose body is in a pack. */
export function ArticleNotDownloaded({ entry }: { entry: CatalogueEntry }): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <>
      <AppText variant="article">{entry.summary}</AppText>
      <EmptyPlaceholder
        icon="cloud-offline-outline"
        title={t('article.unavailableTitle')}
        message={t('article.unavailableMessage')}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { ArticleReader } from '@/components/guide/article/ArticleReader';
import { CatalogueEntryLoader } from '@/components/guide/article/CatalogueEntryLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function ArticleScreen(): ReactElement {
  const { articleId } = useRouteParams<'Article'>();
  return (
    <CatalogueEntryLoader articleId={articleId}>
      {(entry) => <ArticleReader key={entry.id} entry={entry} />}
    </CatalogueEntryLoader>
  );
}

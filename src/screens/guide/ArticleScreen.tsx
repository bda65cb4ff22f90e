import type { ReactElement } from 'react';

import { ArticleReader } from '@/components/guide/article/ArticleReader';
import { MissingGuidePage } from '@/components/guide/MissingGuidePage';
import { PendingContent } from '@/components/guide/PendingContent';
import { Screen } from '@/components/ui/Screen';
import { useCatalogue } from '@/hooks/guide/useCatalogue';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function ArticleScreen(): ReactElement {
  const { articleId } = useRouteParams<'Article'>();
  const catalogue = useCatalogue();
  if (!catalogue.value) {
    return (
      <Screen>
        <PendingContent {...catalogue} />
      </Screen>
    );
  }
  const entry = catalogue.value.find(({ id }) => id === articleId);
  return entry ? <ArticleReader key={entry.id} entry={entry} /> : <MissingGuidePage />;
}

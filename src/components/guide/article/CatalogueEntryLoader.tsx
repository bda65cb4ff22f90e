import type { CatalogueEntry } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';

import { MissingGuidePage } from '@/components/guide/MissingGuidePage';
import { PendingContent } from '@/components/ui/PendingContent';
import { Screen } from '@/components/ui/Screen';
import { useCatalogue } from '@/hooks/guide/useCatalogue';

interface CatalogueEntryLoaderProps {
  articleId: string;
  children: (entry: CatalogueEntry) => ReactElement;
}

/** Renders the loading, failed and missing screens, or else `children`. */
export function CatalogueEntryLoader({
  articleId,
  children,
}: CatalogueEntryLoaderProps): ReactElement {
  const catalogue = useCatalogue();
  if (!catalogue.value) {
    return (
      <Screen>
        <PendingContent {...catalogue} />
      </Screen>
    );
  }
  const entry = catalogue.value.find(({ id }) => id === articleId);
  return entry ? children(entry) : <MissingGuidePage />;
}

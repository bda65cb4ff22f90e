import type { CatalogueEntry } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';

import { ArticleTags } from '@/components/guide/ArticleTags';
import { AppText } from '@/components/ui/AppText';

import { DecisionFacts } from './DecisionFacts';

/** The part of an article that is always bundled. */
export function ArticleHeading({ entry }: { entry: CatalogueEntry }): ReactElement {
  return (
    <>
      <ArticleTags entry={entry} />
      <AppText role="heading" variant="display">
        {entry.title}
      </AppText>
      {entry.decision && <DecisionFacts decision={entry.decision} />}
    </>
  );
}

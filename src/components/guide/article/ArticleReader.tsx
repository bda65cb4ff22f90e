import type { CatalogueEntry } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleAiActions } from '@/components/ai/ArticleAiActions';
import { PackContentFallback } from '@/components/packs/PackContentFallback';
import { PackOffer } from '@/components/packs/PackOffer';
import { AppText } from '@/components/ui/AppText';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useArticle } from '@/hooks/guide/useArticle';

import { ArticleContent } from './ArticleContent';
import { ArticleHeading } from './ArticleHeading';
import { BookmarkButton } from './BookmarkButton';

export function ArticleReader({ entry }: { entry: CatalogueEntry }): ReactElement {
  const { t } = useTranslation('guide');
  const state = useArticle(entry);
  return (
    <Screen
      title={t(`topic.${entry.topic}.title`)}
      footer={state.status === 'ready' && <ArticleAiActions articleId={entry.id} />}
      trailing={<BookmarkButton articleId={entry.id} />}
    >
      <ArticleHeading entry={entry} />
      {state.status === 'ready' && <ArticleContent article={state.article} />}
      {state.status === 'ready' && <PackOffer entry={entry} />}
      {state.status === 'loading' && <SkeletonCards />}
      {state.status === 'failed' && <LoadFailure onRetry={state.retry} />}
      {state.status === 'notDownloaded' && (
        <>
          <PackContentFallback packId={state.packId} content={state.content} />
          <AppText variant="article">{entry.summary}</AppText>
        </>
      )}
    </Screen>
  );
}

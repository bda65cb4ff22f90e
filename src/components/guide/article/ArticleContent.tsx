import { formatDate } from '@arzi/core/dates/formatDate';
import type { Article } from '@arzi/core/guide/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkdownBody } from '@/components/guide/markdown/MarkdownBody';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

import { ArticleActionButton } from './ArticleActionButton';
import { OfficialSources } from './OfficialSources';
import { RelatedArticles } from './RelatedArticles';

/** Everything under an article's heading. */
export function ArticleContent({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('guide');
  const date = formatDate(article.updatedAt.slice(0, 10), useLanguage());
  return (
    <>
      <MarkdownBody markdown={article.body} />
      <ArticleActionButton action={article.action} />
      <OfficialSources sources={article.sources} />
      <RelatedArticles articleIds={article.relatedIds} />
      <Column style={{ padding: SPACING.sm }}>
        <AppText variant="tag" color="onSurfaceVariant" align="center">
          {t('article.disclaimer')}
        </AppText>
        <AppText variant="caption" color="onSurfaceMuted" align="center">
          {t('article.confirmation', { date })}
        </AppText>
      </Column>
    </>
  );
}

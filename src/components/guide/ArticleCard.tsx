import type { CatalogueEntry } from '@arzi/core/guide/article';
import { getDecisionYear } from '@arzi/core/guide/catalogue';
import type { SearchResponse } from '@arzi/core/search/guideSearch';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useOpenArticle } from '@/hooks/guide/useOpenArticle';

import { ArticleTags } from './ArticleTags';
import { HighlightedText } from './HighlightedText';

interface ArticleCardProps {
  entry: CatalogueEntry;
  hidesTopic?: boolean;
  /** Keeps the title clear of a button that the parent places over the top right corner. */
  hasCornerButton?: boolean;
  findHighlights?: SearchResponse['findHighlights'];
  /** Replaces opening the article. */
  onPress?: () => void;
}

export const ArticleCard = memo(function ArticleCard({
  entry,
  hidesTopic,
  hasCornerButton,
  findHighlights,
  onPress,
}: ArticleCardProps): ReactElement {
  const { t } = useTranslation('guide');
  const openArticle = useOpenArticle();
  const { id, title, summary, sections, decision } = entry;
  return (
    <SurfaceCard onPress={onPress ?? (() => openArticle(id))}>
      <Column gap="xs">
        <HighlightedText
          variant="title"
          text={title}
          findHighlights={findHighlights}
          style={hasCornerButton && { marginRight: SPACING.xxl }}
        />
        {decision && (
          <Column>
            <HighlightedText
              variant="label"
              tone="pink"
              text={decision.caseName}
              findHighlights={findHighlights}
            />
            <AppText variant="caption" color="onSurfaceMuted">
              {[
                decision.court,
                getDecisionYear(decision),
                t('sections', { count: sections.length, numbers: sections.join(', ') }),
              ].join(' · ')}
            </AppText>
          </Column>
        )}
        <HighlightedText
          variant="secondary"
          color="onSurfaceVariant"
          text={summary}
          findHighlights={findHighlights}
        />
      </Column>
      <ArticleTags entry={entry} hidesTopic={hidesTopic} />
    </SurfaceCard>
  );
});

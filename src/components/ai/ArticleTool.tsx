import { splitText } from '@arzi/core/ai/splitText';
import { type AiTextTool, MAX_AI_TEXT_LENGTH } from '@arzi/core/api/ai';
import type { Article, CatalogueEntry } from '@arzi/core/guide/article';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleReader } from '@/components/guide/article/ArticleReader';
import { CatalogueEntryLoader } from '@/components/guide/article/CatalogueEntryLoader';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useArticle } from '@/hooks/guide/useArticle';
import { getArticleText } from '@/services/content/articleText';

import { TextTool } from './TextTool';

/** An article over the text limit is offered in parts, so that none of it is dropped. */
function ArticleParts({ tool, article }: { tool: AiTextTool; article: Article }): ReactElement {
  const { t } = useTranslation('ai');
  const [parts, setParts] = useState(() => splitText(getArticleText(article), MAX_AI_TEXT_LENGTH));
  const [partIndex, setPartIndex] = useState(0);
  return (
    <TextTool
      key={partIndex}
      tool={tool}
      initialText={parts[partIndex] ?? ''}
      onChangeText={(text) =>
        setParts(parts.map((part, index) => (index === partIndex ? text : part)))
      }
    >
      {parts.length > 1 && (
        <InlineNotice
          message={t('input.longArticle', { limit: MAX_AI_TEXT_LENGTH, partCount: parts.length })}
        >
          <SegmentedControl
            label={t('input.articlePart')}
            options={parts.map((_part, index) => ({
              value: index,
              label: t('input.part', { number: index + 1 }),
            }))}
            value={partIndex}
            onChange={setPartIndex}
          />
        </InlineNotice>
      )}
    </TextTool>
  );
}

function ArticleLoader({ tool, entry }: { tool: AiTextTool; entry: CatalogueEntry }): ReactElement {
  const state = useArticle(entry);
  // The reader shows the loading, failed and offline states, with their remedies.
  if (state.status !== 'ready') return <ArticleReader entry={entry} />;
  return <ArticleParts tool={tool} article={state.article} />;
}

export function ArticleTool({
  tool,
  articleId,
}: {
  tool: AiTextTool;
  articleId: string;
}): ReactElement {
  return (
    <CatalogueEntryLoader articleId={articleId}>
      {(entry) => <ArticleLoader key={entry.id} tool={tool} entry={entry} />}
    </CatalogueEntryLoader>
  );
}

import type { BookPage } from '@arzi/core/learning/bookPages';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleContent } from '@/components/guide/article/ArticleContent';
import { DecisionFacts } from '@/components/guide/article/DecisionFacts';
import { MarkdownBody } from '@/components/guide/markdown/MarkdownBody';
import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import { TextScaleContext } from '@/hooks/useTextStyle';
import type { TextSize } from '@/stores/readingStore';

const TEXT_SCALES: Record<TextSize, number> = { small: 0.9, normal: 1, large: 1.2, largest: 1.4 };

/** Memoised, so that saving the scroll position does not parse the Markdown again. */
export const BookPageBody = memo(function BookPageBody({
  page,
  textSize,
}: {
  page: BookPage;
  textSize: TextSize;
}): ReactElement {
  const { t } = useTranslation('learning');
  const language = useLanguage();
  const { article, chapter, chapterNumber: number } = page;
  return (
    <>
      <AppText variant="overline" color="primary">
        {article
          ? t('book.chapterTitle', { number, title: chapter.title[language] })
          : t('book.chapter', { number })}
      </AppText>
      <AppText role="heading" variant="display">
        {page.title}
      </AppText>
      <TextScaleContext value={TEXT_SCALES[textSize]}>
        {article?.decision && <DecisionFacts decision={article.decision} />}
        {article ? (
          <ArticleContent article={article} />
        ) : (
          <MarkdownBody markdown={chapter.introduction[language]} />
        )}
      </TextScaleContext>
    </>
  );
});

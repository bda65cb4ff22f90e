import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookPageBody } from '@/components/learning/books/BookPageBody';
import { PageList } from '@/components/learning/books/PageList';
import { TextSizeButton } from '@/components/learning/books/TextSizeButton';
import { MissingLearningPage } from '@/components/learning/MissingLearningPage';
import { PagedScreen } from '@/components/learning/PagedScreen';
import { PackContentFallback } from '@/components/packs/PackContentFallback';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useBook } from '@/hooks/learning/useBook';
import { useScrollRestoration } from '@/hooks/learning/useScrollRestoration';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';

export default function BookPageScreen(): ReactElement {
  const { t } = useTranslation(['learning', 'common']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { bookId, pageId } = useRouteParams<'BookPage'>();
  const { content, pages, lastPage, textSize, ...book } = useBook(bookId);
  const scrollRestoration = useScrollRestoration(
    { pageId, fraction: lastPage?.id === pageId ? book.scrollFraction : 0 },
    book.saveScrollPosition,
  );
  if (!content.value) {
    return (
      <Screen title={t('books')}>
        <PackContentFallback packId={bookId} content={content} />
      </Screen>
    );
  }
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const [previousPage, page, nextPage] = [-1, 0, 1].map((offset) => pages[pageIndex + offset]);
  if (!page) return <MissingLearningPage />;

  const openContents = (): void => navigation.popTo('Book', { bookId });
  function openPage(id: string): void {
    book.saveLastPage(id);
    navigation.setParams({ pageId: id });
  }

  return (
    <PagedScreen
      {...scrollRestoration}
      title={t('book.position', { number: pageIndex + 1, total: pages.length })}
      caption={content.value.title[language]}
      pageIndex={pageIndex}
      pageCount={pages.length}
      trailing={
        <>
          <TextSizeButton value={textSize} onChange={book.saveTextSize} />
          <IconButton icon="list-outline" label={t('book.contents')} onPress={openContents} />
        </>
      }
      footer={
        <>
          {previousPage && (
            <Button
              variant="outlined"
              icon="arrow-back"
              label={t('book.previous')}
              onPress={() => openPage(previousPage.id)}
            />
          )}
          {nextPage ? (
            <Button
              grow
              label={t('book.next')}
              trailingIcon="arrow-forward"
              onPress={() => openPage(nextPage.id)}
            />
          ) : (
            <Button grow label={t('common:action.done')} onPress={openContents} />
          )}
        </>
      }
    >
      <BookPageBody page={page} textSize={textSize} />
      {!page.article && (
        <PageList
          pages={pages.filter(({ chapter, article }) => article && chapter === page.chapter)}
          onOpen={openPage}
        />
      )}
    </PagedScreen>
  );
}

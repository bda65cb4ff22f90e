import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageList } from '@/components/learning/books/PageList';
import { MissingLearningPage } from '@/components/learning/MissingLearningPage';
import { PackCard } from '@/components/packs/PackCard';
import { PackContentFallback } from '@/components/packs/PackContentFallback';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Screen } from '@/components/ui/Screen';
import { useBook } from '@/hooks/learning/useBook';
import { usePackList } from '@/hooks/packs/usePackList';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';

export default function BookScreen(): ReactElement {
  const { t } = useTranslation(['learning', 'packs']);
  const navigation = useAppNavigation();
  const { bookId } = useRouteParams<'Book'>();
  const { items } = usePackList();
  const { content, pages, lastPage, saveLastPage } = useBook(bookId);
  const item = items?.find(({ pack }) => pack.id === bookId && pack.kind === 'book');
  if (items && !item) return <MissingLearningPage />;
  const startPage = lastPage ?? pages[0];

  function openPage(pageId: string): void {
    saveLastPage(pageId);
    navigation.navigate('BookPage', { bookId, pageId });
  }

  return (
    <Screen
      title={t('book.contents')}
      footer={
        startPage && (
          <Button
            grow
            icon="book-outline"
            label={t(lastPage ? 'book.resume' : 'book.start')}
            onPress={() => openPage(startPage.id)}
          />
        )
      }
    >
      {item && <PackCard {...item} />}
      {content.failure === 'offline' ? (
        <EmptyPlaceholder
          icon="cloud-offline-outline"
          title={t('packs:content.offline.title')}
          message={t('book.offline')}
        />
      ) : (
        !content.value && <PackContentFallback packId={bookId} content={content} />
      )}
      {pages
        .filter(({ article }) => !article)
        .map(({ id, title, chapter, chapterNumber }) => (
          <Fragment key={id}>
            <GroupHeading title={t('book.chapterTitle', { number: chapterNumber, title })} />
            <PageList
              pages={pages.filter((page) => page.chapter === chapter)}
              lastPage={lastPage}
              onOpen={openPage}
            />
          </Fragment>
        ))}
    </Screen>
  );
}

import { findEntries } from '@arzi/core/guide/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BookmarkRow } from '@/components/guide/BookmarkRow';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PendingContent } from '@/components/ui/PendingContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useBookmarks } from '@/hooks/guide/useBookmarks';
import { useCatalogue } from '@/hooks/guide/useCatalogue';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export default function BookmarksScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { status, reload, articleIds, removeBookmark } = useBookmarks();
  const entries = findEntries(catalogue.value ?? [], articleIds);

  function renderPlaceholder(): ReactElement {
    if (!catalogue.value) return <PendingContent {...catalogue} />;
    if (status !== 'ready') {
      return <PendingContent hasFailed={status === 'failed'} retry={() => void reload()} />;
    }
    return (
      <EmptyPlaceholder
        icon="bookmark-outline"
        title={t('bookmarks.emptyTitle')}
        message={t('bookmarks.emptyMessage')}
        action={{
          label: t('topics.title'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Topics' }),
        }}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      title={t('bookmarks.title')}
      caption={entries.length > 0 ? t('bookmarks.swipeHint') : undefined}
    >
      {/* Here rather than around the app, so that the gesture library is not loaded at launch. */}
      <GestureHandlerRootView>
        <ScreenList
          data={entries}
          renderItem={({ item }) => (
            <BookmarkRow entry={item} onRemove={() => removeBookmark(item.id)} />
          )}
          ListEmptyComponent={renderPlaceholder()}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

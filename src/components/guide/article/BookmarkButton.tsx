import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useBookmarks } from '@/hooks/guide/useBookmarks';

export function BookmarkButton({ articleId }: { articleId: string }): ReactElement {
  const { t } = useTranslation('guide');
  const { articleIds, addBookmark, removeBookmark } = useBookmarks();
  return articleIds.includes(articleId) ? (
    <IconButton
      icon="bookmark"
      tone="primary"
      label={t('bookmarks.remove')}
      onPress={() => void removeBookmark(articleId)}
    />
  ) : (
    <IconButton
      icon="bookmark-outline"
      label={t('bookmarks.add')}
      onPress={() => void addBookmark(articleId)}
    />
  );
}

import { compareDates } from '@arzi/core/dates/calendarDate';
import { useTranslation } from 'react-i18next';

import { useRecord } from '@/hooks/useRecord';
import { useReportedSave } from '@/hooks/useReportedSave';
import { showToast } from '@/services/toast';
import { type Bookmark, createBookmarkStore } from '@/stores/bookmarkStore';
import type { LoadStatus } from '@/stores/recordStore';

interface BookmarkAccess {
  status: LoadStatus;
  reload: () => Promise<void>;
  /** Most recently saved first. */
  articleIds: string[];
  addBookmark: (articleId: string) => Promise<void>;
  /** Offers undo, and resolves to whether the removal was stored. */
  removeBookmark: (articleId: string) => Promise<boolean>;
}

export function useBookmarks(): BookmarkAccess {
  const { t } = useTranslation(['guide', 'common']);
  const { value, status, reload, update } = useRecord(createBookmarkStore);
  const reportSave = useReportedSave();

  function replaceBookmark(articleId: string, replacements: Bookmark[]): Promise<boolean> {
    return reportSave(
      update(({ bookmarks }) => ({
        bookmarks: [
          ...replacements,
          ...bookmarks.filter((bookmark) => bookmark.articleId !== articleId),
        ].sort((left, right) => compareDates(right.savedAt, left.savedAt)),
      })),
    );
  }

  return {
    status,
    reload,
    articleIds: value.bookmarks.map(({ articleId }) => articleId),
    async addBookmark(articleId) {
      const isSaved = await replaceBookmark(articleId, [
        { articleId, savedAt: new Date().toISOString() },
      ]);
      if (isSaved) showToast('success', t('bookmarks.added'));
    },
    async removeBookmark(articleId) {
      const removedBookmarks = value.bookmarks.filter(
        (bookmark) => bookmark.articleId === articleId,
      );
      const isSaved = await replaceBookmark(articleId, []);
      if (isSaved) {
        showToast('success', t('bookmarks.removed'), {
          label: t('common:action.undo'),
          onPress: () => void replaceBookmark(articleId, removedBookmarks),
        });
      }
      return isSaved;
    },
  };
}

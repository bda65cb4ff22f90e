import { compareDates } from '@arzi/core/dates/calendarDate';
import { useTranslation } from 'react-i18next';

import { useRecord } from '@/hooks/useRecord';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useUndoOffer } from '@/hooks/useUndoOffer';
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
  const { t } = useTranslation('guide');
  const { value, status, reload, update } = useRecord(createBookmarkStore);
  const reportSave = useReportedSave();
  const offerUndo = useUndoOffer();

  function replaceBookmark(articleId: string, replacements: Bookmark[]): Promise<void> {
    return update(({ bookmarks }) => ({
      bookmarks: [
        ...replacements,
        ...bookmarks.filter((bookmark) => bookmark.articleId !== articleId),
      ].sort((left, right) => compareDates(right.savedAt, left.savedAt)),
    }));
  }

  return {
    status,
    reload,
    articleIds: value.bookmarks.map(({ articleId }) => articleId),
    async addBookmark(articleId) {
      const bookmark = { articleId, savedAt: new Date().toISOString() };
      const isSaved = await reportSave(replaceBookmark(articleId, [bookmark]));
      if (isSaved) showToast('success', t('bookmarks.added'));
    },
    async removeBookmark(articleId) {
      const removedBookmarks = value.bookmarks.filter(
        (bookmark) => bookmark.articleId === articleId,
      );
      const isSaved = await reportSave(replaceBookmark(articleId, []));
      if (isSaved) {
        offerUndo(t('bookmarks.removed'), () => replaceBookmark(articleId, removedBookmarks));
      }
      return isSaved;
    },
  };
}

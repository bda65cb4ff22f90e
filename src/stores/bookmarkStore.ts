import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

const bookmarkSchema = z.object({ articleId: z.string(), savedAt: z.iso.datetime() });
const bookmarkListSchema = z.object({ bookmarks: z.array(bookmarkSchema) });

export type Bookmark = z.infer<typeof bookmarkSchema>;
type BookmarkList = z.infer<typeof bookmarkListSchema>;

export function createBookmarkStore({
  services,
}: StoreRegistry): StoreApi<RecordState<BookmarkList>> {
  return createRecordStore<BookmarkList>(services.keyValueStore, {
    key: 'bookmarks',
    schemaVersion: 1,
    schema: bookmarkListSchema,
    createDefault: () => ({ bookmarks: [] }),
  });
}

import type { PackFile } from '@arzi/core/guide/pack';
import { type BookPage, listBookPages } from '@arzi/core/learning/bookPages';
import { useMemo } from 'react';

import { type PackContent, usePackFile } from '@/hooks/packs/usePackContent';
import { useLanguage } from '@/hooks/useLanguage';
import { useRecord } from '@/hooks/useRecord';
import { useReportedSave } from '@/hooks/useReportedSave';
import { createReadingStore, type TextSize } from '@/stores/readingStore';

export interface BookAccess {
  content: PackContent<PackFile>;
  /** Empty until `content` has a value. */
  pages: BookPage[];
  /** The page on which the user stopped. */
  lastPage: BookPage | undefined;
  textSize: TextSize;
  savePosition: (pageId: string) => void;
  saveTextSize: (textSize: TextSize) => void;
}

export function useBook(bookId: string): BookAccess {
  const language = useLanguage();
  const content = usePackFile(bookId);
  const { value, update } = useRecord(createReadingStore);
  const reportSave = useReportedSave();
  const pack = content.value;
  const pages = useMemo(() => (pack ? listBookPages(pack, language) : []), [pack, language]);
  return {
    content,
    pages,
    lastPage: pages.find(({ id }) => id === value.lastPageIds[bookId]),
    textSize: value.textSize,
    savePosition: (pageId) =>
      void reportSave(
        update((reading) => ({
          ...reading,
          lastPageIds: { ...reading.lastPageIds, [bookId]: pageId },
        })),
      ),
    saveTextSize: (textSize) => void reportSave(update((reading) => ({ ...reading, textSize }))),
  };
}

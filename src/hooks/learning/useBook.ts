import type { PackFile } from '@arzi/core/guide/pack';
import { type BookPage, listBookPages } from '@arzi/core/learning/bookPages';
import { useMemo } from 'react';

import { type PackContent, usePackFile } from '@/hooks/packs/usePackContent';
import { useLanguage } from '@/hooks/useLanguage';
import { useRecord } from '@/hooks/useRecord';
import { useReportedSave } from '@/hooks/useReportedSave';
import { createReadingStore, type Reading, type TextSize } from '@/stores/readingStore';

import type { ScrollPosition } from './useScrollRestoration';

export interface BookAccess {
  content: PackContent<PackFile>;
  /** Empty until `content` has a value. */
  pages: BookPage[];
  /** The page on which the user stopped. */
  lastPage: BookPage | undefined;
  /** How far down `lastPage` the user stopped. */
  scrollFraction: number;
  textSize: TextSize;
  saveLastPage: (pageId: string) => void;
  /** Ignores a position on any page but `lastPage`. */
  saveScrollPosition: (position: ScrollPosition) => void;
  saveTextSize: (textSize: TextSize) => void;
}

function setPosition(
  reading: Reading,
  bookId: string,
  { pageId, fraction }: ScrollPosition,
): Reading {
  return {
    ...reading,
    lastPageIds: { ...reading.lastPageIds, [bookId]: pageId },
    scrollFractions: { ...reading.scrollFractions, [bookId]: fraction },
  };
}

export function useBook(bookId: string): BookAccess {
  const language = useLanguage();
  const content = usePackFile(bookId);
  const { value, update } = useRecord(createReadingStore);
  const reportSave = useReportedSave();
  const pack = content.value;
  const pages = useMemo(() => (pack ? listBookPages(pack, language) : []), [pack, language]);
  const saveReading = (getNextValue: (reading: Reading) => Reading): void =>
    void reportSave(update(getNextValue));
  return {
    content,
    pages,
    lastPage: pages.find(({ id }) => id === value.lastPageIds[bookId]),
    scrollFraction: value.scrollFractions[bookId] ?? 0,
    textSize: value.textSize,
    saveLastPage: (pageId) =>
      saveReading((reading) =>
        reading.lastPageIds[bookId] === pageId
          ? reading
          : setPosition(reading, bookId, { pageId, fraction: 0 }),
      ),
    saveScrollPosition: (position) =>
      saveReading((reading) =>
        reading.lastPageIds[bookId] === position.pageId
          ? setPosition(reading, bookId, position)
          : reading,
      ),
    saveTextSize: (textSize) => saveReading((reading) => ({ ...reading, textSize })),
  };
}

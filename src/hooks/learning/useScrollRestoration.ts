import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useAppStateChange } from '@/hooks/useAppStateChange';

const SAVE_DELAY_MS = 400;

export interface ScrollPosition {
  pageId: string;
  /** The scroll offset divided by the content height, so that it survives a change of text size. */
  fraction: number;
}

interface ScrollRestoration {
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
}

/** Scrolls to `stored` when the page is laid out, and keeps the position when its height changes. */
export function useScrollRestoration(
  stored: ScrollPosition,
  savePosition: (position: ScrollPosition) => void,
): ScrollRestoration {
  const scrollRef = useRef<ScrollView>(null);
  const latestPosition = useRef<ScrollPosition>(undefined);
  const saveLater = useDebouncedCallback(savePosition, SAVE_DELAY_MS);
  useEffect(() => () => saveLater.flush(), [saveLater]);
  useAppStateChange(() => saveLater.flush());
  const { pageId } = stored;
  return {
    scrollRef,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset, contentSize } }) {
        // A hidden screen reports a height of 0, and an overscroll a negative offset.
        if (contentSize.height === 0) return;
        const fraction = Math.max(contentOffset.y, 0) / contentSize.height;
        latestPosition.current = { pageId, fraction };
        saveLater(latestPosition.current);
      },
      onContentSizeChange(_width, height) {
        if (height === 0) return;
        const { fraction } =
          latestPosition.current?.pageId === pageId ? latestPosition.current : stored;
        scrollRef.current?.scrollTo({ y: fraction * height, animated: false });
      },
    },
  };
}

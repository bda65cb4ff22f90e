import { createContext, type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

/** An error sits under its field, so this much of the content above it is shown too. */
const FIELD_CLEARANCE = 200;

/** The mounted `ErrorText` views of the enclosing `ErrorScope`. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

export interface ErrorScopeProps {
  contentRef: RefObject<View | null>;
  errorViews: Set<View>;
  onLayout: (event: LayoutChangeEvent) => void;
}

export interface ErrorScroll {
  /** For `Screen`. */
  scrollRef: RefObject<ScrollView | null>;
  /** For the `ErrorScope` around the screen's content. */
  scopeProps: ErrorScopeProps;
  /** Scrolls after the next render, so it includes errors that the same event has set. */
  scrollToFirstError: () => void;
}

function measureTop(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  // The scope's offset in the scrolling content, where a large title may precede it.
  const scopeTopRef = useRef(0);
  const [errorViews] = useState(() => new Set<View>());
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    const content = contentRef.current;
    if (requestCount === 0 || errorViews.size === 0 || !content) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({
        y: Math.max(scopeTopRef.current + Math.min(...tops) - FIELD_CLEARANCE, 0),
      }),
    );
  }, [requestCount, errorViews]);

  return {
    scrollRef,
    scopeProps: {
      contentRef,
      errorViews,
      onLayout: (event) => (scopeTopRef.current = event.nativeEvent.layout.y),
    },
    scrollToFirstError: () => setRequestCount((count) => count + 1),
  };
}

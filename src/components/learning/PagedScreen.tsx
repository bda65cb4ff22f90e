import { type ComponentProps, type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { type ScrollView } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { announceMessage } from '@/services/announcements';

interface PagedScreenProps extends ComponentProps<typeof Screen> {
  /** Names the position, such as "Lesson 2 of 6". */
  title: string;
  pageIndex: number;
  pageCount: number;
  scrollRef?: RefObject<ScrollView | null>;
}

/** One page of a sequence. A new page starts at its top and is announced to screen readers. */
export function PagedScreen({
  title,
  pageIndex,
  pageCount,
  scrollRef: externalScrollRef,
  children,
  ...screenProps
}: PagedScreenProps): ReactElement {
  const internalScrollRef = useRef<ScrollView>(null);
  const scrollRef = externalScrollRef ?? internalScrollRef;
  const previousPageIndex = useRef(pageIndex);
  useEffect(() => {
    if (previousPageIndex.current === pageIndex) return;
    previousPageIndex.current = pageIndex;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    announceMessage(title);
  }, [pageIndex, scrollRef, title]);
  return (
    <Screen {...screenProps} title={title} scrollRef={scrollRef}>
      <ProgressBar label={title} fraction={(pageIndex + 1) / pageCount} />
      {children}
    </Screen>
  );
}

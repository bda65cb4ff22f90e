import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';

interface PagedScreenProps extends ComponentProps<typeof Screen> {
  /** Names the position, such as "Lesson 2 of 6". */
  title: string;
  pageIndex: number;
  pageCount: number;
}

/** One page of a sequence. A new page starts at its top and is announced to screen readers. */
export function PagedScreen({
  title,
  pageIndex,
  pageCount,
  children,
  ...screenProps
}: PagedScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Screen {...screenProps} title={title} scrollRef={scrollRef}>
      <ProgressBar label={title} fraction={(pageIndex + 1) / pageCount} />
      {children}
    </Screen>
  );
}

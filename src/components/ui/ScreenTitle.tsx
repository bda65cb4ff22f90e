import { type ComponentProps, createContext, type ReactElement, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, Text, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';

/** The scroll offset at which most of a large title's first line is under the header. */
const COLLAPSE_OFFSET = 32;

/** A screen's title, with its first word in the primary colour. */
export function TitleText({
  children: title,
  ...textProps
}: ComponentProps<typeof AppText> & { children: string }): ReactElement {
  const [firstWord = ''] = title.split(' ');
  return (
    <AppText variant="header" align="center" {...textProps}>
      <Text style={useStyles().firstWord}>{firstWord}</Text>
      {title.slice(firstWord.length)}
    </AppText>
  );
}

export interface LargeTitle {
  /** The first child of the scrolling content. It extends over the gutters and the top padding. */
  element: ReactElement;
  isScrolledAway: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Passes the large title of a `Screen` to its `ScreenList`. */
export const LargeTitleContext = createContext<LargeTitle | undefined>(undefined);

/** With large text a pinned title would fill much of the screen, so it scrolls with the content. */
export function useLargeTitle(title?: string, caption?: string): LargeTitle | undefined {
  const styles = useStyles();
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  if (!useHasLargeText() || !title) return undefined;
  return {
    element: (
      <View style={styles.largeTitle}>
        <TitleText role="heading">{title}</TitleText>
        {caption ? (
          <AppText variant="caption" color="onSurfaceMuted" align="center">
            {caption}
          </AppText>
        ) : null}
      </View>
    ),
    isScrolledAway,
    onScroll: (event) => setIsScrolledAway(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  firstWord: { color: colors.primary },
  largeTitle: {
    marginTop: -SPACING.md,
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));

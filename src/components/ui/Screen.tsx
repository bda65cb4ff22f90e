import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, type ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { createStylesHook } from '@/hooks/useTheme';

import { ButtonRow } from './Button';
import { FieldScrollView } from './FieldScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { LargeTitleContext, useLargeTitle } from './ScreenTitle';

interface ScreenProps extends ScreenHeaderProps {
  /** A tab's root: no back button, and room for the floating tab bar. */
  isTabRoot?: boolean;
  /** Omits the header; the content starts under the status bar's inset. */
  headerless?: boolean;
  /** Keeps a short title in the header at every text size. */
  pinsTitle?: boolean;
  /** False when the content is a `ScreenList`. Any other content then needs `pinsTitle`. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: ScrollViewProps;
  /** Buttons that stay above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, scrolling content with the gutter, and an optional footer. */
export function Screen({
  isTabRoot,
  headerless,
  pinsTitle,
  scrollable = true,
  scrollRef,
  scrollProps,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { offset, clearance } = useTabBarLayout();
  const largeTitle = useLargeTitle(pinsTitle ? undefined : headerProps.title, headerProps.caption);
  const paddingBottom = isTabRoot ? clearance : SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it may cover the footer's padding for it too.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles.screen, headerless && { paddingTop: insets.top }]}
    >
      {!headerless && (
        <ScreenHeader
          leading={isTabRoot ? 'none' : 'back'}
          {...headerProps}
          largeTitle={largeTitle}
        />
      )}
      {scrollable ? (
        <FieldScrollView
          {...scrollProps}
          ref={scrollRef}
          contentContainerStyle={[styles.content, { paddingBottom }]}
          onScroll={(event) => {
            largeTitle?.onScroll(event);
            scrollProps?.onScroll?.(event);
          }}
        >
          {largeTitle?.element}
          {children}
        </FieldScrollView>
      ) : (
        <View style={styles.screen}>
          <LargeTitleContext value={largeTitle}>{children}</LargeTitleContext>
        </View>
      )}
      {isTabRoot && (
        <View style={[styles.tabBarBackdrop, { height: offset + TAB_BAR_HEIGHT / 2 }]} />
      )}
      {footer ? (
        <ButtonRow style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
          {footer}
        </ButtonRow>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  // Fades out the content that scrolls behind the tab bar.
  tabBarBackdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    boxShadow: `0 0 16px 24px ${colors.background}`,
    pointerEvents: 'none',
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));

import {
  createContext,
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const FIELD_MARGIN = SPACING.md;

/** Nested views of a field, from the outermost. The first that fits the viewport is kept in it. */
type FieldViews = (View | null)[];

/** A focused field calls this after each layout, and with an empty array on blur. */
export const FocusedFieldContext = createContext<((views: FieldViews) => void) | null>(null);

/** Scrolls a view of the content into the viewport. Of a taller view it shows the top. */
export const RevealViewContext = createContext<((view: View | null) => void) | null>(null);

/**
 * Keeps the focused field in view, with its label and error. `KeyboardAvoidingView` only shrinks a
 * scroll view: iOS then leaves the offset unchanged, and Android reveals no more than the caret.
 */
export function FieldScrollView({
  ref,
  contentContainerStyle,
  onLayout,
  onScroll,
  children,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewsRef = useRef<FieldViews>([]);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current!, []);

  const revealField = useCallback((views: FieldViews): void => {
    function revealFirstFitting([view, ...innerViews]: FieldViews): void {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + FIELD_MARGIN - viewport.height;
        const isTooTall = minOffset > top;
        if (isTooTall && innerViews.length > 0) return revealFirstFitting(innerViews);
        // In a control that is too tall and partly visible, scrolling could hide the caret.
        if (isTooTall ? top < viewport.offset + viewport.height : minOffset <= viewport.offset)
          return;
        scrollRef.current?.scrollTo({ y: Math.min(minOffset, top), animated: false });
      });
    }
    focusedViewsRef.current = views;
    revealFirstFitting(views);
  }, []);

  const revealView = useCallback((view: View | null): void => {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + FIELD_MARGIN - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minOffset), top - FIELD_MARGIN);
      scrollRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollRef}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealField(focusedViewsRef.current);
        onLayout?.(event);
      }}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <FocusedFieldContext value={revealField}>
          <RevealViewContext value={revealView}>{children}</RevealViewContext>
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

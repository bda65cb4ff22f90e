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

/** A focused field calls this with its frame after each layout, and with null on blur. */
export const FocusedFieldContext = createContext<((frame: View | null) => void) | null>(null);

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
  const focusedFrameRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current!, []);

  const revealField = useCallback((frame: View | null): void => {
    focusedFrameRef.current = frame;
    if (!frame || !contentRef.current) return;
    frame.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + FIELD_MARGIN - viewport.height;
      // In a field taller than the viewport, scrolling to either end could hide the caret.
      if (minOffset > top || minOffset <= viewport.offset) return;
      scrollRef.current?.scrollTo({ y: minOffset, animated: false });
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
        revealField(focusedFrameRef.current);
        onLayout?.(event);
      }}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

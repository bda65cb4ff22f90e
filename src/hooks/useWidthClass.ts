import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 270;

interface WidthClass {
  /** A small phone, or slightly enlarged text. */
  isNarrow: boolean;
  /** Text so large that columns must stack and decorative icons give up their space. */
  isVeryNarrow: boolean;
}

/** Classifies the window's width divided by the system's font scale. */
export function useWidthClass(): WidthClass {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    isNarrow: scaledWidth < MIN_REGULAR_WIDTH,
    isVeryNarrow: scaledWidth < MIN_NARROW_WIDTH,
  };
}

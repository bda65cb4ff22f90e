import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

/** Whether the system's font scale exceeds what a bar that does not scroll can hold. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}

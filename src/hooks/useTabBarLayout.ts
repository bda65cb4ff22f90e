import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT, TAB_BAR_INSET } from '@/constants/theme';

interface TabBarLayout {
  /** Distance from the screen's bottom edge to the floating tab bar. */
  offset: number;
  /** Bottom padding that keeps content clear of the tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const offset = Math.max(useSafeAreaInsets().bottom, TAB_BAR_INSET);
  return { offset, clearance: offset + TAB_BAR_HEIGHT + TAB_BAR_INSET };
}

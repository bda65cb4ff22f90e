import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** The content style of a list of cards in a `Screen` that is not `scrollable`. */
export function useListContentStyle(): ViewStyle {
  return {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: useSafeAreaInsets().bottom + SPACING.lg,
  };
}

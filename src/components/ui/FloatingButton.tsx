import type { ReactElement } from 'react';

import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Action } from './TextButton';
import { Touchable } from './Touchable';

const HEIGHT = 56;

/** Add this to a list's bottom padding, so that its last row scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = HEIGHT + SPACING.lg;

export function FloatingButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  const { clearance } = useTabBarLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: clearance }]}
    >
      <Icon name="add" size={22} color="onPrimary" />
      <AppText variant="title" color="onPrimary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));

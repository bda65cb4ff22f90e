import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Action } from './TextButton';
import { Touchable } from './Touchable';

/** Looks like a `QueryField`, and opens the screen that has one. */
export function QueryButton({ label, onPress }: Action): ReactElement {
  const styles = useQueryStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.field}>
      <Icon name="search-outline" size={18} color="onSurfaceMuted" />
      <AppText grow color="onSurfaceMuted" style={styles.placeholder}>
        {label}
      </AppText>
    </Touchable>
  );
}

export const useQueryStyles = createStylesHook(({ colors }) => ({
  field: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  placeholder: { paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
}));

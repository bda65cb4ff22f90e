import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  checked: boolean;
}

/** The circle or box of a choice. The enclosing control carries the role and the state. */
export function SelectionMark({ role, checked }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  if (role === 'radio') {
    return (
      <View style={[styles.mark, styles.radio, checked && styles.checkedRadio]}>
        {checked && <View style={styles.radioDot} />}
      </View>
    );
  }
  return (
    <View style={[styles.mark, checked && styles.checkedBox]}>
      {checked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  radio: { borderRadius: RADII.pill },
  checkedRadio: { borderWidth: 2, borderColor: colors.primary },
  radioDot: { width: 12, height: 12, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));

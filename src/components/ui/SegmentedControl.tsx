import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { SelectProps } from './SelectSheet';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SelectProps<Value> {
  label: string;
  /** `tab` when the segments switch the content below; `radio` when they set a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  role = 'radio',
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isUnset = !options.some((option) => option.value === value);
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isActive = option.value === value;
        const state = role === 'tab' ? { 'aria-selected': isActive } : { 'aria-checked': isActive };
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...state}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isUnset && styles.unset, isActive && styles.active]}>
              <AppText
                variant="label"
                align="center"
                color={isActive ? 'primary' : 'onSurfaceMuted'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
  segment: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  unset: { marginHorizontal: 2, backgroundColor: colors.surface },
  active: { borderColor: colors.outline, backgroundColor: colors.surface },
}));

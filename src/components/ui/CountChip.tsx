import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ToneDot } from './StatusTag';
import { Touchable } from './Touchable';

interface CountChipProps {
  label: string;
  onPress: () => void;
  count?: number;
  dotTone?: Tone;
  /** Given for a choice among chips; omitted for a chip that acts as a button. */
  selected?: boolean;
}

export function CountChip({
  label,
  onPress,
  count,
  dotTone,
  selected,
}: CountChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {selected ? (
          <Icon name="checkmark" size={14} color="primary" />
        ) : (
          dotTone && <ToneDot tone={dotTone} />
        )}
        <AppText variant="label">{label}</AppText>
        {count !== undefined && (
          <AppText variant="label" color={selected ? 'primary' : 'onSurfaceMuted'}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** Scrolls chips sideways from edge to edge. Its parent must have the screen gutter. */
export function ChipScroller({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { flexShrink: 1, paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));

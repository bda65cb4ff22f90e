import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusTagProps {
  label: string;
  tone: Tone;
  /** `dot` for a status; an icon for a deadline or a property. */
  icon?: IconName | 'dot';
  numberOfLines?: number;
}

export function StatusTag({ label, tone, icon, numberOfLines }: StatusTagProps): ReactElement {
  const { tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon === 'dot' ? (
        <ToneDot tone={tone} />
      ) : (
        icon && <Icon name={icon} size={14} tone={tone} />
      )}
      <AppText variant="tag" tone={tone} numberOfLines={numberOfLines}>
        {label}
      </AppText>
    </View>
  );
}

export function ToneDot({ tone }: { tone: Tone }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useTheme().tones[tone].accent }]} />;
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
});

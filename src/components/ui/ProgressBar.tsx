import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; a larger value fills the bar. */
  fraction: number;
  /** `hero` for a bar inside a `HeroPanel`. */
  tone?: Tone | 'hero';
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  const [track, fill] =
    tone === 'hero'
      ? [colors.heroTrack, colors.onHero]
      : [colors.outlineVariant, tones[tone].accent];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: track }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });

import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { ColorName, Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import glyphMap from '../../../assets/fonts/Ionicons.json';

/** An Ionicons name. After writing a new one as a string literal, run `npm run content`. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: hidden from screen readers, so the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'onSurface', tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: 'Ionicons',
        fontSize: size,
        color: tone ? tones[tone].accent : colors[color],
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

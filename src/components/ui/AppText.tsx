import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName, Tone } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  tone,
  align,
  grow,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const textStyle = useTextStyle(variant, textProps.children);
  return (
    <Text
      {...textProps}
      style={[
        textStyle,
        { color: tone ? tones[tone].accent : colors[color], textAlign: align },
        grow ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}

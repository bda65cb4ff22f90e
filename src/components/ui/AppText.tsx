import type { ReactElement } from 'react';
import { PixelRatio, Text, type TextProps } from 'react-native';

import type { ColorName, Tone } from '@/constants/theme';
import { getMaxFontScale, type TextVariant } from '@/constants/typography';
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
  numberOfLines,
  maxFontSizeMultiplier = getMaxFontScale(variant, PixelRatio.getFontScale()),
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const textStyle = useTextStyle(variant, textProps.children);
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A truncated preview shows as many words at every text size.
      numberOfLines={numberOfLines && Math.round(numberOfLines * fontScale)}
      {...textProps}
      style={[
        textStyle,
        { color: tone ? tones[tone].accent : colors[color], textAlign: align, minWidth: 0 },
        grow ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}

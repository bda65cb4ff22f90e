import { createContext, type ReactElement, useContext } from 'react';
import { PixelRatio, Text, type TextProps } from 'react-native';

import type { ColorName, Tone } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';

/** Limits the system's font scale for the text inside its provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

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
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const textStyle = useTextStyle(variant, textProps.children);
  const maxFontScale = useContext(MaxFontScaleContext);
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      // A truncated preview shows as many words at every text size.
      numberOfLines={numberOfLines && Math.round(numberOfLines * fontScale)}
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

import type { Localized } from '@arzi/core/language';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import type { TextStyle } from 'react-native';

import Inter_400Regular from '../../assets/fonts/Inter_400Regular.ttf';
import Inter_500Medium from '../../assets/fonts/Inter_500Medium.ttf';
import Inter_700Bold from '../../assets/fonts/Inter_700Bold.ttf';
import Inter_800ExtraBold from '../../assets/fonts/Inter_800ExtraBold.ttf';
import Ionicons from '../../assets/fonts/Ionicons.ttf';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_700Bold,
  Inter_800ExtraBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_700Bold,
  Ionicons,
};

type FontWeight = 400 | 500 | 700 | 800;

interface TypeMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

const TYPE_SCALE = {
  display: { fontSize: 28, lineHeight: 34, weight: 800, letterSpacing: -0.5 },
  headline: { fontSize: 20, lineHeight: 26, weight: 800, letterSpacing: -0.2 },
  header: { fontSize: 16, lineHeight: 22, weight: 800, textTransform: 'uppercase' },
  wordmark: {
    fontSize: 17,
    lineHeight: 22,
    weight: 800,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  article: { fontSize: 16, lineHeight: 26, weight: 400 },
  articleStrong: { fontSize: 16, lineHeight: 26, weight: 700 },
  title: { fontSize: 15, lineHeight: 20, weight: 700 },
  input: { fontSize: 15, lineHeight: 21, weight: 500 },
  body: { fontSize: 14, lineHeight: 20, weight: 500 },
  bodyStrong: { fontSize: 14, lineHeight: 20, weight: 700 },
  secondary: { fontSize: 13, lineHeight: 18, weight: 500 },
  label: { fontSize: 13, lineHeight: 18, weight: 700 },
  caption: { fontSize: 12, lineHeight: 16, weight: 500 },
  tag: { fontSize: 12, lineHeight: 16, weight: 700 },
  tab: { fontSize: 11, lineHeight: 16, weight: 700 },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    weight: 700,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TypeMetrics>;

export type TextVariant = keyof typeof TYPE_SCALE;
export type Script = 'latin' | 'devanagari';

export const LANGUAGE_SCRIPTS: Localized<Script> = { en: 'latin', hi: 'devanagari' };

const LATIN_FAMILIES: Record<FontWeight, keyof typeof FONT_ASSETS> = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
};

export function getTextStyle(variant: TextVariant, script: Script): TextStyle {
  const { weight, ...metrics }: TypeMetrics = TYPE_SCALE[variant];
  if (script === 'latin') return { ...metrics, fontFamily: LATIN_FAMILIES[weight] };
  // Vowel signs need taller lines, and letter spacing would break the headline that joins a word.
  return {
    ...metrics,
    fontFamily: weight >= 700 ? 'NotoSansDevanagari_700Bold' : 'NotoSansDevanagari_400Regular',
    lineHeight: Math.round(metrics.fontSize * (metrics.fontSize >= 20 ? 1.5 : 1.6)),
    letterSpacing: 0,
  };
}

/**
 * The limit of the font scale for a large heading. It grows by as many points as body text does,
 * so that a long word still fits a line.
 */
export function getMaxFontScale(variant: TextVariant, fontScale: number): number | undefined {
  if (fontScale <= 1 || (variant !== 'display' && variant !== 'headline')) return undefined;
  return 1 + ((fontScale - 1) * TYPE_SCALE.body.fontSize) / TYPE_SCALE[variant].fontSize;
}

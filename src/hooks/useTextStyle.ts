import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

import { getTextStyle, LANGUAGE_SCRIPTS, type TextVariant } from '@/constants/typography';

import { useLanguage } from './useLanguage';

const DEVANAGARI_CHARACTER = /[\u0900-\u097F]/;

/** Multiplies the size of the text inside its provider, in addition to the system's font scale. */
export const TextScaleContext = createContext(1);

/** The style for `content`. Users mix scripts, so Devanagari gets its font in any app language. */
export function useTextStyle(variant: TextVariant, content?: unknown): TextStyle {
  const language = useLanguage();
  const scale = useContext(TextScaleContext);
  const isDevanagari = typeof content === 'string' && DEVANAGARI_CHARACTER.test(content);
  const style = getTextStyle(variant, isDevanagari ? 'devanagari' : LANGUAGE_SCRIPTS[language]);
  if (scale === 1) return style;
  const { fontSize = 0, lineHeight = 0 } = style;
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

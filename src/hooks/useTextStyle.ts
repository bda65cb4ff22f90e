import type { TextStyle } from 'react-native';

import { getTextStyle, LANGUAGE_SCRIPTS, type TextVariant } from '@/constants/typography';

import { useLanguage } from './useLanguage';

const DEVANAGARI_CHARACTER = /[\u0900-\u097F]/;

/** The style for `content`. Users mix scripts, so Devanagari gets its font in any app language. */
export function useTextStyle(variant: TextVariant, content?: unknown): TextStyle {
  const language = useLanguage();
  const isDevanagari = typeof content === 'string' && DEVANAGARI_CHARACTER.test(content);
  return getTextStyle(variant, isDevanagari ? 'devanagari' : LANGUAGE_SCRIPTS[language]);
}

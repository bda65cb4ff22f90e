import { type Language, LANGUAGES } from '@arzi/core/language';
import { useState } from 'react';

import { LANGUAGE_SCRIPTS } from '@/constants/typography';
import { useLanguage } from '@/hooks/useLanguage';

/** Translate's target. Until the user chooses, it is a language in another script than `text`. */
export function useTargetLanguage(text: string): [Language, (language: Language) => void] {
  const appLanguage = useLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const isDevanagari = text.split(/[\u0900-\u097F]/).length > text.split(/[a-z]/i).length;
  const suggestedLanguage = [appLanguage, ...LANGUAGES].find(
    (language) => (LANGUAGE_SCRIPTS[language] === 'devanagari') !== isDevanagari,
  );
  return [chosenLanguage ?? suggestedLanguage ?? appLanguage, setChosenLanguage];
}

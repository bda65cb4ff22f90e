import { DEFAULT_LANGUAGE, type Language } from '@arzi/core/language';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext<Language>(DEFAULT_LANGUAGE);

/** The language of the interface. A letter's language is chosen separately. */
export function useLanguage(): Language {
  return useContext(LanguageContext);
}

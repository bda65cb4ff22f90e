export const LANGUAGES = ['en', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One value for each supported language. Adding a language makes every omission a type error. */
export type Localized<Value = string> = Record<Language, Value>;

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Localized = { en: 'English', hi: 'हिन्दी' };

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function mapLanguages<Value>(getValue: (language: Language) => Value): Localized<Value> {
  return { en: getValue('en'), hi: getValue('hi') };
}

import type { Language, Localized } from '@arzi/core/language';
import { createInstance, type i18n } from 'i18next';

import type * as en from './locales/en';

/** English defines the keys, so a key that another language lacks is a type error. */
type Translations = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Translations;
  }
}

export const TRANSLATION_LOADERS: Localized<() => Promise<Translations>> = {
  en: () => import('./locales/en'),
  hi: () => import('./locales/hi'),
};

export function createI18n(language: Language, translations: Translations): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { [language]: translations },
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text; HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

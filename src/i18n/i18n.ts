// Hermes has no Intl.PluralRules, and i18next needs it to choose Hindi plural forms.
import 'intl-pluralrules';

import { type Language, type Localized } from '@arzi/core/language';
import { createInstance, type i18n } from 'i18next';

import * as en from './locales/en';
import * as hi from './locales/hi';

/**
 * English defines the keys, so a key that another language lacks is a type error. With inline
 * requires, a getter leaves an unused language unevaluated.
 */
export const RESOURCES: Localized<typeof en> = {
  get en() {
    return en;
  },
  get hi() {
    return hi;
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { [language]: RESOURCES[language] },
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text; HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

// Hermes has no Intl.PluralRules, and i18next needs it to choose Hindi plural forms.
import 'intl-pluralrules';

import { DEFAULT_LANGUAGE, type Language, type Localized } from '@arzi/core/language';
import { createInstance, type i18n } from 'i18next';

import * as en from './locales/en';
import * as hi from './locales/hi';

/** English defines the keys, so a key that another language lacks is a type error. */
export const RESOURCES: Localized<typeof en> = { en, hi };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text; HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

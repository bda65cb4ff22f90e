/* eslint-disable @typescript-eslint/no-require-imports -- Metro defers only named imports. */
import { type Language, type Localized } from '@arzi/core/language';
import { createInstance, type i18n } from 'i18next';

import type * as en from './locales/en';
import type * as hi from './locales/hi';

// Hermes has no Intl.PluralRules, and i18next needs it to choose Hindi plural forms.
if (!('PluralRules' in Intl)) require('intl-pluralrules');

/**
 * English defines the keys, so a key that another language lacks is a type error. A language is
 * evaluated on first use.
 */
export const RESOURCES: Localized<typeof en> = {
  get en() {
    return require('./locales/en') as typeof en;
  },
  get hi() {
    return require('./locales/hi') as typeof hi;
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

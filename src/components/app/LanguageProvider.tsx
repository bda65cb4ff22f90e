import type { Language } from '@arzi/core/language';
import type { i18n as I18n } from 'i18next';
import { type ReactElement, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageContext } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import { createI18n, TRANSLATION_LOADERS } from '@/i18n/i18n';

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

/** After a change of `language`, `children` keep the previous one until the new one has loaded. */
export function LanguageProvider({
  language,
  children,
}: LanguageProviderProps): ReactElement | null {
  const { value: translations } = useLazyValue(TRANSLATION_LOADERS[language]);
  const [i18n, setI18n] = useState<I18n>();
  if (translations && i18n?.language !== language) setI18n(createI18n(language, translations));
  if (!i18n) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={i18n.language as Language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}

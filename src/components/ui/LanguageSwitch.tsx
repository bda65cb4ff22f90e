import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@arzi/core/language';
import type { ReactElement } from 'react';

import { SegmentedControl } from './SegmentedControl';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

interface LanguageSwitchProps {
  label: string;
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageSwitch(props: LanguageSwitchProps): ReactElement {
  return <SegmentedControl {...props} options={LANGUAGE_OPTIONS} />;
}

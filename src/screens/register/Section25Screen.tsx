import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllCasesLoader } from '@/components/cases/AllCasesLoader';
import { Section25Figures } from '@/components/register/Section25Figures';

export default function Section25Screen(): ReactElement {
  const { t } = useTranslation('register');
  return (
    <AllCasesLoader title={t('figures.header')}>
      <Section25Figures />
    </AllCasesLoader>
  );
}

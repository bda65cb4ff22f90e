import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function CalculatorRow(): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="calculator-outline"
      tone="amber"
      title={t('calculator.title')}
      caption={t('calculator.caption')}
      onPress={() => navigation.navigate('DeadlineCalculator')}
    />
  );
}

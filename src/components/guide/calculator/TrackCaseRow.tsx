import { buildInitialCaseFields, type CalculatorInput } from '@arzi/core/deadlines/calculator';
import { toCalculatorParams } from '@arzi/core/guide/calculatorParams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useEventText } from '@/hooks/cases/useEventText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

export function TrackCaseRow({ input }: { input: CalculatorInput }): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const { describeFault } = useEventText('outgoing');
  const [fault] = buildInitialCaseFields(input, useNow()).faults;
  if (fault) {
    return <InlineNotice message={t('calculator.trackFault', { cause: describeFault(fault) })} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon="folder-open-outline"
        title={t('calculator.track')}
        caption={t('calculator.trackCaption')}
        onPress={() => navigation.navigate('CalculatedCase', toCalculatorParams(input))}
      />
    </RowGroup>
  );
}

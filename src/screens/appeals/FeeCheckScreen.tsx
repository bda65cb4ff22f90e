import { findLastEvent } from '@arzi/core/cases/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeeCheckForm } from '@/components/appeals/reply/FeeCheckForm';
import { CaseLoader } from '@/components/cases/CaseLoader';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function FeeCheckScreen(): ReactElement {
  const { t } = useTranslation('appeals');
  return (
    <CaseLoader caseId={useRouteParams<'FeeCheck'>().caseId}>
      {(record) => {
        const demand = findLastEvent(record, 'feeDemanded');
        if (demand) return <FeeCheckForm key={demand.id} record={record} demand={demand} />;
        return (
          <Screen title={t('feeCheck.header')}>
            <EmptyPlaceholder
              icon="wallet-outline"
              title={t('feeCheck.empty.title')}
              message={t('feeCheck.empty.message')}
            />
          </Screen>
        );
      }}
    </CaseLoader>
  );
}

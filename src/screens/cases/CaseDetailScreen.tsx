import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { CaseDetail } from '@/components/cases/detail/CaseDetail';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { CASE_TABS } from '@/navigation/routes/cases';

export default function CaseDetailScreen(): ReactElement {
  const { caseId, tab } = useRouteParams<'CaseDetail'>();
  const navigation = useAppNavigation();
  return (
    <CaseLoader caseId={caseId}>
      {(record) => (
        <CaseDetail
          key={caseId}
          record={record}
          tab={tab && CASE_TABS.includes(tab) ? tab : 'timeline'}
          onTabChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      )}
    </CaseLoader>
  );
}

import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { CaseDetailsForm } from '@/components/cases/editor/CaseDetailsForm';
import { FiledCaseForm } from '@/components/cases/editor/FiledCaseForm';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';

export default function CaseEditorScreen(): ReactElement {
  const params = useRouteParams<'CaseEditor'>();
  const navigation = useAppNavigation();
  if (params?.caseId) {
    return (
      <CaseLoader caseId={params.caseId}>
        {(record) => <CaseDetailsForm key={record.id} record={record} />}
      </CaseLoader>
    );
  }
  const nextRoute = params?.then === 'firstAppeal' ? 'FirstAppeal' : 'CaseDetail';
  return <FiledCaseForm onSaved={(caseId) => navigation.replace(nextRoute, { caseId })} />;
}

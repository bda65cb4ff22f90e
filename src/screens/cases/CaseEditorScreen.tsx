import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { CaseDetailsForm } from '@/components/cases/editor/CaseDetailsForm';
import { FiledCaseForm } from '@/components/cases/editor/FiledCaseForm';
import { IncomingCaseForm } from '@/components/officer/IncomingCaseForm';
import { OfficeLoader } from '@/components/officer/OfficeLoader';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';

export default function CaseEditorScreen(): ReactElement {
  const params = useRouteParams<'CaseEditor'>();
  const navigation = useAppNavigation();
  const { profile } = useProfile();
  if (params?.caseId) {
    return (
      <CaseLoader caseId={params.caseId}>
        {(record) =>
          record.direction === 'incoming' ? (
            <IncomingCaseForm key={record.id} storedRecord={record} />
          ) : (
            <CaseDetailsForm key={record.id} record={record} />
          )
        }
      </CaseLoader>
    );
  }
  const defaultDirection = profile.role === 'authority' && !params?.then ? 'incoming' : 'outgoing';
  if ((params?.direction ?? defaultDirection) === 'incoming') {
    return <OfficeLoader>{(office) => <IncomingCaseForm office={office} />}</OfficeLoader>;
  }
  const nextRoute = params?.then === 'firstAppeal' ? 'FirstAppeal' : 'CaseDetail';
  return <FiledCaseForm onSaved={(caseId) => navigation.replace(nextRoute, { caseId })} />;
}

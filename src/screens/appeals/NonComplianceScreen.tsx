import type { ReactElement } from 'react';

import { NonComplianceFields } from '@/components/appeals/fields/NonComplianceFields';
import { FollowUpBuilder } from '@/components/appeals/FollowUpBuilder';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function NonComplianceScreen(): ReactElement {
  const { caseId } = useRouteParams<'NonCompliance'>();
  return <FollowUpBuilder caseId={caseId} kind="nonCompliance" fields={NonComplianceFields} />;
}

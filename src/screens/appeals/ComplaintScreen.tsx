import type { ReactElement } from 'react';

import { ComplaintFields } from '@/components/appeals/fields/ComplaintFields';
import { FollowUpBuilder } from '@/components/appeals/FollowUpBuilder';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function ComplaintScreen(): ReactElement {
  const { caseId } = useRouteParams<'Complaint'>();
  return <FollowUpBuilder caseId={caseId} kind="complaint" fields={ComplaintFields} />;
}

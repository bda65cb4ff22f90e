import type { ReactElement } from 'react';

import { SecondAppealFields } from '@/components/appeals/fields/SecondAppealFields';
import { FollowUpBuilder } from '@/components/appeals/FollowUpBuilder';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function SecondAppealScreen(): ReactElement {
  const { caseId } = useRouteParams<'SecondAppeal'>();
  return <FollowUpBuilder caseId={caseId} kind="secondAppeal" fields={SecondAppealFields} />;
}

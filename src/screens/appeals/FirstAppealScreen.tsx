import type { ReactElement } from 'react';

import { FirstAppealFields } from '@/components/appeals/fields/FirstAppealFields';
import { FollowUpBuilder } from '@/components/appeals/FollowUpBuilder';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function FirstAppealScreen(): ReactElement {
  const { caseId } = useRouteParams<'FirstAppeal'>();
  return <FollowUpBuilder caseId={caseId} kind="firstAppeal" fields={FirstAppealFields} />;
}

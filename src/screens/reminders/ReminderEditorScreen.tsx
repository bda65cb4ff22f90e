import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { ReminderForm } from '@/components/reminders/ReminderForm';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function ReminderEditorScreen(): ReactElement {
  const { caseId, reminderId } = useRouteParams<'ReminderEditor'>();
  return (
    <CaseLoader caseId={caseId}>
      {(record) => (
        <ReminderForm key={`${caseId}/${reminderId}`} record={record} reminderId={reminderId} />
      )}
    </CaseLoader>
  );
}

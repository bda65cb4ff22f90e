import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { EventEditor } from '@/components/cases/events/EventEditor';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function EventEditorScreen(): ReactElement {
  const { caseId, type, eventId } = useRouteParams<'EventEditor'>();
  return (
    <CaseLoader caseId={caseId}>
      {(record) => (
        <EventEditor
          key={[caseId, type, eventId].join()}
          record={record}
          type={type}
          eventId={eventId}
        />
      )}
    </CaseLoader>
  );
}

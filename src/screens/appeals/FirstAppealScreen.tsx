import type { ReactElement } from 'react';

import { FirstAppealBuilder } from '@/components/appeals/FirstAppealBuilder';
import { CaseLoader } from '@/components/cases/CaseLoader';
import { LetterDataLoader } from '@/components/letters/LetterDataLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function FirstAppealScreen(): ReactElement {
  const { caseId } = useRouteParams<'FirstAppeal'>();
  return (
    <LetterDataLoader>
      {(data) => (
        <CaseLoader caseId={caseId}>
          {(record) => <FirstAppealBuilder key={caseId} {...data} storedRecord={record} />}
        </CaseLoader>
      )}
    </LetterDataLoader>
  );
}

import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { LetterDataLoader } from '@/components/letters/LetterDataLoader';
import { DispatchForm } from '@/components/officer/DispatchForm';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function LetterDispatchScreen(): ReactElement {
  const { caseId, kind } = useRouteParams<'LetterDispatch'>();
  return (
    <LetterDataLoader>
      {({ jurisdictions }) => (
        <CaseLoader caseId={caseId}>
          {(record) => <DispatchForm key={caseId + kind} {...{ record, kind, jurisdictions }} />}
        </CaseLoader>
      )}
    </LetterDataLoader>
  );
}

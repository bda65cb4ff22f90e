import type { ReactElement } from 'react';

import { CaseFileBuilder } from '@/components/caseFile/CaseFileBuilder';
import { CaseLoader } from '@/components/cases/CaseLoader';
import { LetterDataLoader } from '@/components/letters/LetterDataLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function CaseFileScreen(): ReactElement {
  const { caseId } = useRouteParams<'CaseFile'>();
  return (
    <CaseLoader caseId={caseId}>
      {(record) => (
        <LetterDataLoader>
          {({ jurisdictions }) => (
            <CaseFileBuilder key={caseId} record={record} jurisdictions={jurisdictions} />
          )}
        </LetterDataLoader>
      )}
    </CaseLoader>
  );
}

import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { LetterDataLoader } from '@/components/letters/LetterDataLoader';
import { DraftStarter } from '@/components/wizard/DraftStarter';
import { DraftWizard } from '@/components/wizard/DraftWizard';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function DraftWizardScreen(): ReactElement {
  const { caseId, start } = useRouteParams<'DraftWizard'>() ?? {};
  return (
    <LetterDataLoader>
      {(data) =>
        caseId ? (
          <CaseLoader caseId={caseId}>
            {(record) => (
              <DraftWizard key={caseId} initialRecord={record} jurisdictions={data.jurisdictions} />
            )}
          </CaseLoader>
        ) : (
          <DraftStarter {...data} resumes={start !== 'new'} />
        )
      }
    </LetterDataLoader>
  );
}

import { OFFICER_DEFINITIONS } from '@arzi/core/letters/officer/officerDefinitions';
import { isOfficerLetterKind } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { LetterDataLoader } from '@/components/letters/LetterDataLoader';
import { LetterUnavailable } from '@/components/officer/LetterUnavailable';
import { OfficeLoader } from '@/components/officer/OfficeLoader';
import { OfficerLetterForm } from '@/components/officer/OfficerLetterForm';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

export default function OfficerLetterScreen(): ReactElement {
  const { caseId, kind } = useRouteParams<'OfficerLetter'>();
  const now = useNow();
  return (
    <OfficeLoader>
      {(office) => (
        <LetterDataLoader>
          {({ jurisdictions }) => (
            <CaseLoader caseId={caseId}>
              {(storedRecord) =>
                isOfficerLetterKind(kind) &&
                OFFICER_DEFINITIONS[kind].isApplicable(storedRecord, now) ? (
                  <OfficerLetterForm
                    key={caseId + kind}
                    {...{ storedRecord, kind, jurisdictions, office }}
                  />
                ) : (
                  <LetterUnavailable caseId={caseId} />
                )
              }
            </CaseLoader>
          )}
        </LetterDataLoader>
      )}
    </OfficeLoader>
  );
}

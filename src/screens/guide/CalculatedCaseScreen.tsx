import { buildInitialCaseFields } from '@arzi/core/deadlines/calculator';
import { parseCalculatorParams } from '@arzi/core/guide/calculatorParams';
import type { ReactElement } from 'react';

import { FiledCaseForm } from '@/components/cases/editor/FiledCaseForm';
import { IncomingCaseForm } from '@/components/officer/IncomingCaseForm';
import { OfficeLoader } from '@/components/officer/OfficeLoader';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { getNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';

/** Records a new case that starts with the deadline calculator's dates and flags. */
export default function CalculatedCaseScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { profile } = useProfile();
  const input = parseCalculatorParams(useRouteParams<'CalculatedCase'>());
  const { fields } = buildInitialCaseFields(input, getNow());
  if (profile.role === 'authority' && input.stage === 'request') {
    return (
      <OfficeLoader>
        {(office) => <IncomingCaseForm office={office} initialFields={fields} />}
      </OfficeLoader>
    );
  }
  return (
    <FiledCaseForm
      initialFields={fields}
      onSaved={(caseId) => navigation.replace('CaseDetail', { caseId })}
    />
  );
}

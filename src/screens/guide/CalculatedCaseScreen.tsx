import { buildInitialCaseFields } from '@arzi/core/deadlines/calculator';
import { parseCalculatorParams } from '@arzi/core/guide/calculatorParams';
import type { ReactElement } from 'react';

import { FiledCaseForm } from '@/components/cases/editor/FiledCaseForm';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { getNow } from '@/hooks/useNow';

/** Records a new case that starts with the deadline calculator's dates and flags. */
export default function CalculatedCaseScreen(): ReactElement {
  const navigation = useAppNavigation();
  const input = parseCalculatorParams(useRouteParams<'CalculatedCase'>());
  const { fields } = buildInitialCaseFields(input, getNow());
  return (
    <FiledCaseForm
      initialFields={fields}
      onSaved={(caseId) => navigation.replace('CaseDetail', { caseId })}
    />
  );
}

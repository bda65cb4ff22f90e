import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { findOfficeJurisdiction } from '@arzi/core/jurisdictions/officeJurisdiction';
import { useFormContext, useWatch } from 'react-hook-form';

import type { DraftValues } from './draftValues';

/** The rules of the office that the enclosing form names. */
export function useDraftJurisdiction(
  jurisdictions: readonly Jurisdiction[],
): Jurisdiction | undefined {
  const { control } = useFormContext<DraftValues>();
  const [authorityName, level, stateCode] = useWatch({
    control,
    name: ['authorityName', 'level', 'stateCode'],
  });
  return findOfficeJurisdiction(jurisdictions, { authorityName, level, stateCode });
}

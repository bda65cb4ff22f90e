import {
  getDefaultFeeMode,
  isFeeModeEstablished,
  type Jurisdiction,
} from '@arzi/core/jurisdictions/jurisdiction';
import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import type { DraftValues } from './draftValues';

/** Resets the form's fee mode when `jurisdiction` changes to one that is not known to accept it. */
export function useFeeModeReset(jurisdiction: Jurisdiction | undefined): void {
  const { getValues, setValue } = useFormContext<DraftValues>();
  const previousRule = useRef(jurisdiction?.feeModes);
  useEffect(() => {
    if (previousRule.current === jurisdiction?.feeModes) return;
    previousRule.current = jurisdiction?.feeModes;
    const { feeMode, feeInstrumentNumber } = getValues();
    // A mode with a number has been paid for already, so it stays, and step 3 warns about it.
    if (feeMode && (feeInstrumentNumber || isFeeModeEstablished(jurisdiction, feeMode))) return;
    setValue('feeMode', getDefaultFeeMode(jurisdiction) ?? null);
  }, [jurisdiction, getValues, setValue]);
}

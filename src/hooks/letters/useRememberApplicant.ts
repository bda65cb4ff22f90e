import { type Applicant, pickApplicant } from '@arzi/core/cases/applicant';
import { useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { useRecord } from '@/hooks/useRecord';
import { createApplicantStore } from '@/stores/applicantStore';

/**
 * Returns a function that stores a form's applicant for the next request, if it differs from what
 * the form last held. Opening an older case therefore does not replace the remembered applicant.
 */
export function useRememberApplicant(
  initialValues: Applicant,
): (values: Applicant) => Promise<void> {
  const { update } = useRecord(createApplicantStore);
  const previousValues = useRef(initialValues);
  return async (values) => {
    const applicant = pickApplicant(values);
    if (shallow(applicant, pickApplicant(previousValues.current))) return;
    try {
      await update(() => applicant);
      previousValues.current = applicant;
    } catch {
      // The case already holds these values, and the next save retries this copy.
    }
  };
}

import type { Applicant } from '@arzi/core/cases/applicant';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import {
  findJurisdiction,
  getDefaultFeeMode,
  type Jurisdiction,
} from '@arzi/core/jurisdictions/jurisdiction';
import type { Language } from '@arzi/core/language';

import { createNewCase } from '@/hooks/cases/createNewCase';

/** The record from which a new request starts. It is not stored. */
export function createRequestDraft(
  jurisdictions: readonly Jurisdiction[],
  applicant: Applicant,
  language: Language,
): CaseRecord {
  return createNewCase({
    language,
    draft: { ...applicant, feeMode: getDefaultFeeMode(findJurisdiction(jurisdictions, 'central')) },
  });
}

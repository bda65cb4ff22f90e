import type { Applicant } from '@arzi/core/cases/applicant';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { createCase } from '@arzi/core/cases/createCase';
import {
  findJurisdiction,
  getDefaultFeeMode,
  type Jurisdiction,
} from '@arzi/core/jurisdictions/jurisdiction';
import type { Language } from '@arzi/core/language';
import { randomUUID } from 'expo-crypto';

/** The record from which a new request starts. It is not stored. */
export function createRequestDraft(
  jurisdictions: readonly Jurisdiction[],
  applicant: Applicant,
  language: Language,
): CaseRecord {
  return createCase({
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    language,
    draft: { ...applicant, feeMode: getDefaultFeeMode(findJurisdiction(jurisdictions, 'central')) },
  });
}

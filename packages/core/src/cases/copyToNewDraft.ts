import type { CaseRecord } from './caseSchema';
import { createCase } from './createCase';

/** The same request as an unfiled draft at step 1, where the user checks the office. */
export function copyToNewDraft(record: CaseRecord, id: string, createdAt: string): CaseRecord {
  const { title, authorityName, level, stateCode, lifeOrLiberty, draft } = record;
  return createCase({
    id,
    createdAt,
    language: draft.language,
    title,
    authorityName,
    level,
    stateCode,
    lifeOrLiberty,
    draft: { ...draft, step: 1, isFinished: false, feeInstrumentNumber: '' },
  });
}

import { getQuestions } from './caseFacts';
import type { AuthorityLevel, CaseRecord } from './caseSchema';
import { createCase } from './createCase';
import { updateDraft } from './updateCase';

/**
 * The same request as an unfiled draft at step 1. With `newLevel` it goes to another office at that
 * level, so the old office and its fee mode are left out.
 */
export function copyToNewDraft(
  record: CaseRecord,
  id: string,
  createdAt: string,
  newLevel?: AuthorityLevel,
): CaseRecord {
  const { title, authorityName, level, stateCode, lifeOrLiberty, draft } = record;
  const questions = getQuestions(record).map((question) => ({
    id: question.id,
    text: question.text,
  }));
  const copy = createCase({
    id,
    createdAt,
    language: draft.language,
    title,
    authorityName,
    level,
    stateCode,
    lifeOrLiberty,
    draft: { ...draft, questions, step: 1, isFinished: false, feeInstrumentNumber: '' },
  });
  if (!newLevel) return copy;
  const isSameLevel = newLevel === level;
  return updateDraft(
    { ...copy, authorityName: '', level: newLevel, stateCode: isSameLevel ? stateCode : undefined },
    { pioDesignation: '', officeAddress: '', feeMode: isSameLevel ? draft.feeMode : undefined },
  );
}

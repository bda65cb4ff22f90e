import type { CaseRecord, Draft } from '@arzi/core/cases/caseSchema';
import type { FeeMode } from '@arzi/core/cases/feeModes';
import { updateDraft } from '@arzi/core/cases/updateCase';
import { randomUUID } from 'expo-crypto';

/** An unset choice is null, because react-hook-form reads undefined as "use the default value". */
export type DraftValues = Pick<CaseRecord, 'title' | 'authorityName' | 'level' | 'lifeOrLiberty'> &
  Omit<Draft, 'step' | 'isFinished' | 'language' | 'feeMode'> & {
    stateCode: string | null;
    feeMode: FeeMode | null;
  };

export function createEmptyQuestion(): Draft['questions'][number] {
  return { id: randomUUID(), text: '' };
}

export function toDraftValues(record: CaseRecord): DraftValues {
  const { title, authorityName, level, lifeOrLiberty, stateCode = null } = record;
  const { step, isFinished, language, questions, feeMode = null, ...draft } = record.draft;
  return {
    ...draft,
    title,
    authorityName,
    level,
    lifeOrLiberty,
    stateCode,
    feeMode,
    questions: questions.length > 0 ? questions : [createEmptyQuestion()],
  };
}

export function applyDraftValues(record: CaseRecord, values: DraftValues): CaseRecord {
  const { title, authorityName, level, lifeOrLiberty, stateCode, feeMode, ...draft } = values;
  return updateDraft(
    { ...record, title, authorityName, level, lifeOrLiberty, stateCode: stateCode ?? undefined },
    {
      ...draft,
      feeMode: feeMode ?? undefined,
      // Copied because react-hook-form mutates its values, and a record is immutable.
      questions: draft.questions.map(({ id, text }) => ({ id, text })),
    },
  );
}

import type { CaseRecord, Draft } from '@arzi/core/cases/caseSchema';
import { updateDraft } from '@arzi/core/cases/updateCase';
import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';

import { useRememberApplicant } from '@/hooks/letters/useRememberApplicant';
import { type Autosave, useAutosave } from '@/hooks/useAutosave';
import { useCaseActions } from '@/hooks/useCase';

import { applyDraftValues, type DraftValues } from './draftValues';

export interface DraftChange extends Pick<Draft, 'step' | 'isFinished'> {
  values: DraftValues;
}

/** Unless `isStored`, the first successful save creates the case from `initialRecord`. */
export function useDraftAutosave(
  initialRecord: CaseRecord,
  isStored: boolean,
): Autosave<DraftChange> {
  const { addCases, updateCase } = useCaseActions();
  const rememberApplicant = useRememberApplicant(initialRecord.draft);
  const isCreated = useRef(isStored);
  // Without it, a save that starts while the first is being written would create the case again.
  const [saveQueue] = useState(() => new Mutex());
  return useAutosave(({ values, ...progress }: DraftChange) =>
    saveQueue.runExclusive(async () => {
      const applyChange = (record: CaseRecord): CaseRecord =>
        updateDraft(applyDraftValues(record, values), progress);
      if (isCreated.current) await updateCase(initialRecord.id, applyChange);
      else await addCases([applyChange(initialRecord)]);
      isCreated.current = true;
      await rememberApplicant(values);
    }),
  );
}

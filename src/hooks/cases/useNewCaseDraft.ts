import { CASE_FLAGS, type CaseRecord } from '@arzi/core/cases/caseSchema';

import type { DraftOptions } from '@/hooks/forms/useFormDraft';
import { useAppRuntime } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

/**
 * The draft of a form that creates `blankRecord`. Prefilled events and flags extend `formName`, so
 * that a draft never replaces them with those of another request.
 */
export function useNewCaseDraft(formName: string, blankRecord: CaseRecord): DraftOptions<unknown> {
  const caseStore = useAppRuntime().registry.resolve(createCaseStore);
  const eventKeys = blankRecord.events.map((event) =>
    [event.type, event.date, 'time' in event && event.time].filter(Boolean).join('@'),
  );
  return {
    formName: [formName, ...eventKeys, ...CASE_FLAGS.filter((flag) => blankRecord[flag])].join(':'),
    createdId: blankRecord.id,
    isSaved: ({ createdId = '' }) => caseStore.getState().cases.has(createdId),
  };
}

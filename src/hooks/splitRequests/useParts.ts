import { getCurrentOffice } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { sortByNextDeadline } from '@arzi/core/deadlines/openDeadlines';
import { listParts } from '@arzi/core/splitRequests/groupParts';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useNow } from '@/hooks/useNow';
import { useAppStore } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

/** A request that was never split has one part. */
export function useParts(groupId: string): CaseRecord[] {
  return useAppStore(
    createCaseStore,
    useShallow(({ cases }) => listParts(cases.values(), groupId)),
  );
}

/** By deadline; parts created together follow their reference numbers, with `/2` before `/10`. */
export function useSortedParts(groupId: string): CaseRecord[] {
  const parts = useParts(groupId);
  const now = useNow();
  return useMemo(() => {
    const collator = new Intl.Collator('en', { numeric: true });
    const getReference = (part: CaseRecord): string => getCurrentOffice(part).referenceNumber ?? '';
    return sortByNextDeadline(
      [...parts].sort((left, right) => collator.compare(getReference(left), getReference(right))),
      now,
    );
  }, [parts, now]);
}

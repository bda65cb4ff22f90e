import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getGroupId } from '@arzi/core/splitRequests/groupParts';
import type { SplitValues } from '@arzi/core/splitRequests/splitForm';
import { planSplit } from '@arzi/core/splitRequests/splitRequest';
import { randomUUID } from 'expo-crypto';

import { useCaseActions } from '@/hooks/useCase';

import { useParts } from './useParts';

/** Returns a function that stores a split. After a failure, calling it again adds no duplicate. */
export function useSplitWriter(record: CaseRecord): (values: SplitValues) => Promise<void> {
  const { addCases, updateCase } = useCaseActions();
  const existingParts = useParts(getGroupId(record));
  const isStored = (part: CaseRecord): boolean => existingParts.some(({ id }) => id === part.id);
  return async (values) => {
    const context = { existingParts, createdAt: new Date().toISOString(), createId: randomUUID };
    const { newParts, updateOriginal } = planSplit(record, values, context);
    for (const part of newParts.filter(isStored)) await updateCase(part.id, () => part);
    await addCases(newParts.filter((part) => !isStored(part)));
    await updateCase(record.id, updateOriginal);
  };
}

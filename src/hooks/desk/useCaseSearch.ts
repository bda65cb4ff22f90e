import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { createCaseIndex } from '@arzi/core/caseSearch/caseIndex';
import { useEffect, useMemo, useState } from 'react';

const INDEXING_DELAY_MS = 500;
const INDEXING_BATCH_SIZE = 25;

/** Indexes `records` in small batches after the list has rendered, ahead of the first keystroke. */
export function useCaseSearch(
  records: readonly CaseRecord[],
  query: string,
): readonly CaseRecord[] {
  const [caseIndex] = useState(createCaseIndex);

  useEffect(() => {
    let timer = setTimeout(() => indexBatch(0), INDEXING_DELAY_MS);
    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + INDEXING_BATCH_SIZE;
      caseIndex.indexCases(records.slice(startIndex, endIndex));
      if (endIndex < records.length) timer = setTimeout(() => indexBatch(endIndex), 0);
    }
    return () => clearTimeout(timer);
  }, [caseIndex, records]);

  return useMemo(() => caseIndex.searchCases(records, query), [caseIndex, records, query]);
}

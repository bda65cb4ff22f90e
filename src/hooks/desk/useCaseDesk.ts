import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { EMPTY_FILTER, filterCases, isFilterEmpty } from '@arzi/core/caseSearch/filterCases';
import { sortCases } from '@arzi/core/caseSearch/sortCases';
import { useDeferredValue, useMemo, useState } from 'react';

import { type CaseList, useCaseList } from '@/hooks/cases/useCaseList';

import { useCaseSearch } from './useCaseSearch';
import { type DeskViewAccess, useDeskView } from './useDeskView';

export interface CaseDesk extends CaseList, DeskViewAccess {
  query: string;
  setQuery: (query: string) => void;
  /** The cases that match everything but the status, which the status chips count. */
  recordsOfAnyStatus: readonly CaseRecord[];
  listedRecords: readonly CaseRecord[];
  /** False for a single case, unless a query or filter could be hiding it. */
  hasSearchControls: boolean;
  clearCriteria: () => void;
}

export function useCaseDesk(): CaseDesk {
  const list = useCaseList();
  const { records, now } = list;
  const { view, updateView } = useDeskView();
  const [query, setQuery] = useState('');
  const sortedRecords = useMemo(
    () => sortCases(records, view.sortOrder),
    [records, view.sortOrder],
  );
  const matches = useCaseSearch(sortedRecords, useDeferredValue(query));
  const results = useMemo(() => {
    const recordsOfAnyStatus = filterCases(matches, { ...view, status: 'all' }, now);
    const statusFilter = { ...EMPTY_FILTER, status: view.status };
    return {
      recordsOfAnyStatus,
      listedRecords: filterCases(recordsOfAnyStatus, statusFilter, now),
    };
  }, [matches, view, now]);
  return {
    ...list,
    ...results,
    view,
    updateView,
    query,
    setQuery,
    hasSearchControls:
      records.length > 1 || (records.length === 1 && (query !== '' || !isFilterEmpty(view))),
    clearCriteria() {
      setQuery('');
      updateView(EMPTY_FILTER);
    },
  };
}

import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import { sortByNextDeadline } from '@arzi/core/deadlines/openDeadlines';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useNow } from '@/hooks/useNow';
import { useAppStore } from '@/hooks/useStores';
import { type CaseState, createCaseStore } from '@/stores/caseStore';

export interface CaseList extends Pick<CaseState, 'status' | 'unreadableCases'> {
  /** Sorted by next deadline. */
  records: readonly CaseRecord[];
  now: LocalDateTime;
}

/** Lets every screen share one sort of a given store state. */
const listsByState = new WeakMap<CaseState, CaseList>();

function getCaseList(state: CaseState, now: LocalDateTime): CaseList {
  const cachedList = listsByState.get(state);
  if (cachedList?.now === now) return cachedList;
  const records = sortByNextDeadline([...state.cases.values()], now);
  const list = { status: state.status, unreadableCases: state.unreadableCases, records, now };
  listsByState.set(state, list);
  return list;
}

/** All cases. A screen that is not focused keeps its last list, and a write does not render it. */
export function useCaseList(): CaseList {
  const isFocused = useIsFocused();
  const now = useNow();
  const state = useAppStore(createCaseStore, (caseState) => (isFocused ? caseState : undefined));
  const currentList = state && getCaseList(state, now);
  const [lastList, setLastList] = useState<CaseList>(
    () => currentList ?? { status: 'loading', unreadableCases: new Map(), records: [], now },
  );
  if (currentList && currentList !== lastList) setLastList(currentList);
  return currentList ?? lastList;
}
